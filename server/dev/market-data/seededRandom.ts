import {createHash} from 'node:crypto';

/** Returns a number in [min, max) that depends only on `seed`. */
export function getSeededNumber(seed: string, min: number, max: number): number {
  const fraction = createHash('sha256').update(seed).digest().readUInt32BE() / 2 ** 32;
  return min + fraction * (max - min);
}

export function getSeededItem<Item>(seed: string, items: readonly [Item, ...Item[]]): Item {
  return items[Math.floor(getSeededNumber(seed, 0, items.length))] ?? items[0];
}
