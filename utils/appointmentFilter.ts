import type { Appointment } from '@/types/models';
import {
  addMonths,
  getMonthStart,
  toInstant,
  toLocalDate,
  type Instant,
  type LocalDate,
} from '@/utils/dates';

const OFFLINE_MONTHS_BACK = 3;
const OFFLINE_MONTHS_AHEAD = 6;

/** Half-open. */
export interface TimeRange {
  from: Instant;
  to: Instant;
}

/** Which appointments a cached list holds. */
export type AppointmentFilter =
  TimeRange | { clientId: string } | { id: string } | { isUnseen: true };

interface Period {
  starts_at: Instant;
  ends_at: Instant;
}

export function intersectsRange(period: Period, { from, to }: TimeRange): boolean {
  return (
    Date.parse(period.starts_at) < Date.parse(to) && Date.parse(period.ends_at) > Date.parse(from)
  );
}

export function compareByStart(first: Period, second: Period): number {
  return Date.parse(first.starts_at) - Date.parse(second.starts_at);
}

export function matchesFilter(appointment: Appointment, filter: AppointmentFilter): boolean {
  if ('clientId' in filter) return appointment.client_id === filter.clientId;
  if ('id' in filter) return appointment.id === filter.id;
  if ('isUnseen' in filter) return appointment.unseen_change !== null;
  return intersectsRange(appointment, filter);
}

function getMonthRange(monthStart: LocalDate, monthCount: number, timezone: string): TimeRange {
  return {
    from: toInstant(monthStart, '00:00', timezone),
    to: toInstant(addMonths(monthStart, monthCount), '00:00', timezone),
  };
}

/** The UTC months that intersect `range`. In UTC, cached months outlive a change of timezone. */
export function listMonthRanges(range: TimeRange): TimeRange[] {
  const lastDate = toLocalDate(new Date(Date.parse(range.to) - 1), 'UTC');
  const monthRanges: TimeRange[] = [];
  let monthStart = getMonthStart(toLocalDate(range.from, 'UTC'));
  for (; monthStart <= lastDate; monthStart = addMonths(monthStart, 1)) {
    monthRanges.push(getMonthRange(monthStart, 1, 'UTC'));
  }
  return monthRanges;
}

/** The UTC months that cover the calendar months of `timezone` that stay readable offline. */
export function listOfflineMonthRanges(now: Date, timezone: string): TimeRange[] {
  const monthStart = addMonths(getMonthStart(toLocalDate(now, timezone)), -OFFLINE_MONTHS_BACK);
  const monthCount = OFFLINE_MONTHS_BACK + 1 + OFFLINE_MONTHS_AHEAD;
  return listMonthRanges(getMonthRange(monthStart, monthCount, timezone));
}
