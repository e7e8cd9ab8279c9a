import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandPage } from '@/components/booking/BrandPage';
import { UnknownLinkPage } from '@/components/booking/UnknownLinkPage';
import { LoadError } from '@/components/ui/LoadError';
import { DetailSkeleton } from '@/components/ui/Skeleton';
import { toApiError } from '@/services/api/http';

/** A slug or token that the API refuses to read is as unknown as one that it cannot find. */
const UNKNOWN_LINK_CODES = ['not_found', 'validation_failed'];

interface PageQueryContentProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** The whole page's loading, unknown-link and error states. */
export function PageQueryContent<Data>({
  query,
  children,
}: PageQueryContentProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.error && UNKNOWN_LINK_CODES.includes(toApiError(query.error).code))
    return <UnknownLinkPage />;
  if (query.data !== undefined) return children(query.data);
  return query.error ? (
    <BrandPage title={t('errors.loadFailed')}>
      <LoadError error={query.error} onRetry={query.refetch} />
    </BrandPage>
  ) : (
    <BrandPage title={t('common.loading')}>
      <DetailSkeleton />
    </BrandPage>
  );
}
