import { API_URL } from '@/constants/config';
import { http } from '@/services/api/http';
import type {
  BookingRequest,
  ClientAppointment,
  FreeDaysResponse,
  PublicProfile,
} from '@/types/booking';
import type { Instant } from '@/utils/dates';
import type { DateRange } from '@/utils/freeDays';

// `slug` and `token` come from the address bar, so they may hold "/" or "?".
const getProfilePath = (slug: string): string => `/public/${encodeURIComponent(slug)}`;
const getCancelPath = (token: string): string => `/cancel/${encodeURIComponent(token)}`;
const getReschedulePath = (token: string): string => `/reschedule/${encodeURIComponent(token)}`;

export async function fetchProfile(slug: string): Promise<PublicProfile> {
  return (await http.get<PublicProfile>(getProfilePath(slug))).data;
}

export async function fetchBookingDays(
  slug: string,
  serviceId: string,
  range: DateRange,
): Promise<FreeDaysResponse> {
  const params = { service: serviceId, ...range };
  return (await http.get<FreeDaysResponse>(`${getProfilePath(slug)}/days`, { params })).data;
}

export async function bookAppointment(
  slug: string,
  request: BookingRequest,
): Promise<ClientAppointment> {
  return (await http.post<ClientAppointment>(`${getProfilePath(slug)}/book`, request)).data;
}

export async function fetchClientAppointment(token: string): Promise<ClientAppointment> {
  return (await http.get<ClientAppointment>(getCancelPath(token))).data;
}

export async function cancelClientAppointment(token: string): Promise<ClientAppointment> {
  return (await http.post<ClientAppointment>(getCancelPath(token))).data;
}

export function getCalendarFileUrl(token: string): string {
  return `${API_URL}${getCancelPath(token)}/calendar.ics`;
}

export async function fetchRescheduleDays(
  token: string,
  range: DateRange,
): Promise<FreeDaysResponse> {
  return (await http.get<FreeDaysResponse>(getReschedulePath(token), { params: range })).data;
}

export async function rescheduleClientAppointment(
  token: string,
  startsAt: Instant,
): Promise<ClientAppointment> {
  return (await http.post<ClientAppointment>(getReschedulePath(token), { starts_at: startsAt }))
    .data;
}

export async function confirmPasswordReset(token: string, password: string): Promise<void> {
  await http.post('/auth/reset/confirm', { token, password });
}
