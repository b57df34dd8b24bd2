import type {PaidTier} from '../receiptVerifier.js';

/** The iOS bundle identifier and the Android package name. */
export const APPLICATION_ID = 'uk.quoin.app';

const PAID_TIERS: PaidTier[] = ['starter', 'standard', 'pro'];

export function findProductTier(productId: string): PaidTier | undefined {
  return PAID_TIERS.find(tier => productId === `${APPLICATION_ID}.${tier}.monthly`);
}
