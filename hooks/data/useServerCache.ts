import { useMemo } from 'react';

import { useSessionManager } from '@/hooks/session/useSessionManager';
import { removeRecord, storeRecord, type CachedResource } from '@/services/cache/cacheUpdates';
import type { ChangedResource } from '@/types/models';
import type { DeletableResource, Records } from '@/types/resources';

interface ServerCache {
  /** Resolves once no write is pending. Rejects with the `ApiError` that holds the queue up. */
  flushWrites: () => Promise<void>;
  storeRecord: <R extends CachedResource>(resource: R, record: Records[R]) => void;
  removeRecord: (resource: DeletableResource, recordId: string) => void;
  /** Fetches a record and what follows from it; a null `recordId` means many. Never rejects. */
  refreshRecord: (resource: ChangedResource, recordId: string | null) => Promise<void>;
}

/** For requests that need the server's answer at once, and so bypass the write queue. */
export function useServerCache(): ServerCache {
  const sessionManager = useSessionManager();

  return useMemo(() => {
    const { queryClient } = sessionManager;
    return {
      flushWrites: async () => {
        const error = await sessionManager.getAccount().writeQueue.replay();
        if (error) throw error;
      },
      storeRecord: (resource, record) => storeRecord(queryClient, resource, record),
      removeRecord: (resource, recordId) => removeRecord(queryClient, resource, recordId),
      refreshRecord: (resource, recordId) =>
        sessionManager.getAccount().refreshRecord(resource, recordId),
    };
  }, [sessionManager]);
}
