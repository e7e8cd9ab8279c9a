import type { Appointment, StreamEvent } from '@/types/models';
import { Emitter } from '@/utils/emitter';

export interface BookingEvent {
  type: Exclude<StreamEvent['type'], 'data.changed'>;
  appointment: Appointment;
}

/** What clients do online. Emitted once the cache holds the appointment. */
export const bookingEvents = new Emitter<BookingEvent>();
