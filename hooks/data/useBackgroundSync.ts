import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useSessionManager } from '@/hooks/session/useSessionManager';
import { prefetchOfflineData } from '@/services/cache/cacheRefresh';
import { practitionerQuery } from '@/services/cache/queries';
import { useSyncStore } from '@/stores/sync';

/** Counts returns from the background. iOS's `inactive`, as under a system prompt, is not one. */
function useForegroundCount(): number {
  const [foregroundCount, setForegroundCount] = useState(0);
  useEffect(() => {
    let wasInBackground = AppState.currentState === 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' && wasInBackground) setForegroundCount((count) => count + 1);
      if (state !== 'inactive') wasInBackground = state === 'background';
    });
    return () => subscription.remove();
  }, []);
  return foregroundCount;
}

/** Starts a new sync at sign-in, on each return to the foreground and after each outage. */
export function useBackgroundSync(): void {
  const sessionManager = useSessionManager();
  const queryClient = useQueryClient();
  const foregroundCount = useForegroundCount();
  const isServerReachable = useSyncStore((state) => state.isServerReachable);
  const { data: practitioner } = useQuery(practitionerQuery);
  const timezone = practitioner?.timezone;
  // Before onboarding the server refuses the stream, and the backoff would delay the first event.
  const canSync = isServerReachable && practitioner !== null;

  useEffect(() => {
    if (canSync) return sessionManager.getAccount().startSync();
  }, [sessionManager, canSync, foregroundCount]);

  // The offline months follow the practitioner's timezone, which is unknown at first.
  useEffect(() => {
    if (timezone) prefetchOfflineData(queryClient);
  }, [queryClient, timezone]);
}
