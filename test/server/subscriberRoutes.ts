import {PAID_TIERS} from '../../src/domain/plans';
import type {MarketValuation} from '../../src/domain/types';
import {Problem} from './problem';
import type {AddRoute} from './routing';
import {buildSubscription, type ServerAccount, type ServerState} from './serverState';

function requireSubscription(account: ServerAccount): ServerAccount {
  if (account.subscription.tier === 'none') {
    throw new Problem(403, 'subscription_required');
  }
  return account;
}

function getValuation(account: ServerAccount, propertyId: string): MarketValuation {
  const valuation = requireSubscription(account).valuations.get(propertyId);
  if (!valuation) {
    throw new Problem(404, 'not_found');
  }
  return valuation;
}

/** The subscription, and the market data that requires one. */
export function addSubscriberRoutes(addRoute: AddRoute, state: ServerState): void {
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

  addRoute('get', '/valuations', 200, ({getAccount}) => [
    ...requireSubscription(getAccount()).valuations.values(),
  ]);
  // The valuation stays pending until the test replaces it.
  addRoute('post', '/properties/{id}/valuation/refresh', 202, ({id, getAccount}) => {
    const {registry, epc, ...valuation} = getValuation(getAccount(), id);
    getAccount().valuations.set(id, {
      ...valuation,
      registry: {...registry, status: 'pending'},
      epc: {...epc, status: 'pending'},
    });
  });
  addRoute('get', '/properties/{id}/comparables', 200, ({id, getAccount}) => {
    getValuation(getAccount(), id);
    return getAccount().comparables;
  });
  addRoute('get', '/price-index-series', 200, ({getAccount}) => {
    requireSubscription(getAccount());
    return state.priceIndexSeries;
  });
  addRoute('get', '/rate-tables', 200, ({getAccount}) => {
    getAccount();
    return state.rateTables;
  });
  addRoute('get', '/stock-series', 200, ({getAccount}) => {
    if (getAccount().subscription.tier !== 'pro') {
      throw new Problem(403, 'tier_required');
    }
    return state.stockSeries;
  });
}
