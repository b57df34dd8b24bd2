import {describe, expect, it} from 'vitest';
import {queueValuationUpdates} from '../../src/valuations/jobs.js';
import {createProperty} from '../support/records.js';
import {TEST_START_TIME} from '../support/testApi.js';
import {
  buildSale,
  buildSeries,
  failSources,
  getValuation,
  listRequestKeys,
  runScheduledRefresh,
  startMarketTest,
  type MarketTest,
} from './stubMarket.js';

const ONE_HOUR_LATER = '2027-01-10T13:00:00.000Z';
const EIGHT_DAYS_LATER = '2027-01-18T12:00:00.000Z';

/** Values one property, then clears the request log. */
async function startWithCachedSector(): Promise<MarketTest & {propertyId: string}> {
  const test = await startMarketTest();
  const propertyId = await createProperty(test.user);
  await test.api.runJobs();
  test.market.requests = [];
  return {...test, propertyId};
}

describe('the sector cache', () => {
  it("requests only the certificate of another user's property in a cached sector", async () => {
    const {api, market} = await startWithCachedSector();
    const secondUser = await api.createUser();
    await createProperty(secondUser, {addressLine: '2 Mill Lane', postcode: 'M20 2HS'});

    await api.runJobs();

    expect((await getValuation(secondUser)).registryValue).toBe(220_000);
    expect(market.requests).toEqual([{sourceName: 'certificate', key: '2 Mill Lane'}]);
  });

  it('shares a running fetch with a property that another worker values meanwhile', async () => {
    const {api, user, market} = await startMarketTest();
    market.onRequest = async sourceName => {
      if (sourceName === 'sales') {
        await createProperty(user);
        await api.runJobs();
      }
    };
    await createProperty(user);

    await api.runJobs();

    expect(listRequestKeys(market, 'sales')).toEqual(['M20 2']);
    expect((await getValuation(user, 1)).registryValue).toBe(220_000);
  });

  it('serves stale data with its age while the refresh runs', async () => {
    const {api, user, market} = await startWithCachedSector();
    let valuationDuringRefresh: unknown;
    market.onRequest = async sourceName => {
      if (sourceName === 'sales') {
        valuationDuringRefresh = await getValuation(user);
      }
    };

    await runScheduledRefresh(api, EIGHT_DAYS_LATER);

    expect(valuationDuringRefresh).toMatchObject({
      registryValue: 220_000,
      registry: {status: 'available', dataFetchedAt: TEST_START_TIME},
    });
  });
});

describe('the scheduled refresh', () => {
  it('makes no request while the data is fresh', async () => {
    const {api, market} = await startWithCachedSector();

    await runScheduledRefresh(api, ONE_HOUR_LATER);

    expect(market.requests).toEqual([]);
  });

  it('revalues with the sales that the publisher has added and removed', async () => {
    const {api, user, market} = await startWithCachedSector();
    market.sales[0] = buildSale({transactionId: 'sale-4', price: 300_000});

    await runScheduledRefresh(api, EIGHT_DAYS_LATER);

    expect(await getValuation(user)).toMatchObject({
      registryValue: 330_000,
      registry: {saleCount: 3, dataFetchedAt: EIGHT_DAYS_LATER},
      epc: {saleCount: 3, dataFetchedAt: EIGHT_DAYS_LATER},
    });
  });

  it('looks up floor areas for new sales only', async () => {
    const {api, market} = await startWithCachedSector();
    market.sales.push(buildSale({transactionId: 'sale-4', postcode: 'M20 2ZZ'}));

    await runScheduledRefresh(api, EIGHT_DAYS_LATER);

    expect(listRequestKeys(market, 'floorAreas')).toEqual(['M20 2ZZ']);
  });

  it('replaces a rebased index series entirely', async () => {
    const {api, user, market} = await startWithCachedSector();
    market.allSeries = [buildSeries({values: [50, 55, 60]})];

    await runScheduledRefresh(api, EIGHT_DAYS_LATER);

    expect((await getValuation(user)).registryValue).toBe(240_000);
  });

  it('keeps the old index if the new one cannot be stored', async () => {
    const {api, user, market} = await startWithCachedSector();
    market.allSeries = [buildSeries({values: [50, 60]}), buildSeries({values: [50, 60]})];

    await runScheduledRefresh(api, EIGHT_DAYS_LATER);

    expect((await user.request.get('/price-index-series')).body).toMatchObject([
      {values: [100, 110]},
    ]);
  });

  it("picks up a property's new certificate", async () => {
    const {api, user, market} = await startWithCachedSector();
    market.certificate = {floorAreaM2: 90, band: 'B'};

    await runScheduledRefresh(api, EIGHT_DAYS_LATER);

    expect((await user.request.get('/properties')).body).toMatchObject([{epcBand: 'B'}]);
  });

  it('keeps the cached values and their age during an outage', async () => {
    const {api, user, market} = await startWithCachedSector();
    failSources(market, 'sales', 'priceIndex', 'floorAreas', 'certificate');

    await runScheduledRefresh(api, EIGHT_DAYS_LATER);

    expect(await getValuation(user)).toMatchObject({
      registryValue: 220_000,
      epcValue: 247_500,
      registry: {status: 'available', dataFetchedAt: TEST_START_TIME},
    });
  });

  it('values a property that a postcode import has moved from Scotland to England', async () => {
    const {api, user} = await startMarketTest();
    const postcode = 'EH3 9DR';
    await createProperty(user, {postcode});
    await api.runJobs();
    await api.database
      .insertInto('postcodes')
      .values({postcode, authorityCode: 'E06000057'})
      .execute();
    await queueValuationUpdates(api.database, null);
    await api.runJobs();

    await runScheduledRefresh(api, ONE_HOUR_LATER);

    expect((await getValuation(user)).registry.status).toBe('insufficientData');
  });

  it('evicts a stale sector that has no property', async () => {
    const {api, user, market, propertyId} = await startWithCachedSector();
    await user.request.delete(`/properties/${propertyId}`).expect(204);

    await runScheduledRefresh(api, EIGHT_DAYS_LATER);

    expect(listRequestKeys(market, 'sales')).toEqual([]);
    expect(await api.database.selectFrom('comparableSales').selectAll().execute()).toEqual([]);
  });
});
