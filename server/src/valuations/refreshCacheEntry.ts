import {groupBy} from '../data-sources/groupBy.js';
import {replaceAllSeries} from '../price-index/queries.js';
import {getFetchState, isFresh, updateFetchState, type CacheEntryId} from './cacheEntries.js';
import {listSaleLookups, replaceSectorSales, saveFloorAreas} from './comparableSales.js';
import type {ValuationTaskDependencies} from './dependencies.js';
import {getComparablesStartDate} from './estimates.js';
import {queueCacheRefresh, queueValuationUpdates, type Urgency} from './jobs.js';
import type {Dataset} from './tables.js';

type RefreshFunction = (
  dependencies: ValuationTaskDependencies,
  entry: CacheEntryId,
  urgency: Urgency,
) => Promise<void>;

const MAX_FAILED_POSTCODE_SHARE = 0.05;

/** One certificate that the provider cannot serve must not block its whole sector, however small. */
function getMaxFailureCount(postcodeCount: number): number {
  return Math.min(Math.ceil(postcodeCount * MAX_FAILED_POSTCODE_SHARE), postcodeCount - 1);
}

const refreshPriceIndex: RefreshFunction = async ({database, clock, dataSources}, entry) => {
  const allSeries = await dataSources.priceIndex.fetchPriceIndex();
  const fetchedAt = clock();
  await database.transaction().execute(async transaction => {
    await replaceAllSeries(transaction, allSeries, fetchedAt);
    await updateFetchState(transaction, entry, {fetchedAt, hasFailed: false});
  });
};

const refreshSales: RefreshFunction = async ({database, clock, dataSources}, entry, urgency) => {
  const sector = entry.cacheKey;
  const sales = await dataSources.sales.fetchSales(sector, getComparablesStartDate(clock()));
  await database.transaction().execute(async transaction => {
    const floorAreasEntry: CacheEntryId = {dataset: 'floorAreas', cacheKey: sector};
    await replaceSectorSales(transaction, sector, sales);
    await updateFetchState(transaction, entry, {fetchedAt: clock(), hasFailed: false});
    await updateFetchState(transaction, floorAreasEntry, {hasFailed: false});
    await queueCacheRefresh(transaction, floorAreasEntry, urgency);
  });
};

/** Saves each postcode as it completes, so the next refresh requests only what is missing. */
const refreshFloorAreas: RefreshFunction = async (dependencies, entry) => {
  const {database, clock, logger, dataSources} = dependencies;
  const sector = entry.cacheKey;
  const salesByPostcode = groupBy(await listSaleLookups(database, sector), sale => sale.postcode);
  let failureCount = 0;

  for (const [postcode, postcodeSales] of salesByPostcode) {
    const sales = postcodeSales.filter(sale => !sale.isFloorAreaFetched);
    if (sales.length === 0) {
      continue;
    }
    try {
      const floorAreas = await dataSources.certificates.fetchFloorAreas(postcode, sales);
      await saveFloorAreas(database, sector, sales, floorAreas);
    } catch (error) {
      failureCount += 1;
      if (failureCount > getMaxFailureCount(salesByPostcode.size)) {
        throw error;
      }
      logger.warn({err: error}, 'Floor area lookup failed for one postcode');
    }
  }
  await updateFetchState(database, entry, {fetchedAt: clock(), hasFailed: false});
};

const REFRESH_FUNCTIONS: Record<Dataset, RefreshFunction> = {
  priceIndex: refreshPriceIndex,
  sales: refreshSales,
  floorAreas: refreshFloorAreas,
};

/**
 * Fetches a cache entry unless it is fresh, then queues the valuations that depend on it. A failure
 * is recorded instead of thrown, and the previous data stays in use.
 */
export async function refreshCacheEntry(
  dependencies: ValuationTaskDependencies,
  entry: CacheEntryId,
  urgency: Urgency,
): Promise<void> {
  const {database, clock, logger} = dependencies;
  const state = await getFetchState(database, entry);
  // New sales need floor areas even if that entry is fresh.
  if (entry.dataset === 'floorAreas' || !isFresh(state, clock())) {
    try {
      await REFRESH_FUNCTIONS[entry.dataset](dependencies, entry, urgency);
    } catch (error) {
      logger.warn({err: error, dataset: entry.dataset}, 'Market data refresh failed');
      await updateFetchState(database, entry, {hasFailed: true});
      if (state.fetchedAt !== null) {
        return;
      }
    }
  }
  await queueValuationUpdates(database, entry.dataset === 'priceIndex' ? null : entry.cacheKey);
}
