import {randomUUID} from 'node:crypto';
import pRetry from 'p-retry';
import supertest from 'supertest';
import {expect, it, onTestFailed, onTestFinished} from 'vitest';
import {systemClock} from '../../src/clock.js';
import type {Property} from '../../src/properties/endpoints.js';
import type {MarketValuation} from '../../src/valuations/endpoints.js';
import {buildPropertyInput} from '../support/builders.js';
import {createProperty} from '../support/records.js';
import {spawnServer, waitForUrl} from '../support/serverProcess.js';
import {terminateConnections} from '../support/terminateConnections.js';
import {createTestApi, type TestUser} from '../support/testApi.js';
import {waitUntil} from '../support/waitUntil.js';

const CLIENT_COUNT = 6;
const ROUND_COUNT = 20;
const FIRST_EDIT_TIME = Date.parse('2020-01-01');

/** Starts two processes on one database. The first holds the lock of a stalled job. */
async function startCluster() {
  const api = await createTestApi({clock: systemClock});
  onTestFinished(api.close);
  const {databaseUrl} = api;
  const user = await api.createUser('pro');
  const first = spawnServer('test/faults/replica.ts', {
    DATABASE_URL: databaseUrl,
    STALL_SALES: '1',
  });
  const sharedId = await createProperty(user, {updatedAt: new Date(FIRST_EDIT_TIME).toISOString()});
  await waitUntil(() => expect(first.getOutput()).toContain('Stalled'));
  const second = spawnServer('test/faults/replica.ts', {DATABASE_URL: databaseUrl});
  onTestFailed(() => console.error(`Output of the second replica: ${second.getOutput()}`));
  const urls = await Promise.all([waitForUrl(first), waitForUrl(second)]);
  return {api, user, sharedId, first, urls};
}

/** Acts as the app does: retries a 503 or a lost response, here on alternating replicas. */
function createClient(urls: [string, string], user: TestUser) {
  let requestCount = 0;
  function send(createRequest: (agent: supertest.Agent) => supertest.Test) {
    const requestNumber = requestCount++;
    return pRetry(
      attemptNumber =>
        createRequest(supertest((requestNumber + attemptNumber) % 2 === 0 ? urls[0] : urls[1]))
          .auth(user.accessToken, {type: 'bearer'})
          .timeout(10_000)
          .expect(({status}) => expect(status).not.toBe(503)),
      {retries: 50, minTimeout: 10, maxTimeout: 100},
    );
  }
  return {
    put: (id: string, editNumber: number) =>
      send(agent =>
        agent.put(`/properties/${id}`).send(
          buildPropertyInput({
            monthlyRent: editNumber,
            updatedAt: new Date(FIRST_EDIT_TIME + editNumber).toISOString(),
          }),
        ),
      ),
    list: async <Item>(path: string): Promise<Item[]> =>
      (await send(agent => agent.get(path))).body,
  };
}

it('loses no write, exceeds no limit and resumes jobs after a kill and lost connections', async () => {
  const {api, user, sharedId, first, urls} = await startCluster();
  const proClient = createClient(urls, user);
  const limitedClient = createClient(urls, await api.createUser('standard'));
  const acknowledgedIds: Record<'pro' | 'limited', string[]> = {pro: [sharedId], limited: []};

  async function injectFault(round: number): Promise<void> {
    if (round === 3) {
      first.child.kill('SIGKILL');
    } else if (round % 4 === 0) {
      expect(await terminateConnections(api.databaseUrl)).toBeGreaterThan(0);
    }
  }

  async function runClient(clientIndex: number): Promise<void> {
    for (let round = 1; round <= ROUND_COUNT; round++) {
      const editNumber = (round - 1) * CLIENT_COUNT + clientIndex + 1;
      const [proId, limitedId] = [randomUUID(), randomUUID()];
      const [edit, proCreate, limitedCreate] = await Promise.all([
        proClient.put(sharedId, editNumber),
        proClient.put(proId, editNumber),
        limitedClient.put(limitedId, editNumber),
        clientIndex === 0 && injectFault(round),
      ]);
      expect([edit.status, proCreate.status]).toEqual([200, 200]);
      expect([200, 403]).toContain(limitedCreate.status);
      acknowledgedIds.pro.push(proId);
      if (limitedCreate.ok) {
        acknowledgedIds.limited.push(limitedId);
      }
    }
  }
  await Promise.all(Array.from({length: CLIENT_COUNT}, (_, index) => runClient(index)));

  const proProperties = await proClient.list<Property>('/properties');
  const limitedProperties = await limitedClient.list<Property>('/properties');
  expect(proProperties.map(({id}) => id).sort()).toEqual(acknowledgedIds.pro.sort());
  expect(proProperties[0]).toMatchObject({id: sharedId, monthlyRent: 120});
  expect(limitedProperties.map(({id}) => id).sort()).toEqual(acknowledgedIds.limited.sort());
  expect(limitedProperties).toHaveLength(5);
  await waitUntil(async () => {
    const valuations = await proClient.list<MarketValuation>('/valuations');
    expect(new Set(valuations.map(({registry}) => registry.status))).toEqual(
      new Set(['available']),
    );
  });
}, 180_000);
