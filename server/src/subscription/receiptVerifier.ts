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

export interface ReceiptVerifier {
  /**
   * Resolves to `null` only if the store states that `receipt` is not a subscription to this app.
   * Rejects on any other failure, such as a timeout, invalid credentials or an unexpected response.
   */
  verifyReceipt(receipt: Receipt, now: Date): Promise<StoreSubscription | null>;
}
