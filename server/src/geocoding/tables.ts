import type {PostcodeRecord} from './postcode.js';

export interface GeocodingTables {
  postcodes: Omit<PostcodeRecord, 'regionCode'>;
}
