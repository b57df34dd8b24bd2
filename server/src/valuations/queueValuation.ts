import type {Database} from '../database/database.js';
import {getPostcodeSector} from '../geocoding/postcode.js';
import {queuePreparation} from './jobs.js';

/**
 * Discards a property's valuation and queues geocoding and a new valuation. Call it in the
 * transaction that creates the property or changes its address, postcode, type or floor area.
 */
export async function queueValuation(
  transaction: Database,
  property: {id: string; postcode: string},
): Promise<void> {
  const pendingValuation = {
    postcodeSector: getPostcodeSector(property.postcode),
    certificateFloorAreaM2: null,
    certificateFetchedAt: null,
    hasCertificateFailed: false,
    priceIndexSeriesId: null,
    result: null,
  };
  await transaction
    .insertInto('valuations')
    .values({propertyId: property.id, ...pendingValuation})
    .onConflict(conflict => conflict.column('propertyId').doUpdateSet(pendingValuation))
    .execute();
  await queuePreparation(transaction, property.id);
}
