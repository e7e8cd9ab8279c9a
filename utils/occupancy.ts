import type { Appointment } from '@/types/models';
import { intersectsRange, type TimeRange } from '@/utils/appointmentFilter';
import {
  addDays,
  addMinutes,
  convertMinutesToTime,
  getElapsedMinutes,
  toInstant,
  toLocalDate,
  type Instant,
  type LocalDate,
} from '@/utils/dates';
import { SLOT_MINUTES } from '@/utils/minuteRanges';
import { listWorkingRanges, type OpeningSchedule } from '@/utils/openingHours';

/** As on the server, a cancelled appointment or a no-show leaves its time free. */
export function occupiesTime({ status }: Appointment): boolean {
  return status === 'booked' || status === 'completed';
}

/** `ignoredId` names the appointment being moved or edited. */
export function findOverlaps(
  appointments: Appointment[],
  range: TimeRange,
  ignoredId?: string,
): Appointment[] {
  return appointments.filter(
    (appointment) =>
      appointment.id !== ignoredId &&
      occupiesTime(appointment) &&
      intersectsRange(appointment, range),
  );
}

interface FreeTimeSearch {
  /** The requested time. The result is not earlier, and has room for the same duration. */
  range: TimeRange;
  /** The last date to search. `appointments` must cover every date up to it. */
  lastDate: LocalDate;
  appointments: Appointment[];
  schedule: OpeningSchedule;
  ignoredId?: string;
}

/** The first quarter hour within working hours that overlaps no appointment, or null. */
export function findNextFreeTime(search: FreeTimeSearch): Instant | null {
  const { range, lastDate, appointments, schedule, ignoredId } = search;
  const durationMin = getElapsedMinutes(range.from, range.to);
  const isFree = (from: Instant): boolean =>
    Date.parse(from) >= Date.parse(range.from) &&
    findOverlaps(appointments, { from, to: addMinutes(from, durationMin) }, ignoredId).length === 0;

  let date = toLocalDate(range.from, schedule.timezone);
  for (; date <= lastDate; date = addDays(date, 1)) {
    const freeStart = listStarts(date, durationMin, schedule).find(isFree);
    if (freeStart) return freeStart;
  }
  return null;
}

function listStarts(date: LocalDate, durationMin: number, schedule: OpeningSchedule): Instant[] {
  return listWorkingRanges(date, schedule).flatMap(({ start, end }) => {
    const starts: Instant[] = [];
    let minute = Math.ceil(start / SLOT_MINUTES) * SLOT_MINUTES;
    for (; minute + durationMin <= end; minute += SLOT_MINUTES) {
      starts.push(toInstant(date, convertMinutesToTime(minute), schedule.timezone));
    }
    return starts;
  });
}
