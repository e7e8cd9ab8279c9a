import { AppState, Keyboard, type AppStateStatus } from 'react-native';

import type { SecureStorageAdapter } from '@/services/adapters/types';
import { getNow } from '@/services/clock';
import { selectIsCovered, unlockApp, useLockStore } from '@/stores/lock';
import { isLockDue, type ClockReading } from '@/utils/lockTimeout';
import { Mutex } from '@/utils/mutex';

export const LAST_ACTIVITY_KEY = 'last-activity';
/** A process that is killed in the foreground gets no event, so activity is also stored on a timer. */
const HEARTBEAT_INTERVAL_MS = 30_000;

function readClocks(): ClockReading {
  return { wallTimeMs: getNow().getTime(), monotonicTimeMs: performance.now() };
}

function isForegroundState(appState: AppStateStatus): boolean {
  return appState !== 'background' && appState !== 'inactive';
}

/**
 * Keeps the lock store current until the returned function is called. `isRestored` is false when
 * the password has just been typed.
 */
export function startLockMonitor(storage: SecureStorageAdapter, isRestored: boolean): () => void {
  const mutex = new Mutex();
  let lastActivity: ClockReading | null = null;
  let isStopped = false;

  function updateStorage(update: () => Promise<void>): void {
    // A failure leaves an older time stored, with which the next start locks earlier.
    void Promise.allSettled([mutex.runExclusive(update)]);
  }

  function recordActivity(): void {
    lastActivity = readClocks();
    const value = String(lastActivity.wallTimeMs);
    updateStorage(() => storage.setItem(LAST_ACTIVITY_KEY, value));
  }

  function recordVisibleActivity(): void {
    const state = useLockStore.getState();
    if (state.status === 'unlocked' && !selectIsCovered(state)) recordActivity();
  }

  function lockApp(): void {
    Keyboard.dismiss();
    useLockStore.setState({ status: 'locked' });
    // Without a stored time, no restart and no clock change can lift the lock.
    updateStorage(() => storage.deleteItem(LAST_ACTIVITY_KEY));
  }

  function handleAppStateChange(appState: AppStateStatus): void {
    const { status, isForeground: wasForeground } = useLockStore.getState();
    // The keyboard is above any overlay. Under `inactive` it stays, for password autofill.
    if (appState === 'background') Keyboard.dismiss();
    if (wasForeground) recordVisibleActivity();
    else if (status === 'unlocked' && isLockDue(lastActivity, readClocks())) lockApp();
    // After the lock, so that no render shows the content in between.
    useLockStore.setState({ isForeground: isForegroundState(appState) });
    if (!wasForeground) recordVisibleActivity();
  }

  function restoreActivity(storedValue: string | null): void {
    if (isStopped) return;
    const now = readClocks();
    lastActivity = storedValue === null ? null : { ...now, wallTimeMs: Number(storedValue) };
    if (isLockDue(lastActivity, now)) return lockApp();
    unlockApp();
    recordVisibleActivity();
  }

  useLockStore.setState({ isForeground: isForegroundState(AppState.currentState) });
  const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
  const heartbeatTimer = setInterval(recordVisibleActivity, HEARTBEAT_INTERVAL_MS);
  // A system prompt can succeed before the app is back in the foreground.
  const unsubscribe = useLockStore.subscribe((state, previousState) => {
    if (previousState.status === 'locked' && state.status === 'unlocked') recordActivity();
  });

  if (isRestored) {
    storage.getItem(LAST_ACTIVITY_KEY).then(restoreActivity, () => restoreActivity(null));
  } else {
    unlockApp();
    recordActivity();
  }

  return () => {
    isStopped = true;
    appStateSubscription.remove();
    clearInterval(heartbeatTimer);
    unsubscribe();
    useLockStore.setState(useLockStore.getInitialState());
  };
}
