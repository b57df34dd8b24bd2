import supertest from 'supertest';
import {expect, it} from 'vitest';
import {seedTestLogins} from '../../dev/seed/seedTestLogins.js';
import {spawnServer, waitForUrl} from '../support/serverProcess.js';
import {createTestApi} from '../support/testApi.js';
import {generateDatabaseUrl} from '../support/testDatabase.js';

it('creates a missing database and seeds the Pro login', async () => {
  const server = spawnServer('dev/main.ts', {
    DATABASE_URL: generateDatabaseUrl(),
    PORT: '0',
    MARKET_DATA_SOURCE: '',
    MARKET_DATA_DIRECTORY: '',
  });
  const request = supertest(await waitForUrl(server));

  const {body: session} = await request
    .post('/auth/login')
    .send({email: 'pro@quoin.test', password: 'quoin-demo-2027'});
  const {body: properties} = await request
    .get('/properties')
    .auth(session.accessToken, {type: 'bearer'});

  expect(properties).toHaveLength(7);
});

it('says in one line what to set when DATABASE_URL is empty', async () => {
  const server = spawnServer('dev/main.ts', {DATABASE_URL: ''});

  expect(await server.exited).toBe(1);
  expect(server.getOutput()).toMatch(/^Set DATABASE_URL.*\n$/);
});

it('adds no record when it seeds again', async ({onTestFinished}) => {
  const api = await createTestApi();
  onTestFinished(api.close);

  await seedTestLogins(api.dependencies);
  await seedTestLogins(api.dependencies);

  expect(await api.database.selectFrom('properties').select('id').execute()).toHaveLength(12);
});
