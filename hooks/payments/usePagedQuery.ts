import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { createDataResult, type DataResult } from '@/hooks/data/dataResult';
import type { ApiError } from '@/services/api/http';
import { fetchData } from '@/services/cache/queries';
import { queryKeyPrefixes } from '@/services/cache/queryKeys';

interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

export interface PagedResult<Item> extends DataResult<Item[]> {
  hasNextPage: boolean;
  isLoadingNextPage: boolean;
  nextPageError: ApiError | null;
  loadNextPage: () => void;
}

/** A cursor-paged list under `/payments`. */
export function usePagedQuery<Item>(
  url: string,
  params: object,
  enabled = true,
): PagedResult<Item> {
  const query = useInfiniteQuery({
    queryKey: [...queryKeyPrefixes.payments, url, params],
    queryFn: ({ pageParam }) => fetchData<Page<Item>>(url, { ...params, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
    enabled,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);
  return {
    ...createDataResult(items, query),
    hasNextPage: query.hasNextPage,
    isLoadingNextPage: query.isFetchingNextPage,
    nextPageError: query.isFetchNextPageError ? query.error : null,
    loadNextPage: () => {
      if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    },
  };
}
