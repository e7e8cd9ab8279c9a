import type { ReactNode } from 'react';

import { LaunchScreen } from '@/components/shell/LaunchScreen';
import { useLockStore } from '@/stores/lock';

/** On a cold start, mounts `children` only after the lock was checked and, if due, lifted. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const wasUnlocked = useLockStore((state) => state.wasUnlocked);
  return wasUnlocked ? children : <LaunchScreen />;
}
