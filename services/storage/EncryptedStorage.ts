import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Adapters, CipherAdapter } from '@/services/adapters/types';
import { Mutex } from '@/utils/mutex';

const FORMAT_VERSION = 1;
/** In base64 characters. Android cannot read a value above about 2 MB. */
const MAX_PART_LENGTH = 500_000;
const PART_SEPARATOR = '#';

/** Points to the parts of a value. Replacing it is the atomic step of a write. */
interface Manifest {
  version: number;
  slot: 'a' | 'b';
  partCount: number;
}

type StorageAdapters = Pick<Adapters, 'secureStorage' | 'cipher'>;

function getKeyName(accountId: string): string {
  return `storage-key.${accountId}`;
}

function getNamespace(accountId: string): string {
  return `calendula/${accountId}/`;
}

async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

async function removeKeys(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

function getPartKeys(manifestKey: string, { slot, partCount }: Manifest): string[] {
  return Array.from(
    { length: partCount },
    (_, index) => manifestKey + PART_SEPARATOR + slot + index,
  );
}

/** One account's JSON values in AsyncStorage, encrypted with a key held in secure storage. */
export class EncryptedStorage {
  private readonly mutex = new Mutex();
  private isClosed = false;

  private constructor(
    private readonly namespace: string,
    private readonly cipher: CipherAdapter,
    private readonly encryptionKey: string,
  ) {}

  static async open(adapters: StorageAdapters, accountId: string): Promise<EncryptedStorage> {
    const { secureStorage, cipher } = adapters;
    let encryptionKey = await secureStorage.getItem(getKeyName(accountId));
    if (encryptionKey === null) {
      // Values left by an interrupted `erase` have no key any more.
      await removeKeys(await listKeys(getNamespace(accountId)));
      encryptionKey = await cipher.generateKey();
      await secureStorage.setItem(getKeyName(accountId), encryptionKey);
    }
    return new EncryptedStorage(getNamespace(accountId), cipher, encryptionKey);
  }

  static async erase({ secureStorage }: StorageAdapters, accountId: string): Promise<void> {
    await secureStorage.deleteItem(getKeyName(accountId));
    await removeKeys(await listKeys(getNamespace(accountId)));
  }

  /** Reads every value whose name starts with `prefix`. An unreadable one affects no other. */
  async readAll<T>(prefix: string): Promise<{ values: Map<string, T>; unreadableNames: string[] }> {
    const names = (await listKeys(this.namespace + prefix))
      .filter((key) => !key.includes(PART_SEPARATOR))
      .map((key) => key.slice(this.namespace.length));
    const values = new Map<string, T>();
    await Promise.allSettled(names.map(async (name) => values.set(name, await this.read<T>(name))));
    return { values, unreadableNames: names.filter((name) => !values.has(name)) };
  }

  /** A crash leaves either the previous value or `value`. `name` is stored in clear text. */
  write(name: string, value: unknown): Promise<void> {
    return this.runWhileOpen(async () => {
      const manifestKey = this.namespace + name;
      const ciphertext = await this.cipher.encrypt(JSON.stringify(value), this.encryptionKey);
      const previousManifest = await this.readManifest(manifestKey).catch(() => null);
      const manifest: Manifest = {
        version: FORMAT_VERSION,
        slot: previousManifest?.slot === 'a' ? 'b' : 'a',
        partCount: Math.ceil(ciphertext.length / MAX_PART_LENGTH),
      };
      await AsyncStorage.multiSet(
        getPartKeys(manifestKey, manifest).map((partKey, index) => [
          partKey,
          ciphertext.slice(index * MAX_PART_LENGTH, (index + 1) * MAX_PART_LENGTH),
        ]),
      );
      await AsyncStorage.setItem(manifestKey, JSON.stringify(manifest));
      if (previousManifest) await removeKeys(getPartKeys(manifestKey, previousManifest));
    });
  }

  remove(name: string): Promise<void> {
    return this.runWhileOpen(async () => {
      const manifestKey = this.namespace + name;
      await AsyncStorage.removeItem(manifestKey);
      await removeKeys(await listKeys(manifestKey + PART_SEPARATOR));
    });
  }

  removeAll(prefix: string): Promise<void> {
    return this.runWhileOpen(async () => removeKeys(await listKeys(this.namespace + prefix)));
  }

  /** Waits for the writes already requested, and refuses later ones. */
  close(): Promise<void> {
    return this.mutex.runExclusive(() => {
      this.isClosed = true;
      return Promise.resolve();
    });
  }

  private runWhileOpen(task: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(() =>
      this.isClosed ? Promise.reject(new Error('EncryptedStorage is closed')) : task(),
    );
  }

  private async readManifest(manifestKey: string): Promise<Manifest | null> {
    const text = await AsyncStorage.getItem(manifestKey);
    return text === null ? null : (JSON.parse(text) as Manifest);
  }

  private async read<T>(name: string): Promise<T> {
    const manifestKey = this.namespace + name;
    const manifest = await this.readManifest(manifestKey);
    if (manifest?.version !== FORMAT_VERSION) {
      throw new Error(`Unsupported storage format: name=${name}, version=${manifest?.version}`);
    }
    const partKeys = getPartKeys(manifestKey, manifest);
    const parts = await Promise.all(partKeys.map((partKey) => AsyncStorage.getItem(partKey)));
    return JSON.parse(await this.cipher.decrypt(parts.join(''), this.encryptionKey)) as T;
  }
}
