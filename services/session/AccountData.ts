import { MutationObserver, type QueryClient } from '@tanstack/react-query';

import type { Credentials } from '@/services/api/credentials';
import { CachePersister } from '@/services/cache/CachePersister';
import { refreshAppointment, refreshCache, refreshRecord } from '@/services/cache/cacheRefresh';
import { clientsQuery } from '@/services/cache/queries';
import { startQueryRetries } from '@/services/cache/queryRetries';
import { bookingEvents } from '@/services/events/bookingEvents';
import { openEventStream } from '@/services/events/eventStream';
import { ClientEraser } from '@/services/session/ClientEraser';
import type { EncryptedStorage } from '@/services/storage/EncryptedStorage';
import { StoredMap } from '@/services/storage/StoredMap';
import { sendWrite } from '@/services/writes/sendWrite';
import { WriteQueue } from '@/services/writes/WriteQueue';
import type { ChangedResource, StreamEvent } from '@/types/models';
import type { RejectedWrite, StoredDraft, Write } from '@/types/writes';
import { Emitter } from '@/utils/emitter';
import { Mutex } from '@/utils/mutex';

export const writeRejections = new Emitter<RejectedWrite>();

/** The cache, write queue and drafts of the signed-in account. */
export class AccountData {
  readonly writeQueue: WriteQueue;
  private readonly cachePersister: CachePersister;
  private readonly clientEraser: ClientEraser;
  /** Orders writes and record refreshes, so that an older answer never replaces a newer one. */
  private readonly mutex = new Mutex();
  private isSynchronizing = false;
  private isClosed = false;

  private constructor(
    private readonly queryClient: QueryClient,
    private readonly storage: EncryptedStorage,
    private readonly credentials: Credentials,
    readonly drafts: StoredMap<StoredDraft>,
    readonly preferences: StoredMap<string>,
  ) {
    this.cachePersister = new CachePersister(queryClient, storage);
    this.writeQueue = new WriteQueue({
      storage,
      sendWrite: (write) => this.sendWrite(write),
      onRejected: (write) => {
        writeRejections.emit(write);
        void this.synchronize();
      },
    });
    this.clientEraser = new ClientEraser(queryClient, this.writeQueue, drafts, (task) =>
      this.runWhileOpen(task),
    );
  }

  static async open(
    queryClient: QueryClient,
    storage: EncryptedStorage,
    credentials: Credentials,
  ): Promise<AccountData> {
    const drafts = await StoredMap.load<StoredDraft>(storage, 'drafts/');
    const preferences = await StoredMap.load<string>(storage, 'preferences/');
    const account = new AccountData(queryClient, storage, credentials, drafts, preferences);
    await account.writeQueue.load();
    await account.cachePersister.start();
    return account;
  }

  /** The number of writes and drafts that exist only on this phone. */
  get unsentCount(): number {
    return this.writeQueue.size + this.drafts.size;
  }

  /** Erases the cache, which the server can supply again. Writes and drafts stay on disk. */
  async close(): Promise<void> {
    this.stop();
    await this.cachePersister.erase();
    await this.storage.close();
  }

  /** Ends all background work and leaves the disk as it is. */
  stop(): void {
    this.isClosed = true;
    this.writeQueue.stop();
    this.cachePersister.stop();
  }

  /** Replays the queue, refreshes the cache and follows events until the result is called. */
  startSync(): () => void {
    void this.writeQueue.replay();
    const stopQueryRetries = startQueryRetries(this.queryClient);
    const closeEventStream = openEventStream({
      credentials: this.credentials,
      onEvent: (event) => void this.runRefresh(() => this.handleEvent(event)),
      onGap: () => void this.synchronize(),
    });
    return () => {
      stopQueryRetries();
      closeEventStream();
    };
  }

  /** Resolves once `write` is on disk. A client's deletion also erases their unsaved text. */
  async enqueueWrite(write: Write): Promise<void> {
    await this.writeQueue.enqueue(write);
    // The write is stored, so this must not fail it. `sendWrite` repeats the erasure.
    await Promise.allSettled([this.clientEraser.applyClientDeletion(write)]);
  }

  refreshRecord(resource: ChangedResource, recordId: string | null): Promise<void> {
    return this.runRefresh(() => refreshRecord(this.queryClient, resource, recordId));
  }

  /** Replays the queue, then refreshes the cache once, however many callers asked meanwhile. */
  private async synchronize(): Promise<void> {
    if (this.isSynchronizing) return;
    this.isSynchronizing = true;
    await this.writeQueue.replay();
    this.isSynchronizing = false;
    this.refreshAll();
    // After a failure, the next synchronization checks again.
    await Promise.allSettled([this.clientEraser.eraseDeletedClients()]);
  }

  private refreshAll(): void {
    if (!this.isClosed) refreshCache(this.queryClient);
  }

  /** When one record cannot be fetched, everything is. */
  private runRefresh(refresh: () => Promise<void>): Promise<void> {
    return this.runWhileOpen(refresh).catch(() => this.refreshAll());
  }

  private runWhileOpen(task: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(() =>
      this.isClosed ? Promise.reject(new Error('AccountData is closed')) : task(),
    );
  }

  private async handleEvent({ type, resource, id }: StreamEvent): Promise<void> {
    if (id !== null && resource === 'clients') return this.handleClientChange(id);
    if (id === null || resource !== 'appointments')
      return refreshRecord(this.queryClient, resource, id);
    const appointment = await refreshAppointment(this.queryClient, id);
    if (!appointment) await this.clearDrafts(id);
    else if (type !== 'data.changed') bookingEvents.emit({ type, appointment });
  }

  private async handleClientChange(clientId: string): Promise<void> {
    await refreshRecord(this.queryClient, 'clients', clientId);
    const clients = this.queryClient.getQueryData(clientsQuery.queryKey);
    if (!clients || clients.some(({ id }) => id === clientId)) return;
    await this.clientEraser.eraseClient(clientId);
  }

  /** Clears the drafts whose key contains `recordId`. */
  private async clearDrafts(recordId: string): Promise<void> {
    for (const key of this.drafts.listKeys()) {
      if (key.includes(recordId)) await this.drafts.delete(key);
    }
  }

  private async sendWrite(write: Write): Promise<void> {
    const mutation = new MutationObserver(this.queryClient, {
      mutationFn: () => this.runWhileOpen(() => sendWrite(this.queryClient, write)),
    });
    await mutation.mutate();
    // Otherwise a kill could leave the change neither in the queue nor in the stored cache.
    await this.cachePersister.flush();
    await this.clientEraser.applyClientDeletion(write);
  }
}
