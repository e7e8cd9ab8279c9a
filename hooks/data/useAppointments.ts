import { notifyManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { createDataResult, NOT_FOUND_ERROR, type DataResult } from '@/hooks/data/dataResult';
import { useFilteredAppointments } from '@/hooks/data/useFilteredAppointments';
import { usePatchedRecords } from '@/hooks/data/useProjectedRecords';
import { useSessionManager } from '@/hooks/session/useSessionManager';
import { getCachedAppointments } from '@/services/cache/cacheUpdates';
import { getAppointmentsQuery } from '@/services/cache/queries';
import { useSyncStore } from '@/stores/sync';
import type { Appointment } from '@/types/models';
import { matchesFilter, type AppointmentFilter } from '@/utils/appointmentFilter';

const UNSEEN_FILTER = { isUnseen: true } as const;

/** The appointments of every cached list that match `filter`. It sends no request. */
export function useCachedAppointments(filter: AppointmentFilter): Appointment[] {
  const queryClient = useQueryClient();
  const subscribe = useCallback(
    (onChange: () => void) =>
      queryClient.getQueryCache().subscribe((event) => {
        if (event.type === 'updated' || event.type === 'removed') notifyManager.schedule(onChange);
      }),
    [queryClient],
  );
  const selectAppointments = useShallow(() => getCachedAppointments(queryClient, filter));
  return useSyncExternalStore(subscribe, () => selectAppointments(undefined));
}

/** From any cached list or pending write, and otherwise from the server. Deleted: `not_found`. */
export function useAppointment(appointmentId: string): DataResult<Appointment> {
  const filter = useMemo(() => ({ id: appointmentId }), [appointmentId]);
  const appointment = useFilteredAppointments(useCachedAppointments(filter), filter)?.[0];
  const query = useQuery({
    ...getAppointmentsQuery(filter),
    // Once fetched, it is refreshed like any list, so that it never holds an older copy.
    enabled: ({ state }) => !appointment || state.data !== undefined,
  });
  const sessionManager = useSessionManager();
  return createDataResult(appointment, {
    error: query.data?.length === 0 ? NOT_FOUND_ERROR : query.error,
    refetch: appointment
      ? () => sessionManager.getAccount().refreshRecord('appointments', appointmentId)
      : query.refetch,
  });
}

/**
 * A client's whole history, newest first, cancelled ones included. Until the server has answered,
 * as when offline, it holds those of the cached months and `isPartial` is true. `hasFailed`
 * tells a failed request from one in flight.
 */
export function useClientAppointments(
  clientId: string,
): DataResult<Appointment[]> & { isPartial: boolean; hasFailed: boolean } {
  const filter = useMemo(() => ({ clientId }), [clientId]);
  const isClientUnsent = useSyncStore((state) =>
    state.pendingWrites.some((write) => write.action === 'create' && write.record.id === clientId),
  );
  const query = useQuery({ ...getAppointmentsQuery(filter), enabled: !isClientUnsent });
  const cachedAppointments = useCachedAppointments(filter);
  const appointments = useFilteredAppointments(query.data ?? cachedAppointments, filter);
  const newestFirst = useMemo(() => appointments && [...appointments].reverse(), [appointments]);

  const isPartial = !query.data && !isClientUnsent;
  const isLoading = isPartial && !query.error && newestFirst?.length === 0;
  return {
    ...createDataResult(isLoading ? undefined : newestFirst, query),
    isPartial,
    hasFailed: query.isError,
  };
}

/** The online bookings, cancellations and moves that have not been marked as seen. */
export function useUnseenAppointments(): DataResult<Appointment[]> {
  const query = useQuery(getAppointmentsQuery(UNSEEN_FILTER));
  const patchedRecords = usePatchedRecords('appointments', query.data);
  const appointments = useMemo(
    () => patchedRecords?.filter((record) => matchesFilter(record, UNSEEN_FILTER)),
    [patchedRecords],
  );
  return createDataResult(appointments, query);
}
