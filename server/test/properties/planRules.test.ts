import {randomUUID} from 'node:crypto';
import {afterAll, describe, expect, it} from 'vitest';
import {grantTier} from '../../dev/grantTier.js';
import type {Tier} from '../../src/subscription/endpoints.js';
import {
  createMortgage,
  createProperty,
  listIds,
  putMortgage,
  putProperty,
} from '../support/records.js';
import {createTestApi, TEST_START_TIME} from '../support/testApi.js';

const EDIT = {updatedAt: '2027-01-02T00:00:00.000Z'};

const api = await createTestApi();
afterAll(api.close);

/** Creates three properties on Pro, with a mortgage on the newest, then changes to `tier`. */
async function createDowngradedUser(tier: Tier) {
  const user = await api.createUser('pro');
  const oldestId = await createProperty(user);
  const middleId = await createProperty(user);
  const newestId = await createProperty(user);
  const mortgageId = await createMortgage(user, newestId);
  await grantTier(api.database, user.userId, tier, new Date(TEST_START_TIME));
  return {user, oldestId, middleId, newestId, mortgageId};
}

describe('the property limit', () => {
  it.each([
    ['none', 0],
    ['starter', 2],
    ['standard', 5],
    ['pro', 8],
  ] as const)('lets tier %s store %i of 8 concurrent creates', async (tier, expectedCount) => {
    const user = await api.createUser(tier);

    await Promise.all(Array.from({length: 8}, () => putProperty(user, randomUUID())));

    expect(await listIds(user, '/properties')).toHaveLength(expectedCount);
  });

  it('refuses one of two concurrent creates at the limit', async () => {
    const user = await api.createUser('starter');
    await createProperty(user);

    const responses = await Promise.all([
      putProperty(user, randomUUID()),
      putProperty(user, randomUUID()),
    ]);

    expect(responses.map(({body}) => body.code ?? 'stored').sort()).toEqual([
      'plan_limit_reached',
      'stored',
    ]);
  });

  it('accepts a refused create after an upgrade', async () => {
    const {user} = await createDowngradedUser('starter');
    const id = randomUUID();
    await putProperty(user, id).expect(403);

    await grantTier(api.database, user.userId, 'standard', new Date(TEST_START_TIME));

    await putProperty(user, id).expect(200);
  });
});

describe('after a downgrade to Starter', () => {
  it('keeps the two oldest properties editable', async () => {
    const {user, oldestId, middleId} = await createDowngradedUser('starter');

    await putProperty(user, oldestId, EDIT).expect(200);
    await putProperty(user, middleId, EDIT).expect(200);
  });

  it('makes the newest property read-only', async () => {
    const {user, newestId} = await createDowngradedUser('starter');

    const {body} = await putProperty(user, newestId, EDIT);

    expect(body).toMatchObject({status: 403, code: 'property_read_only'});
  });

  it('makes its mortgages read-only', async () => {
    const {user, newestId, mortgageId} = await createDowngradedUser('starter');

    const edit = await putMortgage(user, mortgageId, newestId, EDIT);
    const create = await putMortgage(user, randomUUID(), newestId);

    expect([edit.body.code, create.body.code]).toEqual([
      'property_read_only',
      'property_read_only',
    ]);
  });

  it('acknowledges the retry of a write that was stored before the downgrade', async () => {
    const {user, newestId} = await createDowngradedUser('starter');

    await putProperty(user, newestId).expect(200);
  });

  it('makes the newest property editable once an older one is deleted', async () => {
    const {user, oldestId, newestId} = await createDowngradedUser('starter');

    await user.request.delete(`/properties/${oldestId}`).expect(204);

    await putProperty(user, newestId, EDIT).expect(200);
  });
});

describe.each(['starter', 'none'] as const)('read-only records on tier %s', tier => {
  it('are still listed', async () => {
    const {user, mortgageId} = await createDowngradedUser(tier);

    expect(await listIds(user, '/properties')).toHaveLength(3);
    expect(await listIds(user, '/mortgages')).toEqual([mortgageId]);
  });

  it('can be deleted', async () => {
    const {user, newestId, mortgageId} = await createDowngradedUser(tier);

    await user.request.delete(`/mortgages/${mortgageId}`).expect(204);
    await user.request.delete(`/properties/${newestId}`).expect(204);
  });
});

it('refuses every edit on tier none', async () => {
  const {user, oldestId} = await createDowngradedUser('none');

  const {body} = await putProperty(user, oldestId, EDIT);

  expect(body).toMatchObject({status: 403, code: 'subscription_required'});
});
