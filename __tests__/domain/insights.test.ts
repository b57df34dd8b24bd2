import {listInsights} from '../../src/domain/insights';
import type {Holding} from '../../src/domain/portfolio';
import {buildHolding, TODAY} from '../../test/builders';

function getInsights(holding: Holding, otherHoldings: Holding[] = []) {
  return listInsights(holding, {otherHoldings, marketRatePct: 4.5, today: TODAY});
}

describe('listInsights', () => {
  it('finds nothing on a healthy property', () => {
    expect(getInsights(buildHolding({epcBand: 'C'}, [{}]))).toEqual([]);
  });

  it.each([
    ['fixEnding', 436.25, {}, {fixEnd: '2027-04-20'}],
    ['fixExpired', 4_485, {monthlyRent: 2_000}, {fixEnd: '2026-12-01'}],
    ['negativeCashflow', 100, {monthlyCosts: 600}, {}],
    ['lowCover', 25, {monthlyRent: 600, monthlyCosts: 0}, {}],
    ['ltvBandInReach', 5_000, {}, {balance: 155_000}],
    ['termEnding', 150_000, {}, {termEnd: '2030-01-01'}],
    ['termOverdue', 150_000, {}, {termEnd: '2026-01-01'}],
    ['epcBelowC', 10_000, {epcBand: 'D' as const}, {}],
  ])('finds %s with an amount of %d', (kind, amount, property, mortgage) => {
    expect(getInsights(buildHolding(property, [mortgage]))).toMatchObject([
      {kind, amount: expect.closeTo(amount)},
    ]);
  });

  it('measures a low return on equity against the other properties', () => {
    const otherHolding = buildHolding({id: 'other', monthlyRent: 1_700});

    expect(getInsights(buildHolding(), [otherHolding])).toMatchObject([
      {kind: 'lowReturnOnEquity', amount: expect.closeTo(8_400)},
    ]);
  });

  it('finds an own figure far above the evidence', () => {
    const holding = buildHolding({ownValue: 250_000});
    const valuation = {...holding.valuation, registryValue: 200_000};

    expect(getInsights({...holding, valuation})).toEqual([{kind: 'ownValueAbove', amount: 50_000}]);
  });

  it('lists the most important first', () => {
    const holding = buildHolding({epcBand: 'E'}, [{fixEnd: '2026-12-01'}]);

    expect(getInsights(holding).map(insight => insight.kind)).toEqual([
      'fixExpired',
      'negativeCashflow',
      'lowCover',
      'epcBelowC',
    ]);
  });
});
