import {randomUUID} from 'node:crypto';
import {afterAll, beforeEach, expect, it} from 'vitest';
import {buildMortgageInput} from '../support/builders.js';
import {
  createMortgage,
  createProperty,
  listIds,
  putMortgage,
  putProperty,
} from '../support/records.js';
import {createTestApi, type TestUser} from '../support/testApi.js';

const api = await createTestApi();
afterAll(api.close);

let user: TestUser;
let propertyId: string;
beforeEach(async () => {
  user = await api.createUser();
  propertyId = await createProperty(user);
});

it.each([
  ['a fixed rate', {ratePct: 4.125, balance: 149_999.99, ercPctByYear: [2.5, 1]}],
  [
    'a variable rate',
    {rateType: 'variable' as const, fixEnd: null, followOnRatePct: null, ercPctByYear: []},
  ],
  ['a fix end in the past', {fixEnd: '2020-01-31'}],
  ['a rate of 0', {ratePct: 0}],
])('stores every field of a mortgage with %s', async (_description, overrides) => {
  const id = randomUUID();
  const expected = {id, ...buildMortgageInput(propertyId, overrides)};

  await putMortgage(user, id, propertyId, overrides).expect(200, expected);

  await user.request.get('/mortgages').expect(200, [expected]);
});

it.each([
  ['ratePct', {ratePct: 20.01}],
  ['termEnd', {termEnd: '2028-06-30'}],
  ['followOnRatePct', {followOnRatePct: null}],
  ['ercPctByYear', {fixEnd: null}],
  ['fixEnd', {rateType: 'variable' as const}],
])('names %s for the input %j', async (field, overrides) => {
  const {body} = await putMortgage(user, randomUUID(), propertyId, overrides);

  expect(body).toMatchObject({status: 400, errors: [{field}]});
});

it('answers 409 until the property has arrived', async () => {
  const [id, newPropertyId] = [randomUUID(), randomUUID()];

  const {body} = await putMortgage(user, id, newPropertyId);
  await putProperty(user, newPropertyId).expect(200);

  expect(body).toMatchObject({status: 409, code: 'property_not_synced'});
  await putMortgage(user, id, newPropertyId).expect(200);
});

it('answers 410 once the property is deleted', async () => {
  await user.request.delete(`/properties/${propertyId}`).expect(204);

  await putMortgage(user, randomUUID(), propertyId).expect(410);
});

it('is deleted with its property', async () => {
  await createMortgage(user, propertyId);

  await user.request.delete(`/properties/${propertyId}`).expect(204);

  expect(await listIds(user, '/mortgages')).toEqual([]);
});

it('refuses a move to another property', async () => {
  const id = await createMortgage(user, propertyId);

  const {body} = await putMortgage(user, id, await createProperty(user), {
    updatedAt: '2027-01-02T00:00:00Z',
  });

  expect(body).toMatchObject({status: 400, errors: [{field: 'propertyId'}]});
});

it('stores 20 of 22 concurrent mortgages of one property', async () => {
  const responses = await Promise.all(
    Array.from({length: 22}, () => putMortgage(user, randomUUID(), propertyId)),
  );

  expect(responses.flatMap(({body}) => body.code ?? [])).toEqual([
    'mortgage_limit_reached',
    'mortgage_limit_reached',
  ]);
});
