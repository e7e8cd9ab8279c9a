// Each entry point adds `moment.tz`: the app with all years, the site with ten.
import moment from 'moment';

/** ISO 8601 with an offset. */
export type Instant = string;
/** `YYYY-MM-DD` on a wall calendar. These strings sort chronologically. */
export type LocalDate = string;
/** `HH:MM` on a wall clock. */
export type LocalTime = string;

export const MINUTES_PER_DAY = 24 * 60;
const DATE_FORMAT = 'YYYY-MM-DD';
const MS_PER_MINUTE = 60_000;

export function toLocalDate(instant: Instant | Date, timezone: string): LocalDate {
  return moment.tz(new Date(instant), timezone).format(DATE_FORMAT);
}

export function toLocalTime(instant: Instant | Date, timezone: string): LocalTime {
  return moment.tz(new Date(instant), timezone).format('HH:mm');
}

/** Wall-clock minutes since midnight: 09:00 is 540 on a DST day too. */
export function toMinuteOfDay(instant: Instant | Date, timezone: string): number {
  const local = moment.tz(new Date(instant), timezone);
  return local.hours() * 60 + local.minutes();
}

/** A `time` inside a DST gap moves forward, and one inside a fold is its first occurrence. */
export function toInstant(date: LocalDate, time: LocalTime, timezone: string): Instant {
  return moment.tz(`${date}T${time}`, timezone).toISOString();
}

export function convertTimeToMinutes(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** As `convertTimeToMinutes`, where `00:00` is the midnight that ends the day. */
export function convertEndTimeToMinutes(time: LocalTime): number {
  return convertTimeToMinutes(time) || MINUTES_PER_DAY;
}

export function convertMinutesToTime(minuteOfDay: number): LocalTime {
  return moment.utc(minuteOfDay * MS_PER_MINUTE).format('HH:mm');
}

export function addMinutes(instant: Instant, minutes: number): Instant {
  return new Date(Date.parse(instant) + minutes * MS_PER_MINUTE).toISOString();
}

export function getElapsedMinutes(start: Instant | Date, end: Instant | Date): number {
  return (new Date(end).getTime() - new Date(start).getTime()) / MS_PER_MINUTE;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return moment.utc(date).add(monthCount, 'months').format(DATE_FORMAT);
}

export function getElapsedDays(start: LocalDate, end: LocalDate): number {
  return moment.utc(end).diff(moment.utc(start), 'days');
}

/** 0 is Monday, as in the API. */
export function getWeekday(date: LocalDate): number {
  return moment.utc(date).isoWeekday() - 1;
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, -getWeekday(date));
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

/** The seven dates, Monday first, of the week that holds `date`. */
export function getWeekDates(date: LocalDate): LocalDate[] {
  const monday = getWeekStart(date);
  return Array.from({ length: 7 }, (_, index) => addDays(monday, index));
}

/** The whole weeks that cover the month of `date`. */
export function getMonthWeeks(date: LocalDate): LocalDate[][] {
  const monthStart = getMonthStart(date);
  const firstMonday = getWeekStart(monthStart);
  const weekCount = Math.ceil(getElapsedDays(firstMonday, addMonths(monthStart, 1)) / 7);
  return Array.from({ length: weekCount }, (_, index) =>
    getWeekDates(addDays(firstMonday, index * 7)),
  );
}

/** "New York" for `America/New_York`. */
export function getTimezoneCity(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
