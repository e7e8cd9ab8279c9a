import { useDayFormatter } from '@/hooks/appointments/useDayFormatter';
import { useHoursFormatter } from '@/hooks/practice/useHoursFormatter';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import type { TimeOff } from '@/types/models';
import { toInstant, type LocalDate } from '@/utils/dates';
import { capitalize, joinDetails } from '@/utils/text';
import { toTimeOffInput } from '@/utils/timeOff';

interface DateLabels {
  formatTimeOff: (timeOff: TimeOff) => string;
  formatDayTitle: (date: LocalDate) => string;
}

/** Says when time off or extra hours take place. A date in another year names its year. */
export function useDateLabels(): DateLabels {
  const { formatLocalTime, timezone } = usePracticeFormatter();
  const { formatHours } = useHoursFormatter();
  const { formatMediumDay } = useDayFormatter();

  function formatDay(date: LocalDate): string {
    return formatMediumDay(toInstant(date, '12:00', timezone));
  }

  function formatDayTitle(date: LocalDate): string {
    return capitalize(formatDay(date));
  }

  function formatTimeOff(timeOff: TimeOff): string {
    const input = toTimeOffInput(timeOff, timezone);
    const hasHours = input.extent === 'hours';
    const firstDay = formatDayTitle(input.firstDate);
    if (input.firstDate === input.lastDate) {
      return joinDetails(firstDay, hasHours && formatHours(input));
    }
    const lastDay = formatDay(input.lastDate);
    return hasHours
      ? `${firstDay} ${formatLocalTime(input.start_time)} – ${lastDay} ${formatLocalTime(input.end_time)}`
      : `${firstDay} – ${lastDay}`;
  }

  return { formatDayTitle, formatTimeOff };
}
