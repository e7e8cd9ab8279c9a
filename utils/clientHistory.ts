import type { Appointment } from '@/types/models';

interface ClientHistory {
  /** Booked and not started, earliest first. Deleting the client cancels exactly these. */
  upcoming: Appointment[];
  /** All the others, cancelled ones included, newest first. */
  past: Appointment[];
}

export function splitClientHistory(newestFirst: readonly Appointment[], now: Date): ClientHistory {
  const isUpcoming = ({ status, starts_at }: Appointment): boolean =>
    status === 'booked' && new Date(starts_at) > now;
  return {
    upcoming: newestFirst.filter(isUpcoming).reverse(),
    past: newestFirst.filter((appointment) => !isUpcoming(appointment)),
  };
}
