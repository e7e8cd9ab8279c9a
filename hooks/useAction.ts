import { useRef, useState } from 'react';

import { showToast } from '@/stores/toast';
import { describeError } from '@/translation/describeError';

interface Action<Arguments extends unknown[]> {
  run: (...actionArguments: Arguments) => Promise<void>;
  isRunning: boolean;
}

function showErrorToast(error: unknown): void {
  showToast({ tone: 'error', message: describeError(error) });
}

/** Wraps a button's handler: a second tap is ignored while it runs, and a failure is shown. */
export function useAction<Arguments extends unknown[]>(
  perform: (...actionArguments: Arguments) => Promise<unknown>,
  onError: (error: unknown) => void = showErrorToast,
): Action<Arguments> {
  const [isRunning, setIsRunning] = useState(false);
  // Two taps can arrive before the state has rendered.
  const isRunningRef = useRef(false);

  async function run(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await perform(...actionArguments);
    } catch (error) {
      onError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
