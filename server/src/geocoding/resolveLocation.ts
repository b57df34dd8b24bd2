import type {Property} from '../properties/endpoints.js';
import {convertGridReference, type Coordinates} from './nationalGrid.js';
import {getPostcodeArea, getPostcodeSector} from './postcode.js';
import {findSectorCentroid} from './sectorCentroids.js';
import type {GeocodingTables} from './tables.js';

type Country = NonNullable<Property['country']>;

export interface Location {
  coordinates: Coordinates | null;
  country: Country | null;
  /** GSS codes of the areas that contain the postcode: local authority, region, country. */
  areaCodes: string[];
  /** Price Paid Data and the EPC service cover England and Wales only. */
  hasSalesCoverage: boolean;
}

export const UNITED_KINGDOM_CODE = 'K02000001';
export const COUNTRY_CODES: Record<Country, string> = {
  england: 'E92000001',
  scotland: 'S92000003',
  wales: 'W92000004',
  northernIreland: 'N92000002',
};

const COUNTRY_BY_CODE_PREFIX: Record<string, Country> = {E: 'england', S: 'scotland', W: 'wales'};
/** Guernsey, Jersey, the Isle of Man, Gibraltar and British Forces addresses. */
const NON_UK_POSTCODE_AREAS = ['GY', 'JE', 'IM', 'GX', 'BF'];
/** Barnsley and Sheffield got new codes in April 2025. Older postcode files have the former ones. */
const CURRENT_AUTHORITY_CODES: Record<string, string> = {
  E08000016: 'E08000038',
  E08000019: 'E08000039',
};

/** `importedPostcode` takes precedence over the bundled centroid of the postcode's sector. */
export function resolveLocation(
  postcode: string,
  importedPostcode?: GeocodingTables['postcodes'],
): Location {
  const postcodeArea = getPostcodeArea(postcode);
  if (postcodeArea === 'BT') {
    const areaCodes = [COUNTRY_CODES.northernIreland];
    return {coordinates: null, country: 'northernIreland', areaCodes, hasSalesCoverage: false};
  }
  if (NON_UK_POSTCODE_AREAS.includes(postcodeArea)) {
    return {coordinates: null, country: null, areaCodes: [], hasSalesCoverage: false};
  }

  const centroid = findSectorCentroid(getPostcodeSector(postcode));
  const coordinates =
    importedPostcode?.easting && importedPostcode.northing
      ? convertGridReference(importedPostcode.easting, importedPostcode.northing)
      : centroid && {lat: centroid.lat, lng: centroid.lng};
  const authorityCode = importedPostcode?.authorityCode ?? centroid?.authorityCode ?? '';
  const country = COUNTRY_BY_CODE_PREFIX[authorityCode.charAt(0)] ?? null;
  const regionCodes = country === 'england' && centroid?.regionCode ? [centroid.regionCode] : [];

  return {
    coordinates: coordinates ?? null,
    country,
    // An unknown sector can be newer than the postcode data, so it is still looked up.
    areaCodes: country
      ? [
          CURRENT_AUTHORITY_CODES[authorityCode] ?? authorityCode,
          ...regionCodes,
          COUNTRY_CODES[country],
        ]
      : [UNITED_KINGDOM_CODE],
    hasSalesCoverage: country !== 'scotland',
  };
}
