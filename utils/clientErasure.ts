import type { Appointment } from '@/types/models';
import type { RejectedWrite, Write } from '@/types/writes';

/** The clients whose name or notes `write` stores. */
export function listWriteClientIds(write: Write): string[] {
  const { clients = [], appointments = [] } = write.effects;
  const ownClientId = 'record' in write && 'client_id' in write.record && write.record.client_id;
  return [
    ...clients.map(({ record }) => record.id),
    ...appointments.map(({ record }) => record.client_id),
    ...(ownClientId ? [ownClientId] : []),
  ];
}

/** `write` under the client whom its appointment now has. Null if that is `deletedClientId`. */
function reassignWrite(
  write: RejectedWrite & { resource: 'appointments' },
  deletedClientId: string,
  appointments: Appointment[],
): RejectedWrite | null {
  const isOwnRecord = ({ id }: Appointment): boolean => id === write.record.id;
  const patch = write.effects.appointments?.find(({ record }) => isOwnRecord(record))?.patch ?? {};
  // A write that sets `client_id` was typed for that client, whatever the server holds.
  const current =
    'client_id' in write.fields ? { ...write.record, ...patch } : appointments.find(isOwnRecord);
  if (!current || current.client_id === deletedClientId) return null;
  const { client_id, client_name, booked_name, booked_phone } = current;
  const record = { ...write.record, client_id, client_name, booked_name, booked_phone };
  return { ...write, record, effects: { appointments: [{ record, patch }] } };
}

/**
 * What remains of a rejected `write` once the client `clientId` is deleted: a payment, under
 * `deletedClientName`, and the edit of one of `appointments` that now has another client.
 */
export function eraseClientFromWrite(
  write: RejectedWrite,
  clientId: string,
  appointments: Appointment[],
  deletedClientName: string,
): RejectedWrite | null {
  if (!listWriteClientIds(write).includes(clientId)) return write;
  if (write.resource === 'appointments') return reassignWrite(write, clientId, appointments);
  if (write.resource !== 'payments') return null;
  const record = { ...write.record, client_id: null, client_name: deletedClientName };
  return { ...write, record, effects: { payments: [{ record, patch: write.fields }] } };
}
