import { useMemo } from 'react';

import type { DataResult } from '@/hooks/data/dataResult';
import { useAgendaRange } from '@/hooks/data/useAgenda';
import type { Appointment } from '@/types/models';
import { getPeriodEnd, getPeriodStart, type AgendaView } from '@/utils/agendaPeriods';

/** The appointments of a day, a week or a month, earliest first, without the cancelled ones. */
export function usePeriodAppointments(
  view: AgendaView,
  periodIndex: number,
): DataResult<Appointment[]> {
  const result = useAgendaRange(getPeriodStart(view, periodIndex), getPeriodEnd(view, periodIndex));
  const data = useMemo(
    () => result.data?.filter(({ status }) => status !== 'cancelled'),
    [result.data],
  );
  return { ...result, data };
}
