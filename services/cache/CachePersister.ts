import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

import { isOfflineQueryKey } from '@/services/cache/queryKeys';
import type { EncryptedStorage } from '@/services/storage/EncryptedStorage';
import { Mutex } from '@/utils/mutex';

const STORAGE_PREFIX = 'cache/';
/** Raise it when a cached shape changes: older entries are then dropped and fetched again. */
const CACHE_VERSION = 1;

interface StoredQuery {
  version: number;
  queryKey: QueryKey;
  data: unknown;
}

/** Mirrors each offline query to its own encrypted value. */
export class CachePersister {
  private readonly storedDataByName = new Map<string, unknown>();
  private readonly mutex = new Mutex();
  private unsubscribe: (() => void) | null = null;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly storage: EncryptedStorage,
  ) {}

  /** Fills the cache from disk, then stores every change. */
  async start(): Promise<void> {
    const { values, unreadableNames } = await this.storage.readAll<StoredQuery>(STORAGE_PREFIX);
    for (const name of unreadableNames) await this.storage.remove(name);
    for (const [name, { version, queryKey, data }] of values) {
      if (version !== CACHE_VERSION) await this.storage.remove(name);
      else this.storedDataByName.set(name, this.queryClient.setQueryData(queryKey, data));
    }
    this.unsubscribe = this.queryClient.getQueryCache().subscribe(({ type, query }) => {
      const isOfflineQuery = isOfflineQueryKey((query as Query).queryKey);
      if (isOfflineQuery && (type === 'updated' || type === 'removed'))
        this.schedule(query as Query);
    });
  }

  stop(): void {
    this.unsubscribe?.();
    this.unsubscribe = null;
  }

  /** Resolves when every change so far has been stored, or has failed to be. */
  flush(): Promise<void> {
    return this.mutex.runExclusive(() => Promise.resolve());
  }

  erase(): Promise<void> {
    return this.mutex.runExclusive(() => this.storage.removeAll(STORAGE_PREFIX));
  }

  private schedule(query: Query): void {
    this.mutex
      .runExclusive(() => this.storeQuery(query))
      // The data stays in memory and on the server, and its next change stores it again.
      .catch((error: unknown) => console.warn('Failed to store a query', error));
  }

  private async storeQuery({ queryKey, queryHash }: Query): Promise<void> {
    const name = STORAGE_PREFIX + queryHash;
    const data = this.queryClient.getQueryData(queryKey);
    if (!this.unsubscribe || data === this.storedDataByName.get(name)) return;
    if (data === undefined) await this.storage.remove(name);
    else await this.storage.write(name, { version: CACHE_VERSION, queryKey, data });
    this.storedDataByName.set(name, data);
  }
}
