import type {KeyObject, X509Certificate} from 'node:crypto';
import {addMinutes} from 'date-fns';
import {decodeJwt, SignJWT} from 'jose';
import {z} from 'zod';
import type {ReceiptVerifier, StoreSubscription} from '../receiptVerifier.js';
import {APPLICATION_ID, findProductTier} from './products.js';
import {verifySignedTransaction} from './signedTransaction.js';

export interface AppStoreConfig {
  rootCertificate: X509Certificate;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
  productionUrl: string;
  sandboxUrl: string;
  timeoutMs: number;
}

const STATUS_CODES = {active: 1, expired: 2, billingRetry: 3, gracePeriod: 4, revoked: 5} as const;
/** The errors that state that an id is invalid or unknown, other than Apple's retryable ones. */
const UNKNOWN_TRANSACTION_ERROR_CODES = [4000006, 4000008, 4040001, 4040005, 4040010];

const errorSchema = z.object({errorCode: z.number()});
const transactionInfoSchema = z.object({
  productId: z.string(),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
});
const renewalInfoSchema = z.object({
  autoRenewStatus: z.number(),
  gracePeriodExpiresDate: z.number().optional(),
});
const lastTransactionSchema = z.object({
  originalTransactionId: z.string(),
  status: z.enum(STATUS_CODES),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});
const statusResponseSchema = z.object({
  bundleId: z.literal(APPLICATION_ID),
  data: z.array(z.object({lastTransactions: z.array(lastTransactionSchema)})),
});

type LastTransaction = z.infer<typeof lastTransactionSchema>;

function signBearerToken(config: AppStoreConfig, now: Date): Promise<string> {
  return new SignJWT({bid: APPLICATION_ID})
    .setProtectedHeader({alg: 'ES256', kid: config.keyId, typ: 'JWT'})
    .setIssuer(config.issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt(now)
    .setExpirationTime(addMinutes(now, 5))
    .sign(config.privateKey);
}

/** Resolves to `null` if the environment does not know the id. Rejects on any other error. */
async function readLastTransactions(response: Response): Promise<LastTransaction[] | null> {
  if (response.ok) {
    const {data} = statusResponseSchema.parse(await response.json());
    return data.flatMap(group => group.lastTransactions);
  }
  const errorCode = errorSchema.safeParse(await response.json().catch(() => null)).data?.errorCode;
  if (errorCode !== undefined && UNKNOWN_TRANSACTION_ERROR_CODES.includes(errorCode)) {
    return null;
  }
  throw new Error(`App Store request failed: status=${response.status}, errorCode=${errorCode}`);
}

/** The signed fields come directly from Apple over TLS, so their signatures are not verified. */
function toStoreSubscription(lastTransaction: LastTransaction): StoreSubscription | null {
  const transaction = transactionInfoSchema.parse(decodeJwt(lastTransaction.signedTransactionInfo));
  const renewal = renewalInfoSchema.parse(decodeJwt(lastTransaction.signedRenewalInfo));
  const tier = findProductTier(transaction.productId);
  if (tier === undefined) {
    return null;
  }

  const subscription = {replacedStoreToken: null, tier};
  switch (lastTransaction.status) {
    case STATUS_CODES.active: {
      const status = renewal.autoRenewStatus === 0 ? 'cancelled' : 'active';
      return {...subscription, status, expiresAt: new Date(transaction.expiresDate)};
    }
    case STATUS_CODES.gracePeriod: {
      const expiresAt = new Date(renewal.gracePeriodExpiresDate ?? transaction.expiresDate);
      return {...subscription, status: 'grace', expiresAt};
    }
    case STATUS_CODES.expired:
    case STATUS_CODES.billingRetry:
    case STATUS_CODES.revoked: {
      const expiresAt = new Date(transaction.revocationDate ?? transaction.expiresDate);
      return {...subscription, status: 'expired', expiresAt};
    }
  }
}

/** Verifies StoreKit's signed transaction, and queries its state with the App Store Server API. */
export function createAppStoreVerifier(config: AppStoreConfig): ReceiptVerifier {
  return {
    // A transaction id alone proves nothing, because it is a number that can be guessed.
    async authenticateReceipt({platform, storeToken}) {
      const transaction = await verifySignedTransaction(storeToken, config.rootCertificate);
      if (transaction === null) {
        return null;
      }
      // Renewals and plan changes keep the original id.
      return {
        platform,
        storeToken: `${transaction.environment}:${transaction.originalTransactionId}`,
      };
    },

    async fetchSubscription({storeToken}, now) {
      const [environment, transactionId] = storeToken.split(':');
      // App Review and TestFlight make purchases in the sandbox.
      const apiUrl = environment === 'Sandbox' ? config.sandboxUrl : config.productionUrl;
      const response = await fetch(`${apiUrl}/inApps/v1/subscriptions/${transactionId}`, {
        headers: {Authorization: `Bearer ${await signBearerToken(config, now)}`},
        signal: AbortSignal.timeout(config.timeoutMs),
      });
      // The response lists every subscription of the customer.
      const lastTransaction = (await readLastTransactions(response))?.find(
        ({originalTransactionId}) => originalTransactionId === transactionId,
      );
      return lastTransaction === undefined ? null : toStoreSubscription(lastTransaction);
    },
  };
}
