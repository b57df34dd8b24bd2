import {describe, expect, it} from 'vitest';
import type {Sale} from '../../src/data-sources/dataSources.js';
import {createPricePaidClient} from '../../src/data-sources/pricePaidClient.js';
import {respondWith, startMockProvider} from './mockProvider.js';
import {buildSparqlBody, TRANSACTION_ID} from './providerBodies.js';

async function fetchSales(body: object): Promise<Sale[]> {
  const provider = await startMockProvider(respondWith(200, body));
  return createPricePaidClient(provider.options).fetchSales('M20 2', '2025-01-10');
}

describe('the Price Paid client', () => {
  it('parses a sale', async () => {
    expect(await fetchSales(buildSparqlBody({propertyType: 'semi-detached'}))).toEqual([
      {
        transactionId: TRANSACTION_ID,
        postcode: 'M20 2AB',
        address: '12 Albert Road',
        type: 'semi',
        date: '2026-05-01',
        price: 250_000,
      },
    ]);
  });

  it.each([
    [{saon: 'FLAT 2B', paon: 'OAK COURT, 6'}, 'Flat 2B, Oak Court, 6 Albert Road'],
    [{paon: "ST JOHN'S COTTAGE"}, "St John's Cottage, Albert Road"],
    [{paon: '12A'}, '12A Albert Road'],
  ])('formats the address %j', async (fields, address) => {
    expect(await fetchSales(buildSparqlBody(fields))).toMatchObject([{address}]);
  });

  it('returns no sales for an empty result', async () => {
    expect(await fetchSales(buildSparqlBody())).toEqual([]);
  });

  it.each([{category: 'additionalPricePaidTransaction'}, {propertyType: 'otherPropertyType'}])(
    'omits a sale with %j',
    async fields => {
      expect(await fetchSales(buildSparqlBody(fields))).toEqual([]);
    },
  );

  it('returns a transaction once when it has several rows', async () => {
    expect(await fetchSales(buildSparqlBody({}, {street: 'ALBERT RD'}))).toHaveLength(1);
  });

  it.each([{amount: 'unknown'}, {amount: '0'}, {date: '01/05/2026'}])(
    'rejects %j',
    async fields => {
      await expect(fetchSales(buildSparqlBody(fields))).rejects.toThrow('Provider request failed');
    },
  );

  it('queries all 400 possible postcodes of the sector in one request', async () => {
    const provider = await startMockProvider(respondWith(200, buildSparqlBody()));

    await createPricePaidClient(provider.options).fetchSales('M20 2', '2025-01-10');

    const query = new URLSearchParams(provider.requests[0]?.body).get('query');
    expect(new Set(query?.match(/"M20 2[A-Z]{2}"/g)).size).toBe(400);
    expect(query).toContain('FILTER(?date >= "2025-01-10"^^xsd:date)');
  });
});
