import type {EnergyCertificate} from '../data-sources/dataSources.js';
import type {Database} from '../database/database.js';
import {isFresh} from './cacheEntries.js';
import type {ValuationTaskDependencies} from './dependencies.js';
import {updateValuation} from './updateValuation.js';
import {
  findSubject,
  getCertificateState,
  withLockedSubject,
  type ValuationSubject,
} from './valuationSubject.js';

async function saveCertificate(
  transaction: Database,
  propertyId: string,
  certificate: EnergyCertificate | null,
  fetchedAt: Date,
): Promise<void> {
  await transaction
    .updateTable('properties')
    .set({epcBand: certificate?.band ?? null})
    .where('id', '=', propertyId)
    .execute();
  await transaction
    .updateTable('valuations')
    .set({
      certificateFloorAreaM2: certificate?.floorAreaM2 ?? null,
      certificateFetchedAt: fetchedAt,
      hasCertificateFailed: false,
    })
    .where('propertyId', '=', propertyId)
    .execute();
}

async function lookUpCertificate(
  {database, clock, logger, dataSources}: ValuationTaskDependencies,
  {propertyId, postcode, addressLine}: ValuationSubject,
): Promise<void> {
  const certificate = await dataSources.certificates
    .fetchCertificate(postcode, addressLine)
    .catch((error: unknown) => {
      logger.warn({err: error}, 'Certificate lookup failed');
      return 'failed' as const;
    });

  await withLockedSubject(database, propertyId, async (transaction, subject) => {
    // An edit during the request has queued a lookup of the new address.
    if (subject.postcode !== postcode || subject.addressLine !== addressLine) {
      return;
    }
    if (certificate === 'failed') {
      await transaction
        .updateTable('valuations')
        .set({hasCertificateFailed: true})
        .where('propertyId', '=', propertyId)
        .execute();
    } else {
      await saveCertificate(transaction, propertyId, certificate, clock());
    }
  });
}

/** Looks up a property's own certificate, for its floor area and EPC band, unless that is fresh. */
export async function refreshCertificate(
  dependencies: ValuationTaskDependencies,
  propertyId: string,
): Promise<void> {
  const {database, clock} = dependencies;
  const subject = await findSubject(database, propertyId);
  if (subject && !isFresh(getCertificateState(subject), clock())) {
    await lookUpCertificate(dependencies, subject);
  }
  await updateValuation(database, propertyId, clock());
}
