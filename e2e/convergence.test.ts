import {expect, test} from '@playwright/test';
import axios from 'axios';
import fc from 'fast-check';
import {getPropertyLimit} from '../src/domain/plans';
import type {MarketValuation, Mortgage, Property} from '../src/domain/types';
import {buildId, buildMortgage, buildProperty} from '../test/builders';
import {createDeviceServices, Device} from '../test/device';
import {TEST_EMAIL, TEST_PASSWORD} from '../test/server/testServer';
import {runWithCluster, type Cluster} from './support/cluster';

const SEED = 20_270_110;
const PROPERTY_LIMIT = getPropertyLimit('standard');
const ROUND_COUNT = 16;
const DELETION_INTERVAL = 4;
const POSTCODES = ['LS6 1AB', 'M20 2AA', 'NG7 2QH', 'BS5 6AA'];
const FAULT_BY_ROUND: Record<number, 'killFirstProcess' | 'terminateConnections'> = {
  3: 'terminateConnections',
  6: 'killFirstProcess',
  8: 'terminateConnections',
  12: 'terminateConnections',
};
/** The jobs of a dead process resume within seconds. The rest is margin for a slow machine. */
const CONVERGENCE_TIMEOUT_MS = 90_000;

/** Both clients edit every property. Each deletes only its own, and edits only its own mortgages. */
interface Client {
  device: Device;
  firstId: number;
  /** The latest values that the user entered, without those of the properties that they deleted. */
  mortgages: Mortgage[];
}

interface ServerRecords {
  properties: Property[];
  mortgages: Mortgage[];
  marketValuations: MarketValuation[];
}

async function signInClients({httpAdapter}: Cluster): Promise<[Client, Client]> {
  const server = {createHttpAdapter: () => httpAdapter, getCurrentTime: () => new Date()};
  const first = new Device(createDeviceServices(server));
  const second = new Device(createDeviceServices(server));
  await first.session.actions.signUp(TEST_EMAIL, TEST_PASSWORD);
  await first.actions.verifyReceipt({platform: 'ios', storeToken: 'fake:standard:1'});
  await second.session.actions.signIn(TEST_EMAIL, TEST_PASSWORD);
  return [
    {device: first, firstId: 1000, mortgages: []},
    {device: second, firstId: 2000, mortgages: []},
  ];
}

async function runRound(client: Client, round: number): Promise<void> {
  const {device, mortgages} = client;
  // Unique to the client and the round, so that an amount identifies its edit.
  const editNumber = client.firstId + round;
  const pickItem = <Item>(items: Item[]): Item[] =>
    fc.sample(fc.noBias(fc.constantFrom(...items)), {seed: SEED + editNumber, numRuns: 1});

  const propertyId = buildId(editNumber);
  const newMortgage = buildMortgage({id: buildId(editNumber + 500), propertyId});
  await device.actions.importRecords({
    properties: pickItem(POSTCODES).map(postcode => buildProperty({id: propertyId, postcode})),
    mortgages: [newMortgage],
  });
  mortgages.push(newMortgage);

  for (const property of pickItem(device.state.properties.slice(0, PROPERTY_LIMIT))) {
    await device.actions.saveProperty(property.id, {...property, monthlyRent: editNumber});
  }
  for (const mortgage of pickItem(mortgages.slice(0, PROPERTY_LIMIT))) {
    mortgage.balance = editNumber;
    await device.actions.saveMortgage(mortgage.id, mortgage);
  }
  if (round % DELETION_INTERVAL === 0) {
    for (const mortgage of mortgages.splice(0, 1)) {
      await device.actions.deleteProperty(mortgage.propertyId);
    }
  }
  await device.actions.synchronise();
}

/** Injects the round's fault after its first response, while other requests are in flight. */
async function injectFault(cluster: Cluster, round: number): Promise<void> {
  const faultName = FAULT_BY_ROUND[round];
  if (faultName) {
    await cluster.waitForResponse();
    await cluster[faultName]();
  }
}

