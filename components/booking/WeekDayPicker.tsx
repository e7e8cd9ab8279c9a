import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DayChoice } from '@/components/booking/DayChoice';
import { PeriodButtons, type DayPickerProps } from '@/components/booking/PeriodButtons';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { getDayOfMonth, getWeekDates } from '@/utils/dates';
import { capitalize } from '@/utils/text';

export function WeekDayPicker(props: DayPickerProps): ReactElement {
  const { t } = useTranslation();
  const { selectedDate, formatter } = props;
  return (
    <Section
      title={capitalize(formatter.formatDate(selectedDate, 'month'))}
      trailing={<PeriodButtons period="week" {...props} />}
    >
      <View role="radiogroup" aria-label={t('booking.picker.day')} className="flex-row">
        {getWeekDates(selectedDate).map((date) => (
          <DayChoice key={date} date={date} {...props}>
            {({ isFree, isSelected }) => (
              <>
                <Text variant="caption" color={isSelected ? 'inverse-muted' : 'muted'}>
                  {formatter.formatDate(date, 'shortWeekday')}
                </Text>
                <Text weight="semibold" color={isSelected ? 'surface' : 'foreground'}>
                  {getDayOfMonth(date)}
                </Text>
                <View
                  className={`h-[5px] w-[5px] rounded-full ${isSelected ? 'bg-primary' : 'bg-primary-strong'} ${isFree ? '' : 'opacity-0'}`}
                />
              </>
            )}
          </DayChoice>
        ))}
      </View>
    </Section>
  );
}
