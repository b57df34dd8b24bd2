import type {StockSymbol} from './endpoints.js';
import type {PriceSeries} from './parsePriceSeries.js';
import {readSeriesFile, writeSeriesFile} from './seriesFiles.js';
import {StockSeriesError} from './StockSeriesError.js';
import {validateTotalReturn} from './validateTotalReturn.js';

export interface ImportOptions {
  filePath: string;
  /** Required when the file has no `symbol` column. */
  symbol?: StockSymbol;
  outputDirectory: string;
  /** `YYYY-MM-DD` */
  today: string;
}

/**
 * Replaces each series that the file contains, and writes nothing unless all of them are valid.
 * It never appends, because providers restate adjusted closes after each dividend.
 */
export async function importStockSeries(options: ImportOptions): Promise<PriceSeries[]> {
  const importedSeries = await readSeriesFile(options.filePath, options.symbol);
  for (const series of importedSeries) {
    validateNoFutureDate(series, options.today);
    validateTotalReturn(series);
  }
  for (const series of importedSeries) {
    await writeSeriesFile(options.outputDirectory, series);
  }
  return importedSeries;
}

function validateNoFutureDate({symbol, dates}: PriceSeries, today: string): void {
  const futureDate = dates.find(date => date > today);
  if (futureDate !== undefined) {
    throw new StockSeriesError(`symbol=${symbol} date=${futureDate} is after today=${today}`);
  }
}
