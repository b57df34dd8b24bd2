import {replaceEqualDeep} from '@tanstack/react-query';
import type {KeyValueStorage, Unsubscribe} from '../interfaces';
import {splitIntoBatches} from './batchedStorage';
import {getEntryKey, quarantineEntries, readEntries, serialiseEntry} from './storedEntries';
import type {Table, Tables} from './tables';

/** Collects writes. Tables show them only after the commit; the last write to an id wins. */
export interface Transaction {
  setEntry<Value>(table: Table<Value>, id: string, value: Value): void;
  removeEntry(table: Table<unknown>, id: string): void;
}

/** One user's data: in memory for reading, and on the device with one key per entry. */
export interface LocalStore {
  tables: Tables;
  /**
   * Runs `build` after all earlier transactions, and applies each of its writes to `tables` once
   * it is stored. Rejects if `build` throws or storing fails.
   */
  runTransaction<Result>(build: (transaction: Transaction) => Result): Promise<Result>;
  subscribe(listener: () => void): Unsubscribe;
  /** Rejects later transactions, and resolves once the earlier ones have settled. */
  close(): Promise<void>;
}

interface Write {
  key: string;
  table: Table<unknown>;
  id: string;
  /** `undefined` removes the entry. */
  value: unknown;
}

/** Applies each batch once it is stored, so that after a failure the tables still equal storage. */
async function storeWrites(storage: KeyValueStorage, writes: Write[]): Promise<void> {
  // Removals go first, so that a kill between the calls cannot store an ETag ahead of its data.
  for (const batch of splitIntoBatches(writes.filter(({value}) => value === undefined))) {
    await storage.removeMany(batch.map(({key}) => key));
    batch.forEach(({table, id}) => table.entries.delete(id));
  }
  for (const batch of splitIntoBatches(writes.filter(({value}) => value !== undefined))) {
    await storage.setMany(
      Object.fromEntries(batch.map(({key, value}) => [key, serialiseEntry(value)])),
    );
    batch.forEach(({table, id, value}) => table.entries.set(id, value));
  }
}

async function loadTables(
  storage: KeyValueStorage,
  userId: string,
  onQuarantine: () => void,
): Promise<Tables> {
  const {tables, unreadableEntries} = await readEntries(storage, userId);
  if (unreadableEntries.length === 0) {
    return tables;
  }
  await quarantineEntries(storage, userId, tables.unreadableEntries, unreadableEntries);
  onQuarantine();
  return (await readEntries(storage, userId)).tables;
}

/** Rejects, without writing, if storage cannot be read. Quarantines entries that cannot be parsed. */
export async function openLocalStore(
  storage: KeyValueStorage,
  userId: string,
  onQuarantine: () => void,
): Promise<LocalStore> {
  const tables = await loadTables(storage, userId, onQuarantine);
  const listeners = new Set<() => void>();
  let lastTransaction: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  async function commit<Result>(build: (transaction: Transaction) => Result): Promise<Result> {
    const writes = new Map<string, Write>();

    function addWrite(table: Table<unknown>, id: string, nextValue: unknown): void {
      const key = getEntryKey(userId, table, id);
      const currentValue = table.entries.get(id);
      // Equal data keeps its identity, so it is neither written nor rendered again.
      const value = replaceEqualDeep(currentValue, nextValue);
      if (value === currentValue) {
        writes.delete(key);
      } else {
        writes.set(key, {key, table, id, value});
      }
    }

    const result = build({
      setEntry: addWrite,
      removeEntry: (table, id) => addWrite(table, id, undefined),
    });
    if (writes.size > 0) {
      await storeWrites(storage, [...writes.values()]).finally(() =>
        listeners.forEach(listener => listener()),
      );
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
