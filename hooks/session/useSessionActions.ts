import { useMemo } from 'react';

import { useSessionManager } from '@/hooks/session/useSessionManager';
import type { SessionManager } from '@/services/session/SessionManager';

type SessionActions = Pick<SessionManager, 'signIn' | 'signUp' | 'signOut' | 'deleteAccount'>;

export function useSessionActions(): SessionActions {
  const sessionManager = useSessionManager();
  return useMemo(
    () => ({
      signIn: (fields) => sessionManager.signIn(fields),
      signUp: (fields) => sessionManager.signUp(fields),
      signOut: () => sessionManager.signOut(),
      deleteAccount: (password) => sessionManager.deleteAccount(password),
    }),
    [sessionManager],
  );
}
