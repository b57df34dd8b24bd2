import {randomUUID} from 'node:crypto';
import {afterAll, beforeEach, describe, expect, it} from 'vitest';
import {createProperty, listIds, putMortgage, putProperty} from '../support/records.js';
import {createTestApi, TEST_START_TIME, type TestUser} from '../support/testApi.js';

const api = await createTestApi();
afterAll(api.close);

let user: TestUser;
let propertyId: string;
let id: string;
beforeEach(async () => {
  api.setTime(TEST_START_TIME);
  user = await api.createUser();
  propertyId = await createProperty(user);
  id = randomUUID();
});

describe.each([
  {
    path: '/properties' as const,
    field: 'monthlyRent',
    put: (monthlyRent: number, updatedAt: string) =>
      putProperty(user, id, {monthlyRent, updatedAt}),
  },
  {
    path: '/mortgages' as const,
    field: 'balance',
    put: (balance: number, updatedAt: string) =>
      putMortgage(user, id, propertyId, {balance, updatedAt}),
  },
])('$path', ({path, field, put}) => {
  async function getStoredAmount(): Promise<number> {
    const {body} = await user.request.get(path);
    return body.find((record: {id: string}) => record.id === id)[field];
  }

  it('stores a later write', async () => {
    await put(100, '2027-01-02T00:00:00.000Z');

    await put(200, '2027-01-02T00:00:00.001Z');

    expect(await getStoredAmount()).toBe(200);
  });

  it.each(['2027-01-01T00:00:00.000Z', '2027-01-02T00:00:00.000Z'])(
    'returns the stored record to a write at %s, which is not later',
    async updatedAt => {
      await put(100, '2027-01-02T00:00:00.000Z');

      const {body} = await put(200, updatedAt).expect(200);

      expect(body).toMatchObject({[field]: 100, updatedAt: '2027-01-02T00:00:00.000Z'});
    },
  );

  it('keeps the latest of concurrent writes', async () => {
    await Promise.all(
      [3, 9, 1, 7, 5].map(day => put(day, `2027-01-0${day}T00:00:00Z`).expect(200)),
    );

    expect(await getStoredAmount()).toBe(9);
  });

  it('does not let a clock that is one hour fast block a later edit', async () => {
    await put(100, '2027-01-10T13:00:00Z');
    api.setTime('2027-01-10T12:01:00Z');

    await put(200, '2027-01-10T12:01:00Z');

    expect(await getStoredAmount()).toBe(200);
  });

  it('stores a second clamped write in the same millisecond', async () => {
    await put(100, '2027-01-10T13:00:00Z');

    const {body} = await put(200, '2027-01-10T13:00:01Z');

    expect(body).toMatchObject({[field]: 200, updatedAt: '2027-01-10T12:00:00.001Z'});
  });

  it('answers a later edit of a deleted record with 410', async () => {
    await put(100, '2027-01-02T00:00:00Z');
    await user.request.delete(`${path}/${id}`).expect(204);

    const {body} = await put(200, '2027-01-10T12:00:00Z');

    expect(body).toMatchObject({status: 410, code: 'record_deleted'});
    expect(await listIds(user, path)).not.toContain(id);
  });

  it('lets a delete win over a delayed create', async () => {
    await user.request.delete(`${path}/${id}`).expect(204);

    await put(100, '2027-01-02T00:00:00Z').expect(410);
  });

  it('accepts a repeated delete', async () => {
    await put(100, '2027-01-02T00:00:00Z');
    await user.request.delete(`${path}/${id}`).expect(204);

    await user.request.delete(`${path}/${id}`).expect(204);
  });

  it("ignores another user's tombstone", async () => {
    const otherUser = await api.createUser();
    await otherUser.request.delete(`${path}/${id}`).expect(204);

    await put(100, '2027-01-02T00:00:00Z').expect(200);
  });

  it('answers 304 until a record changes', async () => {
    await put(100, '2027-01-02T00:00:00Z');
    const etag = String((await user.request.get(path)).headers.etag);

    await user.request.get(path).set('If-None-Match', etag).expect(304);
    await put(200, '2027-01-03T00:00:00Z');

    await user.request.get(path).set('If-None-Match', etag).expect(200);
  });
});
