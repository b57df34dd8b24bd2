import {generateKeyPairSync} from 'node:crypto';
import type {JWTPayload} from 'jose';
import {createAppStoreVerifier} from '../../src/subscription/stores/appStoreVerifier.js';
import {startMockStoreServer, type MockResponse} from './mockStoreServer.js';
import {createTransactionSigner} from './transactionSigner.js';

export const ORIGINAL_TRANSACTION_ID = '2000000123456789';
export const NOT_FOUND: MockResponse = {status: 404, body: {errorCode: 4040010}};
export const API_KEY_PAIR = generateKeyPairSync('ec', {namedCurve: 'P-256'});

const appStoreSigner = createTransactionSigner();

export function signTransaction(
  overrides: JWTPayload = {},
  signer = appStoreSigner,
  x5c = signer.chain,
) {
  return signer.signPayload(
    {
      bundleId: 'uk.quoin.app',
      environment: 'Production',
      transactionId: ORIGINAL_TRANSACTION_ID,
      originalTransactionId: ORIGINAL_TRANSACTION_ID,
      productId: 'uk.quoin.app.standard.monthly',
      expiresDate: Date.parse('2027-02-04T09:00:00Z'),
      ...overrides,
    },
    x5c,
  );
}

export async function buildStatusResponse({
  status = 1,
  bundleId = 'uk.quoin.app',
  transaction = {},
  renewal = {},
} = {}): Promise<MockResponse> {
  const lastTransaction = {
    status,
    originalTransactionId: ORIGINAL_TRANSACTION_ID,
    signedTransactionInfo: await signTransaction(transaction),
    signedRenewalInfo: await appStoreSigner.signPayload({autoRenewStatus: 1, ...renewal}),
  };
  return {status: 200, body: {bundleId, data: [{lastTransactions: [lastTransaction]}]}};
}

/** Starts a loopback server for each environment, and returns them with a verifier that uses them. */
export async function startMockAppStore(
  productionResponse: MockResponse,
  sandboxResponse: MockResponse = NOT_FOUND,
  timeoutMs = 30_000,
) {
  const production = await startMockStoreServer(productionResponse);
  const sandbox = await startMockStoreServer(sandboxResponse);
  const verifier = createAppStoreVerifier({
    rootCertificate: appStoreSigner.rootCertificate,
    issuerId: 'issuer-id',
    keyId: 'key-id',
    privateKey: API_KEY_PAIR.privateKey,
    productionUrl: production.url,
    sandboxUrl: sandbox.url,
    timeoutMs,
  });
  return {production, sandbox, verifier};
}
