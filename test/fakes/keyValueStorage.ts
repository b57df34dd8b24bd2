import type {KeyValueStorage} from '../../src/services/interfaces';

export interface FakeKeyValueStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** The keys of each successful `setMany` or `removeMany` call. */
  writes: string[][];
  isReadFailing: boolean;
  /** How many more writes succeed. Once it is 0, each write rejects. */
  remainingWriteCount: number;
}

/** The limit of AsyncStorage on Android 11 and earlier. */
const MAX_KEY_COUNT = 999;

function assertKeyCount(keys: string[]): void {
  if (keys.length > MAX_KEY_COUNT) {
    throw new Error(`Too many SQL variables: keyCount=${keys.length}`);
  }
}

export function createFakeKeyValueStorage(): FakeKeyValueStorage {
  function assertReadable(): void {
    if (storage.isReadFailing) {
      throw new Error('Fake read failed: isReadFailing=true');
    }
  }

  function recordWrite(keys: string[]): void {
    assertKeyCount(keys);
    if (storage.remainingWriteCount === 0) {
      throw new Error('Fake write failed: remainingWriteCount=0');
    }
    storage.remainingWriteCount -= 1;
    storage.writes.push(keys);
  }

  const storage: FakeKeyValueStorage = {
    entries: new Map(),
    writes: [],
    isReadFailing: false,
    remainingWriteCount: Infinity,
    async getAllKeys() {
      assertReadable();
      return [...storage.entries.keys()];
    },
    async getMany(keys) {
      assertReadable();
      assertKeyCount(keys);
      return Object.fromEntries(keys.map(key => [key, storage.entries.get(key) ?? null]));
    },
    async setMany(entries) {
      recordWrite(Object.keys(entries));
      Object.entries(entries).forEach(([key, value]) => storage.entries.set(key, value));
    },
    async removeMany(keys) {
      recordWrite(keys);
      keys.forEach(key => storage.entries.delete(key));
    },
  };
  return storage;
}
