import {describe, expect, it} from 'vitest';
import {createEpcClient} from '../../src/data-sources/epcClient.js';
import {createPriceIndexClient} from '../../src/data-sources/priceIndexClient.js';
import {createPricePaidClient} from '../../src/data-sources/pricePaidClient.js';
import type {ProviderOptions} from '../../src/data-sources/providerClient.js';
import {respondWith, startMockProvider, type Responder} from './mockProvider.js';
import {buildEpcSearchBody, buildPriceIndexCsv, buildSparqlBody} from './providerBodies.js';

type Options = Partial<ProviderOptions>;

const CLIENTS = [
  {
    name: 'Price Paid',
    validBody: JSON.stringify(buildSparqlBody({})),
    fetchData: (options: Options) =>
      createPricePaidClient(options).fetchSales('M20 2', '2025-01-10'),
  },
  {
    name: 'House Price Index',
    validBody: buildPriceIndexCsv(),
    fetchData: (options: Options) =>
      createPriceIndexClient(() => new Date('2027-01-10'), options).fetchPriceIndex(),
  },
  {
    name: 'EPC',
    validBody: JSON.stringify(buildEpcSearchBody([{}])),
    fetchData: (options: Options) =>
      createEpcClient('token', options).fetchCertificate('M20 2AB', '99 Mill Lane'),
  },
];

describe.each(CLIENTS)('the $name client', ({validBody, fetchData}) => {
  const partialBody = validBody.slice(0, validBody.length / 2);
  const closeConnection: Responder = response =>
    response.writeHead(200).write(partialBody, () => response.destroy());
  const transientFailures: [string, Responder][] = [
    ['a 429', respondWith(429, '', {'Retry-After': '0'})],
    ['a 500', respondWith(500, 'SERVER ERROR')],
    ['a 503', respondWith(503)],
    ['an HTML page', respondWith(200, '<html><body>Down for maintenance</body></html>')],
    ['an empty body', respondWith(200)],
    ['JSON of another shape', respondWith(200, {data: {}})],
    ['a truncated body', respondWith(200, partialBody)],
    ['a connection that closes during the body', closeConnection],
  ];

  it.each(transientFailures)('retries after %s', async (_name, respond) => {
    const provider = await startMockProvider(respond, respondWith(200, validBody));

    await fetchData(provider.options);

    expect(provider.requests).toHaveLength(2);
  });

  it.each(transientFailures)('fails after three attempts that get %s', async (_name, respond) => {
    const provider = await startMockProvider(respond);

    await expect(fetchData(provider.options)).rejects.toThrow('Provider request failed');
    expect(provider.requests).toHaveLength(3);
  });

  it.each([
    ['a 403', respondWith(403), 'status=403'],
    [
      'a 429 with a Retry-After of an hour',
      respondWith(429, '', {'Retry-After': '3600'}),
      'status=429',
    ],
  ])('fails without a retry on %s', async (_name, respond, expectedMessage) => {
    const provider = await startMockProvider(respond);

    await expect(fetchData(provider.options)).rejects.toThrow(expectedMessage);
    expect(provider.requests).toHaveLength(1);
  });

  it.each<[string, Responder]>([
    ['the headers', () => {}],
    ['the end of the body', response => response.writeHead(200).write(partialBody)],
  ])('times out waiting for %s', async (_name, respond) => {
    const provider = await startMockProvider(respond);

    await expect(fetchData({...provider.options, timeoutMs: 50})).rejects.toMatchObject({
      cause: {name: expect.stringMatching(/^(Timeout|Abort)Error$/)},
    });
  });
});
