import {generateKeyPairSync} from 'node:crypto';
import {jwtVerify, SignJWT, type JWTPayload} from 'jose';
import {describe, expect, it} from 'vitest';
import {createAppStoreVerifier} from '../../src/subscription/stores/appStoreVerifier.js';
import {startMockStoreServer, type MockResponse} from './mockStoreServer.js';

const NOW = new Date('2027-01-10T12:00:00Z');
const ORIGINAL_TRANSACTION_ID = '2000000123456789';
const NOT_FOUND: MockResponse = {status: 404, body: {errorCode: 4040010}};
const UNAUTHORIZED: MockResponse = {status: 401, body: 'Unauthenticated'};
const {privateKey, publicKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});

function signPayload(payload: JWTPayload) {
  return new SignJWT(payload).setProtectedHeader({alg: 'ES256'}).sign(privateKey);
}

async function buildStatusResponse({
  status = 1,
  bundleId = 'uk.quoin.app',
  transaction = {},
  renewal = {},
} = {}): Promise<MockResponse> {
  const lastTransaction = {
    status,
    originalTransactionId: ORIGINAL_TRANSACTION_ID,
    signedTransactionInfo: await signPayload({
      productId: 'uk.quoin.app.standard.monthly',
      expiresDate: Date.parse('2027-02-04T09:00:00Z'),
      ...transaction,
    }),
    signedRenewalInfo: await signPayload({autoRenewStatus: 1, ...renewal}),
  };
  return {status: 200, body: {bundleId, data: [{lastTransactions: [lastTransaction]}]}};
}

async function startAppStore(
  productionResponse: MockResponse,
  sandboxResponse: MockResponse = NOT_FOUND,
  timeoutMs = 30_000,
) {
  const production = await startMockStoreServer(productionResponse);
  const sandbox = await startMockStoreServer(sandboxResponse);
  const verifier = createAppStoreVerifier({
    issuerId: 'issuer-id',
    keyId: 'key-id',
    privateKey,
    productionUrl: production.url,
    sandboxUrl: sandbox.url,
    timeoutMs,
  });
  const verifyToken = (storeToken = ORIGINAL_TRANSACTION_ID) =>
    verifier.verifyReceipt({platform: 'ios', storeToken}, NOW);
  return {production, sandbox, verifyToken};
}

describe('App Store request', () => {
  it('queries the subscription statuses of the transaction id', async () => {
    const {production, verifyToken} = await startAppStore(await buildStatusResponse());

    await verifyToken();

    expect(production.requests).toMatchObject([
      {path: '/inApps/v1/subscriptions/2000000123456789'},
    ]);
  });

  it('sends a bearer token signed with the App Store Connect key', async () => {
    const {production, verifyToken} = await startAppStore(await buildStatusResponse());

    await verifyToken();

    const token = production.requests[0]?.headers.authorization?.replace('Bearer ', '') ?? '';
    expect(await jwtVerify(token, publicKey, {currentDate: NOW})).toMatchObject({
      protectedHeader: {alg: 'ES256', kid: 'key-id', typ: 'JWT'},
      payload: {
        iss: 'issuer-id',
        aud: 'appstoreconnect-v1',
        bid: 'uk.quoin.app',
        iat: 1799582400,
        exp: 1799582700,
      },
    });
  });

  it('refuses a token that is not a transaction id without a request', async () => {
    const {production, verifyToken} = await startAppStore(await buildStatusResponse());

    expect(await verifyToken('../history/1')).toBeNull();
    expect(production.requests).toEqual([]);
  });
});

