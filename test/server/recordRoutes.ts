import {clampUpdatedAt, isStaleWrite} from '../../server/src/sync/lastWriteWins';
import {getPropertyLimit} from '../../src/domain/plans';
import type {IsoTimestamp, Property} from '../../src/domain/types';
import {LIMITS} from '../../src/services/generated/limits';
import {buildMarketValuation, buildProperty} from '../builders';
import {Problem} from './problem';
import type {AddRoute} from './routing';
import {deleteMortgage, deleteProperty, type ServerAccount, type ServerState} from './serverState';

interface Versioned {
  updatedAt: IsoTimestamp;
}

function isStale(input: Versioned, stored: Versioned): boolean {
  return isStaleWrite(input.updatedAt, new Date(stored.updatedAt));
}

function assertNotDeleted(account: ServerAccount, id: string): void {
  if (account.deletedIds.has(id)) {
    throw new Problem(410, 'record_deleted');
  }
}

/** The map's insertion order is the order of creation. */
function assertWithinPlan(
  {subscription: {tier}, properties}: ServerAccount,
  propertyId: string,
): void {
  if (tier === 'none') {
    throw new Problem(403, 'subscription_required');
  }
  const limit = getPropertyLimit(tier);
  if (!properties.has(propertyId) && properties.size >= limit) {
    throw new Problem(403, 'plan_limit_reached');
  }
  if (properties.size > limit && [...properties.keys()].indexOf(propertyId) >= limit) {
    throw new Problem(403, 'property_read_only');
  }
}

export function addRecordRoutes(addRoute: AddRoute, state: ServerState): void {
  let lastCreatedAtMs = 0;

  function getUpdatedAt(input: Versioned, stored?: Versioned): IsoTimestamp {
    const storedUpdatedAt = stored && new Date(stored.updatedAt);
    return clampUpdatedAt(input.updatedAt, storedUpdatedAt, state.getCurrentTime()).toISOString();
  }

  /** Increases on each call, although a test's clock may stand still. */
  function getNextCreatedAt(): IsoTimestamp {
    lastCreatedAtMs = Math.max(lastCreatedAtMs + 1, state.getCurrentTime().getTime());
    return new Date(lastCreatedAtMs).toISOString();
  }

  addRoute('get', '/me', 200, ({getAccount}) => getAccount().profile);
  addRoute('delete', '/me', 204, ({getAccount}) => state.accounts.delete(getAccount().profile.id));
  addRoute('put', '/me', 200, ({body, getAccount}) => {
    const account = getAccount();
    if (!isStale(body, account.profile)) {
      account.profile = {
        ...account.profile,
        ...body,
        updatedAt: getUpdatedAt(body, account.profile),
      };
    }
    return account.profile;
  });

  addRoute('get', '/properties', 200, ({getAccount}) => [...getAccount().properties.values()]);
  addRoute('delete', '/properties/{id}', 204, ({id, getAccount}) =>
    deleteProperty(getAccount(), id),
  );
  addRoute('put', '/properties/{id}', 200, ({id, body, getAccount}) => {
    const account = getAccount();
    const stored = account.properties.get(id);
    assertNotDeleted(account, id);
    if (stored && isStale(body, stored)) {
      return stored;
    }
    assertWithinPlan(account, id);

    const property: Property = {
      ...(stored ?? buildProperty({id, createdAt: getNextCreatedAt()})),
      ...body,
      updatedAt: getUpdatedAt(body, stored),
    };
    account.properties.set(id, property);
    const {basis} = buildMarketValuation(property);
    const valuation =
      account.valuations.get(id) ?? buildMarketValuation(property, {registryValue: null});
    account.valuations.set(id, {...valuation, basis});
    return property;
  });

  addRoute('get', '/mortgages', 200, ({getAccount}) => [...getAccount().mortgages.values()]);
  addRoute('delete', '/mortgages/{id}', 204, ({id, getAccount}) =>
    deleteMortgage(getAccount(), id),
  );
  addRoute('put', '/mortgages/{id}', 200, ({id, body, getAccount}) => {
    const account = getAccount();
    const stored = account.mortgages.get(id);
    assertNotDeleted(account, id);
    assertNotDeleted(account, body.propertyId);
    if (!account.properties.has(body.propertyId)) {
      throw new Problem(409, 'property_not_synced');
    }
    if (stored && isStale(body, stored)) {
      return stored;
    }
    assertWithinPlan(account, body.propertyId);
    const siblings = [...account.mortgages.values()].filter(
      ({propertyId}) => propertyId === body.propertyId,
    );
    if (!stored && siblings.length >= LIMITS.maxMortgagesPerProperty) {
      throw new Problem(403, 'mortgage_limit_reached');
    }

    const mortgage = {...body, id, updatedAt: getUpdatedAt(body, stored)};
    account.mortgages.set(id, mortgage);
    return mortgage;
  });
}
