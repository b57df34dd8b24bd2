import {LIMITS} from '../services/generated/limits';
import type {IsoTimestamp, PaidTier, Property, Subscription, Tier} from './types';

export const PAID_TIERS: readonly PaidTier[] = ['starter', 'standard', 'pro'];

export const REQUIRED_TIER_BY_FEATURE = {
  tax: 'standard',
  stressTest: 'standard',
  stocks: 'pro',
  propertyInsights: 'pro',
} as const satisfies Record<string, PaidTier>;

export type Feature = keyof typeof REQUIRED_TIER_BY_FEATURE;

const TIER_RANK: Record<Tier, number> = {none: 0, starter: 1, standard: 2, pro: 3};
const OFFLINE_GRACE_MS = 7 * 24 * 60 * 60 * 1000;

/**
 * Returns the tier that a cached subscription grants at `now`. A renewal may be unseen, so it lasts
 * 7 days past the later of `expiresAt` and `confirmedAt`.
 */
export function getCachedTier(
  subscription: Subscription | null,
  confirmedAt: IsoTimestamp | null,
  now: Date,
): Tier {
  if (subscription === null || confirmedAt === null || subscription.status === 'expired') {
    return 'none';
  }
  const knownUntil = Math.max(
    Date.parse(confirmedAt),
    Date.parse(subscription.expiresAt ?? confirmedAt),
  );
  return now.getTime() <= knownUntil + OFFLINE_GRACE_MS ? subscription.tier : 'none';
}

export function hasFeature(tier: Tier, feature: Feature): boolean {
  return TIER_RANK[tier] >= TIER_RANK[REQUIRED_TIER_BY_FEATURE[feature]];
}

/** Returns `Infinity` for an unlimited tier. */
export function getPropertyLimit(tier: Tier): number {
  return LIMITS.propertyLimitByTier[tier] ?? Infinity;
}

export function getLowestTierForPropertyCount(propertyCount: number): PaidTier {
  return PAID_TIERS.find(tier => getPropertyLimit(tier) >= propertyCount) ?? 'pro';
}

/** `properties` must be ordered oldest first: the oldest stay editable after a downgrade. */
export function getReadOnlyPropertyIds(properties: readonly Property[], tier: Tier): Set<string> {
  return new Set(properties.slice(getPropertyLimit(tier)).map(property => property.id));
}
