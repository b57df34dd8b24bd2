import {onTestFinished} from 'vitest';
import type {
  DataSources,
  EnergyCertificate,
  IndexSeries,
  Sale,
} from '../../src/data-sources/dataSources.js';
import {enqueueJob} from '../../src/jobs/enqueueJob.js';
import type {MarketValuation} from '../../src/valuations/endpoints.js';
import {createTestApi, type TestApi, type TestUser} from '../support/testApi.js';

type SourceName = 'sales' | 'priceIndex' | 'floorAreas' | 'certificate';

/** The data behind the stub sources. A test edits it to change what they return. */
export interface StubMarket {
  sales: Sale[];
  allSeries: IndexSeries[];
  floorAreaM2: number;
  certificate: EnergyCertificate | null;
  /** Runs at the start of each request. It throws to simulate a failure. */
  onRequest: (sourceName: SourceName, key: string) => Promise<void> | void;
  requests: {sourceName: SourceName; key: string}[];
}

export interface MarketTest {
  api: TestApi;
  user: TestUser;
  market: StubMarket;
}

export function buildSale(overrides: Partial<Sale> = {}): Sale {
  return {
    transactionId: 'sale-1',
    postcode: 'M20 2AB',
    address: '1 Albert Road',
    type: 'terraced',
    date: '2026-09-15',
    price: 200_000,
    ...overrides,
  };
}

/** By default, prices rise by 10% from September to October 2026. */
export function buildSeries(overrides: Partial<IndexSeries> = {}): IndexSeries {
  return {
    id: 'E08000003:terraced',
    regionName: 'Manchester',
    startMonth: '2026-09',
    values: [100, 110],
    ...overrides,
  };
}

function createStubSources(market: StubMarket): DataSources {
  async function recordRequest(sourceName: SourceName, key: string): Promise<void> {
    market.requests.push({sourceName, key});
    await market.onRequest(sourceName, key);
  }
  return {
    sales: {
      async fetchSales(sector, startDate) {
        await recordRequest('sales', sector);
        return market.sales.filter(
          sale => sale.postcode.startsWith(sector) && sale.date >= startDate,
        );
      },
    },
    priceIndex: {
      async fetchPriceIndex() {
        await recordRequest('priceIndex', 'all');
        return market.allSeries;
      },
    },
    certificates: {
      async fetchCertificate(_postcode, address) {
        const {certificate} = market;
        await recordRequest('certificate', address);
        return certificate;
      },
      async fetchFloorAreas(postcode, sales) {
        await recordRequest('floorAreas', postcode);
        return new Map(sales.map(sale => [sale.transactionId, market.floorAreaM2]));
      },
    },
  };
}

/**
 * Starts an API on a market in which a terraced house in M20 2 has a registry value of £220,000 and
 * an EPC value of £247,500 (90 m² at £2,750).
 */
export async function startMarketTest(): Promise<MarketTest> {
  const market: StubMarket = {
    sales: [
      buildSale({transactionId: 'sale-1', date: '2026-09-01', price: 150_000}),
      buildSale({transactionId: 'sale-2', date: '2026-09-02', price: 200_000}),
      buildSale({transactionId: 'sale-3', date: '2026-09-03', price: 400_000}),
    ],
    allSeries: [buildSeries()],
    floorAreaM2: 80,
    certificate: {floorAreaM2: 90, band: 'C'},
    onRequest: () => {},
    requests: [],
  };
  const api = await createTestApi({dataSources: createStubSources(market)});
  onTestFinished(api.close);
  return {api, market, user: await api.createUser()};
}

export function failSources(market: StubMarket, ...failingNames: SourceName[]): void {
  market.onRequest = sourceName => {
    if (failingNames.includes(sourceName)) {
      throw new Error(`Simulated outage: sourceName=${sourceName}`);
    }
  };
}

export function listRequestKeys(market: StubMarket, sourceName: SourceName): string[] {
  return market.requests.filter(request => request.sourceName === sourceName).map(({key}) => key);
}

export async function getValuation(user: TestUser, index = 0): Promise<MarketValuation> {
  return (await user.request.get('/valuations').expect(200)).body[index];
}

export async function runScheduledRefresh(api: TestApi, timestamp: string): Promise<void> {
  api.setTime(timestamp);
  await enqueueJob(api.database, 'refreshStaleMarketData', {});
  await api.runJobs();
}
