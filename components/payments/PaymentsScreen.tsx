import { FlashList } from '@shopify/flash-list';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NextPageButton } from '@/components/payments/NextPageButton';
import { PaymentDaySection } from '@/components/payments/PaymentDaySection';
import { PaymentSettingsButton } from '@/components/payments/PaymentSettingsButton';
import { PaymentsOverview } from '@/components/payments/PaymentsOverview';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { LoadError } from '@/components/ui/LoadError';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { TitleHeader } from '@/components/ui/TitleHeader';
import { TAB_BAR_OVERLAP } from '@/constants/navigation';
import { usePayments, usePaymentSummary } from '@/hooks/payments/usePayments';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import { useToday } from '@/hooks/useToday';
import { getDefaultExportMonth } from '@/utils/exportPeriods';
import { groupPaymentsByDate } from '@/utils/payments';
import { capitalize } from '@/utils/text';

const CONTENT_STYLE = { paddingHorizontal: 20, paddingTop: 8, paddingBottom: TAB_BAR_OVERLAP + 32 };

export function PaymentsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate, timezone } = usePracticeFormatter();
  const today = useToday();
  const summaryQuery = usePaymentSummary();
  const listQuery = usePayments();
  const days = useMemo(
    () => groupPaymentsByDate(listQuery.data ?? [], timezone),
    [listQuery.data, timezone],
  );

  // A session becomes unpaid by starting, which no event announces.
  const refetchSummary = summaryQuery.refetch;
  useFocusEffect(useCallback(() => void refetchSummary(), [refetchSummary]));
  const refetchAll = (): Promise<unknown> => Promise.all([refetchSummary(), listQuery.refetch()]);

  const exportMonth = getDefaultExportMonth(today, summaryQuery.data?.currencies);
  const header = (
    <TitleHeader
      title={t('common.tabs.payments')}
      subtitle={capitalize(formatDate(today, 'monthWithYear'))}
      actions={
        <>
          <PaymentSettingsButton />
          <IconButton
            icon="download"
            label={t('payments.tab.export')}
            onPress={() => router.navigate(`/export-payments?month=${exportMonth}`)}
          />
        </>
      }
    />
  );

  if (summaryQuery.error && listQuery.error) {
    return (
      <Screen header={header}>
        <LoadError error={listQuery.error} onRetry={refetchAll} />
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      <FlashList
        data={days}
        keyExtractor={(day) => day.date}
        renderItem={({ item }) => <PaymentDaySection day={item} />}
        contentContainerStyle={CONTENT_STYLE}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<PullToRefresh onRefresh={refetchAll} />}
        onEndReached={listQuery.loadNextPage}
        ListHeaderComponent={<PaymentsOverview query={summaryQuery} />}
        ListFooterComponent={<NextPageButton query={listQuery} />}
        ListEmptyComponent={
          <View className="pt-4">
            <QueryContent query={listQuery}>
              {() => (
                <StatusMessage
                  title={t('payments.tab.emptyTitle')}
                  message={t('payments.tab.emptyMessage')}
                >
                  <Button
                    variant="link"
                    label={t('payments.tab.openAgenda')}
                    onPress={() => router.navigate('/agenda')}
                  />
                </StatusMessage>
              )}
            </QueryContent>
          </View>
        }
      />
    </Screen>
  );
}
