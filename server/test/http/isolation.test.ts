import {randomUUID} from 'node:crypto';
import {afterAll, assert, describe, expect, it} from 'vitest';
import {ALL_ENDPOINTS} from '../../src/endpoints.js';
import {buildMortgageInput, buildPropertyInput} from '../support/builders.js';
import {createMortgage, createProperty} from '../support/records.js';
import {createTestApi, type TestUser} from '../support/testApi.js';

const api = await createTestApi();
afterAll(api.close);

const owner = await api.createUser();
const propertyId = await createProperty(owner, {addressLine: '9 Private Lane'});
const mortgageId = await createMortgage(owner, propertyId);
const receipt = {platform: 'android', storeToken: `fake:pro:${randomUUID()}`};
await owner.request.post('/subscription/verify').send(receipt).expect(200);
await api.runJobs();

const updatedAt = '2027-01-09T00:00:00.000Z';
const profile = {taxBand: 'basic', otherIncome: 1, companyPlanned: true, isScottishTaxpayer: true};

interface IsolationCase {
  operationId: string;
  id?: string;
  body?: object;
  status: number;
}

/** Another user's requests, which name the owner's records wherever a route takes an id. */
const CASES: IsolationCase[] = [
  {operationId: 'getProfile', status: 200},
  {operationId: 'putProfile', body: {...profile, id: owner.userId, updatedAt}, status: 200},
  {operationId: 'deleteAccount', status: 204},
  {operationId: 'listProperties', status: 200},
  {operationId: 'putProperty', id: propertyId, body: buildPropertyInput({updatedAt}), status: 404},
  // A stale write returns the stored record, so it is a read too.
  {operationId: 'putProperty', id: propertyId, body: buildPropertyInput(), status: 404},
  {
    operationId: 'putProperty',
    id: randomUUID(),
    body: {...buildPropertyInput(), userId: owner.userId},
    status: 200,
  },
  {operationId: 'deleteProperty', id: propertyId, status: 404},
  {operationId: 'listMortgages', status: 200},
  {
    operationId: 'putMortgage',
    id: mortgageId,
    body: buildMortgageInput(propertyId, {updatedAt}),
    status: 404,
  },
  {operationId: 'putMortgage', id: mortgageId, body: buildMortgageInput(randomUUID()), status: 404},
  {operationId: 'putMortgage', id: randomUUID(), body: buildMortgageInput(propertyId), status: 404},
  {operationId: 'deleteMortgage', id: mortgageId, status: 404},
  {operationId: 'getSubscription', status: 200},
  {operationId: 'verifySubscription', body: receipt, status: 403},
  {operationId: 'listValuations', status: 200},
  {operationId: 'refreshValuation', id: propertyId, status: 404},
  {operationId: 'listComparables', id: propertyId, status: 404},
  {operationId: 'listPriceIndexSeries', status: 200},
  {operationId: 'listRateTables', status: 200},
  {operationId: 'listStockSeries', status: 200},
];

const AUTHENTICATED_ENDPOINTS = ALL_ENDPOINTS.filter(({access}) => access === 'authenticated');

function send(request: TestUser['request'], {operationId, id = '', body}: IsolationCase) {
  const endpoint = ALL_ENDPOINTS.find(candidate => candidate.operationId === operationId);
  assert(endpoint, `Endpoint not found: operationId=${operationId}`);
  return request[endpoint.method](endpoint.path.replace(':id', id)).send(body);
}

function readOwnerData(): Promise<string[]> {
  const paths = ['/me', '/properties', '/mortgages', '/subscription', '/valuations'];
  return Promise.all(paths.map(async path => (await owner.request.get(path).expect(200)).text));
}

it('has a case for every authenticated route', () => {
  expect(new Set(CASES.map(({operationId}) => operationId))).toEqual(
    new Set(AUTHENTICATED_ENDPOINTS.map(({operationId}) => operationId)),
  );
});

describe.each(CASES)('$operationId (case %#)', isolationCase => {
  it("neither returns nor changes another user's data", async () => {
    const dataBefore = await readOwnerData();
    const {request} = await api.createUser();

    const response = await send(request, isolationCase).expect(isolationCase.status);

    const ownerValues = response.ok ? [owner.userId, propertyId, mortgageId, 'E12000002'] : [];
    for (const value of [...ownerValues, 'Private Lane', 'Paragon', receipt.storeToken]) {
      expect(response.text).not.toContain(value);
    }
    expect(await readOwnerData()).toEqual(dataBefore);
  });

  it('refuses a request without an access token', async () => {
    const {body} = await send(api.request, isolationCase);

    expect(body).toMatchObject({status: 401, code: 'unauthorized'});
  });

  it('refuses the access token of a deleted user', async () => {
    const {request} = await api.createUser();
    await request.delete('/me').expect(204);

    const {body} = await send(request, isolationCase);

    expect(body).toMatchObject({status: 401, code: 'account_deleted'});
  });
});
