import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { getMonthStart, getWeekStart, type LocalDate } from '@/utils/dates';
import type { Formatter } from '@/utils/formatter';
import { findAdjacentPeriodDates, type FreeDay } from '@/utils/freeDays';

const PERIODS = {
  week: { getStart: getWeekStart, previousKey: 'previousWeek', nextKey: 'nextWeek' },
  month: { getStart: getMonthStart, previousKey: 'previousMonth', nextKey: 'nextMonth' },
} as const;

export interface DayPickerProps {
  days: FreeDay[];
  selectedDate: LocalDate;
  formatter: Formatter;
  onSelect: (date: LocalDate) => void;
}

/** Moves to the first free day of the nearest week or month that has one. */
export function PeriodButtons({
  period,
  days,
  selectedDate,
  onSelect,
}: DayPickerProps & { period: keyof typeof PERIODS }): ReactElement {
  const { t } = useTranslation();
  const { getStart, previousKey, nextKey } = PERIODS[period];
  const { previousDate, nextDate } = findAdjacentPeriodDates(days, selectedDate, getStart);
  return (
    <View className="-my-2 -mr-2 flex-row">
      <IconButton
        variant="plain"
        icon="chevron-left"
        label={t(`booking.picker.${previousKey}`)}
        isDisabled={!previousDate}
        onPress={() => previousDate && onSelect(previousDate)}
      />
      <IconButton
        variant="plain"
        icon="chevron-right"
        label={t(`booking.picker.${nextKey}`)}
        isDisabled={!nextDate}
        onPress={() => nextDate && onSelect(nextDate)}
      />
    </View>
  );
}
