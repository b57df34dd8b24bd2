import type {StockSymbol} from './endpoints.js';
import type {PriceSeries} from './parsePriceSeries.js';
import {StockSeriesError} from './StockSeriesError.js';

const FIRST_BENCHMARK_YEAR = 2016;

/**
 * Calendar-year total returns in pounds from `FIRST_BENCHMARK_YEAR`. `GLOBAL` (MSCI World, net)
 * and `SP500` are the published dollar returns converted at the ECB's year-end rates.
 */
const BENCHMARK_RETURNS_PCT: Record<StockSymbol, number[]> = {
  GLOBAL: [29.5, 11.5, -3.6, 23.8, 12.1, 23.4, -8.2, 17.1, 20.4, 12.7],
  SP500: [34.9, 11.0, 1.0, 27.5, 14.5, 30.3, -8.2, 19.4, 26.9, 9.7],
  FTSE100: [19.0, 11.9, -8.8, 17.3, -11.6, 18.4, 4.7, 7.9, 9.6, 25.8],
};

/** Allows for another global index or a fund's closing time, and detects a series in dollars. */
const MAX_YEAR_DIFFERENCE_POINTS = 6;
/** Allows for fund fees, and is below the dividend yield of each index. */
const MAX_MEAN_SHORTFALL_POINTS = 1.25;
const MIN_YEAR_COUNT_FOR_MEAN = 3;

interface YearComparison {
  year: number;
  returnPct: number;
  benchmarkPct: number;
}

/**
 * Rejects a series in another currency or without dividends. Neither shows in daily moves.
 * Only the benchmark years that `series` covers in full are compared.
 */
export function validateTotalReturn(series: PriceSeries): void {
  const comparisons = compareYears(series);

  for (const {year, returnPct, benchmarkPct} of comparisons) {
    if (Math.abs(returnPct - benchmarkPct) > MAX_YEAR_DIFFERENCE_POINTS) {
      throw new StockSeriesError(
        `symbol=${series.symbol} returns ${returnPct.toFixed(1)}% in ${year}; expected about ${benchmarkPct}%, so check that it is this index, in pounds, with dividends reinvested`,
      );
    }
  }

  if (comparisons.length < MIN_YEAR_COUNT_FOR_MEAN) {
    return;
  }
  const meanShortfallPoints =
    comparisons.reduce((sum, {returnPct, benchmarkPct}) => sum + benchmarkPct - returnPct, 0) /
    comparisons.length;
  if (meanShortfallPoints > MAX_MEAN_SHORTFALL_POINTS) {
    throw new StockSeriesError(
      `symbol=${series.symbol} trails the index's total return by ${meanShortfallPoints.toFixed(1)} percentage points a year over ${comparisons.length} years; expected at most ${MAX_MEAN_SHORTFALL_POINTS}, so check that dividends are reinvested`,
    );
  }
}

function compareYears(series: PriceSeries): YearComparison[] {
  return BENCHMARK_RETURNS_PCT[series.symbol].flatMap((benchmarkPct, yearOffset) => {
    const year = FIRST_BENCHMARK_YEAR + yearOffset;
    const openingPrice = findYearEndPrice(series, year - 1);
    const closingPrice = findYearEndPrice(series, year);
    if (openingPrice === undefined || closingPrice === undefined) {
      return [];
    }
    return [{year, returnPct: (closingPrice / openingPrice - 1) * 100, benchmarkPct}];
  });
}

/** The last trading day of a year is never before 29 December. */
function findYearEndPrice({dates, adjCloses}: PriceSeries, year: number): number | undefined {
  return adjCloses[dates.findLastIndex(date => date >= `${year}-12-29` && date <= `${year}-12-31`)];
}
