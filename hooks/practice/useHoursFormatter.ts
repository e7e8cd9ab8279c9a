import { useFormatter } from '@/hooks/useFormatter';
import { capitalize } from '@/utils/text';
import type { HoursRange } from '@/utils/weeklyHours';

interface HoursFormatter {
  formatDayName: (weekday: number) => string;
  formatHours: (range: HoursRange) => string;
}

/** Opening hours are wall-clock values, so this needs no practitioner and works in onboarding. */
export function useHoursFormatter(): HoursFormatter {
  const { formatWeekday, formatLocalTime } = useFormatter('UTC');
  return {
    formatDayName: (weekday) => capitalize(formatWeekday(weekday, 'weekday')),
    formatHours: (range) =>
      `${formatLocalTime(range.start_time)} – ${formatLocalTime(range.end_time)}`,
  };
}
