import { useClientAppointments } from '@/hooks/data/useAppointments';
import { useNow } from '@/hooks/useNow';
import type { Appointment } from '@/types/models';
import { getVisitHistory, type VisitHistory } from '@/utils/visitHistory';

export function useVisitHistory(appointment: Appointment): VisitHistory {
  const { data = [], isPartial } = useClientAppointments(appointment.client_id);
  const history = getVisitHistory(appointment, data, useNow());
  // The cached months alone would give too low a number.
  return isPartial ? { ...history, visitNumber: null } : history;
}
