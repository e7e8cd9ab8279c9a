import type { Query, QueryClient } from '@tanstack/react-query';

import { toApiError } from '@/services/api/http';
import { isOfflineQueryKey } from '@/services/cache/queryKeys';

const RETRY_DELAY_MS = 10_000;

/**
 * Refetches each offline query that fails with a transient error, until the returned function is
 * called. react-query's own `retry` would hide the error from the screen meanwhile.
 */
export function startQueryRetries(queryClient: QueryClient): () => void {
  const timersByHash = new Map<string, ReturnType<typeof setTimeout>>();

  function scheduleRetry({ queryKey, queryHash }: Query): void {
    clearTimeout(timersByHash.get(queryHash));
    const refetch = () =>
      void queryClient.refetchQueries({ queryKey, exact: true }, { cancelRefetch: false });
    timersByHash.set(queryHash, setTimeout(refetch, RETRY_DELAY_MS));
  }

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'error') return;
    const query = event.query as Query;
    if (isOfflineQueryKey(query.queryKey) && toApiError(event.action.error).isTransient)
      scheduleRetry(query);
  });

  return () => {
    unsubscribe();
    timersByHash.forEach((timer) => clearTimeout(timer));
  };
}
