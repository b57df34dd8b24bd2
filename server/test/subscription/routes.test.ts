import {afterAll, beforeEach, describe, expect, it, onTestFinished} from 'vitest';
import {PRODUCTION_RATE_LIMITS} from '../../src/auth/rateLimiter.js';
import {enqueueJob} from '../../src/jobs/enqueueJob.js';
import {createTestApi, TEST_START_TIME} from '../support/testApi.js';
import {
  buildStoreSubscription,
  createSubscriptionApi,
  fetchSubscription,
  postReceipt,
} from './subscriptionApi.js';

const api = await createSubscriptionApi();
afterAll(api.close);
beforeEach(() => api.setTime(TEST_START_TIME));

describe('GET /subscription', () => {
  it('returns tier none for a user who never subscribed', async () => {
    const user = await api.createUser('none');

    expect(await fetchSubscription(user)).toEqual({
      tier: 'none',
      status: 'expired',
      expiresAt: null,
    });
  });

  it.each([
    ['active', '2027-02-05T00:00:00Z', 'standard'],
    ['grace', '2027-02-05T00:00:00Z', 'standard'],
    ['cancelled', '2027-02-04T08:59:59Z', 'standard'],
    ['cancelled', '2027-02-04T09:00:00Z', 'none'],
  ] as const)('with status %s at %s grants %s', async (status, time, expectedTier) => {
    const {user} = await api.createSubscriber({
      status,
      expiresAt: new Date('2027-02-04T09:00:00Z'),
    });

    api.setTime(time);

    expect(await fetchSubscription(user)).toMatchObject({tier: expectedTier});
  });

  it('grants the higher tier to a user with a subscription in each store', async () => {
    const {user} = await api.createSubscriber({tier: 'pro'});

    await postReceipt(user, api.createReceipt({tier: 'starter'}, 'ios')).expect(200);

    expect(await fetchSubscription(user)).toMatchObject({tier: 'pro'});
  });
});

describe('POST /subscription/verify', () => {
  it("returns the store's subscription without its token", async () => {
    const response = await postReceipt(await api.createUser('none'), api.createReceipt());

    expect(response.body).toEqual({
      tier: 'standard',
      status: 'active',
      expiresAt: '2027-02-04T09:00:00.000Z',
    });
  });

  it('ignores a tier in the request', async () => {
    const user = await api.createUser('none');
    const body = {...api.createReceipt({tier: 'starter'}), tier: 'pro'};

    await postReceipt(user, body);

    expect(await fetchSubscription(user)).toMatchObject({tier: 'starter'});
  });

  it('accepts the same receipt again', async () => {
    const {user, receipt} = await api.createSubscriber();

    expect((await postReceipt(user, receipt)).body).toMatchObject({tier: 'standard'});
  });

  it('refuses a receipt that the store does not know', async () => {
    const user = await api.createUser('none');

    const response = await postReceipt(user, {platform: 'ios', storeToken: 'unknown'});

    expect(response.body).toMatchObject({status: 422, code: 'receipt_rejected'});
  });

  it('responds with 503 during a store outage, and keeps the tier', async () => {
    const {user, receipt} = await api.createSubscriber();
    api.setStoreResponse(receipt, new Error('timeout'));

    const response = await postReceipt(user, receipt);

    expect(response.body).toMatchObject({status: 503, code: 'service_unavailable'});
    expect(await fetchSubscription(user)).toMatchObject({tier: 'standard'});
  });

  it("limits a user's attempts", async () => {
    const receiptPerUser = {maxRequestCount: 1, windowSeconds: 900};
    const limitedApi = await createTestApi({
      rateLimits: {...PRODUCTION_RATE_LIMITS, receiptPerUser},
    });
    onTestFinished(limitedApi.close);
    const user = await limitedApi.createUser('none');
    await postReceipt(user, {platform: 'ios', storeToken: '1'}).expect(422);

    const response = await postReceipt(user, {platform: 'ios', storeToken: '2'});

    expect(response.body).toMatchObject({status: 429, code: 'rate_limited'});
  });

  it('names an invalid field', async () => {
    const user = await api.createUser('none');

    const response = await postReceipt(user, {platform: 'ios', storeToken: ''});

    expect(response.body).toMatchObject({status: 400, errors: [{field: 'storeToken'}]});
  });

  it('keeps an active subscription when another receipt has expired', async () => {
    const {user} = await api.createSubscriber({tier: 'pro'});

    const response = await postReceipt(user, api.createReceipt({status: 'expired'}));

    expect(response.body).toMatchObject({tier: 'pro', status: 'active'});
  });

  it('ends the subscription when its own receipt has expired', async () => {
    const {user, receipt} = await api.createSubscriber();
    api.setStoreResponse(receipt, buildStoreSubscription({status: 'expired'}));

    expect((await postReceipt(user, receipt)).body).toMatchObject({tier: 'none'});
  });
});

