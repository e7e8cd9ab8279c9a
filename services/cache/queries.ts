import { queryOptions, type QueryObserverOptions } from '@tanstack/react-query';

import { api } from '@/services/api/client';
import { toApiError, type ApiErrorCode } from '@/services/api/http';
import { getAppointmentListKey, offlineQueryKeys } from '@/services/cache/queryKeys';
import type {
  Agenda,
  Appointment,
  AvailabilityRule,
  Client,
  ClientPage,
  ExtraHours,
  Practitioner,
  Service,
  TimeOff,
} from '@/types/models';
import type { AppointmentFilter } from '@/utils/appointmentFilter';

const CLIENT_PAGE_SIZE = 500;

export async function fetchData<T>(url: string, params?: object): Promise<T> {
  return (await api.get<T>(url, { params })).data;
}

/** Null when the server answers with `missingCode`. */
export async function fetchOptionalData<T>(
  url: string,
  missingCode: ApiErrorCode,
  params?: object,
): Promise<T | null> {
  try {
    return await fetchData<T>(url, params);
  } catch (error) {
    if (toApiError(error).code === missingCode) return null;
    throw error;
  }
}

async function fetchClients(cursor?: string): Promise<Client[]> {
  const page = await fetchData<ClientPage>('/clients', { limit: CLIENT_PAGE_SIZE, cursor });
  return page.next_cursor ? [...page.items, ...(await fetchClients(page.next_cursor))] : page.items;
}

/** False for a client whose create never reached the server. */
export async function fetchIsClientDeleted(clientId: string): Promise<boolean> {
  if (await fetchOptionalData(`/clients/${clientId}`, 'not_found')) return false;
  // A deleted client's history stays readable, while an unknown client's gets 404.
  return (await fetchOptionalData('/appointments', 'not_found', { client_id: clientId })) !== null;
}

export async function fetchAppointments(filter: AppointmentFilter): Promise<Appointment[]> {
  if ('clientId' in filter) return fetchData('/appointments', { client_id: filter.clientId });
  if ('id' in filter) {
    const record = await fetchOptionalData<Appointment>(`/appointments/${filter.id}`, 'not_found');
    return record ? [record] : [];
  }
  if ('isUnseen' in filter) return fetchData('/activity');
  return (await fetchData<Agenda>('/agenda', filter)).appointments;
}

/** Its data is null before onboarding. */
export const practitionerQuery = queryOptions({
  queryKey: offlineQueryKeys.practitioner,
  queryFn: () => fetchOptionalData<Practitioner>('/practitioner', 'onboarding_required'),
});

export const clientsQuery = queryOptions({
  queryKey: offlineQueryKeys.clients,
  queryFn: () => fetchClients(),
});

export const servicesQuery = queryOptions({
  queryKey: offlineQueryKeys.services,
  queryFn: () => fetchData<Service[]>('/services'),
});

export const availabilityQuery = queryOptions({
  queryKey: offlineQueryKeys.availability,
  queryFn: () => fetchData<AvailabilityRule[]>('/availability'),
});

export const timeOffQuery = queryOptions({
  queryKey: offlineQueryKeys['time-off'],
  queryFn: () => fetchData<TimeOff[]>('/time-off'),
});

export const extraHoursQuery = queryOptions({
  queryKey: offlineQueryKeys['extra-hours'],
  queryFn: () => fetchData<ExtraHours[]>('/extra-hours'),
});

export function getAppointmentsQuery(
  filter: AppointmentFilter,
): QueryObserverOptions<Appointment[]> {
  return { queryKey: getAppointmentListKey(filter), queryFn: () => fetchAppointments(filter) };
}
