import {afterAll, describe, expect, it} from 'vitest';
import type {StockSeries} from '../../src/stock-series/endpoints.js';
import {createTestApi} from '../support/testApi.js';

const stockSeries: StockSeries[] = [
  {
    symbol: 'GLOBAL',
    sourceName: 'Example Data',
    dates: ['2026-03-02', '2026-03-03'],
    adjCloses: [100, 101.5],
  },
];
const api = await createTestApi({stockSeries});
afterAll(api.close);

describe('GET /stock-series', () => {
  it.each(['gzip', 'identity'])(
    'returns the series to a Pro user who accepts %s',
    async encoding => {
      const {request} = await api.createUser('pro');

      const response = await request.get('/stock-series').set('Accept-Encoding', encoding);

      expect(response.body).toEqual(stockSeries);
      expect(response.get('Content-Encoding') ?? 'identity').toBe(encoding);
    },
  );

  it.each(['none', 'starter', 'standard'] as const)('refuses tier %s', async tier => {
    const {request} = await api.createUser(tier);

    const response = await request.get('/stock-series');

    expect(response).toMatchObject({status: 403, body: {code: 'tier_required'}});
  });

  it('refuses a request without an access token', async () => {
    expect((await api.request.get('/stock-series')).status).toBe(401);
  });

  it('answers 304 to the current ETag', async () => {
    const {request} = await api.createUser('pro');
    const etag = (await request.get('/stock-series')).get('ETag') ?? '';

    const response = await request.get('/stock-series').set('If-None-Match', etag);

    expect(response.status).toBe(304);
  });
});
