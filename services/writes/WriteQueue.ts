import { randomUUID } from 'expo-crypto';

import { checkServerHealth } from '@/services/api/connection';
import { toApiError, type ApiError } from '@/services/api/http';
import { getNow } from '@/services/clock';
import type { EncryptedStorage } from '@/services/storage/EncryptedStorage';
import { useSyncStore } from '@/stores/sync';
import type { QueuedWrite, RejectedWrite, RetryMode, Write } from '@/types/writes';
import { getBackoffDelayMs } from '@/utils/backoff';
import { Mutex } from '@/utils/mutex';
import { dependsOnWrite, findDependentWrites } from '@/utils/writeDependencies';

const STORAGE_PREFIX = 'writes/';
const MAX_SERVER_ERROR_COUNT = 5;

type Entry = QueuedWrite & { rejection: RejectedWrite['rejection'] | null };

interface WriteQueueOptions {
  storage: EncryptedStorage;
  /** Sends the write and stores the server's answer in the cache. */
  sendWrite: (write: QueuedWrite) => Promise<void>;
  onRejected: (write: RejectedWrite) => void;
}

function isRejected(entry: Entry): entry is RejectedWrite {
  return entry.rejection !== null;
}

function applyRetryMode(entry: Entry, mode: RetryMode): Entry {
  if (!('record' in entry) || mode === 'unchanged') return entry;
  if (mode === 'overwrite') return { ...entry, expected: undefined };
  return { ...entry, options: { ...entry.options, allow_overlap: true } };
}

/**
 * Stores each write on disk, replays the pending ones in order, and keeps the rejected ones.
 * Its state is published to `useSyncStore`, always after the disk holds it.
 */
export class WriteQueue {
  private entries: Entry[] = [];
  private readonly mutex = new Mutex();
  private replayPromise: Promise<ApiError | null> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private serverErrorCount = 0;
  private unreadableCount = 0;
  private isStopped = false;

  constructor(private readonly options: WriteQueueOptions) {}

  /** Counts pending, rejected and unreadable writes. */
  get size(): number {
    return this.entries.length + this.unreadableCount;
  }

  get pendingWrites(): QueuedWrite[] {
    return this.entries.filter((entry) => !entry.rejection);
  }

  get rejectedWrites(): RejectedWrite[] {
    return this.entries.filter(isRejected);
  }

