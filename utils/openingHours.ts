import type { AvailabilityRule, ExtraHours, TimeOff } from '@/types/models';
import { intersectsRange, type TimeRange } from '@/utils/appointmentFilter';
import {
  addDays,
  convertEndTimeToMinutes,
  convertTimeToMinutes,
  getWeekday,
  MINUTES_PER_DAY,
  toInstant,
  toMinuteOfDay,
  type Instant,
  type LocalDate,
} from '@/utils/dates';
import { invertRanges, subtractRanges, WHOLE_DAY, type MinuteRange } from '@/utils/minuteRanges';

export interface OpeningSchedule {
  timezone: string;
  rules: AvailabilityRule[];
  extraHours: ExtraHours[];
  timeOff: TimeOff[];
}

export interface TimeOffRange extends MinuteRange {
  timeOff: TimeOff;
}

export function getDayRange(date: LocalDate, timezone: string): TimeRange {
  return {
    from: toInstant(date, '00:00', timezone),
    to: toInstant(addDays(date, 1), '00:00', timezone),
  };
}

/** The wall-clock minutes that `period` covers on a day that it intersects. */
export function clipToDay(
  period: { starts_at: Instant; ends_at: Instant },
  dayRange: TimeRange,
  timezone: string,
): MinuteRange {
  const startsEarlier = Date.parse(period.starts_at) <= Date.parse(dayRange.from);
  const endsLater = Date.parse(period.ends_at) >= Date.parse(dayRange.to);
  const start = startsEarlier ? 0 : toMinuteOfDay(period.starts_at, timezone);
  const end = endsLater ? MINUTES_PER_DAY : toMinuteOfDay(period.ends_at, timezone);
  // In a DST fold the wall clock can read earlier at the end than at the start.
  return { start, end: Math.max(start, end) };
}

/** The weekly and extra hours of `date`, merged, earliest first. Time off is not subtracted. */
export function listOpenRanges(date: LocalDate, schedule: OpeningSchedule): MinuteRange[] {
  const weekday = getWeekday(date);
  const ranges = [
    ...schedule.rules.filter((rule) => rule.weekday === weekday),
    ...schedule.extraHours.filter((hours) => hours.date === date),
  ].map((hours) => ({
    start: convertTimeToMinutes(hours.start_time),
    end: convertEndTimeToMinutes(hours.end_time),
  }));
  return invertRanges(invertRanges(ranges));
}

export function listTimeOffRanges(date: LocalDate, schedule: OpeningSchedule): TimeOffRange[] {
  const dayRange = getDayRange(date, schedule.timezone);
  return schedule.timeOff
    .filter((timeOff) => intersectsRange(timeOff, dayRange))
    .map((timeOff) => ({ ...clipToDay(timeOff, dayRange, schedule.timezone), timeOff }));
}

/** The open ranges of `date` without its time off. */
export function listWorkingRanges(date: LocalDate, schedule: OpeningSchedule): MinuteRange[] {
  return subtractRanges(listOpenRanges(date, schedule), listTimeOffRanges(date, schedule));
}

/** Whether time off covers all the open hours of `date`, or all of a date that has none. */
export function isDayOff(date: LocalDate, schedule: OpeningSchedule): boolean {
  const openRanges = listOpenRanges(date, schedule);
  const ranges = openRanges.length > 0 ? openRanges : [WHOLE_DAY];
  return subtractRanges(ranges, listTimeOffRanges(date, schedule)).length === 0;
}
