import type {IndexSeries} from '../data-sources/dataSources.js';

export interface PriceIndexTables {
  priceIndexSeries: IndexSeries & {fetchedAt: Date};
}
