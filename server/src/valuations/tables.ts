import type {Generated} from 'kysely';
import type {Sale} from '../data-sources/dataSources.js';
import type {MarketValuation} from './endpoints.js';

export type Dataset = 'priceIndex' | 'sales' | 'floorAreas';

export type ValuationResult = Omit<MarketValuation, 'propertyId' | 'basis' | 'priceIndexSeriesId'>;

interface CacheEntriesTable {
  dataset: Dataset;
  cacheKey: string;
  /** The time of the last successful fetch. */
  fetchedAt: Date | null;
  /** Whether the last attempt failed. */
  hasFailed: Generated<boolean>;
}

interface ComparableSalesTable extends Sale {
  postcodeSector: string;
  floorAreaM2: number | null;
  isFloorAreaFetched: Generated<boolean>;
}

interface ValuationsTable {
  propertyId: string;
  postcodeSector: string;
  certificateFloorAreaM2: number | null;
  certificateFetchedAt: Date | null;
  hasCertificateFailed: Generated<boolean>;
  priceIndexSeriesId: string | null;
  result: ValuationResult | null;
}

export interface ValuationTables {
  cacheEntries: CacheEntriesTable;
  comparableSales: ComparableSalesTable;
  valuations: ValuationsTable;
}
