import {resolve} from 'node:path';
import type {Clock} from '../../src/clock.js';
import type {DataSources} from '../../src/data-sources/dataSources.js';
import {createLiveDataSources} from '../../src/data-sources/liveDataSources.js';
import type {Database} from '../../src/database/database.js';
import {queueValuation} from '../../src/valuations/queueValuation.js';
import {REPOSITORY_ROOT} from '../databaseServer.js';
import {createFakeDataSources} from './fakeDataSources.js';
import {loadFileDataSources} from './fileDataSources.js';

/** Selects the providers, a directory of publishers' files, or by default the fakes. */
export async function createDevDataSources(
  environment: NodeJS.ProcessEnv,
  clock: Clock,
): Promise<DataSources> {
  const {MARKET_DATA_SOURCE, MARKET_DATA_DIRECTORY, EPC_API_TOKEN} = environment;
  if (MARKET_DATA_SOURCE) {
    if (MARKET_DATA_SOURCE !== 'live') {
      throw new Error(`MARKET_DATA_SOURCE must be "live" or unset: value=${MARKET_DATA_SOURCE}`);
    }
    if (!EPC_API_TOKEN) {
      throw new Error('MARKET_DATA_SOURCE=live requires EPC_API_TOKEN');
    }
    return createLiveDataSources(EPC_API_TOKEN, clock);
  }
  return MARKET_DATA_DIRECTORY
    ? loadFileDataSources(resolve(REPOSITORY_ROOT, MARKET_DATA_DIRECTORY))
    : createFakeDataSources(clock);
}

/** Empties the cache and queues every valuation, because the last run may have used other sources. */
export async function resetMarketData(database: Database): Promise<void> {
  await database.transaction().execute(async transaction => {
    for (const table of ['cacheEntries', 'comparableSales', 'priceIndexSeries'] as const) {
      await transaction.deleteFrom(table).execute();
    }
    const properties = await transaction
      .updateTable('properties')
      .set({epcBand: null})
      .returning(['id', 'postcode'])
      .execute();
    for (const property of properties) {
      await queueValuation(transaction, property);
    }
  });
}
