import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { MonthCell } from '@/components/agenda/MonthCell';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { MAX_COLUMN_FONT_SCALE } from '@/constants/agenda';
import { useDayLabel } from '@/hooks/agenda/useDayLabel';
import { useOpeningSchedule } from '@/hooks/agenda/useOpeningSchedule';
import { usePeriodAppointments } from '@/hooks/agenda/usePeriodAppointments';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import { countAppointmentsByDate } from '@/utils/agendaLayout';
import { getPeriodStart, isSameMonth } from '@/utils/agendaPeriods';
import { getMonthWeeks, getWeekDates, type LocalDate } from '@/utils/dates';
import { isDayOff } from '@/utils/openingHours';
import { capitalize } from '@/utils/text';

interface MonthPageProps {
  monthIndex: number;
  today: LocalDate;
  onOpenDate: (date: LocalDate) => void;
}

export const MonthPage = memo(function MonthPage({
  monthIndex,
  today,
  onOpenDate,
}: MonthPageProps): ReactElement {
  const formatter = usePracticeFormatter();
  const schedule = useOpeningSchedule();
  const getDayLabel = useDayLabel();
  const appointments = usePeriodAppointments('month', monthIndex).data;
  const countsByDate = appointments && countAppointmentsByDate(appointments, formatter.timezone);
  const monthStart = getPeriodStart('month', monthIndex);

  function renderCell(date: LocalDate): ReactElement {
    const isInMonth = isSameMonth(date, monthStart);
    const summary = {
      date,
      isToday: date === today,
      isOff: isInMonth && schedule !== undefined && isDayOff(date, schedule),
      appointmentCount: isInMonth ? countsByDate && (countsByDate.get(date) ?? 0) : 0,
    };
    return (
      <MonthCell
        key={date}
        {...summary}
        label={getDayLabel(summary)}
        isInMonth={isInMonth}
        onOpenDate={onOpenDate}
      />
    );
  }

  return (
    <Card className="mx-5 mb-4 px-1.5 pb-2 pt-3">
      <View aria-hidden className="flex-row pb-1.5">
        {getWeekDates(monthStart).map((date) => (
          <Text
            key={date}
            variant="caption"
            weight="medium"
            color="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
            className="flex-1 text-center"
          >
            {capitalize(formatter.formatDate(date, 'shortWeekday'))}
          </Text>
        ))}
      </View>
      {getMonthWeeks(monthStart).map((dates) => (
        <View key={dates[0]} className="flex-row">
          {dates.map(renderCell)}
        </View>
      ))}
    </Card>
  );
});
