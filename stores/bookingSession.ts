import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The contact form as it was typed. */
export interface ContactDraft {
  for_other_person: boolean;
  first_name: string;
  last_name: string;
  email: string;
  phone: string;
  consent: boolean;
}

export interface BookingConfirmation {
  token: string;
  email: string;
  /** The server replayed an earlier request, which was for another time. */
  isEarlierRequest: boolean;
}

interface BookingSession {
  draftBySlug: Record<string, ContactDraft>;
  /** The ids of the booking requests that have not been acknowledged. */
  requestIdByPerson: Record<string, string>;
  confirmation: BookingConfirmation | null;
}

/** Kept in the tab's session storage: it survives a reload and is erased with the tab. */
export const useBookingSessionStore = create<BookingSession>()(
  persist((): BookingSession => ({ draftBySlug: {}, requestIdByPerson: {}, confirmation: null }), {
    name: 'booking-session',
    storage: createJSONStorage(() => sessionStorage),
  }),
);

export function saveContactDraft(slug: string, draft: ContactDraft): void {
  useBookingSessionStore.setState(({ draftBySlug }) => ({
    draftBySlug: { ...draftBySlug, [slug]: draft },
  }));
}

/** Returns the id of the earlier request for `personKey`, otherwise stores and returns `newId`. */
export function reserveRequestId(personKey: string, newId: string): string {
  const { requestIdByPerson } = useBookingSessionStore.getState();
  const id = requestIdByPerson[personKey] ?? newId;
  useBookingSessionStore.setState({ requestIdByPerson: { ...requestIdByPerson, [personKey]: id } });
  return id;
}

export function completeBooking(confirmation: BookingConfirmation): void {
  useBookingSessionStore.setState({ draftBySlug: {}, requestIdByPerson: {}, confirmation });
}
