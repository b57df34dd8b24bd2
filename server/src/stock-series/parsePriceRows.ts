import {CsvError, parse} from 'csv-parse/sync';
import {z} from 'zod';
import {stockSymbolSchema, type StockSymbol} from './endpoints.js';
import {StockSeriesError} from './StockSeriesError.js';

export interface PriceRow {
  lineNumber: number;
  symbol: StockSymbol;
  date: string;
  adjClose: number;
}

interface CsvLine {
  lineNumber: number;
  fields: string[];
}

/** Normalised header names, in order of precedence. */
const DATE_COLUMN_NAMES = ['date', 't'];
const PRICE_COLUMN_NAMES = ['adjclose', 'close'];
/** Yahoo Finance writes this in every price field of a day without trading. */
const MISSING_PRICE = 'null';
const DECIMAL_PATTERN = /^\d+(\.\d+)?$/;
const isoDateSchema = z.iso.date();

/**
 * Parses a CSV file of daily prices, in file order.
 * `expectedSymbol` is required when the file has no `symbol` column.
 */
export function parsePriceRows(text: string, expectedSymbol?: StockSymbol): PriceRow[] {
  const [header, ...dataLines] = flattenYfinanceHeader(parseCsvLines(text));
  if (header === undefined) {
    throw new StockSeriesError('The file is empty');
  }
  const dateIndex = findRequiredColumn(header, DATE_COLUMN_NAMES, 'date');
  const priceIndex = findRequiredColumn(header, PRICE_COLUMN_NAMES, 'adjClose');
  const symbolIndex = findColumn(header, ['symbol']);

  return dataLines
    .filter(({fields}) => fields[priceIndex] !== MISSING_PRICE)
    .map(({lineNumber, fields}) => ({
      lineNumber,
      symbol: parseSymbol(
        symbolIndex === undefined ? expectedSymbol : fields[symbolIndex],
        expectedSymbol,
        lineNumber,
      ),
      date: parseDate(fields[dateIndex] ?? '', lineNumber),
      adjClose: parsePrice(fields[priceIndex] ?? '', lineNumber),
    }));
}

function parseCsvLines(text: string): CsvLine[] {
  const lines: CsvLine[] = [];
  try {
    parse(text, {
      bom: true,
      trim: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      on_record: (fields, context) => {
        lines.push({lineNumber: context.lines, fields});
        return null;
      },
    });
  } catch (error) {
    if (error instanceof CsvError) {
      throw new StockSeriesError(`Invalid CSV: ${error.message}`);
    }
    throw error;
  }
  return lines;
}

/** yfinance writes three header lines: `Price,Close,…`, `Ticker,…` and `Date,…`. */
function flattenYfinanceHeader(lines: CsvLine[]): CsvLine[] {
  const [priceLine, tickerLine, dateLine, ...dataLines] = lines;
  if (!priceLine || tickerLine?.fields[0] !== 'Ticker' || dateLine?.fields[0] !== 'Date') {
    return lines;
  }
  return [{...priceLine, fields: ['Date', ...priceLine.fields.slice(1)]}, ...dataLines];
}

function findColumn(header: CsvLine, names: string[]): number | undefined {
  const headerNames = header.fields.map(field => field.toLowerCase().replace(/[ _]/g, ''));
  return names.map(name => headerNames.indexOf(name)).find(index => index !== -1);
}

function findRequiredColumn(header: CsvLine, names: string[], columnName: string): number {
  const index = findColumn(header, names);
  if (index === undefined) {
    const headerText = JSON.stringify(header.fields.join(',').slice(0, 100));
    throw new StockSeriesError(
      `Line ${header.lineNumber}: no ${columnName} column in header ${headerText}; expected comma-separated UTF-8 with the columns symbol,date,adjClose`,
    );
  }
  return index;
}

function parseSymbol(
  text: string | undefined,
  expectedSymbol: StockSymbol | undefined,
  lineNumber: number,
): StockSymbol {
  const allowedSymbols = expectedSymbol ? [expectedSymbol] : stockSymbolSchema.options;
  if (text === undefined) {
    throw new StockSeriesError(
      `The file has no symbol column; pass --symbol with one of ${allowedSymbols.join(', ')}`,
    );
  }
  const symbol = allowedSymbols.find(allowedSymbol => allowedSymbol === text);
  if (symbol === undefined) {
    throw new StockSeriesError(
      `Line ${lineNumber}: symbol="${text}"; expected ${allowedSymbols.join(' or ')}`,
    );
  }
  return symbol;
}

function parseDate(text: string, lineNumber: number): string {
  if (!isoDateSchema.safeParse(text).success) {
    throw new StockSeriesError(
      `Line ${lineNumber}: date="${text}"; expected a calendar date as YYYY-MM-DD`,
    );
  }
  return text;
}

function parsePrice(text: string, lineNumber: number): number {
  if (!DECIMAL_PATTERN.test(text) || Number(text) === 0) {
    throw new StockSeriesError(
      `Line ${lineNumber}: adjClose="${text}"; expected a positive decimal number such as 1234.56`,
    );
  }
  return Number(text);
}
