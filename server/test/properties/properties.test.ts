import {randomUUID} from 'node:crypto';
import {afterAll, afterEach, describe, expect, it, vi} from 'vitest';
import {buildPropertyInput} from '../support/builders.js';
import {createProperty, listIds, putProperty} from '../support/records.js';
import {createTestApi, TEST_START_TIME} from '../support/testApi.js';

const LATER = '2027-01-02T00:00:00.000Z';

const api = await createTestApi();
afterAll(api.close);
afterEach(() => {
  vi.unstubAllEnvs();
  api.setTime(TEST_START_TIME);
});

describe('PUT /properties/:id', () => {
  it('stores every field and adds those that the server sets', async () => {
    const user = await api.createUser();
    const input = buildPropertyInput({
      floorAreaM2: 72.5,
      ownValue: 1_000_000_000,
      monthlyRent: 850.55,
      ownershipSharePct: 33.33,
    });
    const id = randomUUID();
    const expected = {
      ...input,
      id,
      createdAt: TEST_START_TIME,
      locationStatus: 'pending',
      lat: null,
      lng: null,
      country: null,
      epcBand: null,
    };

    await putProperty(user, id, input).expect(200, expected);

    await user.request.get('/properties').expect(200, [expected]);
  });

  it('applies the defaults of omitted fields', async () => {
    const user = await api.createUser();

    const {body} = await putProperty(user, randomUUID(), {
      improvementCosts: undefined,
      ownershipSharePct: undefined,
      ownValue: undefined,
    });

    expect(body).toMatchObject({improvementCosts: 0, ownershipSharePct: 100, ownValue: null});
  });

  it.each(["1 O'Neill Way'); drop table users; --", 'Tŷ Gwyn 🏠 "2" \\ $1', '=1+1'])(
    'stores the address %s unchanged',
    async addressLine => {
      const user = await api.createUser();

      await createProperty(user, {addressLine});

      expect((await user.request.get('/properties')).body).toMatchObject([{addressLine}]);
    },
  );

  it.each(['Europe/London', 'America/New_York', 'Pacific/Auckland'])(
    'keeps a British Summer Time date on a server in %s',
    async timeZone => {
      vi.stubEnv('TZ', timeZone);
      const user = await api.createUser();

      await createProperty(user, {purchaseDate: '2024-05-01'});

      expect((await user.request.get('/properties')).body).toMatchObject([
        {purchaseDate: '2024-05-01', createdAt: TEST_START_TIME},
      ]);
    },
  );

  it('accepts a purchase date that is already today in the easternmost time zone', async () => {
    api.setTime('2027-01-10T10:00:00Z');

    await putProperty(await api.createUser(), randomUUID(), {purchaseDate: '2027-01-11'}).expect(
      200,
    );
  });

  it.each([
    ['purchaseDate', '2027-01-12'],
    ['purchaseDate', '2023-02-29'],
    ['postcode', 'ABC'],
    ['purchasePrice', 1_000_000_001],
    ['ownValue', 0],
    ['deposit', 200_001],
    ['monthlyRent', -1],
    ['addressLine', '   '],
    ['addressLine', 'a\0b'],
    ['addressLine', 'a\ud83db'],
  ])('names %s when it is %j', async (field, value) => {
    const {body} = await putProperty(await api.createUser(), randomUUID(), {[field]: value});

    expect(body).toMatchObject({status: 400, code: 'validation_failed', errors: [{field}]});
  });
});

describe('the location and the valuation', () => {
  async function editValuedProperty(overrides: object) {
    const user = await api.createUser();
    const id = await createProperty(user);
    await api.runJobs();
    const {body: property} = await putProperty(user, id, {...overrides, updatedAt: LATER});
    const {body: valuations} = await user.request.get('/valuations');
    return {property, registryStatus: valuations[0].registry.status};
  }

  it('survive an edit of the rent', async () => {
    const {property, registryStatus} = await editValuedProperty({monthlyRent: 1100});

    expect([property.locationStatus, registryStatus]).toEqual(['located', 'available']);
  });

  it.each([
    {addressLine: '2 Other Road'},
    {postcode: 'BS3 1QQ'},
    {type: 'flat'},
    {floorAreaM2: 90},
  ])('queue a valuation after the edit %j', async overrides => {
    expect((await editValuedProperty(overrides)).registryStatus).toBe('pending');
  });

  it('lose the old coordinates and certificate with a new postcode', async () => {
    const {property} = await editValuedProperty({postcode: 'BS3 1QQ'});

    expect(property).toMatchObject({
      locationStatus: 'pending',
      lat: null,
      country: null,
      epcBand: null,
    });
  });
});

describe('GET /properties', () => {
  it('orders properties created in the same millisecond by a distinct createdAt', async () => {
    const user = await api.createUser();
    const ids = [
      await createProperty(user),
      await createProperty(user),
      await createProperty(user),
    ];

    const {body} = await user.request.get('/properties');

    expect(body).toMatchObject([
      {id: ids[0], createdAt: '2027-01-10T12:00:00.000Z'},
      {id: ids[1], createdAt: '2027-01-10T12:00:00.001Z'},
      {id: ids[2], createdAt: '2027-01-10T12:00:00.002Z'},
    ]);
  });

  it('keeps the order of creation when the server clock goes back', async () => {
    const user = await api.createUser();
    const firstId = await createProperty(user);
    api.setTime('2027-01-10T11:59:00Z');
    const secondId = await createProperty(user);

    expect(await listIds(user, '/properties')).toEqual([firstId, secondId]);
  });
});
