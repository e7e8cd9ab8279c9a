import Joi from 'joi';

import type { AvailabilityRule } from '@/types/models';
import {
  convertEndTimeToMinutes,
  convertMinutesToTime,
  convertTimeToMinutes,
  type LocalTime,
} from '@/utils/dates';
import { invertRanges, type MinuteRange } from '@/utils/minuteRanges';

/** An `end_time` of `00:00` is the midnight that ends the day. */
export interface HoursRange {
  start_time: LocalTime;
  end_time: LocalTime;
}

export type HoursError = 'end_before_start' | 'overlapping_ranges';

export interface WeeklyHoursValues {
  availability: AvailabilityRule[];
}

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

const BREAK_MINUTES = 60;
const NEW_RANGE_MINUTES = 120;
const DEFAULT_DAY_RANGES: HoursRange[] = [
  { start_time: '09:00', end_time: '12:00' },
  { start_time: '14:00', end_time: '18:00' },
];

export function toMinuteRange({ start_time, end_time }: HoursRange): MinuteRange {
  return { start: convertTimeToMinutes(start_time), end: convertEndTimeToMinutes(end_time) };
}

/** Ranges that only touch do not overlap. */
export function rangesOverlap(first: MinuteRange, second: MinuteRange): boolean {
  return Math.max(first.start, second.start) < Math.min(first.end, second.end);
}

export function findHoursError(range: HoursRange, otherRanges: HoursRange[]): HoursError | null {
  const minutes = toMinuteRange(range);
  if (minutes.end <= minutes.start) return 'end_before_start';
  const hasOverlap = otherRanges.some((other) => rangesOverlap(minutes, toMinuteRange(other)));
  return hasOverlap ? 'overlapping_ranges' : null;
}

/** One entry per range of a day. Of two that overlap, the later entry has the error. */
export function listDayErrors(ranges: HoursRange[]): (HoursError | null)[] {
  return ranges.map((range, index) => findHoursError(range, ranges.slice(0, index)));
}

export function listDayRanges(rules: AvailabilityRule[], weekday: number): HoursRange[] {
  return rules
    .filter((rule) => rule.weekday === weekday)
    .map(({ start_time, end_time }) => ({ start_time, end_time }));
}

/** `rules` with the hours of each of `weekdays` set to `ranges`. */
export function replaceDayRanges(
  rules: AvailabilityRule[],
  weekdays: number[],
  ranges: HoursRange[],
): AvailabilityRule[] {
  return WEEKDAYS.flatMap((weekday) =>
    (weekdays.includes(weekday) ? ranges : listDayRanges(rules, weekday)).map((range) => ({
      weekday,
      ...range,
    })),
  );
}

/** Monday to Friday, with a lunch break. */
export function buildDefaultWeek(): AvailabilityRule[] {
  return replaceDayRanges([], WEEKDAYS.slice(0, 5), DEFAULT_DAY_RANGES);
}

/** The hours of a day that is being opened: those of the week's first open day. */
export function suggestDayRanges(rules: AvailabilityRule[]): HoursRange[] {
  return rules[0] ? listDayRanges(rules, rules[0].weekday) : DEFAULT_DAY_RANGES;
}

/** A range in the last free part of the day, after a break if one fits. Null if the day is full. */
export function suggestNextRange(ranges: HoursRange[]): HoursRange | null {
  const gap = invertRanges(ranges.map(toMinuteRange)).at(-1);
  if (!gap) return null;
  const start = gap.end - gap.start > BREAK_MINUTES ? gap.start + BREAK_MINUTES : gap.start;
  return {
    start_time: convertMinutesToTime(start),
    end_time: convertMinutesToTime(Math.min(start + NEW_RANGE_MINUTES, gap.end)),
  };
}

function compareRules(first: AvailabilityRule, second: AvailabilityRule): number {
  return first.weekday - second.weekday || first.start_time.localeCompare(second.start_time);
}

/** Yields the rules in order. `describeInvalidDay` words the error for the first invalid day. */
export function buildWeeklyHoursSchema(
  describeInvalidDay: (weekday: number) => string,
): Joi.ObjectSchema {
  return Joi.object({
    availability: Joi.array().custom((rules: AvailabilityRule[], helpers) => {
      const invalidWeekday = WEEKDAYS.find((weekday) =>
        listDayErrors(listDayRanges(rules, weekday)).some(Boolean),
      );
      return invalidWeekday === undefined
        ? [...rules].sort(compareRules)
        : helpers.message({ custom: describeInvalidDay(invalidWeekday) });
    }),
  });
}
