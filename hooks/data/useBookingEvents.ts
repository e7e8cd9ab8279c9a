import { useEffect } from 'react';

import { bookingEvents, type BookingEvent } from '@/services/events/bookingEvents';

/** Calls `listener` when a client books, cancels or reschedules online. */
export function useBookingEvents(listener: (event: BookingEvent) => void): void {
  useEffect(() => bookingEvents.subscribe(listener), [listener]);
}
