import Joi from 'joi';

import type { Appointment, TimeOff } from '@/types/models';
import { intersectsRange, type TimeRange } from '@/utils/appointmentFilter';
import { hasStarted } from '@/utils/appointmentTimes';
import { addDays, toInstant, toLocalDate, toLocalTime, type LocalDate } from '@/utils/dates';
import { allowText } from '@/utils/validation';
import type { HoursRange } from '@/utils/weeklyHours';

/** The times apply to `firstDate` and `lastDate`, and only when `extent` is `hours`. */
export interface TimeOffInput extends HoursRange {
  extent: 'days' | 'hours';
  firstDate: LocalDate;
  lastDate: LocalDate;
  label: string;
}

export type TimeOffValues = Omit<TimeOffInput, 'label'> & { label: string | null };
type TimeOffPeriod = Omit<TimeOffInput, 'label'>;

const MIDNIGHT = '00:00';
const DEFAULT_HOURS: HoursRange = { start_time: '14:00', end_time: '18:00' };

export function buildNewTimeOffInput(today: LocalDate): TimeOffInput {
  return { extent: 'days', firstDate: today, lastDate: today, ...DEFAULT_HOURS, label: '' };
}

export function toTimeOffInput(timeOff: TimeOff, timezone: string): TimeOffInput {
  const firstDate = toLocalDate(timeOff.starts_at, timezone);
  // The end is exclusive, so time off that ends at midnight does not reach the next date.
  const lastDate = toLocalDate(new Date(Date.parse(timeOff.ends_at) - 1), timezone);
  const label = timeOff.label ?? '';
  const wholeDays: TimeOffInput = { extent: 'days', firstDate, lastDate, ...DEFAULT_HOURS, label };
  const { from, to } = toTimeOffRange(wholeDays, timezone);
  const isWholeDays =
    Date.parse(from) === Date.parse(timeOff.starts_at) &&
    Date.parse(to) === Date.parse(timeOff.ends_at);
  if (isWholeDays) return wholeDays;
  return {
    ...wholeDays,
    extent: 'hours',
    start_time: toLocalTime(timeOff.starts_at, timezone),
    end_time: toLocalTime(timeOff.ends_at, timezone),
  };
}

export function toTimeOffRange(period: TimeOffPeriod, timezone: string): TimeRange {
  const { start_time, end_time } =
    period.extent === 'hours' ? period : { start_time: MIDNIGHT, end_time: MIDNIGHT };
  const endDate = end_time === MIDNIGHT ? addDays(period.lastDate, 1) : period.lastDate;
  return {
    from: toInstant(period.firstDate, start_time, timezone),
    to: toInstant(endDate, end_time, timezone),
  };
}

function endsAfterStart({ from, to }: TimeRange): boolean {
  return Date.parse(to) > Date.parse(from);
}

export function buildTimeOffSchema(timezone: string, endMessage: string): Joi.ObjectSchema {
  return Joi.object({
    label: allowText(100),
    lastDate: Joi.string().custom((lastDate: LocalDate, helpers) => {
      const [period]: [TimeOffPeriod] = helpers.state.ancestors;
      return endsAfterStart(toTimeOffRange(period, timezone))
        ? lastDate
        : helpers.message({ custom: endMessage });
    }),
  });
}

/** Those that have started are left out: most took place, and their clients get no email. */
export function listUpcomingAppointments(
  appointments: Appointment[],
  range: TimeRange,
  now: Date,
): Appointment[] {
  return appointments.filter(
    (appointment) => !hasStarted(appointment.starts_at, now) && intersectsRange(appointment, range),
  );
}
