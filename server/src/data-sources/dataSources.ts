import type {Property, PropertyType} from '../properties/endpoints.js';

type EpcBand = NonNullable<Property['epcBand']>;

export interface Sale {
  transactionId: string;
  postcode: string;
  /** Such as `Flat 9, Kendal Court, 6 Downes Way`. */
  address: string;
  type: PropertyType;
  /** `YYYY-MM-DD` */
  date: string;
  price: number;
}

export interface IndexSeries {
  /** See `getSeriesId`. */
  id: string;
  regionName: string;
  /** `YYYY-MM` */
  startMonth: string;
  /** One value per month, without gaps. */
  values: number[];
}

export interface EnergyCertificate {
  floorAreaM2: number | null;
  band: EpcBand | null;
}

export interface SalesDataSource {
  /** Returns the category A (standard) sales of dwellings in `sector`, on or after `startDate`. */
  fetchSales(sector: string, startDate: string): Promise<Sale[]>;
}

export interface PriceIndexDataSource {
  /** Returns every series of the latest release. */
  fetchPriceIndex(): Promise<IndexSeries[]>;
}

/** Address matching happens inside the source, so certificate addresses never leave it. */
export interface CertificateDataSource {
  /** Returns the newest certificate of a dwelling, or null if no single dwelling matches. */
  fetchCertificate(postcode: string, address: string): Promise<EnergyCertificate | null>;
  /** Returns, by transaction id, the floor area in m² that each of `sales` had on its date. */
  fetchFloorAreas(postcode: string, sales: Sale[]): Promise<Map<string, number>>;
}

/** A source resolves to an empty result when it has no data, and rejects when it fails. */
export interface DataSources {
  sales: SalesDataSource;
  priceIndex: PriceIndexDataSource;
  certificates: CertificateDataSource;
}
