import {createAuthRoutes} from './auth/routes.js';
import type {Dependencies} from './dependencies.js';
import {createHealthRoutes} from './health/routes.js';
import type {Route} from './http/route.js';
import {createMortgageRoutes} from './mortgages/routes.js';
import {createPriceIndexRoutes} from './price-index/routes.js';
import {createProfileRoutes} from './profile/routes.js';
import {createPropertyRoutes} from './properties/routes.js';
import {createRateTableRoutes} from './rate-tables/routes.js';
import {createStockSeriesRoutes} from './stock-series/routes.js';
import {createSubscriptionRoutes} from './subscription/routes.js';
import {createValuationRoutes} from './valuations/routes.js';

export function createRoutes(dependencies: Dependencies): Route[] {
  return [
    ...createHealthRoutes(dependencies),
    ...createAuthRoutes(dependencies),
    ...createProfileRoutes(dependencies),
    ...createPropertyRoutes(dependencies),
    ...createMortgageRoutes(dependencies),
    ...createSubscriptionRoutes(dependencies),
    ...createValuationRoutes(dependencies),
    ...createPriceIndexRoutes(dependencies),
    ...createRateTableRoutes(dependencies),
    ...createStockSeriesRoutes(dependencies),
  ];
}
