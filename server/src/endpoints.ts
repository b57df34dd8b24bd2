import {authEndpoints} from './auth/endpoints.js';
import {healthEndpoints} from './health/endpoints.js';
import type {Endpoint} from './http/endpoint.js';
import {mortgageEndpoints} from './mortgages/endpoints.js';
import {priceIndexEndpoints} from './price-index/endpoints.js';
import {profileEndpoints} from './profile/endpoints.js';
import {propertyEndpoints} from './properties/endpoints.js';
import {rateTableEndpoints} from './rate-tables/endpoints.js';
import {stockSeriesEndpoints} from './stock-series/endpoints.js';
import {subscriptionEndpoints} from './subscription/endpoints.js';
import {valuationEndpoints} from './valuations/endpoints.js';

export const ALL_ENDPOINTS: Endpoint[] = [
  healthEndpoints,
  authEndpoints,
  profileEndpoints,
  propertyEndpoints,
  mortgageEndpoints,
  subscriptionEndpoints,
  valuationEndpoints,
  priceIndexEndpoints,
  rateTableEndpoints,
  stockSeriesEndpoints,
].flatMap(endpoints => Object.values(endpoints));
