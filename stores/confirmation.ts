import { create } from 'zustand';

export interface ConfirmationRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  pending: { request: ConfirmationRequest; resolve: (isConfirmed: boolean) => void } | null;
}

export const useConfirmationStore = create<ConfirmationState>(() => ({ pending: null }));

/** Resolves to false when the sheet is dismissed or replaced by another request. */
export function askConfirmation(request: ConfirmationRequest): Promise<boolean> {
  useConfirmationStore.getState().pending?.resolve(false);
  return new Promise((resolve) => useConfirmationStore.setState({ pending: { request, resolve } }));
}

export function answerConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().pending?.resolve(isConfirmed);
  useConfirmationStore.setState({ pending: null });
}
