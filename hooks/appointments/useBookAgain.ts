import { router } from 'expo-router';

import { usePractitioner } from '@/hooks/data/usePractitioner';
import { getNow } from '@/services/clock';
import type { Appointment } from '@/types/models';
import { getRebookingStart } from '@/utils/appointmentTimes';

/** Opens the form with the same client, service, weekday and time, in a later week. */
export function useBookAgain({ client_id, service_id, starts_at }: Appointment): () => void {
  const { timezone } = usePractitioner();
  return () =>
    router.push({
      pathname: '/new-appointment',
      params: {
        clientId: client_id,
        serviceId: service_id,
        startsAt: getRebookingStart(starts_at, getNow(), timezone),
      },
    });
}
