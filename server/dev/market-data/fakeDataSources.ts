import type {Clock} from '../../src/clock.js';
import type {
  CertificateDataSource,
  DataSources,
  Sale,
  SalesDataSource,
} from '../../src/data-sources/dataSources.js';
import {resolveLocation} from '../../src/geocoding/resolveLocation.js';
import {formatMonthIndex, toMonthIndex} from '../../src/price-index/months.js';
import type {PropertyType} from '../../src/properties/endpoints.js';
import {
  createFakePriceIndexSource,
  FAKE_AREAS,
  getPriceLevel,
  type FakeArea,
} from './fakePriceIndex.js';
import {getSeededItem, getSeededNumber} from './seededRandom.js';

interface Street {
  name: string;
  postcodeUnit: string;
}

const TYPICAL_FLOOR_AREA_M2: Record<PropertyType, number> = {
  flat: 58,
  terraced: 82,
  semi: 94,
  detached: 132,
};
const MONTHLY_SALE_TYPES: PropertyType[] = ['flat', 'terraced', 'semi', 'detached'];
const SALE_PROBABILITY: Record<PropertyType, number> = {
  flat: 0.8,
  terraced: 0.95,
  semi: 0.75,
  detached: 0.45,
};
const STREETS: [Street, ...Street[]] = [
  {name: 'Albert Road', postcodeUnit: 'AB'},
  {name: 'Beech Grove', postcodeUnit: 'DN'},
  {name: 'Chapel Street', postcodeUnit: 'EP'},
  {name: 'Mill Lane', postcodeUnit: 'HS'},
  {name: 'Park Avenue', postcodeUnit: 'JT'},
  {name: 'Station Road', postcodeUnit: 'LW'},
  {name: 'Victoria Street', postcodeUnit: 'PX'},
  {name: 'Windsor Drive', postcodeUnit: 'RY'},
];
const REGISTRATION_LAG_MONTHS = 2;

function getFloorArea(seed: string, type: PropertyType): number {
  return Math.round(TYPICAL_FLOOR_AREA_M2[type] * getSeededNumber(`${seed}:area`, 0.85, 1.15));
}

function createSale(sector: string, area: FakeArea, type: PropertyType, monthIndex: number): Sale {
  const month = formatMonthIndex(monthIndex);
  const transactionId = `sample:${sector}:${type}:${month}`;
  const getInteger = (field: string, min: number, max: number): number =>
    Math.floor(getSeededNumber(`${transactionId}:${field}`, min, max + 1));
  const street = getSeededItem(`${transactionId}:street`, STREETS);
  const unit = type === 'flat' ? `Flat ${getInteger('unit', 1, 12)}, ` : '';
  const pricePerM2 =
    area.pricePerM2 *
    getPriceLevel(area, type, monthIndex) *
    getSeededNumber(sector, 0.92, 1.08) *
    getSeededNumber(`${transactionId}:condition`, 0.88, 1.12);
  return {
    transactionId,
    postcode: sector + street.postcodeUnit,
    address: `${unit}${getInteger('number', 1, 120)} ${street.name}`,
    type,
    date: `${month}-${String(getInteger('day', 1, 28)).padStart(2, '0')}`,
    price: Math.round((pricePerM2 * getFloorArea(transactionId, type)) / 500) * 500,
  };
}

function createFakeSalesSource(clock: Clock): SalesDataSource {
  return {
    async fetchSales(sector, startDate) {
      const {areaCodes, coordinates} = resolveLocation(`${sector}AA`);
      const area = FAKE_AREAS.find(({areaCode}) => areaCodes.includes(areaCode));
      if (!area || !coordinates) {
        return [];
      }
      const startMonthIndex = toMonthIndex(startDate);
      const endMonthIndex = toMonthIndex(clock().toISOString()) - REGISTRATION_LAG_MONTHS;
      return Array.from({length: endMonthIndex - startMonthIndex + 1}, (_, offset) =>
        MONTHLY_SALE_TYPES.map(type => createSale(sector, area, type, startMonthIndex + offset)),
      )
        .flat()
        .filter(
          ({transactionId, type, date}) =>
            date >= startDate && getSeededNumber(transactionId, 0, 1) < SALE_PROBABILITY[type],
        );
    },
  };
}

const fakeCertificateSource: CertificateDataSource = {
  async fetchCertificate(postcode, address) {
    const seed = `${postcode}:${address}`;
    return {
      floorAreaM2: getFloorArea(seed, /\b(flat|apartment)\b/i.test(address) ? 'flat' : 'terraced'),
      band: getSeededItem(`${seed}:band`, ['B', 'C', 'C', 'C', 'D', 'D', 'D', 'E']),
    };
  },
  async fetchFloorAreas(_postcode, sales) {
    return new Map(
      sales
        .filter(({transactionId}) => getSeededNumber(`${transactionId}:match`, 0, 1) < 0.85)
        .map(({transactionId, type}) => [transactionId, getFloorArea(transactionId, type)]),
    );
  },
};

/** Deterministic sample data for every sector in Great Britain. None of it is a real record. */
export function createFakeDataSources(clock: Clock): DataSources {
  return {
    sales: createFakeSalesSource(clock),
    priceIndex: createFakePriceIndexSource(clock),
    certificates: fakeCertificateSource,
  };
}
