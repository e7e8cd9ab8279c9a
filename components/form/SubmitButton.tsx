import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

interface SubmitButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress' | 'isLoading'> {
  form: { submit: () => Promise<void>; isSubmitting: boolean; submitError: string | null };
}

/** A form's main button, under the failure of its last submission. */
export function SubmitButton({ form, ...buttonProps }: SubmitButtonProps): ReactElement {
  return (
    <>
      {form.submitError !== null && <Notice tone="error" message={form.submitError} />}
      <Button {...buttonProps} isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
