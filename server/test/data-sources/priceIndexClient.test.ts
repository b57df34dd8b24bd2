import {describe, expect, it} from 'vitest';
import type {IndexSeries} from '../../src/data-sources/dataSources.js';
import {createPriceIndexClient} from '../../src/data-sources/priceIndexClient.js';
import {respondWith, startMockProvider, type MockProvider} from './mockProvider.js';
import {buildPriceIndexCsv} from './providerBodies.js';

function fetchPriceIndex(provider: MockProvider): Promise<IndexSeries[]> {
  return createPriceIndexClient(() => new Date('2027-01-10'), provider.options).fetchPriceIndex();
}

async function fetchManchesterSeries(...rows: string[]): Promise<IndexSeries[]> {
  const provider = await startMockProvider(respondWith(200, buildPriceIndexCsv(...rows)));
  return (await fetchPriceIndex(provider)).filter(({id}) => id.startsWith('E08000003'));
}

describe('the House Price Index client', () => {
  it('parses each non-empty index column into a series in month order', async () => {
    const allSeries = await fetchManchesterSeries(
      '01/10/2026,Manchester ,E08000003,102.5,,,104,',
      '01/09/2026,Manchester ,E08000003,101.5,,,103,',
    );

    const sharedFields = {regionName: 'Manchester', startMonth: '2026-09'};
    expect(allSeries).toEqual([
      {id: 'E08000003:all', ...sharedFields, values: [101.5, 102.5]},
      {id: 'E08000003:terraced', ...sharedFields, values: [103, 104]},
    ]);
  });

  it.each([
    [
      'has a gap',
      ['01/08/2026,Manchester,E08000003,99,,,,', '01/10/2026,Manchester,E08000003,99,,,,'],
    ],
    ['ends before the release', ['01/09/2026,Manchester,E08000003,99,,,,']],
  ])('omits a series that %s', async (_name, rows) => {
    expect(await fetchManchesterSeries(...rows)).toEqual([]);
  });

  it.each(['01/10/2026,Manchester,E08000003,n/a,,,,', '2026-10-01,Manchester,E08000003,99,,,,'])(
    'rejects the row %s',
    async row => {
      await expect(fetchManchesterSeries(row)).rejects.toThrow('Provider request failed');
    },
  );

  it('rejects a file that lacks its last row', async () => {
    const csv = buildPriceIndexCsv();
    const provider = await startMockProvider(
      respondWith(200, csv.slice(0, csv.lastIndexOf('\r\n'))),
    );

    await expect(fetchPriceIndex(provider)).rejects.toMatchObject({
      cause: {message: 'The price index is incomplete: missingAreaCodes=E12000009'},
    });
  });

  it('steps back through unpublished months to the newest release', async () => {
    const notFound = respondWith(404);
    const provider = await startMockProvider(
      notFound,
      notFound,
      respondWith(200, buildPriceIndexCsv()),
    );

    await fetchPriceIndex(provider);

    expect(provider.requests.map(({url}) => url.pathname.split('/').at(-1))).toEqual([
      'UK-HPI-full-file-2026-12.csv',
      'UK-HPI-full-file-2026-11.csv',
      'UK-HPI-full-file-2026-10.csv',
    ]);
  });

  it('fails when none of the last six months is published', async () => {
    const provider = await startMockProvider(respondWith(404));

    await expect(fetchPriceIndex(provider)).rejects.toThrow('No price index release found');
  });
});
