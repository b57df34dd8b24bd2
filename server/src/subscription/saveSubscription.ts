import {sql} from 'kysely';
import type {Database} from '../database/database.js';
import {ProblemError} from '../http/ProblemError.js';
import {lockUser} from '../profile/lockUser.js';
import {getNextCheckTime} from './checkSchedule.js';
import type {Receipt} from './endpoints.js';
import {isTierGranted} from './grantedTier.js';
import type {StoreSubscription} from './receiptVerifier.js';
import type {StoreTokenClaimRow, SubscriptionRow} from './tables.js';

/** The store's response for `receipt`, to a request that started at `checkedAt`. */
export interface VerifiedReceipt {
  userId: string;
  receipt: Receipt;
  subscription: StoreSubscription;
  checkedAt: Date;
}

function toRow({userId, receipt, subscription, checkedAt}: VerifiedReceipt): SubscriptionRow {
  const {tier, status, expiresAt} = subscription;
  const nextCheckAt = getNextCheckTime(subscription, checkedAt);
  return {userId, ...receipt, tier, status, expiresAt, checkedAt, nextCheckAt};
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
  const {userId, receipt, subscription, checkedAt} = verifiedReceipt;
  if (!isTierGranted(subscription, checkedAt)) {
    await updateSubscription(database, verifiedReceipt);
    return;
  }

  await database.transaction().execute(async transaction => {
    await lockUser(transaction, userId);
    const claim = await claimStoreToken(transaction, {...receipt, userId, isReplaced: false});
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
