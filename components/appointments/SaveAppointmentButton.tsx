import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/form/SubmitButton';
import type { OverlapCheck } from '@/hooks/appointments/useOverlapCheck';

interface SaveAppointmentButtonProps extends Pick<
  ComponentProps<typeof SubmitButton>,
  'form' | 'isDisabled'
> {
  check: OverlapCheck;
}

export function SaveAppointmentButton({
  form,
  check,
  isDisabled,
}: SaveAppointmentButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SubmitButton
      form={{ ...form, isSubmitting: form.isSubmitting || check.isLoading }}
      label={t(check.overlaps.length > 0 ? 'appointments.form.saveAnyway' : 'common.save')}
      isDisabled={isDisabled}
    />
  );
}
