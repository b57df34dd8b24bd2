import type {Selectable} from 'kysely';
import type {Database} from '../database/database.js';
import type {PropertyRow} from '../properties/tables.js';
import type {FetchState} from './cacheEntries.js';
import type {ValuationTables} from './tables.js';

/** A property with its valuation row. */
export type ValuationSubject = PropertyRow & Selectable<ValuationTables['valuations']>;

export function getCertificateState(subject: ValuationSubject): FetchState {
  return {fetchedAt: subject.certificateFetchedAt, hasFailed: subject.hasCertificateFailed};
}

export function findSubject(
  database: Database,
  propertyId: string,
): Promise<ValuationSubject | undefined> {
  return database
    .selectFrom('properties')
    .innerJoin('valuations', 'valuations.propertyId', 'properties.id')
    .selectAll()
    .where('properties.id', '=', propertyId)
    .executeTakeFirst();
}

/**
 * Runs `callback` in a transaction that holds the property's row lock, unless the property has been
 * deleted. The lock orders jobs and edits, so an older result never overwrites a newer one.
 */
export async function withLockedSubject(
  database: Database,
  propertyId: string,
  callback: (transaction: Database, subject: ValuationSubject) => Promise<void>,
): Promise<void> {
  await database.transaction().execute(async transaction => {
    await transaction
      .selectFrom('properties')
      .select('id')
      .where('id', '=', propertyId)
      .forNoKeyUpdate()
      .execute();
    const subject = await findSubject(transaction, propertyId);
    if (subject) {
      await callback(transaction, subject);
    }
  });
}
