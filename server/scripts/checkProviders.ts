import {systemClock} from '../src/clock.js';
import {createLiveDataSources} from '../src/data-sources/liveDataSources.js';
import {getComparablesStartDate} from '../src/valuations/estimates.js';

/** A dense residential sector, in which an empty result means that the request is wrong. */
const SECTOR = 'M20 2';

const epcApiToken = process.env.EPC_API_TOKEN;
if (!epcApiToken) {
  console.error('Usage: EPC_API_TOKEN=<token> npm run check:providers --prefix server');
  process.exit(1);
}
const dataSources = createLiveDataSources(epcApiToken, systemClock);

async function runCheck<Result>(
  providerName: string,
  check: () => Promise<Result[]>,
): Promise<Result[]> {
  const startTime = performance.now();
  try {
    const results = await check();
    if (results.length === 0) {
      throw new Error('Expected at least one result: resultCount=0');
    }
    const durationMs = Math.round(performance.now() - startTime);
    console.log(`ok     ${providerName}: resultCount=${results.length}, durationMs=${durationMs}`);
    return results;
  } catch (error) {
    console.error(`FAILED ${providerName}:`, error);
    process.exitCode = 1;
    return [];
  }
}

await runCheck('UK House Price Index', () => dataSources.priceIndex.fetchPriceIndex());

const sales = await runCheck('Price Paid Data', () =>
  dataSources.sales.fetchSales(SECTOR, getComparablesStartDate(systemClock())),
);

await runCheck('Energy Performance Certificates', async () => {
  const house = sales.find(sale => sale.type === 'terraced');
  if (!house) {
    throw new Error(`Price Paid Data returned no terraced house to look up: sector=${SECTOR}`);
  }
  const postcodeSales = sales.filter(sale => sale.postcode === house.postcode);
  return [...(await dataSources.certificates.fetchFloorAreas(house.postcode, postcodeSales))];
});
