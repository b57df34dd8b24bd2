import type {Subscription} from './endpoints.js';
import type {PaidTier, SubscriptionKey} from './receiptVerifier.js';

/** A user's latest subscription in one store. */
export interface SubscriptionRow extends SubscriptionKey {
  userId: string;
  tier: PaidTier;
  status: Subscription['status'];
  expiresAt: Date;
  /** The start of the store request whose response this row holds. */
  checkedAt: Date;
  /** `null` once the subscription can no longer recover. */
  nextCheckAt: Date | null;
}

/** Binds a store token to one user. It outlives a plan change, so an old token stays bound. */
export interface StoreTokenClaimRow extends SubscriptionKey {
  userId: string;
  isReplaced: boolean;
}

export interface SubscriptionTables {
  subscriptions: SubscriptionRow;
  storeTokenClaims: StoreTokenClaimRow;
}
