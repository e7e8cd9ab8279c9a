import { QueryClient, queryOptions, type UseQueryOptions } from '@tanstack/react-query';

import { toApiError } from '@/services/api/http';
import {
  fetchBookingDays,
  fetchClientAppointment,
  fetchProfile,
  fetchRescheduleDays,
} from '@/services/api/publicRequests';
import type { ClientAppointment, FreeDaysResponse, PublicProfile } from '@/types/booking';
import { splitDateRange } from '@/utils/freeDays';

const STALE_TIME_MS = 30_000;

export const FREE_DAYS_KEY = ['freeDays'];

/** What the server embeds in the HTML of `/book/{slug}`. */
export interface InitialData {
  slug: string;
  profile: PublicProfile;
  /** The first service's first range of days. Null when nothing can be booked. */
  first_days: FreeDaysResponse | null;
}

type Query<Data> = ReturnType<typeof queryOptions<Data>>;
export type FreeDaysQuery = UseQueryOptions<FreeDaysResponse>;

export function getProfileQuery(slug: string): Query<PublicProfile> {
  return queryOptions<PublicProfile>({
    queryKey: ['profile', slug],
    queryFn: () => fetchProfile(slug),
  });
}

export function getAppointmentQuery(token: string): Query<ClientAppointment> {
  return queryOptions<ClientAppointment>({
    queryKey: ['appointment', token],
    queryFn: () => fetchClientAppointment(token),
  });
}

/** The queries that cover the booking horizon, in date order. */
export function listBookingDaysQueries(profile: PublicProfile, serviceId: string): FreeDaysQuery[] {
  return splitDateRange({ from: profile.today, to: profile.last_bookable_date }).map((range) => ({
    queryKey: [...FREE_DAYS_KEY, serviceId, range],
    queryFn: () => fetchBookingDays(profile.slug, serviceId, range),
  }));
}

export function listRescheduleDaysQueries(
  token: string,
  { today, last_bookable_date }: ClientAppointment,
): FreeDaysQuery[] {
  return splitDateRange({ from: today, to: last_bookable_date }).map((range) => ({
    queryKey: [...FREE_DAYS_KEY, token, range],
    queryFn: () => fetchRescheduleDays(token, range),
  }));
}

export function createPublicQueryClient(initialData: InitialData | null): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // Offline, a paused query would show its skeleton for ever instead of an error.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) => failureCount === 0 && toApiError(error).isTransient,
      },
    },
  });
  if (initialData) {
    const { slug, profile, first_days } = initialData;
    queryClient.setQueryData(getProfileQuery(slug).queryKey, profile);
    const [firstService] = profile.services;
    const [firstQuery] = firstService ? listBookingDaysQueries(profile, firstService.id) : [];
    if (firstQuery && first_days) queryClient.setQueryData(firstQuery.queryKey, first_days);
  }
  return queryClient;
}
