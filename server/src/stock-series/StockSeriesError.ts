/** A stock series file is missing or invalid. `message` tells the operator what to correct. */
export class StockSeriesError extends Error {
  override readonly name = 'StockSeriesError';
}
