import {createRateLimiter} from '../auth/rateLimiter.js';
import type {Dependencies} from '../dependencies.js';
import {ProblemError} from '../http/ProblemError.js';
import {defineRoute, type Route} from '../http/route.js';
import {subscriptionEndpoints} from './endpoints.js';
import {getSubscription} from './grantedTier.js';
import {saveSubscription} from './saveSubscription.js';

export function createSubscriptionRoutes(dependencies: Dependencies): Route[] {
  const {database, clock, receiptVerifier} = dependencies;
  // Each verification spends store quota.
  const rateLimiter = createRateLimiter(dependencies, 'receiptPerUser');

  return [
    defineRoute(subscriptionEndpoints.getSubscription, ({userId}) =>
      getSubscription(database, userId, clock()),
    ),

    defineRoute(subscriptionEndpoints.verifySubscription, async ({userId, body: receipt}) => {
      await rateLimiter.consume(userId);
      const key = await receiptVerifier.authenticateReceipt(receipt);
      if (key === null) {
        throw new ProblemError('receipt_rejected', 'The store did not issue storeToken');
      }
      const checkedAt = clock();
      const subscription = await receiptVerifier
        .fetchSubscription(key, checkedAt)
        .catch((cause: unknown) => {
          const detail = `The store is unavailable: platform=${receipt.platform}`;
          throw new ProblemError('service_unavailable', detail, {cause});
        });
      if (subscription === null) {
        throw new ProblemError('receipt_rejected', 'The store has no subscription for storeToken');
      }
      await saveSubscription(database, {userId, key, subscription, checkedAt});
      return getSubscription(database, userId, clock());
    }),
  ];
}
