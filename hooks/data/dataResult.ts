import { ApiError } from '@/services/api/http';

export const NOT_FOUND_ERROR = new ApiError({ status: 404, code: 'not_found' });

export interface DataResult<T> {
  /** Undefined only while nothing is known. */
  data: T | undefined;
  /** Why `data` is undefined. Null while loading, and whenever `data` is known. */
  error: ApiError | null;
  /** Never rejects. */
  refetch: () => Promise<unknown>;
}

/**
 * Reads `query.error` only without `data`. Reading a property of a query subscribes to it, and each
 * failed background refetch would then render every component that shows the cached data.
 */
export function createDataResult<T>(
  data: T | undefined,
  query: Omit<DataResult<unknown>, 'data'>,
): DataResult<T> {
  return { data, error: data === undefined ? query.error : null, refetch: query.refetch };
}
