import type {Database} from '../database/database.js';
import {defineRoute, type Route} from '../http/route.js';
import {calculatePriceToday} from '../price-index/series.js';
import {createNotFoundError} from '../sync/records.js';
import {createEmptyResult} from './calculateValuation.js';
import {listSectorSales} from './comparableSales.js';
import {valuationEndpoints, type MarketValuation} from './endpoints.js';
import {queuePreparation} from './jobs.js';
import type {ValuationResult} from './tables.js';
import {findSubject, withLockedSubject, type ValuationSubject} from './valuationSubject.js';

async function listValuations(database: Database, userId: string): Promise<MarketValuation[]> {
  const rows = await database
    .selectFrom('properties')
    .leftJoin('valuations', 'valuations.propertyId', 'properties.id')
    .select([
      'id',
      'addressLine',
      'postcode',
      'type',
      'floorAreaM2',
      'priceIndexSeriesId',
      'result',
    ])
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .execute();
  return rows.map(({id, addressLine, postcode, type, floorAreaM2, priceIndexSeriesId, result}) => ({
    propertyId: id,
    basis: {addressLine, postcode, type, floorAreaM2},
    priceIndexSeriesId,
    ...(result ?? createEmptyResult('pending', floorAreaM2)),
  }));
}

async function getOwnSubject(
  database: Database,
  userId: string,
  propertyId: string,
): Promise<ValuationSubject> {
  const subject = await findSubject(database, propertyId);
  if (subject?.userId !== userId) {
    throw createNotFoundError(propertyId);
  }
  return subject;
}

/** A client polls while a source is pending, so the next response must already show the retry. */
function markFailedSourcesPending(result: ValuationResult): ValuationResult {
  const {registry, epc} = result;
  return {
    ...result,
    registry: registry.status === 'failed' ? {...registry, status: 'pending'} : registry,
    epc: epc.status === 'failed' ? {...epc, status: 'pending'} : epc,
  };
}

export function createValuationRoutes({database}: {database: Database}): Route[] {
  return [
    defineRoute(valuationEndpoints.listValuations, ({userId}) => listValuations(database, userId)),

    defineRoute(valuationEndpoints.refreshValuation, async ({userId, params}) => {
      await getOwnSubject(database, userId, params.id);
      await withLockedSubject(database, params.id, async (transaction, {result}) => {
        await transaction
          .updateTable('valuations')
          .set({result: result && markFailedSourcesPending(result)})
          .where('propertyId', '=', params.id)
          .execute();
        await queuePreparation(transaction, params.id);
      });
    }),

    defineRoute(valuationEndpoints.listComparables, async ({userId, params}) => {
      const subject = await getOwnSubject(database, userId, params.id);
      if (!subject.result?.registry.saleCount) {
        return [];
      }
      const series = await database
        .selectFrom('priceIndexSeries')
        .selectAll()
        .where('id', '=', subject.priceIndexSeriesId)
        .executeTakeFirst();
      const sales = await listSectorSales(database, subject.postcodeSector);
      return sales
        .filter(sale => sale.type === subject.type)
        .map(sale => ({...sale, priceToday: Math.round(calculatePriceToday(sale, series))}));
    }),
  ];
}
