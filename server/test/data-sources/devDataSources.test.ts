import {describe, expect, it} from 'vitest';
import {createDevDataSources, resetMarketData} from '../../dev/market-data/devDataSources.js';
import type {DataSources} from '../../src/data-sources/dataSources.js';
import {calculateMedian} from '../../src/valuations/estimates.js';
import {createProperty} from '../support/records.js';
import {buildSeries, getValuation, startMarketTest} from '../valuations/stubMarket.js';
import {buildPriceIndexCsv} from './providerBodies.js';
import {writeTemporaryFiles} from '../support/temporaryFiles.js';

const START_DATE = '2025-01-10';
const clock = (): Date => new Date('2027-01-10T12:00:00Z');

function buildSaleRow({
  id = 'A',
  date = '2026-05-01',
  type = 'T',
  category = 'A',
  status = 'A',
}): string {
  return `{${id}},250000,${date} 00:00,M20 2AB,${type},N,F,12,,ALBERT ROAD,,,,,${category},${status}`;
}

async function loadSources(...saleRows: string[]): Promise<DataSources> {
  const directory = await writeTemporaryFiles({
    'price-paid/pp-2026.csv': saleRows.join('\n'),
    'hpi/UK-HPI-full-file-2026-09.csv': 'superseded',
    'hpi/UK-HPI-full-file-2026-10.csv': buildPriceIndexCsv(),
    'epc/areas.csv': 'transaction_id,total_floor_area_m2,lodgement_date\n{A},85.0,2026-01-01',
  });
  return createDevDataSources({MARKET_DATA_DIRECTORY: directory}, clock);
}

describe('the file sources', () => {
  it('return only current category A sales of dwellings from the start date', async () => {
    const {sales} = await loadSources(
      buildSaleRow({id: 'A'}),
      buildSaleRow({id: 'B', category: 'B'}),
      buildSaleRow({id: 'C', type: 'O'}),
      buildSaleRow({id: 'D', date: '2025-01-09'}),
      buildSaleRow({id: 'E'}),
      buildSaleRow({id: 'E', status: 'D'}),
    );

    expect(await sales.fetchSales('M20 2', START_DATE)).toMatchObject([
      {transactionId: 'A', address: '12 Albert Road', date: '2026-05-01', price: 250_000},
    ]);
  });

  it("find a dwelling's floor area through its past sale", async () => {
    const {certificates} = await loadSources(buildSaleRow({}));

    expect(await certificates.fetchCertificate('M20 2AB', '12 albert rd')).toEqual({
      floorAreaM2: 85,
      band: null,
    });
  });

  it('reject a file in another layout', async () => {
    await expect(loadSources('id,price')).rejects.toThrow('not in the Price Paid bulk layout');
  });
});

describe('the fake sources', () => {
  it('return the same sales on every call', async () => {
    const {sales} = await createDevDataSources({}, clock);

    expect(await sales.fetchSales('LS6 1', START_DATE)).toEqual(
      await sales.fetchSales('LS6 1', START_DATE),
    );
  });

  it.each([
    ['NE6 5', 100_000, 200_000],
    ['SW11 1', 450_000, 750_000],
  ])('price a terraced house in %s from %i to %i', async (sector, minPrice, maxPrice) => {
    const {sales} = await createDevDataSources({}, clock);

    const sectorSales = await sales.fetchSales(sector, START_DATE);

    const median = calculateMedian(
      sectorSales.filter(({type}) => type === 'terraced').map(({price}) => price),
    );
    expect(median).toBeGreaterThan(minPrice);
    expect(median).toBeLessThan(maxPrice);
  });
});

describe('resetMarketData', () => {
  it('revalues every property from the current sources', async () => {
    const {api, user, market} = await startMarketTest();
    await createProperty(user);
    await api.runJobs();
    market.allSeries = [buildSeries({values: [100, 150]})];

    await resetMarketData(api.database);
    await api.runJobs();

    expect((await getValuation(user)).registryValue).toBe(300_000);
  });
});
