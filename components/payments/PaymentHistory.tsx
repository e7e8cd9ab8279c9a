import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NextPageButton } from '@/components/payments/NextPageButton';
import { PaymentRow } from '@/components/payments/PaymentRow';
import { Card } from '@/components/ui/Card';
import { LoadError } from '@/components/ui/LoadError';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useIsOffline } from '@/hooks/data/useSyncState';
import type { PagedResult } from '@/hooks/payments/usePagedQuery';
import { usePaymentLabels } from '@/hooks/payments/usePaymentLabels';
import type { Payment } from '@/types/models';

/** The payments of one appointment or client, as a part of a longer page. */
export function PaymentHistory({ query }: { query: PagedResult<Payment> }): ReactElement {
  const { t } = useTranslation();
  const { describeMethod, describeDateTime } = usePaymentLabels();
  const isOffline = useIsOffline();

  if (!query.data) {
    if (isOffline) return <Notice icon="wifi-off" message={t('payments.section.offline')} />;
    if (!query.error) return <RowsSkeleton rowCount={1} />;
    return <LoadError error={query.error} onRetry={query.refetch} isInline />;
  }
  if (query.data.length === 0) {
    return (
      <Card className="p-4">
        <Text color="muted">{t('payments.section.empty')}</Text>
      </Card>
    );
  }
  return (
    <>
      <RowGroup>
        {query.data.map((payment) => (
          <PaymentRow
            key={payment.id}
            payment={payment}
            title={describeMethod(payment)}
            subtitle={describeDateTime(payment)}
          />
        ))}
      </RowGroup>
      <NextPageButton query={query} />
    </>
  );
}
