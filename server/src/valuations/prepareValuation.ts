import type {Database} from '../database/database.js';
import {geocodePostcode} from '../geocoding/geocodePostcode.js';
import {
  getSectorFetchStates,
  isFresh,
  PRICE_INDEX_ENTRY,
  updateFetchState,
  type CacheEntryId,
} from './cacheEntries.js';
import {queueCacheRefresh, queueCertificateRefresh} from './jobs.js';
import {updateValuation} from './updateValuation.js';
import {findSubject, getCertificateState} from './valuationSubject.js';

/**
 * Queues a fetch of each missing, stale or failed input of a property's valuation, and values the
 * property from the cache meanwhile. A failed input becomes pending again.
 */
export async function prepareValuation(
  database: Database,
  propertyId: string,
  now: Date,
): Promise<void> {
  const subject = await findSubject(database, propertyId);
  if (!subject) {
    return;
  }
  const {hasSalesCoverage} = await geocodePostcode(database, subject.postcode);
  const fetchStates = await getSectorFetchStates(database, subject.postcodeSector);

  const entries: CacheEntryId[] = [PRICE_INDEX_ENTRY];
  if (hasSalesCoverage) {
    // A refresh of the sales goes on to queue their floor areas.
    const dataset = isFresh(fetchStates.sales, now) ? 'floorAreas' : 'sales';
    entries.push({dataset, cacheKey: subject.postcodeSector});
  }
  for (const entry of entries.filter(({dataset}) => !isFresh(fetchStates[dataset], now))) {
    await updateFetchState(database, entry, {hasFailed: false});
    await queueCacheRefresh(database, entry, 'interactive');
  }

  if (hasSalesCoverage && !isFresh(getCertificateState(subject), now)) {
    await database
      .updateTable('valuations')
      .set({hasCertificateFailed: false})
      .where('propertyId', '=', propertyId)
      .execute();
    await queueCertificateRefresh(database, propertyId, 'interactive');
  }
  await updateValuation(database, propertyId, now);
}
