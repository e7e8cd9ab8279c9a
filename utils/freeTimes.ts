import type { Appointment } from '@/types/models';
import { buildRange, getNextSlotStart } from '@/utils/appointmentTimes';
import { addMinutes, toInstant, type Instant, type LocalDate } from '@/utils/dates';
import { findNextFreeTime } from '@/utils/occupancy';
import type { OpeningSchedule } from '@/utils/openingHours';

interface FreeTimesSearch {
  date: LocalDate;
  durationMin: number;
  now: Date;
  appointments: Appointment[];
  schedule: OpeningSchedule;
}

function getLaterInstant(first: Instant, second: Instant): Instant {
  return Date.parse(first) >= Date.parse(second) ? first : second;
}

/** The future starts of consecutive free periods of `durationMin` in the working hours of `date`. */
export function listFreeTimes({
  date,
  durationMin,
  now,
  appointments,
  schedule,
}: FreeTimesSearch): Instant[] {
  const findStart = (from: Instant): Instant | null =>
    findNextFreeTime({
      range: buildRange(from, durationMin),
      lastDate: date,
      appointments,
      schedule,
    });
  const dayStart = toInstant(date, '00:00', schedule.timezone);
  const starts: Instant[] = [];
  let start = findStart(getLaterInstant(dayStart, getNextSlotStart(now)));
  while (start) {
    starts.push(start);
    start = findStart(addMinutes(start, durationMin));
  }
  return starts;
}
