import {jwtVerify} from 'jose';
import {describe, expect, it} from 'vitest';
import {API_KEY_PAIR, buildStatusResponse, NOT_FOUND, startMockAppStore} from './mockAppStore.js';
import type {MockResponse} from './mockStoreServer.js';

const NOW = new Date('2027-01-10T12:00:00Z');

async function startAppStore(...mockArguments: Parameters<typeof startMockAppStore>) {
  const {verifier, ...servers} = await startMockAppStore(...mockArguments);
  const fetchSubscription = (storeToken = 'Production:2000000123456789') =>
    verifier.fetchSubscription({platform: 'ios', storeToken}, NOW);
  return {...servers, fetchSubscription};
}

describe('App Store request', () => {
  it('queries the subscription statuses of the transaction id', async () => {
    const {production, fetchSubscription} = await startAppStore(await buildStatusResponse());

    await fetchSubscription();

    expect(production.requests).toMatchObject([
      {path: '/inApps/v1/subscriptions/2000000123456789'},
    ]);
  });

  it('sends a bearer token signed with the App Store Connect key', async () => {
    const {production, fetchSubscription} = await startAppStore(await buildStatusResponse());

    await fetchSubscription();

    const token = production.requests[0]?.headers.authorization?.replace('Bearer ', '') ?? '';
    expect(await jwtVerify(token, API_KEY_PAIR.publicKey, {currentDate: NOW})).toMatchObject({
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
});

describe('App Store subscription', () => {
  it('takes the tier from the product and the expiry from the transaction', async () => {
    const {fetchSubscription} = await startAppStore(await buildStatusResponse());

    expect(await fetchSubscription()).toEqual({
      tier: 'standard',
      status: 'active',
      expiresAt: new Date('2027-02-04T09:00:00Z'),
      replacedStoreToken: null,
    });
  });

  it('is cancelled when automatic renewal is off', async () => {
    const response = await buildStatusResponse({renewal: {autoRenewStatus: 0}});
    const {fetchSubscription} = await startAppStore(response);

    expect(await fetchSubscription()).toMatchObject({status: 'cancelled'});
  });

  it('keeps the current tier until a scheduled downgrade starts', async () => {
    const renewal = {autoRenewProductId: 'uk.quoin.app.starter.monthly'};
    const {fetchSubscription} = await startAppStore(await buildStatusResponse({renewal}));

    expect(await fetchSubscription()).toMatchObject({tier: 'standard'});
  });

  it('expires at the end of a billing grace period', async () => {
    const renewal = {gracePeriodExpiresDate: Date.parse('2027-02-20T09:00:00Z')};
    const {fetchSubscription} = await startAppStore(
      await buildStatusResponse({status: 4, renewal}),
    );

    expect(await fetchSubscription()).toMatchObject({
      status: 'grace',
      expiresAt: new Date('2027-02-20T09:00:00Z'),
    });
  });

  it.each([2, 3])('is expired with status %i', async status => {
    const {fetchSubscription} = await startAppStore(await buildStatusResponse({status}));

    expect(await fetchSubscription()).toMatchObject({status: 'expired'});
  });

  it('is expired from the date of a refund', async () => {
    const transaction = {revocationDate: Date.parse('2027-01-09T08:00:00Z')};
    const {fetchSubscription} = await startAppStore(
      await buildStatusResponse({status: 5, transaction}),
    );

    expect(await fetchSubscription()).toMatchObject({
      status: 'expired',
      expiresAt: new Date('2027-01-09T08:00:00Z'),
    });
  });

  it('refuses a product that is not a plan', async () => {
    const transaction = {productId: 'uk.quoin.app.gold.monthly'};
    const {fetchSubscription} = await startAppStore(await buildStatusResponse({transaction}));

    expect(await fetchSubscription()).toBeNull();
  });

  it("ignores the customer's other subscriptions", async () => {
    const {fetchSubscription} = await startAppStore(await buildStatusResponse());

    expect(await fetchSubscription('Production:2000000999999999')).toBeNull();
  });
});

describe('App Store environments', () => {
  it('queries the sandbox for a sandbox purchase', async () => {
    const {fetchSubscription} = await startAppStore(NOT_FOUND, await buildStatusResponse());

    expect(await fetchSubscription('Sandbox:2000000123456789')).toMatchObject({tier: 'standard'});
  });

  it('refuses a sandbox id that only production knows', async () => {
    const {fetchSubscription} = await startAppStore(await buildStatusResponse(), NOT_FOUND);

    expect(await fetchSubscription('Sandbox:2000000123456789')).toBeNull();
  });
});

describe('App Store failure', () => {
  it.each<[string, MockResponse, string]>([
    ['invalid credentials', {status: 401, body: 'Unauthenticated'}, 'status=401'],
    ['a retryable not-found error', {status: 404, body: {errorCode: 4040006}}, 'errorCode=4040006'],
    ['an unknown app', {status: 404, body: {errorCode: 4040003}}, 'errorCode=4040003'],
    ["a proxy's 404 page", {status: 404, body: '<html>'}, 'status=404'],
    ['rate limiting', {status: 429, body: {errorCode: 4290000}}, 'status=429'],
    ['a server error', {status: 500, body: {errorCode: 5000001}}, 'status=500'],
  ])('rejects on %s', async (_description, response, expectedMessage) => {
    const {fetchSubscription} = await startAppStore(response);

    await expect(fetchSubscription()).rejects.toThrow(expectedMessage);
  });

  it("rejects on another app's response", async () => {
    const {fetchSubscription} = await startAppStore(
      await buildStatusResponse({bundleId: 'com.other'}),
    );

    await expect(fetchSubscription()).rejects.toThrow('bundleId');
  });

  it('rejects after the timeout', async () => {
    const {fetchSubscription} = await startAppStore('noResponse', NOT_FOUND, 20);

    await expect(fetchSubscription()).rejects.toMatchObject({name: 'TimeoutError'});
  });
});
