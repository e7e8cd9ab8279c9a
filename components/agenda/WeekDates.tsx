import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { TapTarget } from '@/components/agenda/TapTarget';
import { Text, type TextColor } from '@/components/ui/Text';
import { MAX_COLUMN_FONT_SCALE } from '@/constants/agenda';
import { useDayLabel } from '@/hooks/agenda/useDayLabel';
import { useGridContext } from '@/hooks/agenda/useGridContext';
import { usePeriodAppointments } from '@/hooks/agenda/usePeriodAppointments';
import { countAppointmentsByDate } from '@/utils/agendaLayout';
import { listGridDates } from '@/utils/agendaPeriods';
import { getDayOfMonth, type LocalDate } from '@/utils/dates';
import { capitalize } from '@/utils/text';

const APPEARANCES = {
  selected: { className: 'bg-foreground', weekdayColor: 'inverse-muted', dayColor: 'surface' },
  today: {
    className: 'bg-primary-subtle',
    weekdayColor: 'primary-strong',
    dayColor: 'primary-strong',
  },
  plain: { className: '', weekdayColor: 'muted', dayColor: 'foreground' },
} as const satisfies Record<
  string,
  { className: string; weekdayColor: TextColor; dayColor: TextColor }
>;

interface WeekDatesProps {
  weekIndex: number;
  selectedDate: LocalDate;
  today: LocalDate;
  onOpenDate: (date: LocalDate) => void;
}

/** The date strip of the day view, and the column headings of the week view. */
export const WeekDates = memo(function WeekDates({
  weekIndex,
  selectedDate,
  today,
  onOpenDate,
}: WeekDatesProps): ReactElement {
  const { view, formatter } = useGridContext();
  const getDayLabel = useDayLabel();
  const appointments = usePeriodAppointments('week', weekIndex).data;
  const countsByDate = countAppointmentsByDate(appointments ?? [], formatter.timezone);

  function renderDate(date: LocalDate, weekday: number): ReactElement {
    const isToday = date === today;
    const isSelected = date === selectedDate;
    const appointmentCount = countsByDate.get(date);
    const unselectedAppearance = isToday ? APPEARANCES.today : APPEARANCES.plain;
    const { className, weekdayColor, dayColor } = isSelected
      ? APPEARANCES.selected
      : unselectedAppearance;
    const dotClassName = isSelected ? 'bg-primary' : 'bg-primary-strong';
    return (
      <TapTarget
        key={date}
        role="button"
        aria-label={getDayLabel({ date, isToday, appointmentCount })}
        aria-selected={isSelected && view === 'day'}
        onTap={() => onOpenDate(date)}
        className={`mx-px min-h-[54px] flex-1 items-center rounded-control pb-1 pt-1.5 active:opacity-60 ${className}`}
      >
        <Text
          variant="caption"
          color={weekdayColor}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
        >
          {capitalize(formatter.formatWeekday(weekday, 'shortWeekday'))}
        </Text>
        <Text weight="semibold" color={dayColor} maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}>
          {getDayOfMonth(date)}
        </Text>
        <View
          className={`h-[5px] w-[5px] rounded-full ${view === 'day' && appointmentCount ? dotClassName : ''}`}
        />
      </TapTarget>
    );
  }

  return (
    <View className={`flex-row ${view === 'day' ? 'px-4' : ''}`}>
      {listGridDates('week', weekIndex).map(renderDate)}
    </View>
  );
});
