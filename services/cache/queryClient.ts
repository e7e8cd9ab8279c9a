import { QueryClient, replaceEqualDeep } from '@tanstack/react-query';

import type { ApiError } from '@/services/api/http';
import { offlineQueryKeys } from '@/services/cache/queryKeys';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

function isRecordList(data: unknown): data is { id: unknown }[] {
  return Array.isArray(data) && data.every((item: object) => 'id' in item);
}

/** The default sharing compares by index, so one insertion would replace every later record. */
function shareRecordsById(previousData: unknown, data: unknown): unknown {
  if (!isRecordList(previousData) || !isRecordList(data)) {
    return replaceEqualDeep(previousData, data);
  }
  const previousById = new Map(previousData.map((record) => [record.id, record]));
  const records = data.map((record) => replaceEqualDeep(previousById.get(record.id), record));
  const isUnchanged =
    records.length === previousData.length &&
    records.every((record, index) => record === previousData[index]);
  return isUnchanged ? previousData : records;
}

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Offline, a request fails instead of pausing, so a screen can say why it has no data.
      // `refreshCache` refetches when the server is reachable again.
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  for (const queryKey of Object.values(offlineQueryKeys)) {
    queryClient.setQueryDefaults(queryKey, {
      staleTime: Infinity,
      gcTime: Infinity,
      structuralSharing: shareRecordsById,
    });
  }
  return queryClient;
}
