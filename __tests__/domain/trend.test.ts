import type {Holding} from '../../src/domain/portfolio';
import {calculateTrend, calculateTrendSincePurchase} from '../../src/domain/trend';
import type {PriceIndexSeries} from '../../src/domain/types';
import {buildHolding, buildPriceIndexSeries, TODAY} from '../../test/builders';

/** Bought for £100,000 in September 2026, so its history has five months. */
function buildRecentHolding(ownValue: number, series: Partial<PriceIndexSeries> | null): Holding {
  return {
    ...buildHolding({purchaseDate: '2026-09-15', purchasePrice: 100_000, ownValue}),
    priceIndexSeries: series && buildPriceIndexSeries(series),
  };
}

function getValues(holding: Holding): number[] {
  return calculateTrendSincePurchase(holding, TODAY).amounts.value.map(Math.round);
}

describe('calculateTrendSincePurchase', () => {
  it('follows the index when it explains all of the growth', () => {
    const holding = buildRecentHolding(120_000, {
      startMonth: '2026-08',
      values: [40, 50, 45, 55, 65, 60],
    });

    expect(getValues(holding)).toEqual([100_000, 90_000, 110_000, 130_000, 120_000]);
  });

  it('compounds the growth that the index does not explain', () => {
    const holding = buildRecentHolding(146_410, {
      startMonth: '2026-09',
      values: [100, 100, 50, 100, 100],
    });

    expect(getValues(holding)).toEqual([100_000, 110_000, 60_500, 133_100, 146_410]);
  });

  it.each([
    ['there is no index', null],
    ['the index is empty', {values: []}],
    ['the index ends before the purchase', {startMonth: '2020-01', values: [80, 90]}],
    ['the index starts after today', {startMonth: '2027-03', values: [80, 90]}],
  ])('compounds all growth evenly when %s', (_description, series) => {
    expect(getValues(buildRecentHolding(146_410, series))).toEqual([
      100_000, 110_000, 121_000, 133_100, 146_410,
    ]);
  });

  it('extends a short index with its first and last levels', () => {
    const holding = buildRecentHolding(120_000, {startMonth: '2026-10', values: [50, 60]});

    expect(getValues(holding)).toEqual([100_000, 100_000, 120_000, 120_000, 120_000]);
  });

  it("moves debt linearly from the opening loan to today's balance", () => {
    const holding = buildHolding(
      {purchaseDate: '2026-09-15', purchasePrice: 100_000, deposit: 20_000},
      [{balance: 60_000}],
    );

    expect(calculateTrendSincePurchase(holding, TODAY).amounts.debt).toEqual([
      80_000, 75_000, 70_000, 65_000, 60_000,
    ]);
  });

  it.each(['2027-01-04', '2027-02-01'])(
    "has only today's amounts for purchaseDate %s",
    purchaseDate => {
      const holding = buildHolding({purchaseDate}, [{balance: 150_000}]);

      expect(calculateTrendSincePurchase(holding, TODAY).amounts).toEqual({
        value: [250_000],
        debt: [150_000],
        equity: [100_000],
      });
    },
  );

  it('reports negative equity', () => {
    const holding = buildHolding({ownValue: 140_000}, [{balance: 150_000}]);

    expect(calculateTrendSincePurchase(holding, TODAY).amounts.equity.at(-1)).toBe(-10_000);
  });
});

describe('calculateTrend', () => {
  const olderHolding = buildHolding(
    {purchaseDate: '2025-01-20', purchasePrice: 100_000, deposit: 20_000, ownValue: 121_000},
    [{balance: 70_000}],
  );

  it.each([
    [1, 13],
    [5, 61],
    [10, 121],
  ])('covers %i years with %i monthly amounts', (yearCount, monthCount) => {
    expect(calculateTrend([olderHolding], yearCount, TODAY).amounts.equity).toHaveLength(
      monthCount,
    );
  });

  it('counts each property from its purchase month', () => {
    const holdings = ['2026-11-30', '2026-12-01'].map(purchaseDate =>
      buildHolding({purchaseDate, purchasePrice: 250_000}),
    );

    expect(calculateTrend(holdings, 1, TODAY).amounts.value.slice(-4)).toEqual([
      0, 250_000, 500_000, 500_000,
    ]);
  });

  it('measures the change of an earlier purchase from the start of the period', () => {
    const {change} = calculateTrend([olderHolding], 1, TODAY);

    expect(change).toEqual({
      value: expect.closeTo(11_000),
      debt: expect.closeTo(-5_000),
      equity: expect.closeTo(16_000),
    });
  });

  it.each(['2026-01-20', '2026-06-01', '2027-01-04'])(
    'does not count a purchase on %s as growth',
    purchaseDate => {
      const holding = buildHolding({purchaseDate, purchasePrice: 240_000, deposit: 60_000}, [
        {balance: 178_000},
      ]);

      expect(calculateTrend([holding], 1, TODAY).change).toEqual({
        value: 10_000,
        debt: -2_000,
        equity: 12_000,
      });
    },
  );

  it('reports no change without properties', () => {
    expect(calculateTrend([], 1, TODAY).change).toEqual({value: 0, debt: 0, equity: 0});
  });
});
