import type { QueryClient } from '@tanstack/react-query';

import { api } from '@/services/api/client';
import { toApiError } from '@/services/api/http';
import {
  invalidateDerivedQueries,
  refreshAppointment,
  refreshCache,
  refreshClientAppointments,
} from '@/services/cache/cacheRefresh';
import {
  removeRecord,
  storeAvailability,
  storeRecord,
  updateAppointmentLists,
} from '@/services/cache/cacheUpdates';
import { queryKeyPrefixes } from '@/services/cache/queryKeys';
import type { AvailabilityRule, Payment } from '@/types/models';
import type { Records, Resource } from '@/types/resources';
import type { RecordWrite, Write } from '@/types/writes';
import { projectRecords } from '@/utils/projection';

function getRecordUrl({ resource, record }: RecordWrite): string {
  return resource === 'practitioner' ? '/practitioner' : `/${resource}/${record.id}`;
}

async function requestSave<R extends Resource>(
  write: RecordWrite & { resource: R },
): Promise<Records[R]> {
  const { action, resource, record, fields, expected, options } = write;
  const response =
    action === 'create'
      ? await api.post<Records[R]>(`/${resource}`, { id: record.id, ...fields, ...options })
      : await api.patch<Records[R]>(getRecordUrl(write), { ...fields, ...options, expected });
  return response.data;
}

async function requestDeletion(write: RecordWrite): Promise<void> {
  try {
    await api.delete(getRecordUrl(write));
  } catch (error) {
    // An earlier attempt, or another device, already deleted it.
    if (toApiError(error).code !== 'not_found') throw error;
  }
}

/** For the appointments that an accepted write changed and its answer does not hold. */
function storeAppointmentEffects(queryClient: QueryClient, { effects }: Write): void {
  updateAppointmentLists(queryClient, (appointments) =>
    projectRecords(appointments, effects.appointments ?? []),
  );
}

/** The write is already applied, so a failure here must not fail it. */
async function awaitRefresh(queryClient: QueryClient, refresh: Promise<unknown>): Promise<void> {
  await refresh.catch(() => refreshCache(queryClient));
}

async function sendRecordWrite(queryClient: QueryClient, write: RecordWrite): Promise<void> {
  if (write.resource === 'payments') {
    const payment: Payment = await requestSave(write);
    if (payment.appointment_id) {
      await awaitRefresh(queryClient, refreshAppointment(queryClient, payment.appointment_id));
    }
    // Awaited, so that payment lists hold the outcome before its projection ends.
    await queryClient.invalidateQueries({ queryKey: queryKeyPrefixes.payments });
  } else if (write.resource === 'appointments') {
    const appointment = await requestSave(write);
    if (write.options.scope === 'following') storeAppointmentEffects(queryClient, write);
    storeRecord(queryClient, 'appointments', appointment);
    if (write.options.scope === 'following') {
      await awaitRefresh(
        queryClient,
        refreshClientAppointments(queryClient, appointment.client_id),
      );
    }
    invalidateDerivedQueries(queryClient);
  } else if (write.action === 'delete' && write.resource !== 'practitioner') {
    await requestDeletion(write);
    removeRecord(queryClient, write.resource, write.record.id);
    storeAppointmentEffects(queryClient, write);
    invalidateDerivedQueries(queryClient);
  } else {
    storeRecord(queryClient, write.resource, await requestSave<typeof write.resource>(write));
    invalidateDerivedQueries(queryClient);
  }
}

/** Sends `write` and stores the answer, so that the cache shows it when its projection ends. */
export async function sendWrite(queryClient: QueryClient, write: Write): Promise<void> {
  if (write.action === 'replace') {
    const { data } = await api.put<AvailabilityRule[]>('/availability', write.rules);
    storeAvailability(queryClient, data);
  } else if (write.action === 'markSeen') {
    await api.post('/activity/seen', {
      appointment_ids: write.appointmentIds,
      seen_until: write.seenUntil,
    });
    storeAppointmentEffects(queryClient, write);
  } else {
    await sendRecordWrite(queryClient, write);
  }
}
