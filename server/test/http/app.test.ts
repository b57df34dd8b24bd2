import {randomUUID} from 'node:crypto';
import {afterAll, describe, expect, it, onTestFinished} from 'vitest';
import {dropDatabase} from '../../dev/databaseServer.js';
import {ALL_ENDPOINTS} from '../../src/endpoints.js';
import {createLogger} from '../../src/logger.js';
import {createRoutes} from '../../src/routes.js';
import {createMortgage, createProperty, putProperty} from '../support/records.js';
import {createTestApi} from '../support/testApi.js';
import {waitUntil} from '../support/waitUntil.js';

const logLines: string[] = [];
const api = await createTestApi({
  logger: createLogger('info', {write: line => logLines.push(line)}),
  identityTokenVerifier: {
    verifyIdentityToken: () =>
      Promise.reject(
        Object.assign(new Error('Internal text'), {detail: 'Key (email)=(a@quoin.test)'}),
      ),
  },
});
afterAll(api.close);

it('has one route for each endpoint', () => {
  const endpoints = createRoutes(api.dependencies).map(({endpoint}) => endpoint);

  expect(new Set(endpoints)).toEqual(new Set(ALL_ENDPOINTS));
});

it.each(ALL_ENDPOINTS.filter(({method}) => method === 'get'))(
  'answers GET $path as its schema declares',
  async ({path, response}) => {
    const user = await api.createUser();
    const propertyId = await createProperty(user);
    await createMortgage(user, propertyId);
    await api.runJobs();

    const {body} = await user.request.get(path.replace(':id', propertyId)).expect(200);

    expect(response?.parse(body)).toEqual(body);
  },
);

it('answers an unknown route with problem details', async () => {
  await api.request
    .get('/unknown')
    .expect('Content-Type', /^application\/problem\+json/)
    .expect(404, {
      title: 'Not Found',
      status: 404,
      code: 'not_found',
      detail: 'No route matches the method and path',
    });
});

it('sets security headers and forbids caching', async () => {
  const {request} = await api.createUser();

  const {headers} = await request.get('/me');

  expect(headers).toMatchObject({
    'strict-transport-security': 'max-age=31536000; includeSubDomains',
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
  expect(headers).not.toHaveProperty('x-powered-by');
});

it('compresses a long list', async () => {
  const user = await api.createUser();
  await Promise.all(Array.from({length: 25}, () => createProperty(user)));

  const {body} = await user.request.get('/properties').expect('Content-Encoding', 'gzip');

  expect(body).toHaveLength(25);
});

it('logs the route pattern, without the id, token or body', async () => {
  const user = await api.createUser();
  const id = randomUUID();
  logLines.length = 0;

  await putProperty(user, id, {addressLine: '9 Private Lane'}).expect(200);

  await waitUntil(() =>
    expect(logLines.join()).toContain('"route":"/properties/:id","status":200'),
  );
  for (const value of [id, user.userId, user.accessToken, 'Private Lane', '127.0.0.1']) {
    expect(logLines.join()).not.toContain(value);
  }
});

describe('an unexpected error', () => {
  function triggerError() {
    return api.request.post('/auth/platform').send({provider: 'apple', identityToken: 'token'});
  }

  it('gives a 500 without its message', async () => {
    const {text} = await triggerError().expect(500);

    expect(text).not.toContain('Internal text');
  });

  it('is logged without its data fields', async () => {
    await triggerError();

    expect(logLines.join()).toContain('Internal text');
    expect(logLines.join()).not.toContain('a@quoin.test');
  });
});

it('answers the health check with 503 without a database', async () => {
  const {request, databaseUrl, close} = await createTestApi();
  onTestFinished(close);
  await request.get('/health').expect(200, {status: 'ok'});

  await dropDatabase(databaseUrl);

  await request.get('/health').expect(503);
});
