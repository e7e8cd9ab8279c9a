import { useCallback, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Pager } from '@/components/agenda/Pager';
import { WeekDates } from '@/components/agenda/WeekDates';
import { usePagerPosition } from '@/hooks/agenda/usePagerPosition';
import { selectAgendaDate } from '@/stores/agenda';
import { getPeriodIndex, moveToPeriod } from '@/utils/agendaPeriods';
import type { LocalDate } from '@/utils/dates';

interface DateStripProps {
  date: LocalDate;
  today: LocalDate;
  onOpenDate: (date: LocalDate) => void;
}

/** The week around `date`. A swipe selects the same weekday of the adjacent week. */
export function DateStrip({ date, today, onOpenDate }: DateStripProps): ReactElement {
  const { width } = useWindowDimensions();
  const weekIndex = getPeriodIndex('week', date);
  const position = usePagerPosition(weekIndex);
  const selectWeek = useCallback(
    (index: number) => selectAgendaDate(moveToPeriod('week', date, index)),
    [date],
  );
  return (
    <Pager
      testID="strip-pager"
      index={weekIndex}
      position={position}
      width={width}
      onIndexChange={selectWeek}
      renderPage={(index) => (
        <WeekDates weekIndex={index} selectedDate={date} today={today} onOpenDate={onOpenDate} />
      )}
    />
  );
}
