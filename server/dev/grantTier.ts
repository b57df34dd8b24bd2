import type {Database} from '../src/database/database.js';
import type {Tier} from '../src/subscription/endpoints.js';
import type {SubscriptionKey} from '../src/subscription/receiptVerifier.js';
import {saveSubscription} from '../src/subscription/saveSubscription.js';
import {createFakeReceiptVerifier} from './fakeReceiptVerifier.js';

/** Replaces the user's subscription with a fake one for `tier`. `none` removes it. */
export async function grantTier(
  database: Database,
  userId: string,
  tier: Tier,
  now: Date,
): Promise<void> {
  await database.deleteFrom('subscriptions').where('userId', '=', userId).execute();
  const key: SubscriptionKey = {platform: 'ios', storeToken: `fake:${tier}:${userId}`};
  const subscription = await createFakeReceiptVerifier().fetchSubscription(key, now);
  if (subscription !== null) {
    await saveSubscription(database, {userId, key, subscription, checkedAt: now});
  }
}
