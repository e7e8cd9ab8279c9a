import { useBookingToasts } from '@/hooks/agenda/useBookingToasts';

/** Mounted once, where the practitioner is known. */
export function BookingToasts(): null {
  useBookingToasts();
  return null;
}
