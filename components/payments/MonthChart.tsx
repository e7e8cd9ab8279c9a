import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import type { Schemas } from '@/types/models';
import type { LocalDate } from '@/utils/dates';
import { capitalize } from '@/utils/text';

const MAX_BAR_HEIGHT = 76;
const MIN_BAR_HEIGHT = 4;

interface MonthChartProps {
  summary: Schemas['CurrencySummary'];
  onSelect: (month: LocalDate) => void;
}

export function MonthChart({ summary, onSelect }: MonthChartProps): ReactElement {
  const { formatDate, formatMoney } = usePracticeFormatter();
  const { months, currency } = summary;
  const maxCents = Math.max(1, ...months.map((total) => total.total_cents));
  return (
    <View className="-mx-1 flex-row">
      {months.map(({ month, total_cents }, index) => (
        <Pressable
          key={month}
          role="button"
          aria-label={`${formatDate(month, 'monthWithYear')}, ${formatMoney(total_cents, currency)}`}
          onPress={() => onSelect(month)}
          className="flex-1 gap-1.5 active:opacity-60"
        >
          <View className="justify-end px-1.5" style={{ height: MAX_BAR_HEIGHT }}>
            <View
              className={`rounded-[8px] ${index === months.length - 1 ? 'bg-primary' : 'bg-muted'}`}
              style={{
                height: Math.max(MIN_BAR_HEIGHT, (total_cents / maxCents) * MAX_BAR_HEIGHT),
              }}
            />
          </View>
          <Text
            variant="caption"
            color="inverse-muted"
            numberOfLines={1}
            adjustsFontSizeToFit
            className="text-center"
          >
            {capitalize(formatDate(month, 'shortMonth'))}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
