import fc from 'fast-check';
import {addDaysToDate} from '../src/domain/dates';
import type {PortfolioRecords} from '../src/domain/portfolio';
import type {PriceIndexSeries} from '../src/domain/types';
import {
  buildMarketValuation,
  buildMortgage,
  buildPriceIndexSeries,
  buildProperty,
  TODAY,
} from './builders';

const POSTCODES = [
  'M20 2AA',
  'LS6 1AB',
  'NG7 2QH',
  'BS5 6AA',
  'CF10 3NB',
  'S1 2HH',
  'B29 6BD',
  'L15 3HA',
  'NE6 5LR',
  'EH6 8AA',
];
const STREETS = ['Albion Street', 'Orchard Road', 'Mill Wharf', 'Prospect Avenue', 'Foundry Mews'];
/** From January 1995 to October 2026. */
const INDEX_MONTH_COUNT = 382;

function createDateArbitrary(minDayOffset: number, maxDayOffset: number): fc.Arbitrary<string> {
  return fc
    .integer({min: minDayOffset, max: maxDayOffset})
    .map(offset => addDaysToDate(TODAY, offset));
}

const propertyTerms = fc.record({
  id: fc.uuid({version: 4}),
  addressLine: fc
    .tuple(fc.integer({min: 1, max: 199}), fc.constantFrom(...STREETS))
    .map(parts => parts.join(' ')),
  postcode: fc.constantFrom(...POSTCODES),
  type: fc.constantFrom('flat', 'terraced', 'semi', 'detached'),
  purchaseDate: createDateArbitrary(-20 * 365, -30),
  purchasePrice: fc.integer({min: 90_000, max: 260_000}),
  monthlyRent: fc.integer({min: 700, max: 1_900}),
  ownership: fc.constantFrom('personal', 'personal', 'company'),
  ownershipSharePct: fc.constantFrom(100, 100, 100, 50),
});

const mortgageTerms = fc.record({
  id: fc.uuid({version: 4}),
  balance: fc.integer({min: 30_000, max: 110_000}),
  balanceDate: createDateArbitrary(-700, 0),
  ratePct: fc.integer({min: 150, max: 650}).map(basisPoints => basisPoints / 100),
  repayment: fc.boolean(),
  fixEnd: createDateArbitrary(-200, 5 * 365),
  termEnd: createDateArbitrary(6 * 365, 25 * 365),
  ercPctByYear: fc.constant([5, 4, 3, 2, 1]).map(percentages => [...percentages]),
});

function buildSeries(id: string, seriesIndex: number): PriceIndexSeries {
  const values = Array.from(
    {length: INDEX_MONTH_COUNT},
    (_, month) => 20 * 1.004 ** month * (1 + 0.05 * Math.sin(month / 12 + seriesIndex)),
  );
  return buildPriceIndexSeries({id, startMonth: '1995-01', values});
}

/** Returns a varied portfolio in which each property has up to two mortgages. `seed` fixes it. */
export function buildSeededRecords(propertyCount: number, seed: number): PortfolioRecords {
  const arbitrary = fc.noBias(
    fc.tuple(
      propertyTerms,
      fc.array(mortgageTerms, {maxLength: 2}),
      fc.integer({min: 180_000, max: 380_000}),
    ),
  );
  const records: PortfolioRecords = {
    properties: [],
    mortgages: [],
    marketValuations: [],
    priceIndexSeries: POSTCODES.map(buildSeries),
  };
  for (const [terms, loans, registryValue] of fc.sample(arbitrary, {
    seed,
    numRuns: propertyCount,
  })) {
    const property = buildProperty(terms);
    const mortgages = loans.map(loan => buildMortgage({...loan, propertyId: property.id}));
    records.properties.push(property);
    records.mortgages.push(...mortgages);
    records.marketValuations.push(
      buildMarketValuation(property, {
        registryValue,
        epcValue: registryValue * 1.06,
        priceIndexSeriesId: property.postcode,
      }),
    );
  }
  return records;
}
