import {afterAll, expect, it} from 'vitest';
import {createTestApi, TEST_START_TIME} from '../support/testApi.js';

const PROFILE_INPUT = {
  taxBand: 'higher',
  otherIncome: 62_000.5,
  companyPlanned: true,
  isScottishTaxpayer: true,
  updatedAt: '2027-01-05T00:00:00.000Z',
};

const api = await createTestApi();
afterAll(api.close);

it('starts with the automatic band and no income', async () => {
  const {request, userId, email} = await api.createUser();

  await request.get('/me').expect(200, {
    id: userId,
    email,
    taxBand: 'auto',
    otherIncome: null,
    companyPlanned: false,
    isScottishTaxpayer: false,
    createdAt: TEST_START_TIME,
    updatedAt: '1970-01-01T00:00:00.000Z',
  });
});

it('stores an edit, even without a plan', async () => {
  const {request} = await api.createUser('none');

  await request.put('/me').send(PROFILE_INPUT).expect(200);

  expect((await request.get('/me')).body).toMatchObject(PROFILE_INPUT);
});

it('returns the stored profile to a stale write', async () => {
  const {request} = await api.createUser();
  await request.put('/me').send(PROFILE_INPUT).expect(200);

  const {body} = await request
    .put('/me')
    .send({...PROFILE_INPUT, otherIncome: 1, updatedAt: '2027-01-04T00:00:00.000Z'});

  expect(body).toMatchObject(PROFILE_INPUT);
});

it('clamps a future updatedAt', async () => {
  const {request} = await api.createUser();

  const {body} = await request
    .put('/me')
    .send({...PROFILE_INPUT, updatedAt: '2030-01-01T00:00:00Z'});

  expect(body.updatedAt).toBe(TEST_START_TIME);
});

it('ignores fields that the server owns', async () => {
  const {request, email} = await api.createUser();

  const {body} = await request.put('/me').send({...PROFILE_INPUT, email: 'other@quoin.test'});

  expect(body.email).toBe(email);
});
