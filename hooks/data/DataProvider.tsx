import { QueryClientProvider } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { useBackgroundSync } from '@/hooks/data/useBackgroundSync';
import { SessionManagerContext } from '@/hooks/session/useSessionManager';
import { useAdapters } from '@/hooks/useAdapters';
import { startConnectionMonitor } from '@/services/api/connection';
import { SessionManager } from '@/services/session/SessionManager';
import { useSessionStore } from '@/stores/session';
import { showToast } from '@/stores/toast';

function BackgroundSync(): null {
  useBackgroundSync();
  return null;
}

/** Restores the session, and keeps the signed-in account's data in sync with the server. */
export function DataProvider({ children }: { children: ReactNode }): ReactElement {
  const adapters = useAdapters();
  const [sessionManager] = useState(() => new SessionManager(adapters));
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');

  useEffect(() => startConnectionMonitor(), []);

  useEffect(() => {
    sessionManager
      .restore()
      .catch(() => showToast({ tone: 'error', message: t('sync.restoreFailed') }));
    return () => void sessionManager.stop();
  }, [sessionManager]);

  return (
    <SessionManagerContext value={sessionManager}>
      <QueryClientProvider client={sessionManager.queryClient}>
        {isSignedIn && <BackgroundSync />}
        {children}
      </QueryClientProvider>
    </SessionManagerContext>
  );
}
