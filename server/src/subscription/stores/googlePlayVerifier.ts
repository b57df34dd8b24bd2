import {z} from 'zod';
import type {ReceiptVerifier, StoreSubscription} from '../receiptVerifier.js';
import {createAccessTokenCache, type ServiceAccountConfig} from './googleAccessToken.js';
import {APPLICATION_ID, findProductTier} from './products.js';

export interface GooglePlayConfig extends ServiceAccountConfig {
  apiUrl: string;
  /** Covers all the requests of one verification. */
  timeoutMs: number;
}

/** Up to 2,000 printable ASCII characters that cannot be a `.` or `..` path segment. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][!-~]{0,1999}$/;
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

const errorSchema = z.object({error: z.object({errors: z.array(z.object({reason: z.string()}))})});
const purchaseSchema = z.object({
  subscriptionState: z.string(),
  linkedPurchaseToken: z.string().optional(),
  canceledStateContext: z.object({replacementCancellation: z.object({}).optional()}).optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.coerce.date().optional(),
    }),
  ),
});

type Purchase = z.infer<typeof purchaseSchema>;

function getStatus({
  subscriptionState,
  canceledStateContext,
}: Purchase): StoreSubscription['status'] {
  switch (subscriptionState) {
    case 'SUBSCRIPTION_STATE_ACTIVE':
      return 'active';
    case 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD':
      return 'grace';
    case 'SUBSCRIPTION_STATE_CANCELED':
      return canceledStateContext?.replacementCancellation ? 'expired' : 'cancelled';
    case 'SUBSCRIPTION_STATE_ON_HOLD':
    case 'SUBSCRIPTION_STATE_PAUSED':
    case 'SUBSCRIPTION_STATE_EXPIRED':
    case 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED':
      return 'expired';
    default:
      // Includes SUBSCRIPTION_STATE_PENDING. The caller retries until the payment has a result.
      throw new Error(`Google Play purchase has no result: subscriptionState=${subscriptionState}`);
  }
}

function toStoreSubscription(purchase: Purchase): StoreSubscription | null {
  const status = getStatus(purchase);
  // A deferred plan change lists both products. The new one has no expiry until it starts.
  const [lineItem] = purchase.lineItems.toSorted(
    (first, second) => Number(second.expiryTime ?? 0) - Number(first.expiryTime ?? 0),
  );
  const tier = lineItem && findProductTier(lineItem.productId);
  if (tier === undefined || lineItem?.expiryTime === undefined) {
    return null;
  }
  const replacedStoreToken = purchase.linkedPurchaseToken ?? null;
  return {replacedStoreToken, tier, status, expiresAt: lineItem.expiryTime};
}

/** Resolves to `null` if Google does not know the token. Rejects on any other error. */
async function readPurchase(response: Response): Promise<Purchase | null> {
  if (response.ok) {
    return purchaseSchema.parse(await response.json());
  }
  const errorBody = errorSchema.safeParse(await response.json().catch(() => null)).data;
  const reason = errorBody?.error.errors[0]?.reason;
  const isTokenError = reason !== undefined && reason !== 'applicationNotFound';
  if (isTokenError && UNKNOWN_TOKEN_STATUSES.includes(response.status)) {
    return null;
  }
  throw new Error(`Google Play request failed: status=${response.status}, reason=${reason}`);
}

/** Verifies a purchase token with the Google Play Developer API's `subscriptionsv2.get`. */
export function createGooglePlayVerifier(config: GooglePlayConfig): ReceiptVerifier {
  const tokensUrl = `${config.apiUrl}/androidpublisher/v3/applications/${APPLICATION_ID}/purchases/subscriptionsv2/tokens`;
  const accessTokenCache = createAccessTokenCache(config);

  return {
    // A purchase token cannot be guessed, so it is its own proof of possession.
    authenticateReceipt: async receipt =>
      PURCHASE_TOKEN_PATTERN.test(receipt.storeToken) ? receipt : null,

    async fetchSubscription({storeToken}, now) {
      const signal = AbortSignal.timeout(config.timeoutMs);
      const response = await fetch(`${tokensUrl}/${encodeURIComponent(storeToken)}`, {
        headers: {Authorization: `Bearer ${await accessTokenCache.getAccessToken(now, signal)}`},
        signal,
      });
      if (response.status === 401) {
        accessTokenCache.clearAccessToken();
      }
      const purchase = await readPurchase(response);
      return purchase && toStoreSubscription(purchase);
    },
  };
}
