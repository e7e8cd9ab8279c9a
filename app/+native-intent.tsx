import { waitUntilUncovered } from '@/stores/lock';

/** Holds a link back until the app is unlocked. `LockGate` does so for the link of a cold start. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | Promise<string> {
  return initial ? path : waitUntilUncovered().then(() => path);
}
