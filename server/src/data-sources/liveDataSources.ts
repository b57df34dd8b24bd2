import type {Clock} from '../clock.js';
import type {DataSources} from './dataSources.js';
import {createEpcClient} from './epcClient.js';
import {createPriceIndexClient} from './priceIndexClient.js';
import {createPricePaidClient} from './pricePaidClient.js';

/** Create these once per process, because each client holds its provider's rate limit. */
export function createLiveDataSources(epcApiToken: string, clock: Clock): DataSources {
  return {
    sales: createPricePaidClient(),
    priceIndex: createPriceIndexClient(clock),
    certificates: createEpcClient(epcApiToken),
  };
}
