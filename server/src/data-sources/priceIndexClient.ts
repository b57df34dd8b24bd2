import {Readable} from 'node:stream';
import type {Clock} from '../clock.js';
import {formatMonthIndex, toMonthIndex} from '../price-index/months.js';
import type {IndexSeries, PriceIndexDataSource} from './dataSources.js';
import {parseCsv} from './parseCsv.js';
import {parsePriceIndexFile} from './parsePriceIndexFile.js';
import {assertSuccess, createProviderClient, type ProviderOptions} from './providerClient.js';

const DEFAULT_OPTIONS: ProviderOptions = {
  baseUrl: 'https://publicdata.landregistry.gov.uk',
  // The file is about 35 MB.
  timeoutMs: 120_000,
  retryCount: 2,
  retryDelayMs: 2000,
  concurrency: 1,
  requestsPerSecond: 5,
};

const FILE_PATH_PREFIX = '/market-trend-data/house-price-index-data/UK-HPI-full-file-';
const MAX_PUBLICATION_LAG_MONTHS = 6;

/** Returns null for a month that is not published yet. */
async function readRelease(response: Response): Promise<IndexSeries[] | null> {
  if (response.status === 404) {
    await response.body?.cancel();
    return null;
  }
  assertSuccess(response);
  return parsePriceIndexFile(parseCsv(Readable.from(response.body ?? [])));
}

/** The UK House Price Index. A file is named after its last month, so the newest is probed for. */
export function createPriceIndexClient(
  clock: Clock,
  options: Partial<ProviderOptions> = {},
): PriceIndexDataSource {
  const sendRequest = createProviderClient({...DEFAULT_OPTIONS, ...options});
  return {
    async fetchPriceIndex() {
      const currentMonthIndex = toMonthIndex(clock().toISOString());
      for (let lagMonths = 1; lagMonths <= MAX_PUBLICATION_LAG_MONTHS; lagMonths += 1) {
        const path = `${FILE_PATH_PREFIX}${formatMonthIndex(currentMonthIndex - lagMonths)}.csv`;
        const allSeries = await sendRequest(
          path,
          {headers: {Accept: 'text/csv, */*'}},
          readRelease,
        );
        if (allSeries) {
          return allSeries;
        }
      }
      throw new Error(`No price index release found: monthCount=${MAX_PUBLICATION_LAG_MONTHS}`);
    },
  };
}
