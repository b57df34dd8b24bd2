import {describe, expect, it, onTestFinished} from 'vitest';
import {enqueueJob} from '../../src/jobs/enqueueJob.js';
import {verifySignedTransaction} from '../../src/subscription/stores/signedTransaction.js';
import {createTestApi, type TestUser} from '../support/testApi.js';
import {
  buildStatusResponse,
  ORIGINAL_TRANSACTION_ID,
  signTransaction,
  startMockAppStore,
} from './mockAppStore.js';
import {fetchSubscription, postReceipt} from './subscriptionApi.js';
import {createTransactionSigner} from './transactionSigner.js';

describe('verifySignedTransaction', () => {
  const OTHER_OID = '1.2.840.113635.100.6.1.2';
  const signer = createTransactionSigner();
  const root = signer.rootCertificate;

  it.each(['Production', 'Sandbox'])('accepts a %s transaction', async environment => {
    const jws = await signTransaction({environment}, signer);

    expect(await verifySignedTransaction(jws, root)).toMatchObject({
      environment,
      originalTransactionId: '2000000123456789',
    });
  });

  it.each([
    ['of another app', {bundleId: 'com.other'}],
    ["from Xcode's local testing", {environment: 'Xcode'}],
    ['signed before its certificate was valid', {signedDate: Date.parse('2019-01-01T00:00:00Z')}],
    ['signed after its certificate expired', {signedDate: Date.parse('2022-01-01T00:00:00Z')}],
  ])('refuses a transaction %s', async (_description, overrides) => {
    const jws = await signTransaction(overrides, signer);

    expect(await verifySignedTransaction(jws, root)).toBeNull();
  });

  it('refuses a certificate chain with another root', async () => {
    const jws = await signTransaction({}, createTransactionSigner());

    expect(await verifySignedTransaction(jws, root)).toBeNull();
  });

  it('refuses a leaf that the intermediate did not issue', async () => {
    const otherSigner = createTransactionSigner();
    const x5c = [...otherSigner.chain.slice(0, 1), ...signer.chain.slice(1)];
    const jws = await signTransaction({}, otherSigner, x5c);

    expect(await verifySignedTransaction(jws, root)).toBeNull();
  });

  it.each([
    ['a leaf', {leafOid: OTHER_OID}],
    ['an intermediate', {intermediateOid: OTHER_OID}],
  ])('refuses %s that was issued for another purpose', async (_description, options) => {
    const otherSigner = createTransactionSigner(options);
    const jws = await signTransaction({}, otherSigner);

    expect(await verifySignedTransaction(jws, otherSigner.rootCertificate)).toBeNull();
  });

  it.each([
    ['no certificate', []],
    ['malformed certificates', ['AAAA', 'AAAA', 'AAAA']],
  ])('refuses a header with %s', async (_description, x5c) => {
    const jws = await signTransaction({}, signer, x5c);

    expect(await verifySignedTransaction(jws, root)).toBeNull();
  });

  it('refuses a payload that the signature does not cover', async () => {
    const [header, , signature] = (await signTransaction({}, signer)).split('.');
    const [, payload] = (await signTransaction({originalTransactionId: '1'}, signer)).split('.');

    expect(await verifySignedTransaction(`${header}.${payload}.${signature}`, root)).toBeNull();
  });
});

describe('POST /subscription/verify with the App Store', () => {
  const RENEWAL = {transactionId: '2000000999999999'};

  async function startApi() {
    const {verifier, production} = await startMockAppStore(await buildStatusResponse());
    const api = await createTestApi({receiptVerifier: verifier});
    onTestFinished(api.close);
    return {api, production, user: await api.createUser('none')};
  }

  async function postTransaction(user: TestUser, overrides = {}): Promise<unknown> {
    const storeToken = await signTransaction(overrides);
    return (await postReceipt(user, {platform: 'ios', storeToken})).body;
  }

  it.each([ORIGINAL_TRANSACTION_ID, `Production:${ORIGINAL_TRANSACTION_ID}`])(
    'refuses the unsigned id %s without a store request',
    async storeToken => {
      const {user, production} = await startApi();

      const response = await postReceipt(user, {platform: 'ios', storeToken});

      expect(response.body).toMatchObject({status: 422, code: 'receipt_rejected'});
      expect(production.requests).toEqual([]);
    },
  );

  it("takes the tier from the store's response and not from the transaction", async () => {
    const {user} = await startApi();

    const body = await postTransaction(user, {productId: 'uk.quoin.app.pro.monthly'});

    expect(body).toMatchObject({tier: 'standard'});
  });

  it('accepts a transaction of over 6,000 characters', async () => {
    const {user} = await startApi();

    const body = await postTransaction(user, {deviceVerification: 'a'.repeat(6000)});

    expect(body).toMatchObject({tier: 'standard'});
  });

  it('accepts a later transaction from the same account, as on a new phone', async () => {
    const {user} = await startApi();
    await postTransaction(user);

    expect(await postTransaction(user, RENEWAL)).toMatchObject({tier: 'standard'});
  });

  it('refuses a later transaction from another account', async () => {
    const {api, user} = await startApi();
    await postTransaction(user);

    const body = await postTransaction(await api.createUser('none'), RENEWAL);

    expect(body).toMatchObject({code: 'receipt_in_use'});
  });

  it('restores the subscription to a new account after a deletion', async () => {
    const {api, user} = await startApi();
    await postTransaction(user);
    await user.request.delete('/me').expect(204);

    const body = await postTransaction(await api.createUser('none'), RENEWAL);

    expect(body).toMatchObject({tier: 'standard'});
  });

  it('refreshes the subscription without another transaction from the app', async () => {
    const {api, user, production} = await startApi();
    await postTransaction(user);
    api.setTime('2027-01-11T00:00:00Z');

    await enqueueJob(api.database, 'queueSubscriptionRefreshes', {});
    await api.runJobs();

    expect(production.requests[1]?.path).toBe('/inApps/v1/subscriptions/2000000123456789');
    expect(await fetchSubscription(user)).toMatchObject({tier: 'standard'});
  });
});
