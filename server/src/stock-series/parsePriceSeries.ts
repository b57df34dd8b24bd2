import {stockSymbolSchema, type StockSeries, type StockSymbol} from './endpoints.js';
import {parsePriceRows, type PriceRow} from './parsePriceRows.js';
import {StockSeriesError} from './StockSeriesError.js';

export type PriceSeries = Omit<StockSeries, 'sourceName'>;

/** A larger move is a change of unit or currency, not a market move. */
const MAX_DAILY_MOVE_PCT = 25;
/** A longer gap would put a purchase's "next trading day" weeks after the purchase. */
const MAX_GAP_DAYS = 14;
const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns one validated series for each symbol in `text`. Rows may be in any order. */
export function parsePriceSeries(text: string, expectedSymbol?: StockSymbol): PriceSeries[] {
  const rows = parsePriceRows(text, expectedSymbol);
  if (rows.length === 0) {
    throw new StockSeriesError('The file has a header and no prices');
  }
  rows.sort((left, right) => left.date.localeCompare(right.date));

  return stockSymbolSchema.options.flatMap(symbol => {
    const symbolRows = rows.filter(row => row.symbol === symbol);
    return symbolRows.length === 0 ? [] : [buildSeries(symbol, symbolRows)];
  });
}

function buildSeries(symbol: StockSymbol, sortedRows: PriceRow[]): PriceSeries {
  if (sortedRows.length < 2) {
    throw new StockSeriesError(`symbol=${symbol} has 1 price; expected at least 2`);
  }
  sortedRows.forEach((row, index) => {
    const previousRow = sortedRows[index - 1];
    if (previousRow) {
      validateConsecutiveRows(previousRow, row);
    }
  });
  return {
    symbol,
    dates: sortedRows.map(row => row.date),
    adjCloses: sortedRows.map(row => row.adjClose),
  };
}

function validateConsecutiveRows(previousRow: PriceRow, row: PriceRow): void {
  const location = `Line ${row.lineNumber}: symbol=${row.symbol} date=${row.date}`;
  const gapDays = (Date.parse(row.date) - Date.parse(previousRow.date)) / MILLISECONDS_PER_DAY;
  const movePct = (row.adjClose / previousRow.adjClose - 1) * 100;

  if (gapDays === 0) {
    throw new StockSeriesError(`${location} duplicates line ${previousRow.lineNumber}`);
  }
  if (gapDays > MAX_GAP_DAYS) {
    throw new StockSeriesError(
      `${location} is ${gapDays} days after line ${previousRow.lineNumber}; expected daily prices with gaps of at most ${MAX_GAP_DAYS} days`,
    );
  }
  if (Math.abs(movePct) > MAX_DAILY_MOVE_PCT) {
    throw new StockSeriesError(
      `${location} moves ${movePct.toFixed(1)}% from line ${previousRow.lineNumber} (adjClose ${previousRow.adjClose} to ${row.adjClose}); the limit is ${MAX_DAILY_MOVE_PCT}%, so check for a change of currency or between pence and pounds`,
    );
  }
}
