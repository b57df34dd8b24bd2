import {sql} from 'kysely';
import type {Database} from '../database/database.js';
import {enqueueJob} from '../jobs/enqueueJob.js';
import type {CacheEntryId} from './cacheEntries.js';
import type {Dataset} from './tables.js';

/** A user is waiting for `interactive` jobs, so they run before `background` jobs. */
export type Urgency = 'interactive' | 'background';

const PRIORITY_BY_URGENCY: Record<Urgency, number> = {interactive: 0, background: 10};

/** The SQL condition that a row of `valuations` has a pending source. */
export const IS_VALUATION_PENDING = sql<boolean>`
  (result is null or 'pending' in (result->'registry'->>'status', result->'epc'->>'status'))
`;

/**
 * A named queue runs one job at a time across all replicas. That bounds the load on a provider,
 * and a duplicate job finds the cache fresh instead of fetching again.
 */
const PROVIDER_QUEUE_NAMES: Record<Dataset | 'certificate', string> = {
  priceIndex: 'price-index',
  sales: 'price-paid',
  floorAreas: 'epc-sector',
  certificate: 'epc-property',
};

export async function queueCacheRefresh(
  database: Database,
  {dataset, cacheKey}: CacheEntryId,
  urgency: Urgency,
): Promise<void> {
  await enqueueJob(
    database,
    'refreshCacheEntry',
    {dataset, cacheKey, urgency},
    {
      jobKey: `refreshCacheEntry:${urgency}:${dataset}:${cacheKey}`,
      queueName: PROVIDER_QUEUE_NAMES[dataset],
      priority: PRIORITY_BY_URGENCY[urgency],
    },
  );
}

export async function queueCertificateRefresh(
  database: Database,
  propertyId: string,
  urgency: Urgency,
): Promise<void> {
  await enqueueJob(
    database,
    'refreshCertificate',
    {propertyId},
    {
      jobKey: `refreshCertificate:${urgency}:${propertyId}`,
      queueName: PROVIDER_QUEUE_NAMES.certificate,
      priority: PRIORITY_BY_URGENCY[urgency],
    },
  );
}

export async function queuePreparation(database: Database, propertyId: string): Promise<void> {
  const jobKey = `prepareValuation:${propertyId}`;
  await enqueueJob(database, 'prepareValuation', {propertyId}, {jobKey});
}

/**
 * Queues a recalculation of every valuation in `sector`, or in all sectors if it is null. The jobs
 * have no key: a duplicate is harmless, and concurrent bulk upserts of keys could deadlock.
 */
export async function queueValuationUpdates(
  database: Database,
  sector: string | null,
): Promise<void> {
  await sql`
    select count(graphile_worker.add_job(
      identifier => 'updateValuation',
      payload => json_build_object('propertyId', property_id),
      priority => case
        when ${IS_VALUATION_PENDING} then ${PRIORITY_BY_URGENCY.interactive}::integer
        else ${PRIORITY_BY_URGENCY.background}::integer
      end
    ))
    from valuations
    where ${sector}::text is null or postcode_sector = ${sector}
  `.execute(database);
}
