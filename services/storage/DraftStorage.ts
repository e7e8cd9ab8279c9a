import type { EncryptedStorage } from '@/services/storage/EncryptedStorage';

const STORAGE_PREFIX = 'drafts/';

/** Unsaved text by key, read from memory and mirrored to disk. */
export class DraftStorage {
  private constructor(
    private readonly storage: EncryptedStorage,
    private readonly textsByName: Map<string, string>,
  ) {}

  static async load(storage: EncryptedStorage): Promise<DraftStorage> {
    return new DraftStorage(storage, (await storage.readAll<string>(STORAGE_PREFIX)).values);
  }

  get isEmpty(): boolean {
    return this.textsByName.size === 0;
  }

  getDraft(key: string): string | undefined {
    return this.textsByName.get(STORAGE_PREFIX + key);
  }

  saveDraft(key: string, text: string): Promise<void> {
    this.textsByName.set(STORAGE_PREFIX + key, text);
    return this.storage.write(STORAGE_PREFIX + key, text);
  }

  async clearDraft(key: string): Promise<void> {
    if (this.textsByName.delete(STORAGE_PREFIX + key))
      await this.storage.remove(STORAGE_PREFIX + key);
  }

  /** Clears the drafts whose key contains one of `recordIds`. */
  async clearRecordDrafts(recordIds: string[]): Promise<void> {
    for (const name of [...this.textsByName.keys()]) {
      if (recordIds.some((id) => name.includes(id)))
        await this.clearDraft(name.slice(STORAGE_PREFIX.length));
    }
  }
}
