import type {Database} from '../database/database.js';
import type {Dataset} from './tables.js';

export interface FetchState {
  fetchedAt: Date | null;
  hasFailed: boolean;
}

export interface CacheEntryId {
  dataset: Dataset;
  /** A postcode sector, except for the index. */
  cacheKey: string;
}

/** One download contains every series, so the index has a single entry. */
export const PRICE_INDEX_ENTRY: CacheEntryId = {dataset: 'priceIndex', cacheKey: 'all'};

/** The publishers release monthly, on varying dates. */
const MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;

export function getStaleThreshold(now: Date): Date {
  return new Date(now.getTime() - MAX_AGE_MS);
}

export function isFresh({fetchedAt, hasFailed}: FetchState, now: Date): boolean {
  return !hasFailed && fetchedAt !== null && fetchedAt > getStaleThreshold(now);
}

export async function getFetchState(database: Database, id: CacheEntryId): Promise<FetchState> {
  const state = await database
    .selectFrom('cacheEntries')
    .select(['fetchedAt', 'hasFailed'])
    .where(query => query.and(id))
    .executeTakeFirst();
  return state ?? {fetchedAt: null, hasFailed: false};
}

export async function getSectorFetchStates(
  database: Database,
  sector: string,
): Promise<Record<Dataset, FetchState>> {
  return {
    priceIndex: await getFetchState(database, PRICE_INDEX_ENTRY),
    sales: await getFetchState(database, {dataset: 'sales', cacheKey: sector}),
    floorAreas: await getFetchState(database, {dataset: 'floorAreas', cacheKey: sector}),
  };
}

export async function updateFetchState(
  database: Database,
  id: CacheEntryId,
  changes: Partial<FetchState>,
): Promise<void> {
  await database
    .insertInto('cacheEntries')
    .values({...id, ...changes})
    .onConflict(conflict => conflict.columns(['dataset', 'cacheKey']).doUpdateSet(changes))
    .execute();
}
