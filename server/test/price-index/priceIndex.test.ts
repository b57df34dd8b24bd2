import {describe, expect, it} from 'vitest';
import {selectSeriesByType} from '../../src/price-index/series.js';
import {createProperty} from '../support/records.js';
import {TEST_START_TIME} from '../support/testApi.js';
import {buildSeries, startMarketTest} from '../valuations/stubMarket.js';

describe('selectSeriesByType', () => {
  it.each([
    [['authority:flat', 'authority:all'], 'authority:flat'],
    [['authority:semi', 'authority:all', 'region:flat'], 'authority:all'],
    [['country:flat', 'region:flat'], 'region:flat'],
    [['country:all'], 'country:all'],
    [[], undefined],
  ])('selects for a flat, out of %j, %s', (ids, expectedId) => {
    const seriesById = new Map(ids.map(id => [id, buildSeries({id})]));

    expect(selectSeriesByType(seriesById, ['authority', 'region', 'country']).flat?.id).toBe(
      expectedId,
    );
  });
});

describe('GET /price-index-series', () => {
  it("lists once each series that the user's valuations refer to", async () => {
    const {api, user, market} = await startMarketTest();
    market.allSeries.push(buildSeries({id: 'E08000003:flat'}));
    await createProperty(user, {type: 'terraced'});
    await createProperty(user, {type: 'terraced'});
    await createProperty(await api.createUser(), {type: 'flat'});
    await api.runJobs();

    const {body} = await user.request.get('/price-index-series').expect(200);

    expect(body).toEqual([
      {
        id: 'E08000003:terraced',
        regionName: 'Manchester',
        startMonth: '2026-09',
        values: [100, 110],
        fetchedAt: TEST_START_TIME,
      },
    ]);
  });
});
