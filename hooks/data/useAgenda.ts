import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';

import { createDataResult, type DataResult } from '@/hooks/data/dataResult';
import { useFilteredAppointments } from '@/hooks/data/useFilteredAppointments';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useStableArray } from '@/hooks/useStableArray';
import { getAppointmentsQuery } from '@/services/cache/queries';
import type { Appointment } from '@/types/models';
import { listMonthRanges } from '@/utils/appointmentFilter';
import { addDays, toInstant, type LocalDate } from '@/utils/dates';
import { mergeRecords } from '@/utils/projection';

/**
 * The appointments that intersect the dates `firstDate` to `lastDate` inclusive, earliest first,
 * cancelled ones included.
 */
export function useAgendaRange(
  firstDate: LocalDate,
  lastDate: LocalDate,
): DataResult<Appointment[]> {
  const { timezone } = usePractitioner();
  const range = useMemo(
    () => ({
      from: toInstant(firstDate, '00:00', timezone),
      to: toInstant(addDays(lastDate, 1), '00:00', timezone),
    }),
    [firstDate, lastDate, timezone],
  );
  const queries = useMemo(() => listMonthRanges(range).map(getAppointmentsQuery), [range]);
  const months = useQueries({ queries });
  const monthLists = useStableArray(months.map((month) => month.data));
  const appointments = useMemo(
    () =>
      monthLists.every((list) => list !== undefined) ? mergeRecords(...monthLists) : undefined,
    [monthLists],
  );

  return createDataResult(useFilteredAppointments(appointments, range), {
    // `data` is read first, for the reason given at `createDataResult`.
    error: months.find((month) => !month.data && month.error)?.error ?? null,
    refetch: () => Promise.all(months.map((month) => month.refetch())),
  });
}
