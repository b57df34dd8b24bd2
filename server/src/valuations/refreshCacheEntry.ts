import {groupBy} from '../data-sources/groupBy.js';
import {replaceAllSeries} from '../price-index/queries.js';
import {getFetchState, isFresh, updateFetchState, type CacheEntryId} from './cacheEntries.js';
import {
  listSalesWithUnfetchedFloorArea,
  replaceSectorSales,
  saveFloorAreas,
} from './comparableSales.js';
import type {ValuationTaskDependencies} from './dependencies.js';
import {getComparablesStartDate} from './estimates.js';
import {queueCacheRefresh, queueValuationUpdates, type Urgency} from './jobs.js';
import type {Dataset} from './tables.js';

type RefreshFunction = (
  dependencies: ValuationTaskDependencies,
  entry: CacheEntryId,
  urgency: Urgency,
) => Promise<void>;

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

/** Saves each postcode as it completes, so a retry continues where a failure interrupted it. */
const refreshFloorAreas: RefreshFunction = async ({database, clock, dataSources}, entry) => {
  const sector = entry.cacheKey;
  const sales = await listSalesWithUnfetchedFloorArea(database, sector);
  for (const [postcode, postcodeSales] of groupBy(sales, sale => sale.postcode)) {
    const floorAreas = await dataSources.certificates.fetchFloorAreas(postcode, postcodeSales);
    await saveFloorAreas(database, sector, postcodeSales, floorAreas);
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
  // Floor areas are tracked per sale, so their refresh requests only what is missing.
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
