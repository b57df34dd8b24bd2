import type {Database} from '../src/database/database.js';
import type {Receipt, Tier} from '../src/subscription/endpoints.js';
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
  const receipt: Receipt = {platform: 'ios', storeToken: `fake:${tier}:${userId}`};
  const subscription = await createFakeReceiptVerifier().verifyReceipt(receipt, now);
  if (subscription !== null) {
    await saveSubscription(database, {userId, receipt, subscription, checkedAt: now});
  }
}
