import type {KeyValueStorage} from '../interfaces';

/**
 * AsyncStorage binds one SQL variable per key, and the SQLite of Android 11 and earlier allows 999.
 * Each batch is atomic; a caller orders its keys so that the first batches are valid on their own.
 */
const MAX_BATCH_SIZE = 999;

export function splitIntoBatches<Item>(items: Item[], batchSize = MAX_BATCH_SIZE): Item[][] {
  return Array.from({length: Math.ceil(items.length / batchSize)}, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

export async function readInBatches(
  storage: KeyValueStorage,
  keys: string[],
): Promise<Record<string, string | null>> {
  const values: Record<string, string | null> = {};
  for (const batch of splitIntoBatches(keys)) {
    Object.assign(values, await storage.getMany(batch));
  }
  return values;
}

export async function removeInBatches(storage: KeyValueStorage, keys: string[]): Promise<void> {
  for (const batch of splitIntoBatches(keys)) {
    await storage.removeMany(batch);
  }
}
