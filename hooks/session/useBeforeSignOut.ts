import { useEffect } from 'react';

import { useSessionManager } from '@/hooks/session/useSessionManager';
import type { SignOutTask } from '@/services/session/SessionManager';

/** Runs `task` at sign-out, while the tokens still work. Its failure does not stop the sign-out. */
export function useBeforeSignOut(task: SignOutTask): void {
  const { signOutTasks } = useSessionManager();
  useEffect(() => {
    signOutTasks.add(task);
    return () => {
      signOutTasks.delete(task);
    };
  }, [signOutTasks, task]);
}
