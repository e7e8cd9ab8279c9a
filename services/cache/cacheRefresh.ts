import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';

import {
  getCachedAppointments,
  removeRecord,
  storeAppointments,
  storeRecord,
  updateAppointmentLists,
} from '@/services/cache/cacheUpdates';
import {
  availabilityQuery,
  clientsQuery,
  extraHoursQuery,
  fetchAppointments,
  fetchData,
  fetchOptionalData,
  getAppointmentsQuery,
  practitionerQuery,
  servicesQuery,
  timeOffQuery,
} from '@/services/cache/queries';
import {
  getAppointmentListKey,
  offlineQueryKeys,
  queryKeyPrefixes,
} from '@/services/cache/queryKeys';
import { getNow } from '@/services/clock';
import type { Appointment, ChangedResource, Client, Payment, Schemas } from '@/types/models';
import { listOfflineMonthRanges, type AppointmentFilter } from '@/utils/appointmentFilter';
import { mergeRecords } from '@/utils/projection';

/** Fetches what must be readable offline and is missing or invalid, and drops other unused lists. */
export function prefetchOfflineData(queryClient: QueryClient): void {
  const practitioner = queryClient.getQueryData(practitionerQuery.queryKey);
  if (!practitioner) return;
  const filters: AppointmentFilter[] = [
    ...listOfflineMonthRanges(getNow(), practitioner.timezone),
    { isUnseen: true },
  ];
  const offlineHashes = filters.map((filter) => hashKey(getAppointmentListKey(filter)));
  queryClient.removeQueries({
    queryKey: offlineQueryKeys.appointments,
    predicate: (query) =>
      query.getObserversCount() === 0 && !offlineHashes.includes(query.queryHash),
  });

  void queryClient.prefetchQuery(practitionerQuery);
  void queryClient.prefetchQuery(servicesQuery);
  void queryClient.prefetchQuery(availabilityQuery);
  void queryClient.prefetchQuery(timeOffQuery);
  void queryClient.prefetchQuery(extraHoursQuery);
  void queryClient.prefetchQuery(clientsQuery);
  for (const filter of filters) void queryClient.prefetchQuery(getAppointmentsQuery(filter));
}

/** Refetches everything, for when events may have been missed. */
export function refreshCache(queryClient: QueryClient): void {
  void queryClient.invalidateQueries();
  prefetchOfflineData(queryClient);
}

function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): void {
  void queryClient.invalidateQueries({ queryKey, refetchType: 'all' });
}

/** Payment totals and series are computed on the server from clients and appointments. */
export function invalidateDerivedQueries(queryClient: QueryClient): void {
  for (const queryKey of Object.values(queryKeyPrefixes)) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

export async function refreshClientAppointments(
  queryClient: QueryClient,
  clientId: string,
): Promise<void> {
  storeAppointments(queryClient, await fetchAppointments({ clientId }));
}

async function refreshClient(queryClient: QueryClient, clientId: string): Promise<void> {
  const client = await fetchOptionalData<Client>(`/clients/${clientId}`, 'not_found');
  if (client) return storeRecord(queryClient, 'clients', client);
  removeRecord(queryClient, 'clients', clientId);
  await refreshClientAppointments(queryClient, clientId);
}

/** Also refreshes its client, whose last visit and amount due follow from it. Null if deleted. */
export async function refreshAppointment(
  queryClient: QueryClient,
  appointmentId: string,
): Promise<Appointment | null> {
  const previousRecords = getCachedAppointments(queryClient, { id: appointmentId });
  const records = await fetchAppointments({ id: appointmentId });
  updateAppointmentLists(queryClient, (cached) =>
    records.length > 0
      ? mergeRecords(cached, records)
      : cached.filter(({ id }) => id !== appointmentId),
  );
  const clientIds = [...records, ...previousRecords].map((record) => record.client_id);
  for (const clientId of new Set(clientIds)) await refreshClient(queryClient, clientId);
  invalidateDerivedQueries(queryClient);
  return records[0] ?? null;
}

async function refreshPayment(queryClient: QueryClient, paymentId: string): Promise<void> {
  const payment = await fetchData<Payment>(`/payments/${paymentId}`);
  if (payment.appointment_id) await refreshAppointment(queryClient, payment.appointment_id);
  else invalidateDerivedQueries(queryClient);
}

async function refreshSeries(queryClient: QueryClient, seriesId: string): Promise<void> {
  const series = await fetchData<Schemas['SeriesDetail']>(`/series/${seriesId}`);
  storeAppointments(queryClient, series.appointments);
  await refreshClient(queryClient, series.client_id);
  invalidateDerivedQueries(queryClient);
}

async function refreshActivity(queryClient: QueryClient): Promise<void> {
  const unseenAppointments = await fetchAppointments({ isUnseen: true });
  updateAppointmentLists(queryClient, (appointments) =>
    mergeRecords<Appointment>(
      appointments.map((record) =>
        record.unseen_change ? { ...record, unseen_change: null } : record,
      ),
      unseenAppointments,
    ),
  );
}

/** Fetches one changed record and what follows from it. A null `recordId` means many records. */
export async function refreshRecord(
  queryClient: QueryClient,
  resource: ChangedResource,
  recordId: string | null,
): Promise<void> {
  switch (resource) {
    case 'clients':
      if (!recordId) return refreshQueries(queryClient, offlineQueryKeys.clients);
      await refreshClient(queryClient, recordId);
      return invalidateDerivedQueries(queryClient);
    case 'appointments':
      if (!recordId) return refreshCache(queryClient);
      await refreshAppointment(queryClient, recordId);
      return;
    case 'payments':
      return recordId
        ? refreshPayment(queryClient, recordId)
        : invalidateDerivedQueries(queryClient);
    case 'series':
      return recordId ? refreshSeries(queryClient, recordId) : refreshCache(queryClient);
    case 'activity':
      return refreshActivity(queryClient);
    default:
      return refreshQueries(queryClient, offlineQueryKeys[resource]);
  }
}
