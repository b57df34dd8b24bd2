import type {KeyValueStorage} from '../interfaces';
import {readInBatches, removeInBatches} from './batchedStorage';
import {createTables, type Table, type Tables, type UnreadableEntry} from './tables';

const SCHEMA_VERSION = 1;

interface StoredEntry {
  schemaVersion: number;
  data: unknown;
}

function getKeyPrefix(userId: string): string {
  return `account/${userId}/`;
}

export function getEntryKey(userId: string, table: Table<unknown>, id: string): string {
  return `${getKeyPrefix(userId)}${table.name}/${id}`;
}

export function serialiseEntry(data: unknown): string {
  const entry: StoredEntry = {schemaVersion: SCHEMA_VERSION, data};
  return JSON.stringify(entry);
}

function parseEntry(text: string): StoredEntry | null {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

async function listKeys(storage: KeyValueStorage, keyPrefix: string): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(keyPrefix));
}

async function removeKeys(storage: KeyValueStorage, keyPrefix: string): Promise<void> {
  await removeInBatches(storage, await listKeys(storage, keyPrefix));
}

/** Makes the next pull fetch everything. Until then, the app shows no part of the portfolio. */
async function markIncomplete(storage: KeyValueStorage, userId: string): Promise<void> {
  await removeKeys(storage, `${getKeyPrefix(userId)}lastPull/`);
  await removeKeys(storage, `${getKeyPrefix(userId)}etags/`);
}

export async function removeEntries(storage: KeyValueStorage, userId: string): Promise<void> {
  await markIncomplete(storage, userId);
  await removeKeys(storage, getKeyPrefix(userId));
}

/** Rejects if storage fails, or if a later version of the app wrote an entry. */
export async function readEntries(
  storage: KeyValueStorage,
  userId: string,
): Promise<{tables: Tables; unreadableEntries: UnreadableEntry[]}> {
  const tables = createTables();
  const tableList: Table<unknown>[] = Object.values(tables);
  const unreadableEntries: UnreadableEntry[] = [];
  const keyPrefix = getKeyPrefix(userId);
  const keys = await listKeys(storage, keyPrefix);
  const textByKey = await readInBatches(storage, keys);

  for (const key of keys) {
    const text = textByKey[key];
    if (typeof text !== 'string') {
      throw new Error(`Storage returned no value for a listed key: key=${key}`);
    }
    const entry = parseEntry(text);
    if (entry && entry.schemaVersion > SCHEMA_VERSION) {
      throw new Error(`Unsupported entry: key=${key}, schemaVersion=${entry.schemaVersion}`);
    }
    const [tableName, ...idSegments] = key.slice(keyPrefix.length).split('/');
    const table = tableList.find(({name}) => name === tableName);
    if (entry?.schemaVersion === SCHEMA_VERSION && table?.isValidData(entry.data)) {
      table.entries.set(idSegments.join('/'), entry.data);
    } else {
      unreadableEntries.push({key, text});
    }
  }
  return {tables, unreadableEntries};
}

/** Moves the text of each entry into `table`, because it may be the only copy of an unsent edit. */
export async function quarantineEntries(
  storage: KeyValueStorage,
  userId: string,
  table: Table<UnreadableEntry>,
  entries: UnreadableEntry[],
): Promise<void> {
  await markIncomplete(storage, userId);
  for (const entry of entries) {
    // The size keeps an earlier copy of the same key from being overwritten.
    const key = getEntryKey(userId, table, `${table.entries.size}/${entry.key}`);
    await storage.setMany({[key]: serialiseEntry(entry)});
    await storage.removeMany([entry.key]);
  }
}
