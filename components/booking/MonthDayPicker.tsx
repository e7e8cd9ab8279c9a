import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DayChoice } from '@/components/booking/DayChoice';
import { PeriodButtons, type DayPickerProps } from '@/components/booking/PeriodButtons';
import { Text } from '@/components/ui/Text';
import { getDayOfMonth, getMonthStart, getMonthWeeks, getWeekDates } from '@/utils/dates';
import { capitalize } from '@/utils/text';

export function MonthDayPicker(props: DayPickerProps): ReactElement {
  const { t } = useTranslation();
  const { selectedDate, formatter } = props;
  return (
    <View className="gap-1.5">
      <View className="mb-3 flex-row items-center justify-between">
        <Text role="heading" aria-level={2} variant="heading">
          {capitalize(formatter.formatDate(selectedDate, 'monthWithYear'))}
        </Text>
        <PeriodButtons period="month" {...props} />
      </View>
      <View aria-hidden className="flex-row gap-1.5">
        {getWeekDates(selectedDate).map((date) => (
          <Text key={date} variant="caption" color="muted" className="flex-1 text-center">
            {formatter.formatDate(date, 'shortWeekday')}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={t('booking.picker.day')} className="gap-1.5">
        {getMonthWeeks(selectedDate).map((dates) => (
          <View key={dates[0]} className="flex-row gap-1.5">
            {dates.map((date) =>
              getMonthStart(date) === getMonthStart(selectedDate) ? (
                <DayChoice key={date} date={date} freeClassName="bg-primary-subtle" {...props}>
                  {({ isFree, isSelected }) => (
                    <Text
                      weight={isFree ? 'semibold' : 'regular'}
                      color={isSelected ? 'surface' : 'foreground'}
                    >
                      {getDayOfMonth(date)}
                    </Text>
                  )}
                </DayChoice>
              ) : (
                <View key={date} className="flex-1" />
              ),
            )}
          </View>
        ))}
      </View>
    </View>
  );
}
