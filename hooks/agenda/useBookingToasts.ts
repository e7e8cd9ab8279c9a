import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { router } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useBookingEvents } from '@/hooks/data/useBookingEvents';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import type { BookingEvent } from '@/services/events/bookingEvents';
import { showToast } from '@/stores/toast';

const MESSAGE_KEYS = {
  'booking.created': 'agenda.toast.created',
  'booking.cancelled': 'agenda.toast.cancelled',
  'booking.rescheduled': 'agenda.toast.rescheduled',
} as const;

/** Announces what clients do online. A tap on the toast opens the appointment. */
export function useBookingToasts(): void {
  const { t } = useTranslation();
  const formatter = usePracticeFormatter();

  const announceEvent = useCallback(
    ({ type, appointment }: BookingEvent) => {
      void notificationAsync(NotificationFeedbackType.Success);
      showToast({
        message: t(MESSAGE_KEYS[type], {
          name: appointment.client_name,
          date: formatter.formatInstantDate(appointment.starts_at, 'medium'),
          time: formatter.formatTime(appointment.starts_at),
        }),
        onPress: () => router.push(`/appointment/${appointment.id}`),
      });
    },
    [t, formatter],
  );
  useBookingEvents(announceEvent);
}
