import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PaymentAccountRow } from '@/components/payments/PaymentAccountRow';
import { TotalsCard } from '@/components/payments/TotalsCard';
import { LoadError } from '@/components/ui/LoadError';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Skeleton } from '@/components/ui/Skeleton';
import type { DataResult } from '@/hooks/data/dataResult';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useAdapters } from '@/hooks/useAdapters';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import type { Schemas } from '@/types/models';

/** What stands above the list of payments. */
export function PaymentsOverview({
  query,
}: {
  query: DataResult<Schemas['PaymentSummary']>;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = usePracticeFormatter();
  const { cardPayments } = useAdapters();
  const needsAccount = usePractitioner().payment_account_id === null && cardPayments !== undefined;
  const summaries = query.data?.currencies ?? [];
  const unpaidSummaries = summaries.filter((summary) => summary.unpaid_count > 0);
  const unpaidCount = unpaidSummaries.reduce((count, summary) => count + summary.unpaid_count, 0);
  const unpaidAmount = unpaidSummaries
    .map((summary) => formatMoney(summary.unpaid_cents, summary.currency))
    .join(' + ');

  return (
    <View className="gap-3">
      {!query.data && !query.error && <Skeleton className="h-[195px] rounded-card" />}
      {query.error && <LoadError error={query.error} onRetry={query.refetch} isInline />}
      {summaries.map((summary) => (
        <TotalsCard key={summary.currency} summary={summary} />
      ))}
      {(unpaidCount > 0 || needsAccount) && (
        <RowGroup>
          {unpaidCount > 0 && (
            <Row
              icon="clock"
              title={t('payments.tab.unpaidCount', { count: unpaidCount })}
              subtitle={t('payments.tab.toCollect', { amount: unpaidAmount })}
              onPress={() => router.navigate('/unpaid')}
            />
          )}
          {needsAccount && <PaymentAccountRow />}
        </RowGroup>
      )}
      {!cardPayments && (
        <Notice
          title={t('payments.blocker.noProvider.title')}
          message={t('payments.blocker.noProvider.message')}
        />
      )}
    </View>
  );
}
