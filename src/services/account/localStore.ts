import {replaceEqualDeep} from '@tanstack/react-query';
import type {KeyValueStorage, Unsubscribe} from '../interfaces';
import {readInBatches, removeInBatches, writeInBatches} from './batchedStorage';
import {createTables, type Table, type Tables} from './tables';

const SCHEMA_VERSION = 1;

interface StoredEntry {
  schemaVersion: number;
  data: unknown;
}

/** Collects writes. Tables show them only after the commit; the last write to an id wins. */
export interface Transaction {
  setEntry<Value>(table: Table<Value>, id: string, value: Value): void;
  removeEntry(table: Table<unknown>, id: string): void;
}

/** One user's data: in memory for reading, and on the device with one key per entry. */
export interface LocalStore {
  tables: Tables;
  /**
   * Runs `build` after all earlier transactions, stores its writes, and only then applies them to
   * `tables`. Rejects, leaving `tables` unchanged, if `build` throws or storing fails.
   */
  runTransaction<Result>(build: (transaction: Transaction) => Result): Promise<Result>;
  subscribe(listener: () => void): Unsubscribe;
  /** Rejects later transactions, and resolves once the earlier ones have settled. */
  close(): Promise<void>;
}

interface Write {
  table: Table<unknown>;
  id: string;
  /** `undefined` removes the entry. */
  value: unknown;
}

function getKeyPrefix(userId: string): string {
  return `account/${userId}/`;
}

async function listUserKeys(storage: KeyValueStorage, userId: string): Promise<string[]> {
  const keyPrefix = getKeyPrefix(userId);
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(keyPrefix));
}

/** ETags go first, so that the next pull restores whatever an interrupted removal took. */
export async function removeLocalStore(storage: KeyValueStorage, userId: string): Promise<void> {
  const keys = await listUserKeys(storage, userId);
  const etagKeys = keys.filter(key => key.startsWith(`${getKeyPrefix(userId)}etags/`));
  await removeInBatches(storage, [...new Set([...etagKeys, ...keys])]);
}

async function readTables(storage: KeyValueStorage, userId: string): Promise<Tables> {
  const tables = createTables();
  const tableList: Table<unknown>[] = Object.values(tables);
  const keys = await listUserKeys(storage, userId);
  const jsonByKey = await readInBatches(storage, keys);

  for (const key of keys) {
    const [tableName, ...idSegments] = key.slice(getKeyPrefix(userId).length).split('/');
    const table = tableList.find(({name}) => name === tableName);
    const entry: StoredEntry | null = JSON.parse(jsonByKey[key] ?? 'null');
    if (table === undefined || entry?.schemaVersion !== SCHEMA_VERSION) {
      throw new Error(`Unreadable entry: key=${key}, schemaVersion=${entry?.schemaVersion}`);
    }
    table.entries.set(idSegments.join('/'), entry.data);
  }
  return tables;
}

async function storeWrites(storage: KeyValueStorage, writes: Map<string, Write>): Promise<void> {
  const removedKeys: string[] = [];
  const jsonEntries: [string, string][] = [];
  writes.forEach(({value}, key) => {
    if (value === undefined) {
      removedKeys.push(key);
    } else {
      const entry: StoredEntry = {schemaVersion: SCHEMA_VERSION, data: value};
      jsonEntries.push([key, JSON.stringify(entry)]);
    }
  });

  // Removals go first, so that a kill between the calls cannot store an ETag ahead of its data.
  await removeInBatches(storage, removedKeys);
  await writeInBatches(storage, jsonEntries);
}

/** Rejects if any entry is unreadable, so that a partial store is never shown or written back. */
export async function openLocalStore(
  storage: KeyValueStorage,
  userId: string,
): Promise<LocalStore> {
  const tables = await readTables(storage, userId);
  const listeners = new Set<() => void>();
  let lastTransaction: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  async function commit<Result>(build: (transaction: Transaction) => Result): Promise<Result> {
    const writes = new Map<string, Write>();

    function addWrite(table: Table<unknown>, id: string, nextValue: unknown): void {
      const key = `${getKeyPrefix(userId)}${table.name}/${id}`;
      const currentValue = table.entries.get(id);
      // Equal data keeps its identity, so it is neither written nor rendered again.
      const value = replaceEqualDeep(currentValue, nextValue);
      if (value === currentValue) {
        writes.delete(key);
      } else {
        writes.set(key, {table, id, value});
      }
    }

    const result = build({
      setEntry: addWrite,
      removeEntry: (table, id) => addWrite(table, id, undefined),
    });
    if (writes.size > 0) {
      await storeWrites(storage, writes);
      writes.forEach(({table, id, value}) =>
        value === undefined ? table.entries.delete(id) : table.entries.set(id, value),
      );
      listeners.forEach(listener => listener());
    }
    return result;
  }

  return {
    tables,
    runTransaction(build) {
      if (isClosed) {
        return Promise.reject(new Error(`Local store is closed: userId=${userId}`));
      }
      const result = lastTransaction.then(() => commit(build));
      lastTransaction = Promise.allSettled([result]);
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async close() {
      isClosed = true;
      await lastTransaction;
    },
  };
}
