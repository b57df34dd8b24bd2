import {randomUUID} from 'node:crypto';
import {UnsecuredJWT} from 'jose';
import {afterAll, beforeEach, describe, expect, it} from 'vitest';
import {createAccessTokens} from '../../src/auth/accessTokens.js';
import {enqueueJob} from '../../src/jobs/enqueueJob.js';
import {getProfile, logIn, refreshSession, signUp} from '../support/accounts.js';
import {createTestApi, TEST_START_TIME} from '../support/testApi.js';

const api = await createTestApi();
afterAll(api.close);
beforeEach(() => api.setTime(TEST_START_TIME));

async function rotate(refreshToken: string): Promise<string> {
  const {body} = await refreshSession(api, refreshToken).expect(200);
  return body.refreshToken;
}

describe('an access token', () => {
  it.each([
    ['2027-01-10T12:14:59Z', 200],
    ['2027-01-10T12:15:00Z', 401],
  ])('issued at 12:00 and used at %s gets %i', async (time, expectedStatus) => {
    const {accessToken} = await signUp(api);
    api.setTime(time);

    await getProfile(api, accessToken).expect(expectedStatus);
  });

  it('is refused if another secret signed it', async () => {
    const {userId} = await signUp(api);
    const accessToken = createAccessTokens('x'.repeat(32), api.dependencies.clock).sign(userId);

    const {body} = await getProfile(api, accessToken);

    expect(body).toMatchObject({status: 401, code: 'unauthorized'});
  });

  it('is refused without a signature', async () => {
    const {userId} = await signUp(api);
    const accessToken = new UnsecuredJWT().setSubject(userId).setExpirationTime(4e9).encode();

    await getProfile(api, accessToken).expect(401);
  });
});

describe('POST /auth/refresh', () => {
  it('replaces an expired access token', async () => {
    const {refreshToken} = await signUp(api);
    api.setTime('2027-01-11T12:00:00Z');

    const {body} = await refreshSession(api, refreshToken);

    await getProfile(api, body.accessToken).expect(200);
  });

  it('rotates the refresh token', async () => {
    const {refreshToken} = await signUp(api);

    expect(await rotate(refreshToken)).not.toBe(refreshToken);
  });

  it('returns the same successor to a retry after a lost response', async () => {
    const {refreshToken} = await signUp(api);
    const successor = await rotate(refreshToken);

    expect(await rotate(refreshToken)).toBe(successor);
  });

  it('returns the same successor to five concurrent requests', async () => {
    const {refreshToken} = await signUp(api);

    const successors = await Promise.all(Array.from({length: 5}, () => rotate(refreshToken)));

    expect(new Set(successors).size).toBe(1);
  });

  it('revokes the family when a token is reused after its successor', async () => {
    const {refreshToken} = await signUp(api);
    const newestToken = await rotate(await rotate(refreshToken));

    await refreshSession(api, refreshToken).expect(401);

    await refreshSession(api, newestToken).expect(401);
  });

  it('refuses a token that has been idle for over 180 days', async () => {
    const {refreshToken} = await signUp(api);
    api.setTime('2027-07-10T12:00:00Z');

    await refreshSession(api, refreshToken).expect(401);
  });

  it('extends the lifetime at each rotation', async () => {
    const {refreshToken} = await signUp(api);
    api.setTime('2027-06-01T12:00:00Z');
    const successor = await rotate(refreshToken);
    api.setTime('2027-10-01T12:00:00Z');

    await refreshSession(api, successor).expect(200);
  });

  it.each(['text', `${randomUUID()}.secret`])('refuses an unknown token (case %#)', async token => {
    const {body} = await refreshSession(api, token);

    expect(body).toMatchObject({status: 401, code: 'invalid_refresh_token'});
  });

  it('does not store the secret of a token', async () => {
    const {refreshToken} = await signUp(api);

    const families = await api.database.selectFrom('refreshTokenFamilies').selectAll().execute();

    expect(JSON.stringify(families)).not.toContain(refreshToken.split('.')[1]);
  });
});

describe('POST /auth/logout', () => {
  it('revokes the refresh token', async () => {
    const {refreshToken} = await signUp(api);

    await api.request.post('/auth/logout').send({refreshToken}).expect(204);

    await refreshSession(api, refreshToken).expect(401);
  });

  it('keeps the sessions of other devices', async () => {
    const {email, refreshToken} = await signUp(api);
    const {body: otherSession} = await logIn(api, email);

    await api.request.post('/auth/logout').send({refreshToken}).expect(204);

    await refreshSession(api, otherSession.refreshToken).expect(200);
  });
});

it('deletes only expired families in the daily job', async () => {
  await signUp(api);
  api.setTime('2029-01-01T00:00:00Z');
  const {userId} = await signUp(api);

  await enqueueJob(api.database, 'deleteExpiredTokens', {});
  await api.runJobs();

  const families = await api.database.selectFrom('refreshTokenFamilies').select('userId').execute();
  expect(families).toEqual([{userId}]);
});
