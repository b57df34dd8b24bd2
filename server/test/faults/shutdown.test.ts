import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import supertest from 'supertest';
import {afterAll, expect, it} from 'vitest';
import {systemClock} from '../../src/clock.js';
import {lockUser} from '../../src/profile/lockUser.js';
import {spawnServer, waitForUrl} from '../support/serverProcess.js';
import {createTestApi} from '../support/testApi.js';
import {waitUntil} from '../support/waitUntil.js';

const api = await createTestApi({clock: systemClock});
afterAll(api.close);

async function countBlockedQueries(): Promise<number> {
  const {rows} = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(api.database);
  return rows.length;
}

it('finishes a request in progress after SIGTERM, then exits with 0', async () => {
  const {userId, accessToken} = await api.createUser();
  const server = spawnServer('test/faults/replica.ts', {DATABASE_URL: api.databaseUrl});
  const request = supertest(await waitForUrl(server));
  const transaction = await api.database.startTransaction().execute();
  await lockUser(transaction, userId);
  const response = request
    .delete(`/properties/${randomUUID()}`)
    .auth(accessToken, {type: 'bearer'})
    .then();
  await waitUntil(async () => expect(await countBlockedQueries()).toBe(1));

  server.child.kill('SIGTERM');
  await waitUntil(() => expect(request.get('/health')).rejects.toThrow());
  await transaction.commit().execute();

  expect((await response).status).toBe(204);
  expect(await server.exited).toBe(0);
});
