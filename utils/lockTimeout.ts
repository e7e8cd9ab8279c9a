export const LOCK_TIMEOUT_MINUTES = 15;
const LOCK_TIMEOUT_MS = LOCK_TIMEOUT_MINUTES * 60_000;

/**
 * Neither clock suffices alone: the user can set the wall clock, and the monotonic clock stops
 * while an Android device sleeps.
 */
export interface ClockReading {
  wallTimeMs: number;
  monotonicTimeMs: number;
}

/** An unknown `lastActivity`, or a wall clock that is earlier than it, also requires the lock. */
export function isLockDue(lastActivity: ClockReading | null, now: ClockReading): boolean {
  if (!lastActivity) return true;
  const wallElapsedMs = now.wallTimeMs - lastActivity.wallTimeMs;
  const monotonicElapsedMs = now.monotonicTimeMs - lastActivity.monotonicTimeMs;
  const isWithinTimeout =
    wallElapsedMs >= 0 && Math.max(wallElapsedMs, monotonicElapsedMs) < LOCK_TIMEOUT_MS;
  return !isWithinTimeout;
}
