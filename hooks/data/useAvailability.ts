import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { createDataResult, type DataResult } from '@/hooks/data/dataResult';
import { useProjectedRecords } from '@/hooks/data/useProjectedRecords';
import { availabilityQuery, extraHoursQuery, timeOffQuery } from '@/services/cache/queries';
import { useSyncStore } from '@/stores/sync';
import type { AvailabilityRule, ExtraHours, TimeOff } from '@/types/models';
import { compareByStart } from '@/utils/appointmentFilter';

/** The weekly hours. */
export function useAvailability(): DataResult<AvailabilityRule[]> {
  const query = useQuery(availabilityQuery);
  const pendingRules = useSyncStore(
    (state) => state.pendingWrites.filter((write) => write.action === 'replace').at(-1)?.rules,
  );
  return createDataResult(pendingRules ?? query.data, query);
}

/** All time off, past included, earliest first. */
export function useTimeOff(): DataResult<TimeOff[]> {
  const query = useQuery(timeOffQuery);
  const records = useProjectedRecords('time-off', query.data);
  const sortedRecords = useMemo(() => records && [...records].sort(compareByStart), [records]);
  return createDataResult(sortedRecords, query);
}

function compareExtraHours(first: ExtraHours, second: ExtraHours): number {
  return (first.date + first.start_time).localeCompare(second.date + second.start_time);
}

/** All extra opening hours, past included, earliest first. */
export function useExtraHours(): DataResult<ExtraHours[]> {
  const query = useQuery(extraHoursQuery);
  const records = useProjectedRecords('extra-hours', query.data);
  const sortedRecords = useMemo(() => records && [...records].sort(compareExtraHours), [records]);
  return createDataResult(sortedRecords, query);
}
