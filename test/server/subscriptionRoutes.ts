import {PAID_TIERS} from '../../src/domain/plans';
import {Problem} from './problem';
import type {AddRoute} from './routing';
import {buildSubscription, type ServerState} from './serverState';

export function addSubscriptionRoutes(addRoute: AddRoute, state: ServerState): void {
  addRoute('get', '/subscription', 200, ({getAccount}) => getAccount().subscription);
  addRoute('post', '/subscription/verify', 200, ({body: {storeToken}, getAccount}) => {
    const account = getAccount();
    const userId = account.profile.id;
    const tier = PAID_TIERS.find(paidTier => storeToken.startsWith(`fake:${paidTier}:`));
    if (!tier) {
      throw new Problem(422, 'receipt_rejected');
    }
    if ((state.receiptOwners.get(storeToken) ?? userId) !== userId) {
      throw new Problem(403, 'receipt_in_use');
    }
    state.receiptOwners.set(storeToken, userId);
    account.subscription = buildSubscription(tier, state.getCurrentTime());
    return account.subscription;
  });
}
