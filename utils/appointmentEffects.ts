import type { Appointment, Client } from '@/types/models';
import type { WriteOptions } from '@/types/resources';
import type { Effect, PracticeSnapshot } from '@/types/writes';
import { compareByStart, type TimeRange } from '@/utils/appointmentFilter';
import {
  addDays,
  addMinutes,
  getElapsedDays,
  getElapsedMinutes,
  toInstant,
  toLocalDate,
  toLocalTime,
} from '@/utils/dates';
import { getFullName } from '@/utils/text';

/** `changes` with the fields that the server will derive from them. */
export function completeAppointmentPatch(
  appointment: Appointment,
  changes: Partial<Appointment>,
  { clients, services }: PracticeSnapshot,
): Partial<Appointment> {
  const patch = { ...changes };
  const service = services.find(({ id }) => id === changes.service_id);
  if (service) patch.price_cents ??= service.price_cents;
  if (service || changes.starts_at) {
    const durationMin =
      service?.duration_min ?? getElapsedMinutes(appointment.starts_at, appointment.ends_at);
    patch.ends_at ??= addMinutes(changes.starts_at ?? appointment.starts_at, durationMin);
  }
  const client = clients.find(({ id }) => id === changes.client_id);
  if (client) patch.client_name = getFullName(client);
  const clearsBookedName = client !== undefined || changes.booked_name === null;
  return clearsBookedName ? { ...patch, booked_name: null, booked_phone: null } : patch;
}

/** The booked occurrences in `appointments` that follow `appointment` in its series. */
export function listFollowingOccurrences(
  appointment: Appointment,
  appointments: Appointment[],
): Appointment[] {
  if (!appointment.series_id) return [];
  return appointments.filter(
    (other) =>
      other.id !== appointment.id &&
      other.series_id === appointment.series_id &&
      other.status === 'booked' &&
      compareByStart(other, appointment) > 0,
  );
}

/** The new time of a later `occurrence` when `appointment` moves to `range` with its followers. */
export function getMovedOccurrenceRange(
  occurrence: Appointment,
  appointment: Appointment,
  range: TimeRange,
  timezone: string,
): TimeRange {
  const dayOffset = getElapsedDays(
    toLocalDate(appointment.starts_at, timezone),
    toLocalDate(range.from, timezone),
  );
  const date = addDays(toLocalDate(occurrence.starts_at, timezone), dayOffset);
  const from = toInstant(date, toLocalTime(range.from, timezone), timezone);
  return { from, to: addMinutes(from, getElapsedMinutes(range.from, range.to)) };
}

/** What a move or a cancellation with `scope: 'following'` does to the later occurrences. */
export function listSeriesEffects(
  appointment: Appointment,
  patch: Partial<Appointment>,
  { scope }: WriteOptions,
  { appointments, practitioner: { timezone } }: PracticeSnapshot,
): Effect<Appointment>[] {
  if (scope !== 'following') return [];
  const occurrences = listFollowingOccurrences(appointment, appointments);
  if (patch.status === 'cancelled') {
    return occurrences.map((record) => ({ record, patch: { status: 'cancelled' } }));
  }
  if (!patch.ends_at) return [];

  const range = { from: patch.starts_at ?? appointment.starts_at, to: patch.ends_at };
  return occurrences.map((record) => {
    const { from, to } = getMovedOccurrenceRange(record, appointment, range, timezone);
    return { record, patch: { starts_at: from, ends_at: to } };
  });
}

export function listClientNameEffects(
  client: Client,
  { appointments }: PracticeSnapshot,
): Effect<Appointment>[] {
  const patch = { client_name: getFullName(client) };
  return appointments
    .filter((record) => record.client_id === client.id && record.client_name !== patch.client_name)
    .map((record) => ({ record, patch }));
}

export function listClientDeletionEffects(
  clientId: string,
  { appointments, now, deletedClientName }: PracticeSnapshot,
): Effect<Appointment>[] {
  return appointments
    .filter((record) => record.client_id === clientId)
    .map((record) => {
      const isUpcoming = record.status === 'booked' && new Date(record.starts_at) > now;
      const patch: Partial<Appointment> = {
        client_name: deletedClientName,
        client_deleted: true,
        notes: null,
        cancel_reason: null,
        booked_name: null,
        booked_phone: null,
        ...(isUpcoming && { status: 'cancelled' }),
      };
      return { record, patch };
    });
}
