import type {Clock} from '../clock.js';
import type {Database} from '../database/database.js';
import {PreparedJson} from '../http/PreparedJson.js';
import {ProblemError} from '../http/ProblemError.js';
import {defineRoute, type Route} from '../http/route.js';
import {getGrantedTier} from '../subscription/grantedTier.js';
import {stockSeriesEndpoints, type StockSeries} from './endpoints.js';

interface StockSeriesDependencies {
  database: Database;
  clock: Clock;
  stockSeries: StockSeries[];
}

export function createStockSeriesRoutes({
  database,
  clock,
  stockSeries,
}: StockSeriesDependencies): Route[] {
  const responseBody = new PreparedJson(stockSeries);

  return [
    defineRoute(stockSeriesEndpoints.listStockSeries, async ({userId}) => {
      const tier = await getGrantedTier(database, userId, clock());
      if (tier !== 'pro') {
        throw new ProblemError('tier_required', `Stock series require tier=pro; tier=${tier}`);
      }
      return responseBody;
    }),
  ];
}
