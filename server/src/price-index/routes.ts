import type {Database} from '../database/database.js';
import {defineRoute, type Route} from '../http/route.js';
import {priceIndexEndpoints} from './endpoints.js';

export function createPriceIndexRoutes({database}: {database: Database}): Route[] {
  return [
    defineRoute(priceIndexEndpoints.listPriceIndexSeries, async ({userId}) => {
      const seriesIds = database
        .selectFrom('properties')
        .innerJoin('valuations', 'valuations.propertyId', 'properties.id')
        .select('valuations.priceIndexSeriesId')
        .where('properties.userId', '=', userId);
      const rows = await database
        .selectFrom('priceIndexSeries')
        .selectAll()
        .where('id', 'in', seriesIds)
        .orderBy('id')
        .execute();
      return rows.map(series => ({...series, fetchedAt: series.fetchedAt.toISOString()}));
    }),
  ];
}
