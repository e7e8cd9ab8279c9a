import type { EncryptedStorage } from '@/services/storage/EncryptedStorage';

/** Small values by key, read from memory and mirrored to disk under `prefix`. */
export class StoredMap<T> {
  private constructor(
    private readonly storage: EncryptedStorage,
    private readonly prefix: string,
    private readonly valuesByName: Map<string, T>,
  ) {}

  static async load<T>(storage: EncryptedStorage, prefix: string): Promise<StoredMap<T>> {
    return new StoredMap(storage, prefix, (await storage.readAll<T>(prefix)).values);
  }

  get size(): number {
    return this.valuesByName.size;
  }

  listKeys(): string[] {
    return [...this.valuesByName.keys()].map((name) => name.slice(this.prefix.length));
  }

  get(key: string): T | undefined {
    return this.valuesByName.get(this.prefix + key);
  }

  set(key: string, value: T): Promise<void> {
    this.valuesByName.set(this.prefix + key, value);
    return this.storage.write(this.prefix + key, value);
  }

  async delete(key: string): Promise<void> {
    if (this.valuesByName.delete(this.prefix + key)) await this.storage.remove(this.prefix + key);
  }
}
