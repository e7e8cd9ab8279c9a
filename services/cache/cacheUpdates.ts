import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { offlineQueryKeys, type AppointmentListKey } from '@/services/cache/queryKeys';
import type { Appointment, AvailabilityRule } from '@/types/models';
import type { DeletableResource, Records, Resource } from '@/types/resources';
import { matchesFilter, type AppointmentFilter } from '@/utils/appointmentFilter';
import { mergeRecords } from '@/utils/projection';
import { getFullName } from '@/utils/text';

function updateQuery<T>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: T | undefined) => T | undefined,
): void {
  const query = queryClient.getQueryCache().find({ queryKey });
  const applyUpdate = (): void => {
    // Sign-out removes the query while its fetch is in flight.
    if (queryClient.getQueryCache().find({ queryKey }) !== query) return;
    queryClient.setQueryData<T>(queryKey, update);
  };
  // A fetch in flight may have read the server before this change, and would undo it.
  if (query?.state.fetchStatus === 'fetching') void query.promise?.then(applyUpdate, applyUpdate);
  applyUpdate();
}

function updateList<T>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (records: T[]) => T[],
): void {
  updateQuery<T[]>(queryClient, queryKey, (records) => records && update(records));
}

/** Applies `update` to every cached list of appointments, each keeping what matches its filter. */
export function updateAppointmentLists(
  queryClient: QueryClient,
  update: (appointments: Appointment[]) => Appointment[],
): void {
  for (const [queryKey] of queryClient.getQueriesData({
    queryKey: offlineQueryKeys.appointments,
  })) {
    const [, filter] = queryKey as AppointmentListKey;
    updateList<Appointment>(queryClient, queryKey, (appointments) =>
      update(appointments).filter((appointment) => matchesFilter(appointment, filter)),
    );
  }
}

export function getCachedAppointments(
  queryClient: QueryClient,
  filter?: AppointmentFilter,
): Appointment[] {
  const lists = queryClient.getQueriesData<Appointment[]>({
    queryKey: offlineQueryKeys.appointments,
  });
  const appointments = lists.flatMap(([, list]) => list ?? []);
  return mergeRecords(
    filter ? appointments.filter((record) => matchesFilter(record, filter)) : appointments,
  );
}

export function storeAppointments(queryClient: QueryClient, appointments: Appointment[]): void {
  updateAppointmentLists(queryClient, (cached) => mergeRecords(cached, appointments));
}

function storeListRecord<R extends DeletableResource>(
  queryClient: QueryClient,
  resource: R,
  record: Records[R],
): void {
  updateList<Records[R]>(queryClient, offlineQueryKeys[resource], (records) =>
    mergeRecords(records, [record]),
  );
}

export type CachedResource = Exclude<Resource, 'payments'>;

const recordSetters: { [R in CachedResource]: (client: QueryClient, record: Records[R]) => void } =
  {
    practitioner: (queryClient, practitioner) =>
      updateQuery(queryClient, offlineQueryKeys.practitioner, () => practitioner),
    appointments: (queryClient, appointment) => storeAppointments(queryClient, [appointment]),
    services: (queryClient, service) => storeListRecord(queryClient, 'services', service),
    'time-off': (queryClient, timeOff) => storeListRecord(queryClient, 'time-off', timeOff),
    'extra-hours': (queryClient, hours) => storeListRecord(queryClient, 'extra-hours', hours),
    clients: (queryClient, client) => {
      storeListRecord(queryClient, 'clients', client);
      updateAppointmentLists(queryClient, (appointments) =>
        appointments.map((appointment) =>
          appointment.client_id === client.id
            ? { ...appointment, client_name: getFullName(client) }
            : appointment,
        ),
      );
    },
  };

/** Stores a record that the server returned in every query that should hold it. */
export function storeRecord<R extends CachedResource>(
  queryClient: QueryClient,
  resource: R,
  record: Records[R],
): void {
  recordSetters[resource](queryClient, record);
}

export function removeRecord(
  queryClient: QueryClient,
  resource: DeletableResource,
  recordId: string,
): void {
  updateList<{ id: string }>(queryClient, offlineQueryKeys[resource], (records) =>
    records.filter(({ id }) => id !== recordId),
  );
}

export function storeAvailability(queryClient: QueryClient, rules: AvailabilityRule[]): void {
  updateQuery(queryClient, offlineQueryKeys.availability, () => rules);
}
