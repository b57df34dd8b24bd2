import {sql} from 'kysely';
import type {Database} from '../database/database.js';
import {getStaleThreshold, isFresh} from './cacheEntries.js';
import {
  IS_VALUATION_PENDING,
  queueCacheRefresh,
  queueCertificateRefresh,
  queuePreparation,
} from './jobs.js';

/** Deletes the stale sectors in which no user has a property any more. */
async function evictUnusedSectors(database: Database, now: Date): Promise<void> {
  await sql`
    with unused_sectors as (
      select cache_key from cache_entries
      where dataset <> 'priceIndex'
        and (fetched_at <= ${getStaleThreshold(now)} or has_failed)
        and not exists (select from valuations where postcode_sector = cache_key)
    ), deleted_entries as (
      delete from cache_entries where cache_key in (table unused_sectors)
    )
    delete from comparable_sales where postcode_sector in (table unused_sectors)
  `.execute(database);
}

async function queueStaleCacheEntries(database: Database, now: Date): Promise<void> {
  const entries = await database.selectFrom('cacheEntries').selectAll().execute();
  const staleEntries = entries.filter(entry => !isFresh(entry, now));
  const staleSalesSectors = new Set(
    staleEntries.filter(({dataset}) => dataset === 'sales').map(({cacheKey}) => cacheKey),
  );
  for (const entry of staleEntries) {
    // A refresh of the sales goes on to queue their floor areas.
    if (entry.dataset !== 'floorAreas' || !staleSalesSectors.has(entry.cacheKey)) {
      await queueCacheRefresh(database, entry, 'background');
    }
  }
}

async function queueStaleCertificates(database: Database, now: Date): Promise<void> {
  const valuations = await database
    .selectFrom('valuations')
    .select('propertyId')
    .where(query =>
      query('hasCertificateFailed', '=', true).or(
        'certificateFetchedAt',
        '<=',
        getStaleThreshold(now),
      ),
    )
    .execute();
  for (const {propertyId} of valuations) {
    await queueCertificateRefresh(database, propertyId, 'background');
  }
}

/**
 * A valuation can wait for a fetch that nothing has queued, such as after a postcode import moves
 * its property from Scotland to England.
 */
async function queuePendingValuations(database: Database): Promise<void> {
  const valuations = await database
    .selectFrom('valuations')
    .select('propertyId')
    .where(IS_VALUATION_PENDING)
    .execute();
  for (const {propertyId} of valuations) {
    await queuePreparation(database, propertyId);
  }
}

/** The scheduled task: queues a fetch of everything that is missing, stale or failed. */
export async function refreshStaleData(database: Database, now: Date): Promise<void> {
  await evictUnusedSectors(database, now);
  await queueStaleCacheEntries(database, now);
  await queueStaleCertificates(database, now);
  await queuePendingValuations(database);
}
