import {REQUIRED_AREA_CODES} from '../../src/data-sources/parsePriceIndexFile.js';

const DEFINITIONS_URI = 'http://landregistry.data.gov.uk/def';

export const TRANSACTION_ID = '00000000-0000-0000-0000-000000000001';
export const EPC_NOT_FOUND_BODY = {data: {error: 'No certificates could be found for that query'}};

export function buildSparqlBody(...allOverrides: Record<string, string | undefined>[]): object {
  const bindings = allOverrides.map(({propertyType, category, ...overrides}) => {
    const values = {
      transaction: `http://landregistry.data.gov.uk/data/ppi/transaction/${TRANSACTION_ID}/current`,
      postcode: 'M20 2AB',
      amount: '250000',
      date: '2026-05-01',
      propertyType: `${DEFINITIONS_URI}/common/${propertyType ?? 'terraced'}`,
      category: `${DEFINITIONS_URI}/ppi/${category ?? 'standardPricePaidTransaction'}`,
      paon: '12',
      street: 'ALBERT ROAD',
      ...overrides,
    };
    return Object.fromEntries(Object.entries(values).map(([name, value]) => [name, {value}]));
  });
  return {head: {vars: []}, results: {bindings}};
}

/** Returns a complete file for September and October 2026, with `extraRows` before its own rows. */
export function buildPriceIndexCsv(...extraRows: string[]): string {
  return [
    'Date,RegionName,AreaCode,Index,DetachedIndex,SemiDetachedIndex,TerracedIndex,FlatIndex',
    ...extraRows,
    ...REQUIRED_AREA_CODES.flatMap(areaCode => [
      `01/09/2026,Area,${areaCode},100,,,,`,
      `01/10/2026,Area,${areaCode},101,,,,`,
    ]),
  ].join('\r\n');
}

export function buildEpcSearchBody(allOverrides: object[], nextPage: number | null = null): object {
  const data = allOverrides.map(overrides => ({
    certificateNumber: '0000-0001',
    addressLine1: '12 Albert Road',
    addressLine2: null,
    addressLine3: null,
    addressLine4: null,
    registrationDate: '2020-01-01',
    uprn: 1,
    ...overrides,
  }));
  return {data, pagination: {nextPage}};
}

export function buildEpcCertificateBody(overrides: object = {}): object {
  return {data: {total_floor_area: 85, current_energy_efficiency_band: 'C', ...overrides}};
}
