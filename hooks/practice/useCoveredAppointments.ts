import type { DataResult } from '@/hooks/data/dataResult';
import { useAgendaRange } from '@/hooks/data/useAgenda';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useNow } from '@/hooks/useNow';
import type { Appointment } from '@/types/models';
import type { TimeRange } from '@/utils/appointmentFilter';
import { toLocalDate } from '@/utils/dates';
import { listUpcomingAppointments } from '@/utils/timeOff';

/** The appointments of any status that intersect `range` and have not started, earliest first. */
export function useUpcomingAppointments(range: TimeRange): DataResult<Appointment[]> {
  const { timezone } = usePractitioner();
  const now = useNow();
  const fromMs = Math.max(Date.parse(range.from), now.getTime());
  const toMs = Math.max(Date.parse(range.to) - 1, fromMs);
  const query = useAgendaRange(
    toLocalDate(new Date(fromMs), timezone),
    toLocalDate(new Date(toMs), timezone),
  );
  return { ...query, data: query.data && listUpcomingAppointments(query.data, range, now) };
}

/** As `useUpcomingAppointments`, for booked appointments only. */
export function useCoveredAppointments(range: TimeRange): DataResult<Appointment[]> {
  const query = useUpcomingAppointments(range);
  return { ...query, data: query.data?.filter(({ status }) => status === 'booked') };
}
