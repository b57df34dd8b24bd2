import {
  getCachedTier,
  getLowestTierForPropertyCount,
  getReadOnlyPropertyIds,
  hasFeature,
} from '../../src/domain/plans';
import type {Subscription} from '../../src/domain/types';
import {buildId, buildProperty} from '../../test/builders';

describe('getCachedTier', () => {
  const subscription: Subscription = {
    tier: 'pro',
    status: 'active',
    expiresAt: '2027-02-01T00:00:00.000Z',
  };

  it.each([
    ['7 days past expiresAt', '2027-01-10', '2027-02-08', 'pro'],
    ['8 days past expiresAt', '2027-01-10', '2027-02-09', 'none'],
    ['7 days past a later confirmation', '2027-02-05', '2027-02-12', 'pro'],
    ['8 days past a later confirmation', '2027-02-05', '2027-02-13', 'none'],
  ])('%s, confirmed on %s and read on %s, is %s', (_description, confirmedAt, now, expected) => {
    expect(getCachedTier(subscription, confirmedAt, new Date(now))).toBe(expected);
  });

  it('is none for an expired subscription', () => {
    expect(
      getCachedTier({...subscription, status: 'expired'}, '2027-01-10', new Date('2027-01-10')),
    ).toBe('none');
  });
});

describe('hasFeature', () => {
  it.each([
    ['starter', 'tax', false],
    ['standard', 'tax', true],
    ['standard', 'stressTest', true],
    ['standard', 'stocks', false],
    ['standard', 'propertyInsights', false],
    ['pro', 'stocks', true],
  ] as const)('for %s and %s is %p', (tier, feature, expected) => {
    expect(hasFeature(tier, feature)).toBe(expected);
  });
});

describe('plan limits', () => {
  it.each([
    [2, 'starter'],
    [3, 'standard'],
    [6, 'pro'],
  ])('%d properties need %s', (propertyCount, expected) => {
    expect(getLowestTierForPropertyCount(propertyCount)).toBe(expected);
  });

  it('makes the newest properties read-only after a downgrade', () => {
    const properties = [1, 2, 3].map(sequenceNumber =>
      buildProperty({id: buildId(sequenceNumber)}),
    );

    expect(getReadOnlyPropertyIds(properties, 'starter')).toEqual(new Set([buildId(3)]));
  });
});
