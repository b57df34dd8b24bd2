import type {MarketValuation} from '../../src/domain/types';
import {Problem} from './problem';
import type {AddRoute} from './routing';
import type {ServerAccount, ServerState} from './serverState';

function getValuation(account: ServerAccount, propertyId: string): MarketValuation {
  const valuation = account.valuations.get(propertyId);
  if (!valuation) {
    throw new Problem(404, 'not_found');
  }
  return valuation;
}

export function addMarketRoutes(addRoute: AddRoute, state: ServerState): void {
  addRoute('get', '/valuations', 200, ({getAccount}) => [...getAccount().valuations.values()]);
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
    getAccount();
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
