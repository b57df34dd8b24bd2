import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {afterAll, beforeEach, expect, it} from 'vitest';
import {enqueueJob} from '../../src/jobs/enqueueJob.js';
import {getProfile, PASSWORD, refreshSession, signUp} from '../support/accounts.js';
import {createMortgage, createProperty, listIds, putProperty} from '../support/records.js';
import {createTestApi, TEST_START_TIME} from '../support/testApi.js';

const api = await createTestApi();
afterAll(api.close);
beforeEach(() => api.setTime(TEST_START_TIME));

async function deleteAccount(accessToken: string): Promise<void> {
  await api.request.delete('/me').auth(accessToken, {type: 'bearer'}).expect(204);
}

/** Reads the catalogue, so that a table added later is covered too. */
async function findTablesContaining(values: string[]): Promise<string[]> {
  const tableNames = [];
  for (const {schema = 'public', name} of await api.database.introspection.getTables()) {
    const {rows} = await sql`
      select from ${sql.id(schema, name)} as record where record::text ~ ${values.join('|')}
    `.execute(api.database);
    if (rows.length > 0) {
      tableNames.push(name);
    }
  }
  return tableNames;
}

it('removes every row of the user', async () => {
  const user = await api.createUser();
  const propertyId = await createProperty(user, {addressLine: '7 Deleted Street'});
  await createMortgage(user, propertyId);
  await user.request.delete(`/mortgages/${randomUUID()}`).expect(204);
  await api.runJobs();
  const values = [user.userId, propertyId, 'Deleted Street'];
  expect(await findTablesContaining(values)).toContain('valuations');

  await deleteAccount(user.accessToken);

  expect(await findTablesContaining(values)).toEqual([]);
});

it('removes the credentials of the user', async () => {
  const {userId, email, accessToken} = await signUp(api);
  await api.request.post('/auth/password-reset/request').send({email}).expect(202);
  await api.runJobs();

  await deleteAccount(accessToken);

  expect(await findTablesContaining([userId, email])).toEqual([]);
});

it('completes pending jobs without an effect', async () => {
  const user = await api.createUser();
  const propertyId = await createProperty(user);

  await deleteAccount(user.accessToken);
  await api.runJobs();

  expect(await findTablesContaining([user.userId, propertyId])).toEqual([]);
});

it("removes the user's permanently failed jobs in the daily cleanup", async () => {
  const {userId, accessToken} = await api.createUser();
  await enqueueJob(
    api.database,
    'refreshSubscription',
    {userId, platform: 'invalid'},
    {maxAttempts: 1},
  );
  await api.runJobs();
  await deleteAccount(accessToken);

  await enqueueJob(api.database, 'deleteFailedJobs', {});
  await api.runJobs();

  expect(await findTablesContaining([userId])).toEqual([]);
});

it('works without a plan', async () => {
  const {request} = await api.createUser('none');

  await request.delete('/me').expect(204);
});

it("keeps other users' records", async () => {
  const otherUser = await api.createUser();
  const propertyId = await createProperty(otherUser);

  await deleteAccount((await api.createUser()).accessToken);

  expect(await listIds(otherUser, '/properties')).toEqual([propertyId]);
});

it('answers an expired access token with account_deleted', async () => {
  const {accessToken} = await signUp(api);
  await deleteAccount(accessToken);
  api.setTime('2027-03-01T00:00:00Z');

  const {body} = await getProfile(api, accessToken);

  expect(body).toMatchObject({status: 401, code: 'account_deleted'});
});

it('refuses the refresh token', async () => {
  const {accessToken, refreshToken} = await signUp(api);

  await deleteAccount(accessToken);

  await refreshSession(api, refreshToken).expect(401);
});

it('frees the address for a new account', async () => {
  const {email, accessToken} = await signUp(api);

  await deleteAccount(accessToken);

  await api.request.post('/auth/signup').send({email, password: PASSWORD}).expect(201);
});

it('leaves no record of writes that race with the deletion', async () => {
  const user = await api.createUser();
  const writes = Array.from({length: 8}, () => putProperty(user, randomUUID()));

  const [responses] = await Promise.all([Promise.all(writes), deleteAccount(user.accessToken)]);

  expect(responses.filter(({status}) => status !== 200 && status !== 401)).toEqual([]);
  expect(await findTablesContaining([user.userId])).toEqual([]);
});
