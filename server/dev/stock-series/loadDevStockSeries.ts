import path from 'node:path';
import type {StockSeries} from '../../src/stock-series/endpoints.js';
import {readSeriesFile} from '../../src/stock-series/seriesFiles.js';
import {generateSampleSeries} from './generateSampleSeries.js';

/** Reads the series in `marketDataDirectory`, an absolute path, or generates them without one. */
export async function loadDevStockSeries(marketDataDirectory?: string): Promise<StockSeries[]> {
  if (marketDataDirectory === undefined) {
    return generateSampleSeries(new Date());
  }
  const filePath = path.join(marketDataDirectory, 'stocks', 'gbp-total-return.csv');
  const allSeries = await readSeriesFile(filePath);
  return allSeries.map(series => ({...series, sourceName: 'Local market data'}));
}
