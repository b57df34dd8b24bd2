import type {Holding} from '../../../src/domain/portfolio';
import {compareWithIndex} from '../../../src/domain/stocks/comparison';
import type {Property, StockSeries} from '../../../src/domain/types';
import {buildHolding, TODAY} from '../../../test/builders';

function buildSeries(closesByDate: Record<string, number>): StockSeries {
  return {
    symbol: 'GLOBAL',
    sourceName: 'Example Data',
    dates: Object.keys(closesByDate),
    adjCloses: Object.values(closesByDate),
  };
}

/** A cash purchase that invests £10,000, earns nothing and is worth its £9,000 price. */
function buildPurchase(purchaseDate: string, overrides: Partial<Property> = {}): Holding {
  return buildHolding({
    purchaseDate,
    purchasePrice: 9_000,
    deposit: 9_000,
    purchaseCosts: 1_000,
    ownValue: 9_000,
    monthlyRent: 0,
    monthlyCosts: 0,
    ...overrides,
  });
}

const SERIES = buildSeries({
  '2026-10-30': 100,
  '2026-11-02': 125,
  '2026-11-30': 150,
  '2026-12-31': 175,
  '2027-01-08': 200,
});

describe('compareWithIndex', () => {
  it('invests the deposit and purchase costs at the close of the purchase date', () => {
    const comparison = compareWithIndex([buildPurchase('2026-10-30')], SERIES, TODAY);

    expect(comparison?.result).toMatchObject({invested: 10_000, indexSide: {total: 20_000}});
  });

  it('invests a Saturday purchase on the next trading day', () => {
    const comparison = compareWithIndex([buildPurchase('2026-10-31')], SERIES, TODAY);

    expect(comparison?.result?.comparedProperties).toMatchObject([
      {tradeDate: '2026-11-02', indexTotal: 16_000},
    ]);
  });

  it('values each investment at month ends, and as cash until its trading day', () => {
    const holdings = [buildPurchase('2026-10-31'), buildPurchase('2026-10-30')];

    expect(compareWithIndex(holdings, SERIES, TODAY)?.result?.indexSide.monthlyTotals).toEqual([
      20_000, 27_000, 31_500, 36_000,
    ]);
  });

  it('totals equity and cumulative cashflow on the property side', () => {
    const holdings = [buildPurchase('2026-10-30', {monthlyRent: 100}), buildPurchase('2026-12-31')];

    expect(compareWithIndex(holdings, SERIES, TODAY)?.result).toMatchObject({
      equity: 18_000,
      cumulativeCashflow: 300,
      propertySide: {total: 18_300, monthlyTotals: [9_000, 9_100, 18_200, 18_300]},
    });
  });

  it.each([
    ['2026-10-29', 'beforeSeries'],
    ['2027-01-09', 'afterSeries'],
  ])('excludes a purchase on %s from both sides as %s', (purchaseDate, reason) => {
    const holdings = [buildPurchase('2026-10-30'), buildPurchase(purchaseDate)];

    expect(compareWithIndex(holdings, SERIES, TODAY)).toMatchObject({
      excludedProperties: [{property: {purchaseDate}, reason}],
      result: {propertySide: {total: 9_000}, indexSide: {total: 20_000}},
    });
  });

  it('rounds the breakdown so that it adds up to the total', () => {
    const holding = buildPurchase('2027-01-08', {purchaseCosts: 0.5});

    const result = compareWithIndex([holding, holding], SERIES, TODAY)?.result;

    expect(result?.comparedProperties.map(row => row.indexTotal)).toEqual([9_000, 9_001]);
  });

  it('has no result when every property is excluded', () => {
    expect(compareWithIndex([buildPurchase('1999-01-04')], SERIES, TODAY)?.result).toBeNull();
  });

  it('compares a purchase in the current month', () => {
    expect(compareWithIndex([buildPurchase('2027-01-08')], SERIES, TODAY)?.result).toMatchObject({
      propertySide: {monthlyTotals: [9_000], annualReturn: {status: 'underOneYear'}},
      indexSide: {monthlyTotals: [10_000], annualReturn: {status: 'underOneYear'}},
    });
  });

  it('ignores prices after today', () => {
    expect(compareWithIndex([buildPurchase('2026-10-30')], SERIES, '2026-12-15')).toMatchObject({
      lastPriceDate: '2026-11-30',
      result: {indexSide: {total: 15_000}},
    });
  });

  it('returns null for a series without prices', () => {
    expect(compareWithIndex([buildPurchase('2026-10-30')], buildSeries({}), TODAY)).toBeNull();
  });

  describe('with a series that ended a year ago', () => {
    const series = buildSeries({'2025-01-10': 100, '2026-01-09': 120});
    const holdings = [buildPurchase('2025-01-10', {ownValue: 12_100})];

    it("annualises the index's return up to its last price", () => {
      expect(compareWithIndex(holdings, series, TODAY)?.result?.indexSide.annualReturn).toEqual({
        status: 'available',
        fraction: expect.closeTo(0.2, 6),
      });
    });

    it("annualises the properties' return up to today", () => {
      expect(compareWithIndex(holdings, series, TODAY)?.result?.propertySide.annualReturn).toEqual({
        status: 'available',
        fraction: expect.closeTo(0.1, 6),
      });
    });
  });
});
