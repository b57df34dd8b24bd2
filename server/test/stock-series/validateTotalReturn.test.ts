import {describe, expect, it} from 'vitest';
import type {PriceSeries} from '../../src/stock-series/parsePriceSeries.js';
import {validateTotalReturn} from '../../src/stock-series/validateTotalReturn.js';

/** Builds FTSE 100 year-end prices with the given returns from 2016. */
function buildSeries(returnsPct: number[]): PriceSeries {
  let price = 100;
  const adjCloses = [0, ...returnsPct].map(returnPct => (price *= 1 + returnPct / 100));
  return {
    symbol: 'FTSE100',
    adjCloses,
    dates: adjCloses.map((_, index) => `${2015 + index}-12-31`),
  };
}

describe('validateTotalReturn', () => {
  it('accepts a fund that trails the index by its fees', () => {
    expect(() => validateTotalReturn(buildSeries([18.6, 11.5, -9.2]))).not.toThrow();
  });

  it('rejects a series without dividends', () => {
    expect(() => validateTotalReturn(buildSeries([15, 7.9, -12.8]))).toThrow(
      'by 4.0 percentage points a year over 3 years',
    );
  });

  it('rejects a series in another currency', () => {
    expect(() => validateTotalReturn(buildSeries([-0.2]))).toThrow(
      'returns -0.2% in 2016; expected about 19%',
    );
  });

  it('does not compare a year that the series covers in part', () => {
    const series = {...buildSeries([-0.2]), dates: ['2015-12-31', '2016-06-30']};

    expect(() => validateTotalReturn(series)).not.toThrow();
  });
});
