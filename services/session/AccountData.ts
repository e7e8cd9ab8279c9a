import { MutationObserver, type QueryClient } from '@tanstack/react-query';

import type { Credentials } from '@/services/api/credentials';
import { CachePersister } from '@/services/cache/CachePersister';
import { refreshAppointment, refreshCache, refreshRecord } from '@/services/cache/cacheRefresh';
import { bookingEvents } from '@/services/events/bookingEvents';
import { openEventStream } from '@/services/events/eventStream';
import { DraftStorage } from '@/services/storage/DraftStorage';
import type { EncryptedStorage } from '@/services/storage/EncryptedStorage';
import { sendWrite } from '@/services/writes/sendWrite';
import { WriteQueue } from '@/services/writes/WriteQueue';
import type { ChangedResource, StreamEvent } from '@/types/models';
import type { RejectedWrite, Write } from '@/types/writes';
import { Emitter } from '@/utils/emitter';
import { Mutex } from '@/utils/mutex';

export const writeRejections = new Emitter<RejectedWrite>();

/** The cache, write queue and drafts of the signed-in account. */
export class AccountData {
  readonly writeQueue: WriteQueue;
  private readonly cachePersister: CachePersister;
  /** Orders writes and record refreshes, so that an older answer never replaces a newer one. */
  private readonly mutex = new Mutex();
  private isSynchronizing = false;
  private isClosed = false;

  private constructor(
    private readonly queryClient: QueryClient,
    private readonly storage: EncryptedStorage,
    private readonly credentials: Credentials,
    readonly drafts: DraftStorage,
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
  }

  static async open(
    queryClient: QueryClient,
    storage: EncryptedStorage,
    credentials: Credentials,
  ): Promise<AccountData> {
    const drafts = await DraftStorage.load(storage);
    const account = new AccountData(queryClient, storage, credentials, drafts);
    await account.writeQueue.load();
    await account.cachePersister.start();
    return account;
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
    void this.synchronize();
    return openEventStream({
      credentials: this.credentials,
      onEvent: (event) => void this.runRefresh(() => this.handleEvent(event)),
      onReconnect: () => void this.synchronize(),
    });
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
    if (type === 'data.changed' || id === null)
      return refreshRecord(this.queryClient, resource, id);
    bookingEvents.emit({ type, appointment: await refreshAppointment(this.queryClient, id) });
  }

  private async sendWrite(write: Write): Promise<void> {
    const mutation = new MutationObserver(this.queryClient, {
      mutationFn: () => this.runWhileOpen(() => sendWrite(this.queryClient, write)),
    });
    await mutation.mutate();
    // Otherwise a kill could leave the change neither in the queue nor in the stored cache.
    await this.cachePersister.flush();
    if (write.action === 'delete') {
      const appointmentIds = (write.effects.appointments ?? []).map(({ record }) => record.id);
      await this.drafts.clearRecordDrafts([write.record.id, ...appointmentIds]);
    }
  }
}
