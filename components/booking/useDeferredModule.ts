import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type * as DeferredModule from '@/components/booking/deferredModule';
import { loadDeferredModule } from '@/components/booking/loadDeferredModule';

/** A query rather than `React.lazy`, which cannot retry a failed download. */
export function useDeferredModule({ isEnabled = true } = {}): UseQueryResult<
  typeof DeferredModule
> {
  return useQuery({
    queryKey: ['deferredModule'],
    queryFn: loadDeferredModule,
    staleTime: Infinity,
    enabled: isEnabled,
  });
}
