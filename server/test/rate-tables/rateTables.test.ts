import {afterEach, beforeEach, describe, expect, it} from 'vitest';
import rates2026 from '../../config/rate-tables/2026-27.json' with {type: 'json'};
import type {RateTable} from '../../src/rate-tables/endpoints.js';
import {storeRateTables} from '../../src/rate-tables/storeRateTables.js';
import {createTestApi, type TestApi} from '../support/testApi.js';

const FUTURE_TABLE = {...rates2026, taxYear: '2040/41', version: 1};

let api: TestApi;

beforeEach(async () => {
  api = await createTestApi();
});

afterEach(() => api.close());

async function fetchRateTables(): Promise<RateTable[]> {
  const user = await api.createUser('starter');
  const response = await user.request.get('/rate-tables').expect(200);
  return response.body;
}

describe('GET /rate-tables', () => {
  it('serves a table exactly as its file has it', async () => {
    expect(await fetchRateTables()).toContainEqual(rates2026);
  });

  it('lists a newly stored year last', async () => {
    await storeRateTables(api.database, [FUTURE_TABLE]);

    expect((await fetchRateTables()).at(-1)).toEqual(FUTURE_TABLE);
  });

  it('serves only the highest version, even if an older one is stored later', async () => {
    await storeRateTables(api.database, [{...FUTURE_TABLE, version: 2}]);
    await storeRateTables(api.database, [FUTURE_TABLE]);

    const rateTables = await fetchRateTables();

    expect(rateTables.filter(table => table.taxYear === '2040/41')).toMatchObject([{version: 2}]);
  });

  it('requires an access token', async () => {
    const response = await api.request.get('/rate-tables');

    expect(response.status).toBe(401);
  });
});

describe('storeRateTables', () => {
  it('accepts the same table from two replicas at once', async () => {
    await Promise.all([
      storeRateTables(api.database, [FUTURE_TABLE]),
      storeRateTables(api.database, [FUTURE_TABLE]),
    ]);

    expect(await fetchRateTables()).toContainEqual(FUTURE_TABLE);
  });

  it('rejects changed content under a stored version', async () => {
    const result = storeRateTables(api.database, [{...rates2026, personalAllowance: 1}]);

    await expect(result).rejects.toThrow('increment version: taxYear=2026/27');
  });

  it('stores nothing when one table is rejected', async () => {
    const rateTables = [FUTURE_TABLE, {...rates2026, personalAllowance: 1}];

    await expect(storeRateTables(api.database, rateTables)).rejects.toThrow();

    expect(await fetchRateTables()).not.toContainEqual(FUTURE_TABLE);
  });
});
