import { useCallback } from 'react';

import { usePeriodAppointments } from '@/hooks/agenda/usePeriodAppointments';
import type { DataResult } from '@/hooks/data/dataResult';
import { useClients } from '@/hooks/data/useClients';
import { useToday } from '@/hooks/useToday';
import { selectAgendaDate, useAgendaStore } from '@/stores/agenda';
import type { Appointment } from '@/types/models';
import { getPeriodIndex, moveToPeriod, type AgendaView } from '@/utils/agendaPeriods';
import type { LocalDate } from '@/utils/dates';

/** The day, week or month on screen. */
export interface AgendaPeriod {
  date: LocalDate;
  today: LocalDate;
  index: number;
  selectPeriod: (periodIndex: number) => void;
  appointments: DataResult<Appointment[]>;
  /** True until the practice has its first appointment. */
  isPracticeEmpty: boolean;
}

export function useAgendaPeriod(view: AgendaView): AgendaPeriod {
  const today = useToday();
  const date = useAgendaStore((state) => state.selectedDate) ?? today;
  const index = getPeriodIndex(view, date);
  const appointments = usePeriodAppointments(view, index);
  const hasVisits = useClients().data?.some(
    (client) => client.last_visit_at ?? client.next_visit_at,
  );
  const selectPeriod = useCallback(
    (periodIndex: number) => selectAgendaDate(moveToPeriod(view, date, periodIndex)),
    [view, date],
  );
  const isPracticeEmpty = hasVisits === false && appointments.data?.length === 0;
  return { date, today, index, selectPeriod, appointments, isPracticeEmpty };
}
