import {describe, expect, it} from 'vitest';
import {marketValuationSchema} from '../../src/valuations/endpoints.js';
import {createProperty, putProperty} from '../support/records.js';
import {TEST_START_TIME} from '../support/testApi.js';
import {
  buildSale,
  buildSeries,
  getValuation,
  listRequestKeys,
  startMarketTest,
} from './stubMarket.js';

const EDIT_TIME = '2027-01-02T00:00:00.000Z';

describe('GET /valuations', () => {
  it('lists a new property as pending', async () => {
    const {user} = await startMarketTest();
    await createProperty(user);

    expect(marketValuationSchema.parse(await getValuation(user))).toMatchObject({
      computedAt: null,
      registry: {status: 'pending'},
      epc: {status: 'pending'},
    });
  });

  it('returns both values with their evidence after the jobs have run', async () => {
    const {api, user} = await startMarketTest();
    const propertyId = await createProperty(user);

    await api.runJobs();

    const source = {status: 'available', dataFetchedAt: TEST_START_TIME, saleCount: 3};
    expect(await getValuation(user)).toEqual({
      propertyId,
      basis: {
        addressLine: '14 Burton Road',
        postcode: 'M20 2LW',
        type: 'terraced',
        floorAreaM2: null,
      },
      computedAt: TEST_START_TIME,
      registryValue: 220_000,
      epcValue: 247_500,
      registry: source,
      epc: {...source, floorAreaM2: 90, pricePerM2: 2750},
      priceIndexSeriesId: 'E08000003:terraced',
    });
  });

  it("prefers the user's floor area to the certificate's", async () => {
    const {api, user} = await startMarketTest();
    await createProperty(user, {floorAreaM2: 100});

    await api.runJobs();

    expect((await getValuation(user)).epcValue).toBe(275_000);
  });

  it.each([
    ['no certificate matches', null],
    ["the certificate's floor area is implausible", {floorAreaM2: 915, band: null}],
  ])('reports a missing floor area when %s', async (_name, certificate) => {
    const {api, user, market} = await startMarketTest();
    market.certificate = certificate;
    await createProperty(user);

    await api.runJobs();

    expect(await getValuation(user)).toMatchObject({
      epcValue: null,
      epc: {status: 'insufficientData', floorAreaM2: null, pricePerM2: 2750},
    });
  });

  it('reports insufficient data for a sector with two sales in 24 months', async () => {
    const {api, user, market} = await startMarketTest();
    market.sales[0] = buildSale({date: '2025-01-09'});
    await createProperty(user);

    await api.runJobs();

    expect(await getValuation(user)).toMatchObject({
      registryValue: null,
      registry: {status: 'insufficientData', saleCount: 2},
    });
  });

  it.each([
    ['EH3 9DR', 'S92000003:all'],
    ['BT7 1NN', 'N92000002:all'],
  ])('gives %s an index but no sales coverage', async (postcode, seriesId) => {
    const {api, user, market} = await startMarketTest();
    market.allSeries = [buildSeries({id: seriesId})];
    await createProperty(user, {postcode});

    await api.runJobs();

    expect(await getValuation(user)).toMatchObject({
      registry: {status: 'notCovered'},
      epc: {status: 'notCovered'},
      priceIndexSeriesId: seriesId,
    });
    expect(market.requests).toEqual([{sourceName: 'priceIndex', key: 'all'}]);
  });

  it("omits another user's properties", async () => {
    const {api, user} = await startMarketTest();
    await createProperty(await api.createUser());

    await user.request.get('/valuations').expect(200, []);
  });
});

describe('saving a property', () => {
  it('sets its location and EPC band without changing updatedAt', async () => {
    const {api, user} = await startMarketTest();
    await createProperty(user, {updatedAt: EDIT_TIME});

    await api.runJobs();

    expect((await user.request.get('/properties')).body).toMatchObject([
      {
        locationStatus: 'located',
        lat: expect.closeTo(53.42, 2),
        lng: expect.closeTo(-2.24, 2),
        country: 'england',
        epcBand: 'C',
        updatedAt: EDIT_TIME,
      },
    ]);
  });

  it('marks a postcode in an unknown sector as not found', async () => {
    const {api, user} = await startMarketTest();
    await createProperty(user, {postcode: 'ZZ9 9ZZ'});

    await api.runJobs();

    expect((await user.request.get('/properties')).body).toMatchObject([
      {locationStatus: 'notFound', lat: null, lng: null},
    ]);
  });

  it('discards the valuation when the address changes', async () => {
    const {api, user} = await startMarketTest();
    const id = await createProperty(user);
    await api.runJobs();

    await putProperty(user, id, {postcode: 'LS6 1AB', updatedAt: EDIT_TIME}).expect(200);

    expect(await getValuation(user)).toMatchObject({
      registryValue: null,
      epcValue: null,
      priceIndexSeriesId: null,
      registry: {status: 'pending'},
    });
  });

  it('keeps the valuation when only the rent changes', async () => {
    const {api, user} = await startMarketTest();
    const id = await createProperty(user);
    await api.runJobs();

    await putProperty(user, id, {monthlyRent: 1200, updatedAt: EDIT_TIME}).expect(200);

    expect((await getValuation(user)).registryValue).toBe(220_000);
  });

  it('discards a certificate that arrives after the address has changed', async () => {
    const {api, user, market} = await startMarketTest();
    const id = await createProperty(user, {addressLine: '14 Burton Road'});
    market.onRequest = async (_sourceName, key) => {
      if (key === '14 Burton Road') {
        market.certificate = {floorAreaM2: 60, band: 'E'};
        await putProperty(user, id, {addressLine: '16 Burton Road', updatedAt: EDIT_TIME});
      }
    };

    await api.runJobs();

    expect((await getValuation(user)).epc.floorAreaM2).toBe(60);
  });

  it('makes no provider request if the property is deleted before its jobs run', async () => {
    const {api, user, market} = await startMarketTest();
    await user.request.delete(`/properties/${await createProperty(user)}`).expect(204);

    await api.runJobs();

    expect(listRequestKeys(market, 'sales')).toEqual([]);
  });
});

describe('GET /properties/:id/comparables', () => {
  it("lists the sales of the property's type, newest first, with their prices today", async () => {
    const {api, user, market} = await startMarketTest();
    market.sales.push(buildSale({transactionId: 'flat-1', type: 'flat'}));
    const id = await createProperty(user);
    await api.runJobs();

    const {body} = await user.request.get(`/properties/${id}/comparables`).expect(200);

    expect(body).toMatchObject([
      {
        address: '1 Albert Road',
        date: '2026-09-03',
        price: 400_000,
        priceToday: 440_000,
        floorAreaM2: 80,
      },
      {date: '2026-09-02', priceToday: 220_000},
      {date: '2026-09-01', priceToday: 165_000},
    ]);
  });

  it('is empty while the valuation is pending', async () => {
    const {user} = await startMarketTest();

    await user.request.get(`/properties/${await createProperty(user)}/comparables`).expect(200, []);
  });
});

describe("another user's property", () => {
  it.each([
    ['get', 'comparables'],
    ['post', 'valuation/refresh'],
  ] as const)('is not found by %s %s', async (method, path) => {
    const {api, user} = await startMarketTest();
    const id = await createProperty(await api.createUser());

    await user.request[method](`/properties/${id}/${path}`).expect(404);
  });
});
