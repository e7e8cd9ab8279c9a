import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import { useToday } from '@/hooks/useToday';
import { toLocalDate, type Instant } from '@/utils/dates';
import { capitalize } from '@/utils/text';

interface DayFormatter {
  /** Thursday 14 January */
  formatLongDay: (instant: Instant) => string;
  /** 14 Jan */
  formatShortDay: (instant: Instant) => string;
  /** Thu 14 Jan */
  formatMediumDay: (instant: Instant) => string;
  /** Thu 14 Jan, 10:30 */
  formatDayAndTime: (instant: Instant) => string;
}

/** Formats that name the year only when it is not the current one. */
export function useDayFormatter(): DayFormatter {
  const { formatInstantDate, formatTime, timezone } = usePracticeFormatter();
  const currentYear = useToday().slice(0, 4);
  const isCurrentYear = (instant: Instant): boolean =>
    toLocalDate(instant, timezone).startsWith(currentYear);
  const formatMediumDay = (instant: Instant): string =>
    formatInstantDate(instant, isCurrentYear(instant) ? 'medium' : 'shortWithYear');

  return {
    formatMediumDay,
    formatLongDay: (instant) =>
      capitalize(formatInstantDate(instant, isCurrentYear(instant) ? 'long' : 'full')),
    formatShortDay: (instant) =>
      formatInstantDate(instant, isCurrentYear(instant) ? 'short' : 'shortWithYear'),
    formatDayAndTime: (instant) => `${formatMediumDay(instant)}, ${formatTime(instant)}`,
  };
}
