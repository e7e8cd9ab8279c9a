import { useMemo } from 'react';

import { useProjectedRecords } from '@/hooks/data/useProjectedRecords';
import { useStableArray } from '@/hooks/useStableArray';
import type { Appointment } from '@/types/models';
import { compareByStart, matchesFilter, type AppointmentFilter } from '@/utils/appointmentFilter';

/**
 * The projected `appointments` that match `filter`, earliest first.
 * The result keeps its identity while its members keep theirs. `filter` must be memoized.
 */
export function useFilteredAppointments(
  appointments: Appointment[] | undefined,
  filter: AppointmentFilter,
): Appointment[] | undefined {
  const projected = useProjectedRecords('appointments', appointments);
  const filtered = useMemo(
    () => projected?.filter((record) => matchesFilter(record, filter)).sort(compareByStart),
    [projected, filter],
  );
  return useStableArray(filtered);
}
