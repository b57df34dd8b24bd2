import type {Database} from '../database/database.js';
import {LIMITS} from '../http/limits.js';
import {ProblemError} from '../http/ProblemError.js';
import {getGrantedTier} from '../subscription/grantedTier.js';

/**
 * Throws unless the user's plan covers the property created at `createdAt`: a plan covers the
 * oldest properties, up to its limit. The caller holds the user's lock.
 */
export async function assertWithinPlan(
  transaction: Database,
  {userId, createdAt}: {userId: string; createdAt: Date},
  now: Date,
  problemCode: 'plan_limit_reached' | 'property_read_only',
): Promise<void> {
  const tier = await getGrantedTier(transaction, userId, now);
  if (tier === 'none') {
    throw new ProblemError('subscription_required', 'Editing records requires a subscription');
  }
  const propertyLimit = LIMITS.propertyLimitByTier[tier];
  if (propertyLimit === null) {
    return;
  }
  const {olderCount} = await transaction
    .selectFrom('properties')
    .select(({fn}) => fn.countAll<number>().as('olderCount'))
    .where('userId', '=', userId)
    .where('createdAt', '<', createdAt)
    .executeTakeFirstOrThrow();
  if (olderCount >= propertyLimit) {
    throw new ProblemError(problemCode, `The ${tier} tier covers ${propertyLimit} properties`);
  }
}
