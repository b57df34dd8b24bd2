import {describe, expect, it} from 'vitest';
import type {SeriesByType} from '../../src/price-index/series.js';
import {
  estimatePricePerM2,
  estimateRegistryValue,
  getComparablesStartDate,
  type ComparableSale,
} from '../../src/valuations/estimates.js';
import {buildSale, buildSeries} from './stubMarket.js';

const NO_SERIES: SeriesByType = {
  flat: undefined,
  terraced: undefined,
  semi: undefined,
  detached: undefined,
};

function buildComparables(...allOverrides: Partial<ComparableSale>[]): ComparableSale[] {
  return allOverrides.map(overrides => ({...buildSale(), floorAreaM2: 100, ...overrides}));
}

describe('estimateRegistryValue', () => {
  it('averages the two middle prices of an even number of sales', () => {
    const sales = buildComparables(
      {price: 90_000},
      {price: 1_000_000},
      {price: 200_000},
      {price: 210_000},
    );

    expect(estimateRegistryValue(sales, 'terraced', NO_SERIES).median).toBe(205_000);
  });

  it('is null with two sales of the type', () => {
    const sales = buildComparables({}, {}, {type: 'flat'});

    expect(estimateRegistryValue(sales, 'terraced', NO_SERIES)).toEqual({
      median: null,
      saleCount: 2,
    });
  });

  it('uplifts each sale from its own month before it takes the median', () => {
    const terraced = buildSeries({startMonth: '2026-01', values: [50, 80, 100]});
    const sales = buildComparables(
      {date: '2026-01-31', price: 120_000},
      {date: '2026-02-01', price: 160_000},
      {date: '2026-03-01', price: 250_000},
    );

    expect(estimateRegistryValue(sales, 'terraced', {...NO_SERIES, terraced}).median).toBe(240_000);
  });

  it('leaves a sale that is newer than the index unchanged', () => {
    const terraced = buildSeries({startMonth: '2025-01', values: [50, 100]});
    const sales = buildComparables({}, {}, {});

    expect(estimateRegistryValue(sales, 'terraced', {...NO_SERIES, terraced}).median).toBe(200_000);
  });
});

describe('estimatePricePerM2', () => {
  it("uplifts sales of every type, each by its own type's index", () => {
    const seriesByType = {...NO_SERIES, flat: buildSeries({values: [100, 125]})};
    const sales = buildComparables(
      {type: 'flat'},
      {type: 'semi'},
      {type: 'detached', price: 300_000},
    );

    expect(estimatePricePerM2(sales, seriesByType)).toEqual({median: 2500, saleCount: 3});
  });

  it.each([null, 14, 501])('ignores a sale with floorAreaM2=%s', floorAreaM2 => {
    const sales = buildComparables({}, {}, {floorAreaM2});

    expect(estimatePricePerM2(sales, NO_SERIES)).toEqual({median: null, saleCount: 2});
  });
});

describe('getComparablesStartDate', () => {
  it.each([
    ['2027-01-10T23:59:00Z', '2025-01-10'],
    ['2028-02-29T12:00:00Z', '2026-03-01'],
  ])('goes back 24 months from %s', (now, expectedDate) => {
    expect(getComparablesStartDate(new Date(now))).toBe(expectedDate);
  });
});
