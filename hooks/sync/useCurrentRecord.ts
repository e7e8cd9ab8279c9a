import { useMemo } from 'react';

import { useCachedAppointments } from '@/hooks/data/useAppointments';
import { useExtraHours, useTimeOff } from '@/hooks/data/useAvailability';
import { useClients } from '@/hooks/data/useClients';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useServices } from '@/hooks/data/useServices';
import type { Records, Resource } from '@/types/resources';

/** The cached record with this id, whatever its resource. */
export function useCurrentRecord(recordId: string): Records[Resource] | undefined {
  const appointmentFilter = useMemo(() => ({ id: recordId }), [recordId]);
  const recordLists = [
    [usePractitioner()],
    useCachedAppointments(appointmentFilter),
    useServices().data,
    useTimeOff().data,
    useExtraHours().data,
    useClients().data,
  ];
  return recordLists.flat().find((record) => record?.id === recordId);
}
