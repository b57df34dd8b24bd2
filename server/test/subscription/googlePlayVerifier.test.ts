import {generateKeyPairSync} from 'node:crypto';
import {jwtVerify} from 'jose';
import {describe, expect, it} from 'vitest';
import {createGooglePlayVerifier} from '../../src/subscription/stores/googlePlayVerifier.js';
import {startMockStoreServer, type MockResponse} from './mockStoreServer.js';

const NOW = new Date('2027-01-10T12:00:00Z');
const TOKEN_RESPONSE: MockResponse = {status: 200, body: {access_token: 'ya29', expires_in: 3599}};
const {privateKey, publicKey} = generateKeyPairSync('rsa', {modulusLength: 2048});

function buildPurchaseResponse(overrides: object = {}): MockResponse {
  const lineItems = [
    {productId: 'uk.quoin.app.pro.monthly', expiryTime: '2027-02-04T09:00:00.123456789Z'},
  ];
  return {
    status: 200,
    body: {subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE', lineItems, ...overrides},
  };
}

function buildErrorResponse(status: number, reason: string): MockResponse {
  return {status, body: {error: {code: status, errors: [{reason}]}}};
}

async function startGooglePlay(
  apiResponse: MockResponse,
  tokenResponse: MockResponse = TOKEN_RESPONSE,
  timeoutMs = 30_000,
) {
  const api = await startMockStoreServer(apiResponse);
  const oauth = await startMockStoreServer(tokenResponse);
  const verifier = createGooglePlayVerifier({
    clientEmail: 'billing@quoin.test',
    privateKey,
    tokenUrl: oauth.url,
    apiUrl: api.url,
    timeoutMs,
  });
  const fetchSubscription = (storeToken = 'abc.AO-J1_x', now = NOW) =>
    verifier.fetchSubscription({platform: 'android', storeToken}, now);
  return {api, oauth, verifier, fetchSubscription};
}

describe('Google Play request', () => {
  it('identifies a subscription by its purchase token', async () => {
    const {verifier} = await startGooglePlay(buildPurchaseResponse());

    const key = await verifier.authenticateReceipt({
      platform: 'android',
      storeToken: 'abc.AO-J1_x',
    });

    expect(key).toEqual({platform: 'android', storeToken: 'abc.AO-J1_x'});
  });

  it('queries the purchase token with the access token', async () => {
    const {api, fetchSubscription} = await startGooglePlay(buildPurchaseResponse());

    await fetchSubscription();

    expect(api.requests).toMatchObject([
      {
        path: '/androidpublisher/v3/applications/uk.quoin.app/purchases/subscriptionsv2/tokens/abc.AO-J1_x',
        headers: {authorization: 'Bearer ya29'},
      },
    ]);
  });

  it('keeps a purchase token within one path segment', async () => {
    const {api, fetchSubscription} = await startGooglePlay(buildPurchaseResponse());

    await fetchSubscription('a/../b?c');

    expect(api.requests[0]?.path).toMatch(/\/tokens\/a%2F\.\.%2Fb%3Fc$/);
  });

  it.each([
    ['a dot segment', '..'],
    ['a token of over 2,000 characters', 'a'.repeat(2001)],
  ])('refuses %s', async (_description, storeToken) => {
    const {verifier} = await startGooglePlay(buildPurchaseResponse());

    expect(await verifier.authenticateReceipt({platform: 'android', storeToken})).toBeNull();
  });
});

describe('Google access token', () => {
  it("is requested with the service account's signed assertion", async () => {
    const {oauth, fetchSubscription} = await startGooglePlay(buildPurchaseResponse());

    await fetchSubscription();

    const form = new URLSearchParams(oauth.requests[0]?.body);
    const {payload} = await jwtVerify(form.get('assertion') ?? '', publicKey, {currentDate: NOW});
    expect(form.get('grant_type')).toBe('urn:ietf:params:oauth:grant-type:jwt-bearer');
    expect(payload).toEqual({
      iss: 'billing@quoin.test',
      aud: oauth.url,
      scope: 'https://www.googleapis.com/auth/androidpublisher',
      iat: 1799582400,
      exp: 1799586000,
    });
  });

  it.each([
    ['2027-01-10T12:50:00Z', 1],
    ['2027-01-10T12:58:00Z', 2],
  ])('with a second verification at %s, is requested %i time(s)', async (time, expectedCount) => {
    const {oauth, fetchSubscription} = await startGooglePlay(buildPurchaseResponse());

    await fetchSubscription('first');
    await fetchSubscription('second', new Date(time));

    expect(oauth.requests).toHaveLength(expectedCount);
  });

  it('is requested again after the API responds with 401', async () => {
    const {oauth, fetchSubscription} = await startGooglePlay(buildErrorResponse(401, 'authError'));

    await expect(fetchSubscription()).rejects.toThrow('status=401');
    await expect(fetchSubscription()).rejects.toThrow('status=401');

    expect(oauth.requests).toHaveLength(2);
  });
});

describe('Google Play subscription', () => {
  it('takes the tier and expiry from the line item, and reports the linked token', async () => {
    const response = buildPurchaseResponse({linkedPurchaseToken: 'old-token'});
    const {fetchSubscription} = await startGooglePlay(response);

    expect(await fetchSubscription()).toEqual({
      tier: 'pro',
      status: 'active',
      expiresAt: new Date('2027-02-04T09:00:00.123Z'),
      replacedStoreToken: 'old-token',
    });
  });

  it.each([
    ['SUBSCRIPTION_STATE_IN_GRACE_PERIOD', 'grace'],
    ['SUBSCRIPTION_STATE_CANCELED', 'cancelled'],
    ['SUBSCRIPTION_STATE_ON_HOLD', 'expired'],
    ['SUBSCRIPTION_STATE_PAUSED', 'expired'],
    ['SUBSCRIPTION_STATE_EXPIRED', 'expired'],
    ['SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED', 'expired'],
  ])('maps %s to %s', async (subscriptionState, expectedStatus) => {
    const {fetchSubscription} = await startGooglePlay(buildPurchaseResponse({subscriptionState}));

    expect(await fetchSubscription()).toMatchObject({status: expectedStatus});
  });

  it('is expired when a plan change replaced it', async () => {
    const response = buildPurchaseResponse({
      subscriptionState: 'SUBSCRIPTION_STATE_CANCELED',
      canceledStateContext: {replacementCancellation: {}},
    });
    const {fetchSubscription} = await startGooglePlay(response);

    expect(await fetchSubscription()).toMatchObject({status: 'expired'});
  });

  it.each([
    ['pro', '2027-02-04T09:00:00Z', undefined],
    ['starter', '2027-01-04T09:00:00Z', '2027-02-04T09:00:00Z'],
  ])(
    'is %s in a deferred downgrade whose old item expires at %s',
    async (expectedTier, oldExpiryTime, newExpiryTime) => {
      const lineItems = [
        {productId: 'uk.quoin.app.starter.monthly', expiryTime: newExpiryTime},
        {productId: 'uk.quoin.app.pro.monthly', expiryTime: oldExpiryTime},
      ];
      const {fetchSubscription} = await startGooglePlay(buildPurchaseResponse({lineItems}));

      expect(await fetchSubscription()).toMatchObject({tier: expectedTier});
    },
  );

  it('refuses a product that is not a plan', async () => {
    const lineItems = [{productId: 'coins', expiryTime: '2027-02-04T09:00:00Z'}];
    const {fetchSubscription} = await startGooglePlay(buildPurchaseResponse({lineItems}));

    expect(await fetchSubscription()).toBeNull();
  });

  it.each([
    [400, 'invalid'],
    [404, 'notFound'],
    [410, 'subscriptionNoLongerAvailable'],
  ])('refuses a token on %i %s', async (status, reason) => {
    const {fetchSubscription} = await startGooglePlay(buildErrorResponse(status, reason));

    expect(await fetchSubscription()).toBeNull();
  });
});

describe('Google Play failure', () => {
  it.each<[string, MockResponse, string]>([
    ['a missing permission', buildErrorResponse(403, 'permissionDenied'), 'status=403'],
    ['an unknown app', buildErrorResponse(404, 'applicationNotFound'), 'applicationNotFound'],
    ["a proxy's 404 page", {status: 404, body: '<html>'}, 'status=404'],
    ['a server error', buildErrorResponse(503, 'backendError'), 'status=503'],
    [
      'a pending payment',
      buildPurchaseResponse({subscriptionState: 'SUBSCRIPTION_STATE_PENDING'}),
      'SUBSCRIPTION_STATE_PENDING',
    ],
  ])('rejects on %s', async (_description, response, expectedMessage) => {
    const {fetchSubscription} = await startGooglePlay(response);

    await expect(fetchSubscription()).rejects.toThrow(expectedMessage);
  });

  it('rejects when the assertion is refused', async () => {
    const tokenResponse = {status: 400, body: {error: 'invalid_grant'}};
    const {fetchSubscription} = await startGooglePlay(buildPurchaseResponse(), tokenResponse);

    await expect(fetchSubscription()).rejects.toThrow('Google token request failed: status=400');
  });

  it('rejects after the timeout', async () => {
    const {fetchSubscription} = await startGooglePlay('noResponse', TOKEN_RESPONSE, 20);

    await expect(fetchSubscription()).rejects.toMatchObject({name: 'TimeoutError'});
  });
});
