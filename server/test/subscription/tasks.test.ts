import {afterEach, beforeEach, describe, expect, it} from 'vitest';
import {enqueueJob} from '../../src/jobs/enqueueJob.js';
import {getNextCheckTime} from '../../src/subscription/checkSchedule.js';
import {
  buildStoreSubscription,
  createSubscriptionApi,
  fetchSubscription,
  postReceipt,
} from './subscriptionApi.js';

describe('subscription refresh job', () => {
  let api: Awaited<ReturnType<typeof createSubscriptionApi>>;
  beforeEach(async () => {
    api = await createSubscriptionApi();
  });
  afterEach(() => api.close());

  async function runRefreshAt(time: string): Promise<void> {
    api.setTime(time);
    await enqueueJob(api.database, 'queueSubscriptionRefreshes', {});
    await api.runJobs();
  }

  it.each([
    [
      'a renewal',
      {expiresAt: new Date('2027-03-04T09:00:00Z')},
      {tier: 'standard', expiresAt: '2027-03-04T09:00:00.000Z'},
    ],
    ['a downgrade', {tier: 'starter'}, {tier: 'starter'}],
    ['a grace period', {status: 'grace'}, {tier: 'standard', status: 'grace'}],
    ['a cancellation', {status: 'cancelled'}, {tier: 'standard', status: 'cancelled'}],
    ['an expiry or refund', {status: 'expired'}, {tier: 'none', status: 'expired'}],
  ] as const)('stores %s', async (_description, change, expectedSubscription) => {
    const {user, receipt} = await api.createSubscriber();
    api.setStoreResponse(receipt, buildStoreSubscription(change));

    await runRefreshAt('2027-01-10T18:00:00Z');

    expect(await fetchSubscription(user)).toMatchObject(expectedSubscription);
  });

  it('skips a subscription that is not due', async () => {
    const {user, receipt} = await api.createSubscriber();
    api.setStoreResponse(receipt, buildStoreSubscription({status: 'expired'}));

    await runRefreshAt('2027-01-10T17:59:00Z');

    expect(await fetchSubscription(user)).toMatchObject({tier: 'standard'});
  });

  it('expires a subscription that the store no longer knows', async () => {
    const {user, receipt} = await api.createSubscriber();
    api.setStoreResponse(receipt, null);

    await runRefreshAt('2027-01-11T00:00:00Z');

    expect(await fetchSubscription(user)).toMatchObject({tier: 'none'});
  });

  it('keeps the tier past its expiry during a store outage', async () => {
    const {user, receipt} = await api.createSubscriber();
    api.setStoreResponse(receipt, new Error('timeout'));

    await runRefreshAt('2027-02-05T00:00:00Z');

    expect(await fetchSubscription(user)).toMatchObject({tier: 'standard'});
  });

  it('queries the store again in the run after an outage', async () => {
    const {user, receipt} = await api.createSubscriber();
    api.setStoreResponse(receipt, new Error('timeout'));
    await runRefreshAt('2027-02-05T00:00:00Z');
    api.setStoreResponse(receipt, buildStoreSubscription({status: 'expired'}));

    await runRefreshAt('2027-02-05T00:15:00Z');

    expect(await fetchSubscription(user)).toMatchObject({tier: 'none'});
  });

  it('restores the tier when a failed payment recovers', async () => {
    const {user, receipt} = await api.createSubscriber();
    api.setStoreResponse(receipt, buildStoreSubscription({status: 'expired'}));
    await runRefreshAt('2027-02-05T00:00:00Z');
    api.setStoreResponse(receipt, buildStoreSubscription({expiresAt: new Date('2027-03-06')}));

    await runRefreshAt('2027-02-06T00:00:00Z');

    expect(await fetchSubscription(user)).toMatchObject({tier: 'standard'});
  });

  it('does not overwrite a purchase that was verified during its store request', async () => {
    const {user, receipt} = await api.createSubscriber();
    api.setStoreResponse(receipt, async () => {
      api.setTime('2027-01-11T00:00:01Z');
      api.setStoreResponse(receipt, buildStoreSubscription({tier: 'pro'}));
      await postReceipt(user, receipt).expect(200);
      return buildStoreSubscription({tier: 'standard'});
    });

    await runRefreshAt('2027-01-11T00:00:00Z');

    expect(await fetchSubscription(user)).toMatchObject({tier: 'pro'});
  });

  it('stores nothing for an account that was deleted during its store request', async () => {
    const {user, receipt} = await api.createSubscriber();
    api.setStoreResponse(receipt, async () => {
      await user.request.delete('/me').expect(204);
      return buildStoreSubscription();
    });

    await runRefreshAt('2027-01-11T00:00:00Z');

    expect(await api.database.selectFrom('subscriptions').selectAll().execute()).toEqual([]);
  });
});

describe('getNextCheckTime', () => {
  it.each([
    ['active', '2027-02-04T09:00:00Z', '2027-01-10T18:00:00.000Z'],
    ['active', '2027-01-10T14:00:00Z', '2027-01-10T14:00:00.000Z'],
    ['active', '2027-01-10T11:00:00Z', '2027-01-10T12:15:00.000Z'],
    ['expired', '2026-11-12T12:00:00Z', '2027-01-11T12:00:00.000Z'],
    ['expired', '2026-11-11T12:00:00Z', undefined],
  ] as const)('for status %s and expiry %s is %s', (status, expiry, expectedTime) => {
    const subscription = {status, expiresAt: new Date(expiry)};

    const nextCheckTime = getNextCheckTime(subscription, new Date('2027-01-10T12:00:00Z'));

    expect(nextCheckTime?.toISOString()).toBe(expectedTime);
  });
});