  async load(): Promise<void> {
    const { values, unreadableNames } = await this.options.storage.readAll<Entry>(STORAGE_PREFIX);
    this.setEntries([...values.values()]);
    // An unreadable write stays on disk, since the failure may be temporary.
    this.unreadableCount = unreadableNames.length;
    useSyncStore.setState({ unreadableWriteCount: this.unreadableCount });
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  /** Resolves once `write` is on disk. */
  async enqueue(write: Write): Promise<void> {
    await this.mutex.runExclusive(() => {
      const blocker = this.rejectedWrites.find(
        (entry) => entry.action === 'create' && dependsOnWrite(write, entry),
      );
      return this.saveEntry({
        ...write,
        id: randomUUID(),
        sequence: this.getNextSequence(),
        queuedAt: getNow().toISOString(),
        rejection: blocker ? { code: blocker.rejection.code, blockedBy: blocker.id } : null,
      });
    });
    void this.replay();
  }

  /** Moves a rejected write, then those that it blocks, to the end of the queue. */
  async retry(writeId: string, mode: RetryMode): Promise<void> {
    await this.mutex.runExclusive(() => this.requeueEntry(writeId, mode));
    void this.replay();
  }

  /** Removes one rejected write. Those that it blocks stay listed, with what was typed. */
  discard(writeId: string): Promise<void> {
    return this.mutex.runExclusive(() => this.removeEntry(writeId));
  }

  /** Replaces each rejected write with the result of `update`. Null removes it. */
  updateRejected(update: (write: RejectedWrite) => RejectedWrite | null): Promise<void> {
    return this.mutex.runExclusive(async () => {
      for (const write of this.rejectedWrites) {
        const updatedWrite = update(write);
        if (updatedWrite === null) await this.removeEntry(write.id);
        else if (updatedWrite !== write) await this.saveEntry(updatedWrite);
      }
    });
  }

  /** Sends the pending writes now. Resolves to the error that interrupted it, or null. */
  replay(): Promise<ApiError | null> {
    if (!this.replayPromise && this.getFirstPendingEntry()) {
      clearTimeout(this.retryTimer);
      this.replayPromise = this.sendPendingEntries();
    }
    return this.replayPromise ?? Promise.resolve(null);
  }

  private async sendPendingEntries(): Promise<ApiError | null> {
    try {
      for (let entry = this.getFirstPendingEntry(); entry; entry = this.getFirstPendingEntry()) {
        await this.sendEntry(entry);
        this.serverErrorCount = 0;
        this.setFailureCount(0);
      }
      return null;
    } catch (error) {
      if (!this.isStopped) {
        this.setFailureCount(this.failureCount + 1);
        const delayMs = getBackoffDelayMs(this.failureCount);
        this.retryTimer = setTimeout(() => void this.replay(), delayMs);
      }
      return toApiError(error);
    } finally {
      this.replayPromise = null;
    }
  }

  private async sendEntry(entry: Entry): Promise<void> {
    try {
      await this.options.sendWrite(entry);
    } catch (error) {
      const apiError = toApiError(error);
      if (!(await this.isRejection(apiError))) throw apiError;
      return this.mutex.runExclusive(() => this.rejectEntry(entry, apiError));
    }
    return this.mutex.runExclusive(() => this.removeEntry(entry.id));
  }

  private async isRejection(error: ApiError): Promise<boolean> {
    if (error.status === 500 && (await checkServerHealth())) {
      this.serverErrorCount += 1;
      return this.serverErrorCount >= MAX_SERVER_ERROR_COUNT;
    }
    return !error.isTransient && error.status !== 401;
  }

  private async rejectEntry(entry: Entry, { code }: ApiError): Promise<void> {
    const laterEntries = this.entries.filter((other) => other !== entry && !other.rejection);
    // Dependents first: after a crash in between, none of them is sent without `entry`.
    for (const dependent of findDependentWrites(entry, laterEntries).reverse()) {
      await this.saveEntry({ ...dependent, rejection: { code, blockedBy: entry.id } });
    }
    const rejectedWrite = { ...entry, rejection: { code, blockedBy: null } };
    await this.saveEntry(rejectedWrite);
    this.options.onRejected(rejectedWrite);
  }

  private async requeueEntry(writeId: string, mode: RetryMode): Promise<void> {
    const entry = this.entries.find(({ id, rejection }) => id === writeId && rejection);
    if (!entry) return;
    const sequence = this.getNextSequence();
    await this.saveEntry({ ...applyRetryMode(entry, mode), sequence, rejection: null });
    for (const { id } of this.entries.filter(({ rejection }) => rejection?.blockedBy === writeId)) {
      await this.requeueEntry(id, 'unchanged');
    }
  }

  private getFirstPendingEntry(): Entry | undefined {
    return this.isStopped ? undefined : this.entries.find((entry) => !entry.rejection);
  }

  private getNextSequence(): number {
    return (this.entries.at(-1)?.sequence ?? 0) + 1;
  }

  private async saveEntry(entry: Entry): Promise<void> {
    await this.options.storage.write(STORAGE_PREFIX + entry.id, entry);
    this.setEntries([...this.entries.filter(({ id }) => id !== entry.id), entry]);
  }

  private async removeEntry(writeId: string): Promise<void> {
    await this.options.storage.remove(STORAGE_PREFIX + writeId);
    this.setEntries(this.entries.filter(({ id }) => id !== writeId));
  }

  private setEntries(entries: Entry[]): void {
    this.entries = entries.sort((first, second) => first.sequence - second.sequence);
    if (this.isStopped) return;
    useSyncStore.setState({
      pendingWrites: this.pendingWrites,
      rejectedWrites: this.rejectedWrites,
    });
  }

  private setFailureCount(failureCount: number): void {
    this.failureCount = failureCount;
    if (!this.isStopped) useSyncStore.setState({ isRetrying: failureCount > 0 });
  }
}
