import type {MortgageInput} from '../../src/mortgages/endpoints.js';
import type {PropertyInput} from '../../src/properties/endpoints.js';

export function buildPropertyInput(overrides: Partial<PropertyInput> = {}): PropertyInput {
  return {
    addressLine: '14 Burton Road',
    postcode: 'M20 2LW',
    type: 'terraced',
    bedrooms: 3,
    floorAreaM2: null,
    purchaseDate: '2019-06-14',
    purchasePrice: 200_000,
    purchaseCosts: 9000,
    improvementCosts: 0,
    deposit: 50_000,
    ownValue: null,
    monthlyRent: 1000,
    monthlyCosts: 200,
    ownership: 'personal',
    ownershipSharePct: 100,
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function buildMortgageInput(
  propertyId: string,
  overrides: Partial<MortgageInput> = {},
): MortgageInput {
  return {
    propertyId,
    lender: 'Paragon',
    balance: 150_000,
    balanceDate: '2026-12-01',
    ratePct: 4,
    rateType: 'fixed',
    repayment: false,
    termEnd: '2044-06-14',
    fixEnd: '2028-06-30',
    ercPctByYear: [2, 1],
    followOnRatePct: 8,
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}
