import {describe, expect, it} from 'vitest';
import {createProperty} from '../support/records.js';
import {
  buildSale,
  failSources,
  getValuation,
  runScheduledRefresh,
  startMarketTest,
  type MarketTest,
} from './stubMarket.js';

async function startWithOutage(
  sourceName: Parameters<typeof failSources>[1],
  floorAreaM2: number | null = null,
): Promise<MarketTest & {propertyId: string}> {
  const test = await startMarketTest();
  failSources(test.market, sourceName);
  const propertyId = await createProperty(test.user, {floorAreaM2});
  await test.api.runJobs();
  failSources(test.market);
  return {...test, propertyId};
}

describe('a provider outage with an empty cache', () => {
  it.each(['floorAreas', 'certificate'] as const)(
    'keeps the registry value when the %s request fails',
    async sourceName => {
      const {user} = await startWithOutage(sourceName);

      expect(await getValuation(user)).toMatchObject({
        registryValue: 220_000,
        epcValue: null,
        epc: {status: 'failed'},
      });
    },
  );

  it("uses the user's floor area when the certificate request fails", async () => {
    const {user} = await startWithOutage('certificate', 100);

    expect((await getValuation(user)).epcValue).toBe(275_000);
  });

  it('keeps the index when sold prices fail', async () => {
    const {user} = await startWithOutage('sales');

    expect(await getValuation(user)).toMatchObject({
      registry: {status: 'failed'},
      epc: {status: 'failed'},
      priceIndexSeriesId: 'E08000003:terraced',
    });
  });

  it('uses unadjusted prices when the index fails', async () => {
    const {user} = await startWithOutage('priceIndex');

    expect(await getValuation(user)).toMatchObject({
      registryValue: 200_000,
      priceIndexSeriesId: null,
    });
  });

  it('skips one failing postcode in a small sector', async () => {
    const {api, user, market} = await startMarketTest();
    market.sales = [...'ABDE'].map(letter =>
      buildSale({transactionId: letter, postcode: `M20 2A${letter}`}),
    );
    market.onRequest = (_sourceName, key) => {
      if (key === 'M20 2AB') {
        throw new Error('Simulated server error');
      }
    };
    await createProperty(user);

    await api.runJobs();

    expect((await getValuation(user)).epc).toMatchObject({status: 'available', saleCount: 3});
  });
});

describe.each(['sales', 'priceIndex', 'floorAreas', 'certificate'] as const)(
  'after a failed %s request',
  sourceName => {
    const expectedValues = {registryValue: 220_000, epcValue: 247_500};

    it('recovers on POST /properties/:id/valuation/refresh', async () => {
      const {api, user, propertyId} = await startWithOutage(sourceName);

      await user.request.post(`/properties/${propertyId}/valuation/refresh`).expect(202);
      await api.runJobs();

      expect(await getValuation(user)).toMatchObject(expectedValues);
    });

    it('recovers on the next scheduled refresh', async () => {
      const {api, user} = await startWithOutage(sourceName);

      await runScheduledRefresh(api, '2027-01-10T12:30:00.000Z');

      expect(await getValuation(user)).toMatchObject(expectedValues);
    });
  },
);

describe('POST /properties/:id/valuation/refresh', () => {
  it('turns a failed source into a pending one before any job runs', async () => {
    const {user, propertyId} = await startWithOutage('floorAreas');

    await user.request.post(`/properties/${propertyId}/valuation/refresh`).expect(202);

    expect(await getValuation(user)).toMatchObject({
      registry: {status: 'available'},
      epc: {status: 'pending'},
    });
  });
});