describe('App Store subscription', () => {
  it('takes the tier from the product and the expiry from the transaction', async () => {
    const {verifyToken} = await startAppStore(await buildStatusResponse());

    expect(await verifyToken()).toEqual({
      tier: 'standard',
      status: 'active',
      expiresAt: new Date('2027-02-04T09:00:00Z'),
      replacedStoreToken: null,
    });
  });

  it('is cancelled when automatic renewal is off', async () => {
    const response = await buildStatusResponse({renewal: {autoRenewStatus: 0}});
    const {verifyToken} = await startAppStore(response);

    expect(await verifyToken()).toMatchObject({status: 'cancelled'});
  });

  it('keeps the current tier until a scheduled downgrade starts', async () => {
    const renewal = {autoRenewProductId: 'uk.quoin.app.starter.monthly'};
    const {verifyToken} = await startAppStore(await buildStatusResponse({renewal}));

    expect(await verifyToken()).toMatchObject({tier: 'standard'});
  });

  it('expires at the end of a billing grace period', async () => {
    const renewal = {gracePeriodExpiresDate: Date.parse('2027-02-20T09:00:00Z')};
    const {verifyToken} = await startAppStore(await buildStatusResponse({status: 4, renewal}));

    expect(await verifyToken()).toMatchObject({
      status: 'grace',
      expiresAt: new Date('2027-02-20T09:00:00Z'),
    });
  });

  it.each([2, 3])('is expired with status %i', async status => {
    const {verifyToken} = await startAppStore(await buildStatusResponse({status}));

    expect(await verifyToken()).toMatchObject({status: 'expired'});
  });

  it('is expired from the date of a refund', async () => {
    const transaction = {revocationDate: Date.parse('2027-01-09T08:00:00Z')};
    const {verifyToken} = await startAppStore(await buildStatusResponse({status: 5, transaction}));

    expect(await verifyToken()).toMatchObject({
      status: 'expired',
      expiresAt: new Date('2027-01-09T08:00:00Z'),
    });
  });

  it('refuses a product that is not a plan', async () => {
    const transaction = {productId: 'uk.quoin.app.gold.monthly'};
    const {verifyToken} = await startAppStore(await buildStatusResponse({transaction}));

    expect(await verifyToken()).toBeNull();
  });

  it("refuses a renewal's transaction id", async () => {
    const {verifyToken} = await startAppStore(await buildStatusResponse());

    expect(await verifyToken('2000000999999999')).toBeNull();
  });
});

describe('App Store environments', () => {
  it.each([
    ['does not know the id', NOT_FOUND],
    ['responds with 401 before the first release', UNAUTHORIZED],
  ])('uses the sandbox when production %s', async (_description, productionResponse) => {
    const {verifyToken} = await startAppStore(productionResponse, await buildStatusResponse());

    expect(await verifyToken()).toMatchObject({tier: 'standard'});
  });

  it('refuses an id that neither environment knows', async () => {
    const {verifyToken} = await startAppStore(NOT_FOUND, NOT_FOUND);

    expect(await verifyToken()).toBeNull();
  });
});

describe('App Store failure', () => {
  it.each<[string, MockResponse, string]>([
    ['invalid credentials', UNAUTHORIZED, 'status=401'],
    ['a retryable not-found error', {status: 404, body: {errorCode: 4040006}}, 'errorCode=4040006'],
    ['an unknown app', {status: 404, body: {errorCode: 4040003}}, 'errorCode=4040003'],
    ["a proxy's 404 page", {status: 404, body: '<html>'}, 'status=404'],
    ['rate limiting', {status: 429, body: {errorCode: 4290000}}, 'status=429'],
    ['a server error', {status: 500, body: {errorCode: 5000001}}, 'status=500'],
  ])('rejects on %s', async (_description, response, expectedMessage) => {
    const {verifyToken} = await startAppStore(response);

    await expect(verifyToken()).rejects.toThrow(expectedMessage);
  });

  it("rejects on another app's response", async () => {
    const {verifyToken} = await startAppStore(await buildStatusResponse({bundleId: 'com.other'}));

    await expect(verifyToken()).rejects.toThrow('bundleId');
  });

  it('rejects after the timeout', async () => {
    const {verifyToken} = await startAppStore('noResponse', NOT_FOUND, 20);

    await expect(verifyToken()).rejects.toMatchObject({name: 'TimeoutError'});
  });
});
