import { useState } from 'react';

import { useAction } from '@/hooks/useAction';
import { describeError } from '@/translation/describeError';

interface InlineAction<Arguments extends unknown[]> {
  submit: (...actionArguments: Arguments) => Promise<void>;
  isSubmitting: boolean;
  submitError: string | null;
}

/** As `useAction`, for screens that face the client and show no toast. It fits `SubmitButton`. */
export function useInlineAction<Arguments extends unknown[]>(
  perform: (...actionArguments: Arguments) => Promise<unknown>,
): InlineAction<Arguments> {
  const [submitError, setSubmitError] = useState<string | null>(null);
  const { run, isRunning } = useAction(
    (...actionArguments: Arguments) => {
      setSubmitError(null);
      return perform(...actionArguments);
    },
    (error) => setSubmitError(describeError(error)),
  );
  return { submit: run, isSubmitting: isRunning, submitError };
}
