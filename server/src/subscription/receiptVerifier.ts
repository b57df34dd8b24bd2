import type {Receipt, Subscription, Tier} from './endpoints.js';

export type PaidTier = Exclude<Tier, 'none'>;

/** A subscription as its store reports it. */
export interface StoreSubscription {
  /** The token of the purchase that this one replaced in a plan change. */
  replacedStoreToken: string | null;
  tier: PaidTier;
  status: Subscription['status'];
  expiresAt: Date;
}

/** Identifies a subscription in its store. */
export interface SubscriptionKey {
  platform: Receipt['platform'];
  /** Google's purchase token, or `<environment>:<original transaction id>` for the App Store. */
  storeToken: string;
}

export interface ReceiptVerifier {
  /** Resolves to `null` if `receipt` does not prove possession of a purchase. */
  authenticateReceipt(receipt: Receipt): Promise<SubscriptionKey | null>;
  /**
   * Resolves to `null` only if the store states that `key` is not a subscription to this app.
   * Rejects on any other failure, such as a timeout, invalid credentials or an unexpected response.
   */
  fetchSubscription(key: SubscriptionKey, now: Date): Promise<StoreSubscription | null>;
}
