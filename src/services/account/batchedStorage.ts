import type {KeyValueStorage} from '../interfaces';

/**
 * AsyncStorage binds one SQL variable per key, and the SQLite of Android 11 and earlier allows 999.
 * Each batch is atomic; a caller orders its keys so that the first batches are valid on their own.
 */
const MAX_BATCH_SIZE = 999;

async function forEachBatch<Item>(
  items: Item[],
  processBatch: (batch: Item[]) => Promise<void>,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += MAX_BATCH_SIZE) {
    await processBatch(items.slice(startIndex, startIndex + MAX_BATCH_SIZE));
  }
}

export async function readInBatches(
  storage: KeyValueStorage,
  keys: string[],
): Promise<Record<string, string | null>> {
  const values: Record<string, string | null> = {};
  await forEachBatch(keys, async batch => {
    Object.assign(values, await storage.getMany(batch));
  });
  return values;
}

export function writeInBatches(
  storage: KeyValueStorage,
  entries: [key: string, value: string][],
): Promise<void> {
  return forEachBatch(entries, batch => storage.setMany(Object.fromEntries(batch)));
}

export function removeInBatches(storage: KeyValueStorage, keys: string[]): Promise<void> {
  return forEachBatch(keys, batch => storage.removeMany(batch));
}
