import { create } from 'zustand';

interface SystemDialogOptions {
  title: string;
  message?: string;
  html?: string;
  acceptLabel: string;
  declineLabel?: string;
}

interface SystemDialog extends SystemDialogOptions {
  close: (isAccepted: boolean) => void;
}

export const useSystemDialogStore = create<{ dialog: SystemDialog | null }>(() => ({
  dialog: null,
}));

/** Stands in for a dialog of the phone's system. Resolves with true when it is accepted. */
export function showSystemDialog(options: SystemDialogOptions): Promise<boolean> {
  useSystemDialogStore.getState().dialog?.close(false);
  return new Promise((resolve) => {
    function close(isAccepted: boolean): void {
      useSystemDialogStore.setState({ dialog: null });
      resolve(isAccepted);
    }
    useSystemDialogStore.setState({ dialog: { ...options, close } });
  });
}
