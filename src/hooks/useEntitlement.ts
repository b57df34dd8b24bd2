import {useMemo} from 'react';
import {getCachedTier, getPropertyLimit, getReadOnlyPropertyIds} from '../domain/plans';
import type {Tier} from '../domain/types';
import {useAccountState} from './useAccount';
import {useCurrentTime} from './useCurrentTime';

interface Entitlement {
  tier: Tier;
  /** `Infinity` when unlimited. */
  propertyLimit: number;
  readOnlyPropertyIds: Set<string>;
}

export function useEntitlement(): Entitlement {
  const subscription = useAccountState(state => state.subscription);
  const confirmedAt = useAccountState(state => state.subscriptionConfirmedAt);
  const properties = useAccountState(state => state.properties);
  const tier = getCachedTier(subscription, confirmedAt, useCurrentTime());

  return useMemo(
    () => ({
      tier,
      propertyLimit: getPropertyLimit(tier),
      readOnlyPropertyIds: getReadOnlyPropertyIds(properties, tier),
    }),
    [properties, tier],
  );
}
