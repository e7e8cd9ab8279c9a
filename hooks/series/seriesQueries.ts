import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchData } from '@/services/cache/queries';
import { queryKeyPrefixes } from '@/services/cache/queryKeys';
import type { Schemas } from '@/types/models';

export type Series = Schemas['SeriesResponse'];

/** The series with an upcoming occurrence, those that end soonest first. */
export function useActiveSeries(): UseQueryResult<Series[]> {
  return useQuery({
    queryKey: [...queryKeyPrefixes.series, 'active'],
    queryFn: () => fetchData<Series[]>('/series'),
  });
}

export function useSeries(seriesId: string): UseQueryResult<Series> {
  return useQuery({
    queryKey: [...queryKeyPrefixes.series, 'detail', seriesId],
    queryFn: () => fetchData<Series>(`/series/${seriesId}`),
  });
}
