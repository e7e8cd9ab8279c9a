import { create } from 'zustand';

interface LockState {
  /** `checking` while signed out, and until the stored time of the last activity is read. */
  status: 'checking' | 'locked' | 'unlocked';
  /** False also in iOS's `inactive` state, from which the app switcher takes its snapshot. */
  isForeground: boolean;
  /** Whether `status` has been `unlocked` since the session opened. */
  wasUnlocked: boolean;
}

export const useLockStore = create<LockState>(() => ({
  status: 'checking',
  isForeground: true,
  wasUnlocked: false,
}));

export function selectIsCovered({ status, isForeground }: LockState): boolean {
  return status === 'locked' || !isForeground;
}

export function unlockApp(): void {
  useLockStore.setState({ status: 'unlocked', wasUnlocked: true });
}

/** Resolves once neither the lock nor the privacy overlay covers the app. */
export function waitUntilUncovered(): Promise<void> {
  if (!selectIsCovered(useLockStore.getState())) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = useLockStore.subscribe((state) => {
      if (selectIsCovered(state)) return;
      unsubscribe();
      resolve();
    });
  });
}
