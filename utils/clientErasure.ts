import type { Write } from '@/types/writes';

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

/**
 * What remains of a rejected `write` once the client `clientId` is deleted. As on the server, only
 * a payment does, under `deletedClientName`.
 */
export function eraseClientFromWrite<T extends Write>(
  write: T,
  clientId: string,
  deletedClientName: string,
): T | null {
  if (!listWriteClientIds(write).includes(clientId)) return write;
  if (write.resource !== 'payments') return null;
  const record = { ...write.record, client_id: null, client_name: deletedClientName };
  return { ...write, record, effects: { payments: [{ record, patch: write.fields }] } };
}
