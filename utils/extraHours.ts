import Joi from 'joi';

import type { ExtraHours } from '@/types/models';
import { addDays, getWeekday, type LocalDate, type LocalTime } from '@/utils/dates';
import { listTimeOffRanges, type OpeningSchedule } from '@/utils/openingHours';
import { findHoursError, rangesOverlap, toMinuteRange, type HoursError } from '@/utils/weeklyHours';

export type ExtraHoursValues = Omit<ExtraHours, 'id'>;

const SATURDAY = 5;

/** The coming Saturday morning. */
export function buildNewExtraHours(today: LocalDate): ExtraHoursValues {
  const date = addDays(today, (SATURDAY - getWeekday(today) + 7) % 7);
  return { date, start_time: '09:00', end_time: '12:00' };
}

export function buildExtraHoursSchema(
  otherExtraHours: ExtraHours[],
  describeError: (error: HoursError) => string,
): Joi.ObjectSchema {
  return Joi.object({
    end_time: Joi.string().custom((endTime: LocalTime, helpers) => {
      const [values]: [ExtraHoursValues] = helpers.state.ancestors;
      const error = findHoursError(
        values,
        otherExtraHours.filter(({ date }) => date === values.date),
      );
      return error ? helpers.message({ custom: describeError(error) }) : endTime;
    }),
  });
}

/** Time off wins over extra hours, so clients could not book that part of them. */
export function isDuringTimeOff(hours: ExtraHoursValues, schedule: OpeningSchedule): boolean {
  return listTimeOffRanges(hours.date, schedule).some((timeOffRange) =>
    rangesOverlap(timeOffRange, toMinuteRange(hours)),
  );
}
