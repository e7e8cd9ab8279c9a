import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MonthChart } from '@/components/payments/MonthChart';
import { MonthTotalsSheet } from '@/components/payments/MonthTotalsSheet';
import { Text } from '@/components/ui/Text';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import type { Schemas } from '@/types/models';
import type { LocalDate } from '@/utils/dates';

/** The totals and the six-month chart of one currency. */
export function TotalsCard({ summary }: { summary: Schemas['CurrencySummary'] }): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = usePracticeFormatter();
  const [selectedMonth, setSelectedMonth] = useState<LocalDate | null>(null);
  const selectedTotal = summary.months.find(({ month }) => month === selectedMonth);
  const totals = [
    { label: t('common.today'), cents: summary.today_cents, color: 'surface' },
    { label: t('payments.tab.week'), cents: summary.week_cents, color: 'surface' },
    { label: t('payments.tab.month'), cents: summary.month_cents, color: 'primary' },
  ] as const;

  return (
    <View className="gap-4 rounded-card bg-foreground p-[18px]">
      <View className="flex-row flex-wrap gap-x-3 gap-y-2">
        {totals.map(({ label, cents, color }) => (
          <View key={label} accessible className="min-w-[26%] grow">
            <Text variant="secondary" color="inverse-muted">
              {label}
            </Text>
            <Text variant="subtitle" weight="bold" color={color}>
              {formatPrice(cents, summary.currency)}
            </Text>
          </View>
        ))}
      </View>
      <MonthChart summary={summary} onSelect={setSelectedMonth} />
      {selectedTotal && (
        <MonthTotalsSheet
          total={selectedTotal}
          currency={summary.currency}
          onClose={() => setSelectedMonth(null)}
        />
      )}
    </View>
  );
}
