import {describe, expect, it} from 'vitest';
import type {EnergyCertificate} from '../../src/data-sources/dataSources.js';
import {createEpcClient} from '../../src/data-sources/epcClient.js';
import {buildSale} from '../valuations/stubMarket.js';
import {respondWith, startMockProvider, type MockProvider} from './mockProvider.js';
import {buildEpcCertificateBody, buildEpcSearchBody, EPC_NOT_FOUND_BODY} from './providerBodies.js';

const respondWithSearch = respondWith(200, buildEpcSearchBody([{}]));
const respondWithCertificate = respondWith(200, buildEpcCertificateBody());

function fetchCertificate(provider: MockProvider): Promise<EnergyCertificate | null> {
  return createEpcClient('test-token', provider.options).fetchCertificate(
    'M20 2AB',
    '12 Albert Rd',
  );
}

function listRequestPaths(provider: MockProvider): string[] {
  return provider.requests.map(({url}) => url.pathname + url.search);
}

describe('fetchCertificate', () => {
  it('returns the floor area and band, and no address', async () => {
    const provider = await startMockProvider(respondWithSearch, respondWithCertificate);

    expect(await fetchCertificate(provider)).toEqual({floorAreaM2: 85, band: 'C'});
  });

  it('sends the bearer token', async () => {
    const provider = await startMockProvider(respondWith(404, EPC_NOT_FOUND_BODY));

    await fetchCertificate(provider);

    expect(provider.requests[0]?.headers.authorization).toBe('Bearer test-token');
  });

  it('finds a certificate on the second page', async () => {
    const otherDwelling = {certificateNumber: '0000-0002', addressLine1: '14 Albert Road', uprn: 2};
    const provider = await startMockProvider(
      respondWith(200, buildEpcSearchBody([otherDwelling], 2)),
      respondWithSearch,
      respondWithCertificate,
    );

    await fetchCertificate(provider);

    expect(listRequestPaths(provider)).toEqual([
      '/api/domestic/search?postcode=M20+2AB&current_page=1',
      '/api/domestic/search?postcode=M20+2AB&current_page=2',
      '/api/certificate?certificate_number=0000-0001',
    ]);
  });

  it('fails when paging never ends', async () => {
    const provider = await startMockProvider(respondWith(200, buildEpcSearchBody([{}], 2)));

    await expect(fetchCertificate(provider)).rejects.toThrow('too many pages');
  });

  it("treats the provider's JSON 404 as an empty result", async () => {
    const provider = await startMockProvider(respondWith(404, EPC_NOT_FOUND_BODY));

    expect(await fetchCertificate(provider)).toBeNull();
  });

  it('treats any other 404 as a failure', async () => {
    const provider = await startMockProvider(respondWith(404, '<h1>Not Found</h1>'));

    await expect(fetchCertificate(provider)).rejects.toThrow('Provider request failed');
  });

  it('returns null for a certificate that was removed after the search', async () => {
    const provider = await startMockProvider(
      respondWithSearch,
      respondWith(404, EPC_NOT_FOUND_BODY),
    );

    expect(await fetchCertificate(provider)).toBeNull();
  });

  it('returns the band of a certificate without a floor area', async () => {
    const body = buildEpcCertificateBody({total_floor_area: undefined});
    const provider = await startMockProvider(respondWithSearch, respondWith(200, body));

    expect(await fetchCertificate(provider)).toEqual({floorAreaM2: null, band: 'C'});
  });

  it('omits the postcode from an error message', async () => {
    const provider = await startMockProvider(respondWith(403));

    await expect(fetchCertificate(provider)).rejects.toThrow(/\/api\/domestic\/search$/);
  });
});

describe('fetchFloorAreas', () => {
  it('searches once, and fetches only the certificates of matched sales', async () => {
    const provider = await startMockProvider(respondWithSearch, respondWithCertificate);
    const sales = [
      buildSale({transactionId: 'matched', address: '12 Albert Road'}),
      buildSale({transactionId: 'unmatched', address: '14 Albert Road'}),
      buildSale({transactionId: 'too-early', address: '12 Albert Road', date: '2019-12-31'}),
    ];

    const floorAreas = await createEpcClient('token', provider.options).fetchFloorAreas(
      'M20 2AB',
      sales,
    );

    expect(floorAreas).toEqual(new Map([['matched', 85]]));
    expect(provider.requests).toHaveLength(2);
  });
});
