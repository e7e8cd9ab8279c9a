import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FREE_DAYS_KEY, getAppointmentQuery, getProfileQuery } from '@/hooks/booking/publicQueries';
import { toApiError } from '@/services/api/http';
import { bookAppointment } from '@/services/api/publicRequests';
import { completeBooking, reserveRequestId, type ContactDraft } from '@/stores/bookingSession';
import { resolveLanguage } from '@/translation/languages';
import type { PublicProfile } from '@/types/booking';
import { getElapsedMinutes, toLocalDate, type Instant } from '@/utils/dates';
import { isSlotRefusal } from '@/utils/freeDays';
import { foldText, getFullName } from '@/utils/text';

export type ContactDetails = Omit<ContactDraft, 'phone'> & { phone: string | null };

export interface BookingOptions {
  /** As in the URL, where it may be an earlier slug of the practice. */
  slug: string;
  profile: PublicProfile;
  serviceId: string;
  startsAt: Instant;
  onClosed: () => void;
}

/** Returns the function that books and then opens the next page. It rejects if the form must stay. */
export function useSubmitBooking({
  slug,
  profile,
  serviceId,
  startsAt,
  onClosed,
}: BookingOptions): (details: ContactDetails) => Promise<void> {
  const { i18n } = useTranslation();
  const queryClient = useQueryClient();

  async function book(details: ContactDetails): Promise<void> {
    // The key omits the time: after a lost response, the visitor's own booking hides that slot.
    const personKey = foldText(`${slug} ${details.email} ${getFullName(details)}`);
    const appointment = await bookAppointment(slug, {
      ...details,
      id: reserveRequestId(personKey, randomUUID()),
      service_id: serviceId,
      starts_at: startsAt,
      language: resolveLanguage(i18n.language),
    });
    const token = appointment.cancel_token;
    queryClient.setQueryData(getAppointmentQuery(token).queryKey, appointment);
    const isEarlierRequest = getElapsedMinutes(startsAt, appointment.starts_at) !== 0;
    completeBooking({ token, email: details.email, isEarlierRequest });
    router.replace({ pathname: '/booking/[token]/confirmed', params: { token } });
  }

  return async (details) => {
    // Whatever the outcome, the cached slots are out of date.
    queryClient.removeQueries({ queryKey: FREE_DAYS_KEY });
    try {
      await book(details);
    } catch (error) {
      const { code } = toApiError(error);
      if (code === 'booking_closed') return onClosed();
      // `not_found`: the service was withdrawn in the meantime.
      const refusal = code === 'not_found' ? 'slot_unavailable' : code;
      if (!isSlotRefusal(refusal)) throw error;
      const date = toLocalDate(startsAt, profile.timezone);
      await queryClient.invalidateQueries(getProfileQuery(slug));
      router.dismissTo({
        pathname: '/book/[slug]',
        params: { slug, service: serviceId, date, refusal },
      });
    }
  };
}
