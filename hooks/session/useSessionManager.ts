import { createContext, use } from 'react';

import type { SessionManager } from '@/services/session/SessionManager';

export const SessionManagerContext = createContext<SessionManager | null>(null);

export function useSessionManager(): SessionManager {
  const sessionManager = use(SessionManagerContext);
  if (!sessionManager) throw new Error('useSessionManager requires a DataProvider');
  return sessionManager;
}
