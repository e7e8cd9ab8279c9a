import {
  addDays,
  addMonths,
  getElapsedDays,
  getMonthStart,
  getWeekDates,
  type LocalDate,
} from '@/utils/dates';

export const AGENDA_VIEWS = ['day', 'week', 'month'] as const;
export type AgendaView = (typeof AGENDA_VIEWS)[number];
export type GridView = Exclude<AgendaView, 'month'>;

/** A Monday and the first of January, so that period 0 of every view starts on it. */
const EPOCH = '2024-01-01';
const EPOCH_YEAR = 2024;

/** Consecutive days, weeks or months have consecutive indexes. */
export function getPeriodIndex(view: AgendaView, date: LocalDate): number {
  if (view === 'month') {
    return (Number(date.slice(0, 4)) - EPOCH_YEAR) * 12 + Number(date.slice(5, 7)) - 1;
  }
  return Math.floor(getElapsedDays(EPOCH, date) / (view === 'week' ? 7 : 1));
}

function addPeriods(view: AgendaView, date: LocalDate, periodCount: number): LocalDate {
  if (view === 'month') return addMonths(date, periodCount);
  return addDays(date, periodCount * (view === 'week' ? 7 : 1));
}

export function getPeriodStart(view: AgendaView, periodIndex: number): LocalDate {
  return addPeriods(view, EPOCH, periodIndex);
}

export function getPeriodEnd(view: AgendaView, periodIndex: number): LocalDate {
  return addDays(getPeriodStart(view, periodIndex + 1), -1);
}

/** The date in period `periodIndex` with the weekday, or the day of the month, of `date`. */
export function moveToPeriod(view: AgendaView, date: LocalDate, periodIndex: number): LocalDate {
  return addPeriods(view, date, periodIndex - getPeriodIndex(view, date));
}

export function listGridDates(view: GridView, periodIndex: number): LocalDate[] {
  const firstDate = getPeriodStart(view, periodIndex);
  return view === 'week' ? getWeekDates(firstDate) : [firstDate];
}

export function isSameMonth(first: LocalDate, second: LocalDate): boolean {
  return getMonthStart(first) === getMonthStart(second);
}

/** For route parameters, which any link can set. */
export function isAgendaDate(text: string): boolean {
  const isWellFormed = /^2\d{3}-(0[1-9]|1[0-2])-\d{2}$/.test(text);
  return isWellFormed && addDays(getMonthStart(text), Number(text.slice(8)) - 1) === text;
}
