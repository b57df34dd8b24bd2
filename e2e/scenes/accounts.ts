import {randomUUID} from 'node:crypto';
import {addDaysToDate, toIsoDate} from '../../src/domain/dates';
import type {Mortgage, Property, Tier} from '../../src/domain/types';
import {buildMortgage, buildProperty} from '../../test/builders';
import {buildSeededRecords} from '../../test/seededPortfolio';
import type {AccountOptions} from '../support/api';

type HoldingOverrides = [Partial<Property>, ...Partial<Mortgage>[]];

const today = toIsoDate(new Date());

const ORDINARY_HOLDING: HoldingOverrides = [
  {postcode: 'M20 2AA', floorAreaM2: 80, monthlyRent: 1_250, monthlyCosts: 230},
  {fixEnd: addDaysToDate(today, 100), ercPctByYear: [2, 1]},
];

const VARIED_HOLDINGS: HoldingOverrides[] = [
  ORDINARY_HOLDING,
  [
    {addressLine: '9 Leith Walk', postcode: 'EH6 8AA', type: 'flat'},
    {balance: 95_000, repayment: true, fixEnd: addDaysToDate(today, 700)},
  ],
  [
    {addressLine: '27 Orchard Road', postcode: 'BS5 6AA', type: 'semi', ownershipSharePct: 50},
    {fixEnd: addDaysToDate(today, -40)},
    {lender: 'Second Charge Loans', balance: 20_000, rateType: 'variable', followOnRatePct: null},
  ],
  [{addressLine: '2 Foundry Mews', postcode: 'ZZ9 9ZZ', ownership: 'company'}],
];

/** A 60-character address and eight-digit amounts. Scotland has no sold prices to lower its value. */
const OVERSIZED_HOLDING: HoldingOverrides = [
  {
    addressLine: 'Apartment 1204, Wolverhampton House, 118 Knightsbridge Green',
    postcode: 'EH6 8AA',
    type: 'detached',
    bedrooms: 12,
    floorAreaM2: 900,
    purchasePrice: 48_345_678,
    purchaseCosts: 3_456_789,
    deposit: 12_345_678,
    ownValue: 98_765_432,
    monthlyRent: 1_345_678,
    monthlyCosts: 123_456,
  },
  {
    lender: 'Hinckley and Rugby Building Society Intermediary Lending',
    balance: 12_345_678,
    ratePct: 6.25,
    fixEnd: addDaysToDate(today, 100),
    ercPctByYear: [5, 4],
  },
];

function buildAccount(holdings: HoldingOverrides[], tier: Tier): AccountOptions {
  const records = holdings.map(([propertyOverrides, ...mortgageOverrides]) => {
    const property = buildProperty({...propertyOverrides, id: randomUUID()});
    const mortgages = mortgageOverrides.map(overrides =>
      buildMortgage({...overrides, id: randomUUID(), propertyId: property.id, balanceDate: today}),
    );
    return {property, mortgages};
  });
  return {
    tier,
    properties: records.map(({property}) => property),
    mortgages: records.flatMap(({mortgages}) => mortgages),
  };
}

function listSeededHoldings(propertyCount: number): HoldingOverrides[] {
  const {properties, mortgages} = buildSeededRecords(propertyCount, 1);
  return properties.map(property => [
    property,
    ...mortgages.filter(({propertyId}) => propertyId === property.id),
  ]);
}

/** Each call returns records with new ids. */
export const ACCOUNTS = {
  noPlan: () => buildAccount([], 'none'),
  empty: () => buildAccount([], 'pro'),
  starter: () => buildAccount(VARIED_HOLDINGS.slice(0, 2), 'starter'),
  oneProperty: () => buildAccount([ORDINARY_HOLDING], 'pro'),
  varied: () => buildAccount(VARIED_HOLDINGS, 'pro'),
  oversized: () => buildAccount([OVERSIZED_HOLDING], 'pro'),
  twoHundredProperties: () => buildAccount(listSeededHoldings(200), 'pro'),
};
