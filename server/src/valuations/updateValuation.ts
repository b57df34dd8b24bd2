import type {Database} from '../database/database.js';
import {geocodePostcode} from '../geocoding/geocodePostcode.js';
import {loadSeriesByType} from '../price-index/queries.js';
import {getSectorFetchStates} from './cacheEntries.js';
import {calculateValuation} from './calculateValuation.js';
import {listSectorSales} from './comparableSales.js';
import {getCertificateState, withLockedSubject} from './valuationSubject.js';

/** Geocodes a property and values it from the cache. It makes no provider request. */
export async function updateValuation(
  database: Database,
  propertyId: string,
  now: Date,
): Promise<void> {
  await withLockedSubject(database, propertyId, async (transaction, subject) => {
    const {coordinates, country, areaCodes, hasSalesCoverage} = await geocodePostcode(
      transaction,
      subject.postcode,
    );
    await transaction
      .updateTable('properties')
      .set({
        locationStatus: coordinates ? 'located' : 'notFound',
        lat: coordinates?.lat ?? null,
        lng: coordinates?.lng ?? null,
        country,
      })
      .where('id', '=', propertyId)
      .execute();

    // States are read before data, so data that a state reports as fetched is always visible.
    const fetchStates = {
      ...(await getSectorFetchStates(transaction, subject.postcodeSector)),
      certificate: getCertificateState(subject),
    };
    const seriesByType = await loadSeriesByType(transaction, areaCodes);
    const sales = await listSectorSales(transaction, subject.postcodeSector);
    await transaction
      .updateTable('valuations')
      .set({
        priceIndexSeriesId: seriesByType[subject.type]?.id ?? null,
        result: calculateValuation(
          {...subject, hasSalesCoverage, sales, seriesByType, fetchStates},
          now,
        ),
      })
      .where('propertyId', '=', propertyId)
      .execute();
  });
}
