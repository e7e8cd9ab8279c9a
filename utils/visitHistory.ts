import type { Appointment } from '@/types/models';
import { compareByStart } from '@/utils/appointmentFilter';
import { hasStarted } from '@/utils/appointmentTimes';
import { occupiesTime } from '@/utils/occupancy';

export interface VisitHistory {
  /** Counts from 1. Null for a cancellation or a no-show, which is no visit. */
  visitNumber: number | null;
  previousVisit: Appointment | undefined;
  /** The latest earlier visit that has notes. */
  previousNotedVisit: Appointment | undefined;
}

/** Locates `appointment` in `history`, which holds its client's appointments, newest first. */
export function getVisitHistory(
  appointment: Appointment,
  history: Appointment[],
  now: Date,
): VisitHistory {
  const earlierVisits = history.filter(
    (other) => occupiesTime(other) && compareByStart(other, appointment) < 0,
  );
  const pastVisits = earlierVisits.filter(({ starts_at }) => hasStarted(starts_at, now));
  return {
    visitNumber: occupiesTime(appointment) ? earlierVisits.length + 1 : null,
    previousVisit: pastVisits[0],
    previousNotedVisit: pastVisits.find(({ notes }) => notes),
  };
}
