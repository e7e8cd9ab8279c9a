import { router } from 'expo-router';

import { useClientAppointments } from '@/hooks/data/useAppointments';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import { getNow } from '@/services/clock';
import type { Appointment } from '@/types/models';
import { getRebookingStart } from '@/utils/appointmentTimes';
import { toLocalDate } from '@/utils/dates';
import { occupiesTime } from '@/utils/occupancy';

/** Opens the form with the same client, service, weekday and time, in a later week. */
export function useBookAgain({ client_id, service_id, starts_at }: Appointment): () => void {
  const { timezone } = usePractitioner();
  const history = useClientAppointments(client_id).data ?? [];
  return () => {
    const bookedDates = history
      .filter(occupiesTime)
      .map((other) => toLocalDate(other.starts_at, timezone));
    const startsAt = getRebookingStart(starts_at, bookedDates, getNow(), timezone);
    router.push({
      pathname: '/new-appointment',
      params: { clientId: client_id, serviceId: service_id, startsAt },
    });
  };
}
