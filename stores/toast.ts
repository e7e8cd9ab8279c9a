import { create } from 'zustand';

export interface Toast {
  message: string;
  tone?: 'info' | 'success' | 'error';
  onPress?: () => void;
}

interface ToastState {
  toast: Toast | null;
  /** While above zero the toast waits, because the screen faces a client or is locked. */
  suppressionCount: number;
}

export const useToastStore = create<ToastState>(() => ({ toast: null, suppressionCount: 0 }));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Holds toasts back until the returned function is called: `useEffect(suppressToasts, [])`. */
export function suppressToasts(): () => void {
  useToastStore.setState((state) => ({ suppressionCount: state.suppressionCount + 1 }));
  return () =>
    useToastStore.setState((state) => ({ suppressionCount: state.suppressionCount - 1 }));
}
