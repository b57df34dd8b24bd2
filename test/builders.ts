import {
  calculatePortfolio,
  type Holding,
  type Portfolio,
  type PortfolioRecords,
} from '../src/domain/portfolio';
import type {
  MarketValuation,
  Mortgage,
  PriceIndexSeries,
  Profile,
  Property,
} from '../src/domain/types';

export const TODAY = '2027-01-10';
const TIMESTAMP = '2027-01-10T09:00:00.000Z';

/** Returns a valid UUID that ends in `sequenceNumber`. */
export function buildId(sequenceNumber: number): string {
  return `00000000-0000-4000-8000-${String(sequenceNumber).padStart(12, '0')}`;
}

export function buildProperty(overrides: Partial<Property> = {}): Property {
  return {
    id: buildId(1),
    addressLine: '14 Albion Street',
    postcode: 'LS6 1AB',
    type: 'terraced',
    bedrooms: 3,
    floorAreaM2: null,
    purchaseDate: '2018-06-12',
    purchasePrice: 172_000,
    purchaseCosts: 7_900,
    improvementCosts: 0,
    deposit: 43_000,
    ownValue: null,
    monthlyRent: 1_000,
    monthlyCosts: 200,
    ownership: 'personal',
    ownershipSharePct: 100,
    locationStatus: 'located',
    lat: 53.81,
    lng: -1.56,
    country: 'england',
    epcBand: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

/** Returns `count` default properties with the ids 1 to `count`. */
export function buildProperties(count: number): Property[] {
  return Array.from({length: count}, (_, index) => buildProperty({id: buildId(index + 1)}));
}

/** An interest-only loan of £150,000 at 4% on the default property, without a fix end. */
export function buildMortgage(overrides: Partial<Mortgage> = {}): Mortgage {
  return {
    id: buildId(900_001),
    propertyId: buildId(1),
    lender: 'Example Bank',
    balance: 150_000,
    balanceDate: TODAY,
    ratePct: 4,
    rateType: 'fixed',
    repayment: false,
    termEnd: '2047-01-10',
    fixEnd: null,
    ercPctByYear: [],
    followOnRatePct: 7.49,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

/** By default, values `property` at £250,000 from sold prices alone. */
export function buildMarketValuation(
  property: Property,
  overrides: Partial<MarketValuation> = {},
): MarketValuation {
  const {addressLine, postcode, type, floorAreaM2} = property;
  const {registryValue = 250_000, epcValue = null} = overrides;
  const buildSource = (value: number | null): MarketValuation['registry'] => ({
    status: value === null ? 'insufficientData' : 'available',
    dataFetchedAt: TIMESTAMP,
    saleCount: value === null ? 0 : 23,
  });
  return {
    propertyId: property.id,
    basis: {addressLine, postcode, type, floorAreaM2},
    computedAt: TIMESTAMP,
    registryValue,
    epcValue,
    registry: buildSource(registryValue),
    epc: {
      ...buildSource(epcValue),
      floorAreaM2: epcValue && 80,
      pricePerM2: epcValue && epcValue / 80,
    },
    priceIndexSeriesId: null,
    ...overrides,
  };
}

export function buildPriceIndexSeries(overrides: Partial<PriceIndexSeries> = {}): PriceIndexSeries {
  return {
    id: 'E08000035:terraced',
    regionName: 'Leeds',
    startMonth: '2018-06',
    values: [100, 110, 125],
    fetchedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: buildId(800_001),
    email: 'landlord@example.com',
    taxBand: 'auto',
    otherIncome: null,
    companyPlanned: false,
    isScottishTaxpayer: false,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildPortfolio(records: Partial<PortfolioRecords> = {}, today = TODAY): Portfolio {
  return calculatePortfolio(
    {properties: [], mortgages: [], marketValuations: [], priceIndexSeries: [], ...records},
    today,
  );
}

/** A whole-property holding, valued at £250,000 unless `propertyOverrides` sets `ownValue`. */
export function buildHolding(
  propertyOverrides: Partial<Property> = {},
  mortgageOverrides: Partial<Mortgage>[] = [],
): Holding {
  const property = buildProperty({ownValue: 250_000, ...propertyOverrides});
  const mortgages = mortgageOverrides.map((overrides, index) =>
    buildMortgage({id: `${property.id}-${index}`, propertyId: property.id, ...overrides}),
  );
  const [holding] = buildPortfolio({properties: [property], mortgages}).holdings;
  if (!holding) {
    throw new Error(`Portfolio has no holding: propertyId=${property.id}`);
  }
  return holding;
}
