import {
  getPeriodEnd,
  getPeriodIndex,
  getPeriodStart,
  isSameMonth,
  type AgendaView,
} from '@/utils/agendaPeriods';
import { convertMinutesToTime, getDayOfMonth, getWeekday, type LocalDate } from '@/utils/dates';
import type { Formatter } from '@/utils/formatter';
import type { MinuteRange } from '@/utils/minuteRanges';
import { capitalize } from '@/utils/text';

const DAY_PERIOD = /\s?[ap]\.?\s?m\.?$/i;

/** "10 AM" for "10:00 AM". A 24-hour time is unchanged. */
export function shortenHour(time: string): string {
  return DAY_PERIOD.test(time) ? time.replace(/[:.]00/, '') : time;
}

/** "10:15" for "10:15 AM", where the position on the grid tells the rest. */
export function removeDayPeriod(time: string): string {
  return time.replace(DAY_PERIOD, '');
}

export function formatMinuteRange({ start, end }: MinuteRange, formatter: Formatter): string {
  return [start, end].map(convertMinutesToTime).map(formatter.formatLocalTime).join(' – ');
}

interface PeriodLabelInput {
  view: AgendaView;
  date: LocalDate;
  today: LocalDate;
  isNarrow: boolean;
}

/** The header's two lines, such as "January" and "Tuesday 12". */
export function getPeriodLabels(
  { view, date, today, isNarrow }: PeriodLabelInput,
  { formatDate, formatWeekday }: Formatter,
): { title: string; detail: string } {
  const periodIndex = getPeriodIndex(view, date);
  const firstDate = getPeriodStart(view, periodIndex);
  const lastDate = getPeriodEnd(view, periodIndex);
  const year = date.slice(0, 4);
  const formatMonth = (monthDate: LocalDate, style: 'month' | 'shortMonth'): string =>
    capitalize(formatDate(monthDate, style));

  let title = formatMonth(date, 'month');
  if (view !== 'month' && !today.startsWith(year)) {
    title = `${formatMonth(date, 'shortMonth')} ${year}`;
  } else if (!isSameMonth(firstDate, lastDate)) {
    title = `${formatMonth(firstDate, 'shortMonth')} – ${formatMonth(lastDate, 'shortMonth')}`;
  }
  const weekday = formatWeekday(getWeekday(date), isNarrow ? 'shortWeekday' : 'weekday');
  const details = {
    day: `${capitalize(weekday)} ${getDayOfMonth(date)}`,
    week: `${getDayOfMonth(firstDate)} – ${getDayOfMonth(lastDate)}`,
    month: year,
  };
  return { title, detail: details[view] };
}
