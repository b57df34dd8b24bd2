import type {Database} from '../database/database.js';
import {tierSchema, type Subscription, type Tier} from './endpoints.js';
import type {StoreSubscription} from './receiptVerifier.js';

export function isTierGranted(
  {status, expiresAt}: Pick<StoreSubscription, 'status' | 'expiresAt'>,
  now: Date,
): boolean {
  return status === 'cancelled' ? now < expiresAt : status !== 'expired';
}

function getTierRank(tier: Tier): number {
  return tierSchema.options.indexOf(tier);
}

/** A user can have one subscription in each store. The highest granted tier applies. */
export async function getSubscription(
  database: Database,
  userId: string,
  now: Date,
): Promise<Subscription> {
  const rows = await database
    .selectFrom('subscriptions')
    .select(['tier', 'status', 'expiresAt'])
    .where('userId', '=', userId)
    .orderBy('expiresAt', 'desc')
    .execute();
  const [grantingRow] = rows
    .filter(row => isTierGranted(row, now))
    .sort((first, second) => getTierRank(second.tier) - getTierRank(first.tier));

  if (grantingRow === undefined) {
    return {tier: 'none', status: 'expired', expiresAt: rows[0]?.expiresAt.toISOString() ?? null};
  }
  return {...grantingRow, expiresAt: grantingRow.expiresAt.toISOString()};
}

export async function getGrantedTier(database: Database, userId: string, now: Date): Promise<Tier> {
  return (await getSubscription(database, userId, now)).tier;
}
