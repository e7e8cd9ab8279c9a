import type { AppointmentFilter } from '@/utils/appointmentFilter';

/** Queries that are stored on the phone, and kept current by events and by write answers. */
export const offlineQueryKeys = {
  practitioner: ['practitioner'],
  services: ['services'],
  clients: ['clients'],
  availability: ['availability'],
  'time-off': ['time-off'],
  'extra-hours': ['extra-hours'],
  appointments: ['appointments'],
} as const;

export function isOfflineQueryKey(queryKey: readonly unknown[]): boolean {
  return String(queryKey[0]) in offlineQueryKeys;
}

/** Prefixes for queries that features define. Events and write answers invalidate them. */
export const queryKeyPrefixes = {
  payments: ['payments'],
  series: ['series'],
} as const;

export type AppointmentListKey = readonly ['appointments', AppointmentFilter];

export function getAppointmentListKey(filter: AppointmentFilter): AppointmentListKey {
  return [...offlineQueryKeys.appointments, filter];
}
