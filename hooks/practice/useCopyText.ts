import { setStringAsync } from 'expo-clipboard';

import { showSuccess } from '@/hooks/appointments/showSuccess';
import { useAction } from '@/hooks/useAction';

export function useCopyText(text: string, confirmationMessage: string): () => void {
  const { run } = useAction(async () => {
    if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text.');
    showSuccess(confirmationMessage);
  });
  return () => void run();
}
