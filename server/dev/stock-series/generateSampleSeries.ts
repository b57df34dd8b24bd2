import {createHash} from 'node:crypto';
import {eachDayOfInterval, format, isWeekend} from 'date-fns';
import {
  stockSymbolSchema,
  type StockSeries,
  type StockSymbol,
} from '../../src/stock-series/endpoints.js';

const FIRST_DAY = new Date(2000, 0, 3);
const TRADING_DAYS_PER_YEAR = 261;
const ANNUAL_GROWTH: Record<StockSymbol, number> = {GLOBAL: 0.09, SP500: 0.11, FTSE100: 0.06};
const MAX_DAILY_SHOCK = 0.014;
/** The share of the deviation from the growth trend that remains after one day. */
const DEVIATION_RETENTION = 0.997;

/** Returns invented weekday prices up to `lastDay`. A given date always has the same price. */
export function generateSampleSeries(lastDay: Date): StockSeries[] {
  const dates = eachDayOfInterval({start: FIRST_DAY, end: lastDay})
    .filter(day => !isWeekend(day))
    .map(day => format(day, 'yyyy-MM-dd'));

  return stockSymbolSchema.options.map(symbol => ({
    symbol,
    sourceName: 'Sample data',
    dates,
    adjCloses: generatePrices(symbol, dates),
  }));
}

function generatePrices(symbol: StockSymbol, dates: string[]): number[] {
  let deviation = 0;
  return dates.map((date, dayIndex) => {
    deviation = deviation * DEVIATION_RETENTION + getShock(`${symbol}:${date}`);
    const trend = 100 * (1 + ANNUAL_GROWTH[symbol]) ** (dayIndex / TRADING_DAYS_PER_YEAR);
    return Number((trend * Math.exp(deviation)).toFixed(2));
  });
}

function getShock(seed: string): number {
  const signedFraction = createHash('sha256').update(seed).digest().readInt32BE() / 2 ** 31;
  return signedFraction * MAX_DAILY_SHOCK;
}
