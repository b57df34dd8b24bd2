import supertest from 'supertest';
import {afterAll, beforeEach, describe, expect, it} from 'vitest';
import {createApp} from '../../src/app.js';
import {getClientKey, PRODUCTION_RATE_LIMITS} from '../../src/auth/rateLimiter.js';
import {createEmail, logIn, PASSWORD, signUp} from '../support/accounts.js';
import {createTestApi} from '../support/testApi.js';

const PER_ADDRESS = {maxRequestCount: 2, windowSeconds: 900};
const api = await createTestApi({
  rateLimits: {
    ...PRODUCTION_RATE_LIMITS,
    perClient: {maxRequestCount: 6, windowSeconds: 900},
    loginPerAddress: PER_ADDRESS,
    resetRequestPerAddress: PER_ADDRESS,
    resetConfirmPerAddress: PER_ADDRESS,
  },
});
afterAll(api.close);
beforeEach(async () => {
  await api.database.deleteFrom('rateLimits').execute();
});

async function collectStatuses(
  requestCount: number,
  send: (index: number) => supertest.Test,
): Promise<number[]> {
  const statuses = [];
  for (let index = 0; index < requestCount; index++) {
    statuses.push((await send(index)).status);
  }
  return statuses;
}

describe('the limit per address', () => {
  it.each([
    ['/auth/login', 401],
    ['/auth/password-reset/request', 202],
    ['/auth/password-reset/confirm', 400],
  ])('refuses the third request to %s, for an unknown address too', async (path, status) => {
    const body = {email: createEmail(), password: PASSWORD, code: '00000000'};

    const statuses = await collectStatuses(3, () => api.request.post(path).send(body));

    expect(statuses).toEqual([status, status, 429]);
  });

  it('refuses the correct password past the limit, with Retry-After', async () => {
    const {email} = await signUp(api);
    await collectStatuses(2, () => logIn(api, email.toUpperCase(), 'wrong password'));

    await logIn(api, email).expect(429).expect('Retry-After', /^\d+$/);
  });

  it('starts again after a successful login', async () => {
    const {email} = await signUp(api);

    expect(await collectStatuses(3, () => logIn(api, email))).toEqual([200, 200, 200]);
  });

  it('is shared between replicas', async () => {
    const email = createEmail();
    await collectStatuses(2, () => logIn(api, email));

    const otherReplica = supertest(createApp(api.dependencies));

    await otherReplica.post('/auth/login').send({email, password: PASSWORD}).expect(429);
  });

  it('stores neither the address nor the client IP', async () => {
    await logIn(api, 'landlord@quoin.test');

    const rows = await api.database.selectFrom('rateLimits').select('key').execute();

    expect(rows).toHaveLength(2);
    expect(JSON.stringify(rows)).not.toMatch(/landlord|127\.0/);
  });
});

describe('the limit per client', () => {
  function requestResetsFromSevenClients(trustedProxyCount: number): Promise<number[]> {
    const request = supertest(createApp({...api.dependencies, trustedProxyCount}));
    return collectStatuses(7, index =>
      request
        .post('/auth/password-reset/request')
        .set('X-Forwarded-For', `192.0.2.${index}`)
        .send({email: createEmail()}),
    );
  }

  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    expect(await requestResetsFromSevenClients(0)).toEqual([202, 202, 202, 202, 202, 202, 429]);
  });

  it('counts the clients behind a trusted proxy separately', async () => {
    expect(await requestResetsFromSevenClients(1)).toEqual([202, 202, 202, 202, 202, 202, 202]);
  });

  it.each([
    ['192.0.2.1', '192.0.2.1'],
    ['::ffff:192.0.2.1', '192.0.2.1'],
    ['2001:db8:0:1::a', '8193:3512:0:1'],
    ['2001:db8:0:1:ffff::b', '8193:3512:0:1'],
  ])('keys %s as %s', (clientIp, expectedKey) => {
    expect(getClientKey(clientIp)).toBe(expectedKey);
  });
});
