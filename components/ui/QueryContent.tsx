import type { ReactNode } from 'react';

import { LoadError } from '@/components/ui/LoadError';
import { RowsSkeleton } from '@/components/ui/Skeleton';

interface QueryContentProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton?: ReactNode;
  isErrorInline?: boolean;
  children: (data: Data) => ReactNode;
}

/** Known data wins over an error, so that cached content stays readable without signal. */
export function QueryContent<Data>({
  query,
  skeleton = <RowsSkeleton />,
  isErrorInline,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error) {
    return <LoadError error={query.error} onRetry={query.refetch} isInline={isErrorInline} />;
  }
  return skeleton;
}
