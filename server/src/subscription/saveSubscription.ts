import {sql} from 'kysely';
import type {Database} from '../database/database.js';
import {ProblemError} from '../http/ProblemError.js';
import {lockUser} from '../profile/lockUser.js';
import {getNextCheckTime} from './checkSchedule.js';
import {isTierGranted} from './grantedTier.js';
import type {StoreSubscription, SubscriptionKey} from './receiptVerifier.js';
import type {StoreTokenClaimRow, SubscriptionRow} from './tables.js';

/** The store's response for `key`, to a request that started at `checkedAt`. */
export interface VerifiedReceipt {
  userId: string;
  key: SubscriptionKey;
  subscription: StoreSubscription;
  checkedAt: Date;
}

function toRow({userId, key, subscription, checkedAt}: VerifiedReceipt): SubscriptionRow {
  const {tier, status, expiresAt} = subscription;
  const nextCheckAt = getNextCheckTime(subscription, checkedAt);
  return {userId, ...key, tier, status, expiresAt, checkedAt, nextCheckAt};
}

/**
 * Removes another user's claim to `key` if their subscription has expired. An App Store
 * resubscription keeps its key, so its buyer could otherwise pay and be refused.
 */
async function releaseExpiredClaim(
  database: Database,
  key: SubscriptionKey,
  claimantId: string,
): Promise<void> {
  const holderId = database
    .selectFrom('storeTokenClaims')
    .select('userId')
    .where(expression => expression.and(key))
    .where('userId', '!=', claimantId);
  const expiredRow = await database
    .deleteFrom('subscriptions')
    .where('userId', '=', holderId)
    .where(expression => expression.and({...key, status: 'expired'}))
    .returning('userId')
    .executeTakeFirst();
  if (expiredRow !== undefined) {
    await database
      .deleteFrom('storeTokenClaims')
      .where(expression => expression.and({...key, userId: expiredRow.userId}))
      .execute();
  }
}

/** Returns the stored claim. Throws `receipt_in_use` if another user holds the token. */
async function claimStoreToken(
  database: Database,
  claim: StoreTokenClaimRow,
): Promise<StoreTokenClaimRow> {
  return database
    .insertInto('storeTokenClaims')
    .values(claim)
    .onConflict(conflict =>
      conflict
        .columns(['platform', 'storeToken'])
        .doUpdateSet({isReplaced: sql`store_token_claims.is_replaced or excluded.is_replaced`})
        .where('storeTokenClaims.userId', '=', claim.userId),
    )
    .returningAll()
    .executeTakeFirstOrThrow(
      () => new ProblemError('receipt_in_use', 'The subscription belongs to another account'),
    );
}

/** Changes nothing if the row has another token or holds a more recent response. */
export async function updateSubscription(
  database: Database,
  verifiedReceipt: VerifiedReceipt,
): Promise<void> {
  const {userId, platform, storeToken, ...changes} = toRow(verifiedReceipt);
  await database
    .updateTable('subscriptions')
    .set(changes)
    .where(expression => expression.and({userId, platform, storeToken}))
    .where('checkedAt', '<=', changes.checkedAt)
    .execute();
}

/**
 * Makes the receipt the user's subscription in its store. An expired or replaced receipt never
 * displaces another one.
 */
export async function saveSubscription(
  database: Database,
  verifiedReceipt: VerifiedReceipt,
): Promise<void> {
  const {userId, key, subscription, checkedAt} = verifiedReceipt;
  if (!isTierGranted(subscription, checkedAt)) {
    await updateSubscription(database, verifiedReceipt);
    return;
  }

  await database.transaction().execute(async transaction => {
    await lockUser(transaction, userId);
    await releaseExpiredClaim(transaction, key, userId);
    const claim = await claimStoreToken(transaction, {...key, userId, isReplaced: false});
    if (claim.isReplaced) {
      return;
    }
    if (subscription.replacedStoreToken !== null) {
      const storeToken = subscription.replacedStoreToken;
      await claimStoreToken(transaction, {...claim, storeToken, isReplaced: true});
    }

    const row = toRow(verifiedReceipt);
    await transaction
      .insertInto('subscriptions')
      .values(row)
      .onConflict(conflict =>
        conflict
          .columns(['userId', 'platform'])
          .doUpdateSet(row)
          .where(expression =>
            expression('subscriptions.storeToken', '!=', row.storeToken).or(
              'subscriptions.checkedAt',
              '<=',
              checkedAt,
            ),
          ),
      )
      .execute();
  });
}
