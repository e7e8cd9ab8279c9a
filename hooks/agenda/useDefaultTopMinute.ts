import { GRID_METRICS } from '@/constants/agenda';
import { useGridContext } from '@/hooks/agenda/useGridContext';
import { usePeriodAppointments } from '@/hooks/agenda/usePeriodAppointments';
import { useNow } from '@/hooks/useNow';
import { listGridDates } from '@/utils/agendaPeriods';
import { getDefaultTopMinute } from '@/utils/agendaScroll';
import { toLocalDate, toMinuteOfDay } from '@/utils/dates';
import { listOpenRanges } from '@/utils/openingHours';

/** Where the grid opens on the period `periodIndex`. */
export function useDefaultTopMinute(periodIndex: number): number {
  const { view, schedule, formatter } = useGridContext();
  const { timezone } = formatter;
  const now = useNow();
  const { data: appointments = [] } = usePeriodAppointments(view, periodIndex);
  const dates = listGridDates(view, periodIndex);
  const openRanges = schedule ? dates.flatMap((date) => listOpenRanges(date, schedule)) : [];

  return getDefaultTopMinute({
    startMinutes: [
      ...openRanges.map(({ start }) => start),
      ...appointments.map(({ starts_at }) => toMinuteOfDay(starts_at, timezone)),
    ],
    nowMinute: dates.includes(toLocalDate(now, timezone)) ? toMinuteOfDay(now, timezone) : null,
    maxLeadMinutes: GRID_METRICS[view].maxLeadMinutes,
  });
}