describe('store subscription ownership', () => {
  it("refuses another account's receipt", async () => {
    const {receipt} = await api.createSubscriber();

    const response = await postReceipt(await api.createUser('none'), receipt);

    expect(response.body).toMatchObject({status: 403, code: 'receipt_in_use'});
  });

  it('grants a receipt to one of two concurrent accounts', async () => {
    const users = [await api.createUser('none'), await api.createUser('none')];
    const receipt = api.createReceipt();

    const responses = await Promise.all(users.map(user => postReceipt(user, receipt)));

    expect(responses.map(response => response.status).sort()).toEqual([200, 403]);
  });

  it('releases a receipt when its account is deleted', async () => {
    const {user, receipt} = await api.createSubscriber();
    await user.request.delete('/me').expect(204);

    const response = await postReceipt(await api.createUser('none'), receipt);

    expect(response.body).toMatchObject({tier: 'standard'});
  });

  async function resubscribeInAnotherAccount() {
    const {user: oldUser, receipt} = await api.createSubscriber();
    api.setStoreResponse(receipt, buildStoreSubscription({status: 'expired'}));
    await postReceipt(oldUser, receipt).expect(200);
    api.setStoreResponse(receipt, buildStoreSubscription());
    const response = await postReceipt(await api.createUser('none'), receipt);
    return {oldUser, receipt, response};
  }

  it('moves an expired subscription to the account that resubscribes', async () => {
    const {response} = await resubscribeInAnotherAccount();

    expect(response.body).toMatchObject({tier: 'standard'});
  });

  it('grants a moved subscription to its old account neither on request nor on refresh', async () => {
    const {oldUser, receipt} = await resubscribeInAnotherAccount();

    await postReceipt(oldUser, receipt).expect(403);
    await enqueueJob(api.database, 'refreshSubscription', {
      userId: oldUser.userId,
      platform: receipt.platform,
    });
    await api.runJobs();

    expect(await fetchSubscription(oldUser)).toMatchObject({tier: 'none'});
  });

  it('does not bind an expired receipt to the account that sends it', async () => {
    const receipt = api.createReceipt({status: 'expired'});
    await postReceipt(await api.createUser('none'), receipt).expect(200);
    api.setStoreResponse(receipt, buildStoreSubscription());

    const response = await postReceipt(await api.createUser('none'), receipt);

    expect(response.body).toMatchObject({tier: 'standard'});
  });
});

describe('linked purchase tokens', () => {
  async function createDowngradedSubscriber() {
    const {user, receipt: oldReceipt} = await api.createSubscriber({tier: 'pro'});
    const replacedStoreToken = oldReceipt.storeToken;
    await postReceipt(user, api.createReceipt({tier: 'starter', replacedStoreToken})).expect(200);
    return {user, oldReceipt};
  }

  it('replaces the tier on a plan change', async () => {
    const {user} = await createDowngradedSubscriber();

    expect(await fetchSubscription(user)).toMatchObject({tier: 'starter'});
  });

  it('grants nothing for a replaced token that the store still reports as active', async () => {
    const {user, oldReceipt} = await createDowngradedSubscriber();

    expect((await postReceipt(user, oldReceipt)).body).toMatchObject({tier: 'starter'});
  });

  it('refuses a replaced token from another account', async () => {
    const {oldReceipt} = await createDowngradedSubscriber();

    const response = await postReceipt(await api.createUser('none'), oldReceipt);

    expect(response.body).toMatchObject({code: 'receipt_in_use'});
  });

  it('reserves a plan change for the account that holds the linked token', async () => {
    const {user: owner, receipt} = await api.createSubscriber({tier: 'starter'});
    const upgradeReceipt = api.createReceipt({tier: 'pro', replacedStoreToken: receipt.storeToken});

    const otherResponse = await postReceipt(await api.createUser('none'), upgradeReceipt);
    const ownerResponse = await postReceipt(owner, upgradeReceipt);

    expect(otherResponse.body).toMatchObject({code: 'receipt_in_use'});
    expect(ownerResponse.body).toMatchObject({tier: 'pro'});
  });
});
