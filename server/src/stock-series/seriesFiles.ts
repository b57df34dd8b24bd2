import {randomUUID} from 'node:crypto';
import {mkdir, readFile, rename, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {stockSymbolSchema, type StockSeries, type StockSymbol} from './endpoints.js';
import {parsePriceSeries, type PriceSeries} from './parsePriceSeries.js';
import {StockSeriesError} from './StockSeriesError.js';

/** Relative to the working directory, so that an import takes effect without a rebuild. */
export const DEFAULT_STOCK_SERIES_DIRECTORY = path.resolve('data', 'stock-series');

/** Reads and validates a CSV file. A `StockSeriesError` names `filePath`. */
export async function readSeriesFile(
  filePath: string,
  expectedSymbol?: StockSymbol,
): Promise<PriceSeries[]> {
  try {
    return parsePriceSeries(await readFile(filePath, 'utf8'), expectedSymbol);
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    throw new StockSeriesError(`Cannot read stock series ${filePath}: ${reason}`, {cause: error});
  }
}

/** Reads `<symbol>.csv` for every symbol. Rejects if any file is missing or invalid. */
export async function loadStockSeries(
  directory: string,
  sourceName: string,
): Promise<StockSeries[]> {
  const seriesByFile = await Promise.all(
    stockSymbolSchema.options.map(symbol => readSeriesFile(getFilePath(directory, symbol), symbol)),
  );
  return seriesByFile.flat().map(series => ({...series, sourceName}));
}

/** Replaces the series' file by a rename, so a reader sees all of the old file or all of the new. */
export async function writeSeriesFile(directory: string, series: PriceSeries): Promise<void> {
  const {symbol, dates, adjCloses} = series;
  const rows = dates.map((date, index) => `${symbol},${date},${adjCloses[index]}\n`);
  const filePath = getFilePath(directory, symbol);
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;

  await mkdir(directory, {recursive: true});
  try {
    await writeFile(temporaryPath, `symbol,date,adjClose\n${rows.join('')}`, {flush: true});
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, {force: true});
  }
}

function getFilePath(directory: string, symbol: StockSymbol): string {
  return path.join(directory, `${symbol}.csv`);
}
