import type {Database} from '../database/database.js';
import {defineRoute, type Route} from '../http/route.js';
import {rateTableEndpoints} from './endpoints.js';

export function createRateTableRoutes({database}: {database: Database}): Route[] {
  return [
    defineRoute(rateTableEndpoints.listRateTables, async () => {
      const rows = await database
        .selectFrom('rateTables')
        .distinctOn('taxYear')
        .select('content')
        .orderBy('taxYear')
        .orderBy('version', 'desc')
        .execute();
      return rows.map(row => row.content);
    }),
  ];
}