async function fetchServerRecords(cluster: Cluster, {device}: Client): Promise<ServerRecords> {
  const tokens = await device.services.tokenStorage.readTokens();
  const api = axios.create({
    adapter: cluster.httpAdapter,
    headers: {Authorization: `Bearer ${tokens?.accessToken}`},
  });
  return {
    properties: (await api.get('/properties')).data,
    mortgages: (await api.get('/mortgages')).data,
    marketValuations: (await api.get('/valuations')).data,
  };
}

function listResponseBodies<Body>({responses}: Cluster, method: string, url: RegExp): Body[] {
  return responses
    .filter(
      ({config, status}) => config.method === method && status === 200 && url.test(`${config.url}`),
    )
    .map(({data}) => JSON.parse(data));
}

function expectClientEqualsServer({device: {state}}: Client, records: ServerRecords): void {
  const refusedIds = state.unsyncedChanges
    .filter(({refusalCode}) => refusalCode === 'plan_limit_reached')
    .map(({recordId}) => recordId);
  expect(state.unsyncedChanges).toHaveLength(refusedIds.length);
  expect(state.properties.filter(({id}) => !refusedIds.includes(id))).toEqual(records.properties);
  expect(state.mortgages.filter(({id}) => !refusedIds.includes(id))).toEqual(records.mortgages);
  expect(new Set(state.marketValuations)).toEqual(new Set(records.marketValuations));
}

function expectValuationsComplete({properties, marketValuations}: ServerRecords): void {
  expect(marketValuations.map(({registry}) => registry.status)).toEqual(
    properties.map(() => 'available'),
  );
  expect(marketValuations.map(({epc}) => epc.status)).not.toContain('pending');
}

function expectNoWriteLost(cluster: Cluster, clients: Client[], records: ServerRecords): void {
  const enteredMortgages = clients.flatMap(({mortgages}) => mortgages);
  // A later entry replaces an earlier one, which leaves each property's latest acknowledgement.
  const rentById = new Map(
    listResponseBodies<Property>(cluster, 'put', /^\/properties\//)
      .filter(({id}) => enteredMortgages.some(({propertyId}) => propertyId === id))
      .sort((left, right) => Date.parse(left.updatedAt) - Date.parse(right.updatedAt))
      .map(({id, monthlyRent}) => [id, monthlyRent]),
  );
  expect(new Map(records.properties.map(({id, monthlyRent}) => [id, monthlyRent]))).toEqual(
    rentById,
  );
  expect(records.mortgages).toMatchObject(
    enteredMortgages
      .filter(({propertyId}) => rentById.has(propertyId))
      .map(({id, balance}) => ({id, balance})),
  );
}

function expectPlanLimitEnforced(cluster: Cluster): void {
  const propertyLists = listResponseBodies<Property[]>(cluster, 'get', /^\/properties$/);
  expect(Math.max(...propertyLists.map(({length}) => length))).toBe(PROPERTY_LIMIT);
}

test('two clients converge after a killed server process and lost database connections', () =>
  runWithCluster(async cluster => {
    const clients = await signInClients(cluster);
    try {
      for (let round = 1; round <= ROUND_COUNT; round += 1) {
        await Promise.all([
          injectFault(cluster, round),
          ...clients.map(client => runRound(client, round)),
        ]);
      }

      await expect(async () => {
        await Promise.all(clients.map(({device}) => device.actions.synchronise()));
        const records = await fetchServerRecords(cluster, clients[0]);
        clients.forEach(client => expectClientEqualsServer(client, records));
        expectValuationsComplete(records);
        expectNoWriteLost(cluster, clients, records);
      }).toPass({timeout: CONVERGENCE_TIMEOUT_MS});
      expectPlanLimitEnforced(cluster);
    } finally {
      await Promise.all(clients.map(({device}) => device.session.close()));
    }
  }));
