import type {Clock} from '../clock.js';
import type {Database} from '../database/database.js';
import {ProblemError} from '../http/ProblemError.js';
import {defineRoute, type Route} from '../http/route.js';
import {subscriptionEndpoints} from './endpoints.js';
import {getSubscription} from './grantedTier.js';
import type {ReceiptVerifier} from './receiptVerifier.js';
import {saveSubscription} from './saveSubscription.js';

export interface SubscriptionDependencies {
  database: Database;
  clock: Clock;
  receiptVerifier: ReceiptVerifier;
}

export function createSubscriptionRoutes({
  database,
  clock,
  receiptVerifier,
}: SubscriptionDependencies): Route[] {
  return [
    defineRoute(subscriptionEndpoints.getSubscription, ({userId}) =>
      getSubscription(database, userId, clock()),
    ),

    defineRoute(subscriptionEndpoints.verifySubscription, async ({userId, body: receipt}) => {
      const checkedAt = clock();
      const subscription = await receiptVerifier
        .verifyReceipt(receipt, checkedAt)
        .catch((cause: unknown) => {
          const detail = `The store is unavailable: platform=${receipt.platform}`;
          throw new ProblemError('service_unavailable', detail, {cause});
        });
      if (subscription === null) {
        throw new ProblemError('receipt_rejected', 'The store has no subscription for storeToken');
      }
      await saveSubscription(database, {userId, receipt, subscription, checkedAt});
      return getSubscription(database, userId, clock());
    }),
  ];
}
