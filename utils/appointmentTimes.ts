import type { Appointment, AppointmentStatus } from '@/types/models';
import type { TimeRange } from '@/utils/appointmentFilter';
import {
  addDays,
  addMinutes,
  getElapsedDays,
  getElapsedMinutes,
  toInstant,
  toLocalDate,
  toLocalTime,
  type Instant,
  type LocalDate,
  type LocalTime,
} from '@/utils/dates';
import { SLOT_MINUTES } from '@/utils/minuteRanges';

/** The longest service. An earlier end time that gives more than this is a typing error. */
const MAX_OVERNIGHT_MINUTES = 480;
const SLOT_MS = SLOT_MINUTES * 60_000;

export type TimeError = 'endBeforeStart' | 'outcomeInFuture';

export function getAppointmentRange({ starts_at, ends_at }: Appointment): TimeRange {
  return { from: starts_at, to: ends_at };
}

export function buildRange(from: Instant, durationMin: number): TimeRange {
  return { from, to: addMinutes(from, durationMin) };
}

export function getRangeMinutes({ from, to }: TimeRange): number {
  return getElapsedMinutes(from, to);
}

export function isSameInstant(first: Instant, second: Instant): boolean {
  return Date.parse(first) === Date.parse(second);
}

export function isSameRange(first: TimeRange, second: TimeRange): boolean {
  return isSameInstant(first.from, second.from) && isSameInstant(first.to, second.to);
}

export function hasStarted(startsAt: Instant, now: Date): boolean {
  return Date.parse(startsAt) <= now.getTime();
}

/** `endTime` falls on the start's date, or on the next one for an appointment across midnight. */
export function setRangeEnd({ from }: TimeRange, endTime: LocalTime, timezone: string): TimeRange {
  const date = toLocalDate(from, timezone);
  const overnightRange = { from, to: toInstant(addDays(date, 1), endTime, timezone) };
  return getRangeMinutes(overnightRange) <= MAX_OVERNIGHT_MINUTES
    ? overnightRange
    : { from, to: toInstant(date, endTime, timezone) };
}

/** Keeps the duration. An inverted `range` keeps its end time, so that a new start can fix it. */
export function setRangeStart(range: TimeRange, from: Instant, timezone: string): TimeRange {
  const durationMin = getRangeMinutes(range);
  return durationMin > 0
    ? buildRange(from, durationMin)
    : setRangeEnd({ ...range, from }, toLocalTime(range.to, timezone), timezone);
}

export function getTimeError(
  range: TimeRange,
  status: AppointmentStatus,
  now: Date,
): TimeError | null {
  if (getRangeMinutes(range) <= 0) return 'endBeforeStart';
  const hasOutcome = status === 'completed' || status === 'no_show';
  return hasOutcome && !hasStarted(range.from, now) ? 'outcomeInFuture' : null;
}

export function getNextSlotStart(now: Date): Instant {
  return new Date(Math.ceil(now.getTime() / SLOT_MS) * SLOT_MS).toISOString();
}

/**
 * The same weekday and wall-clock time, on the first date after both `startsAt` and today that is
 * not among `bookedDates`.
 */
export function getRebookingStart(
  startsAt: Instant,
  bookedDates: LocalDate[],
  now: Date,
  timezone: string,
): Instant {
  const originalDate = toLocalDate(startsAt, timezone);
  const elapsedDays = Math.max(0, getElapsedDays(originalDate, toLocalDate(now, timezone)));
  let date = addDays(originalDate, (Math.floor(elapsedDays / 7) + 1) * 7);
  while (bookedDates.includes(date)) date = addDays(date, 7);
  return toInstant(date, toLocalTime(startsAt, timezone), timezone);
}
