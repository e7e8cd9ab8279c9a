import type { QueryClient } from '@tanstack/react-query';
import { t } from 'i18next';

import { getCachedAppointments } from '@/services/cache/cacheUpdates';
import { fetchIsClientDeleted } from '@/services/cache/queries';
import { offlineQueryKeys } from '@/services/cache/queryKeys';
import type { StoredMap } from '@/services/storage/StoredMap';
import type { WriteQueue } from '@/services/writes/WriteQueue';
import type { Appointment } from '@/types/models';
import type { StoredDraft, Write } from '@/types/writes';
import { eraseClientFromWrite, listWriteClientIds } from '@/utils/clientErasure';
import { listEffects, projectRecords } from '@/utils/projection';

/** Erases what only this phone holds about a deleted client. */
export class ClientEraser {
  /** `runExclusive` runs a task while no write is being sent. */
  constructor(
    private readonly queryClient: QueryClient,
    private readonly writeQueue: WriteQueue,
    private readonly drafts: StoredMap<StoredDraft>,
    private readonly runExclusive: (task: () => Promise<void>) => Promise<void>,
  ) {}

  /** For a deletion whose event was missed, or that preceded the rejection of a write. */
  async eraseDeletedClients(): Promise<void> {
    for (const write of this.writeQueue.rejectedWrites) {
      // A deletion that is blocked by the client's rejected create is never sent.
      if (write.rejection.blockedBy) await this.applyClientDeletion(write);
    }
    const clientIds = new Set([
      ...this.writeQueue.rejectedWrites.flatMap(listWriteClientIds),
      ...this.drafts.listKeys().flatMap((key) => this.drafts.get(key)?.clientId ?? []),
    ]);
    for (const clientId of clientIds) {
      // Exclusive, so that the client's create is not sent between the two requests of the check.
      await this.runExclusive(async () => {
        if (!(await fetchIsClientDeleted(clientId))) return;
        // The event of a reassignment may have been missed too.
        await this.queryClient.refetchQueries(
          { queryKey: offlineQueryKeys.appointments },
          { cancelRefetch: false, throwOnError: true },
        );
        await this.eraseClient(clientId);
      });
    }
  }

  async applyClientDeletion(write: Write): Promise<void> {
    if (write.action === 'delete' && write.resource === 'clients')
      await this.eraseClient(write.record.id);
  }

  /** Erases the client's drafts and rejected writes. Those of a reassigned appointment follow it. */
  async eraseClient(clientId: string): Promise<void> {
    const appointments = projectRecords(
      getCachedAppointments(this.queryClient),
      listEffects(this.writeQueue.pendingWrites, 'appointments'),
    );
    await this.eraseClientDrafts(clientId, appointments);
    await this.writeQueue.updateRejected((write) =>
      eraseClientFromWrite(write, clientId, appointments, t('common.deletedClient')),
    );
  }

  private async eraseClientDrafts(clientId: string, appointments: Appointment[]): Promise<void> {
    for (const key of this.drafts.listKeys()) {
      const draft = this.drafts.get(key);
      const ownerId = appointments.find(({ id }) => key.includes(id))?.client_id ?? draft?.clientId;
      if (ownerId === clientId || key.includes(clientId)) await this.drafts.delete(key);
      else if (draft?.clientId === clientId)
        await this.drafts.set(key, { ...draft, clientId: ownerId });
    }
  }
}
