import {addDays, addMonths, addYears, format} from 'date-fns';
import type {MortgageInput} from '../../src/mortgages/endpoints.js';
import type {PropertyInput} from '../../src/properties/endpoints.js';

export interface SeedHolding {
  property: Omit<PropertyInput, 'updatedAt'>;
  mortgage?: Omit<MortgageInput, 'propertyId' | 'balanceDate' | 'updatedAt'>;
}

const PROPERTY_DEFAULTS = {
  floorAreaM2: null,
  improvementCosts: 0,
  ownValue: null,
  ownership: 'personal',
  ownershipSharePct: 100,
} as const;

export function formatDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Seven holdings, each in a different situation. Smaller plans take the first few. */
export function buildSeedPortfolio(today: Date): SeedHolding[] {
  const monthsAgo = (count: number) => formatDate(addDays(addMonths(today, -count), count % 19));
  const daysAhead = (count: number) => formatDate(addDays(today, count));
  const yearsAhead = (count: number) => formatDate(addYears(today, count));

  return [
    // The fix ends soon.
    {
      property: {
        ...PROPERTY_DEFAULTS,
        addressLine: '14 Hartington Street',
        postcode: 'M14 4RW',
        type: 'terraced',
        bedrooms: 3,
        floorAreaM2: 80,
        purchaseDate: monthsAgo(112),
        purchasePrice: 145_000,
        purchaseCosts: 6600,
        improvementCosts: 12_000,
        deposit: 36_250,
        ownValue: 235_000,
        monthlyRent: 1350,
        monthlyCosts: 260,
      },
      mortgage: {
        lender: 'The Mortgage Works',
        balance: 108_750,
        ratePct: 2.14,
        rateType: 'fixed',
        repayment: false,
        termEnd: yearsAhead(16),
        fixEnd: daysAhead(100),
        ercPctByYear: [5, 4, 3, 2, 1],
        followOnRatePct: 7.99,
      },
    },
    // The fix has expired.
    {
      property: {
        ...PROPERTY_DEFAULTS,
        addressLine: '27 Prospect Avenue',
        postcode: 'BS15 1NE',
        type: 'terraced',
        bedrooms: 2,
        floorAreaM2: 80,
        purchaseDate: monthsAgo(88),
        purchasePrice: 232_000,
        purchaseCosts: 10_900,
        deposit: 70_000,
        ownValue: 290_000,
        monthlyRent: 1500,
        monthlyCosts: 240,
      },
      mortgage: {
        lender: 'BM Solutions',
        balance: 162_000,
        ratePct: 2.49,
        rateType: 'fixed',
        repayment: false,
        termEnd: yearsAhead(18),
        fixEnd: daysAhead(-45),
        ercPctByYear: [5, 4, 3, 2, 1],
        followOnRatePct: 7.74,
      },
    },
    // A repayment loan.
    {
      property: {
        ...PROPERTY_DEFAULTS,
        addressLine: '8 Caernarvon Road',
        postcode: 'GL51 3JT',
        type: 'semi',
        bedrooms: 3,
        floorAreaM2: 90,
        purchaseDate: monthsAgo(134),
        purchasePrice: 225_000,
        purchaseCosts: 4100,
        deposit: 67_500,
        monthlyRent: 1500,
        monthlyCosts: 210,
      },
      mortgage: {
        lender: 'Coventry Building Society',
        balance: 104_300,
        ratePct: 4.39,
        rateType: 'fixed',
        repayment: true,
        termEnd: yearsAhead(14),
        fixEnd: daysAhead(910),
        ercPctByYear: [5, 4, 3, 2, 1],
        followOnRatePct: 6.94,
      },
    },
    // Owned through a company.
    {
      property: {
        ...PROPERTY_DEFAULTS,
        addressLine: '31 Whiley Street',
        postcode: 'M13 0WR',
        type: 'terraced',
        bedrooms: 4,
        floorAreaM2: 88,
        purchaseDate: monthsAgo(54),
        purchasePrice: 198_000,
        purchaseCosts: 9200,
        deposit: 59_400,
        ownValue: 235_000,
        monthlyRent: 1600,
        monthlyCosts: 310,
        ownership: 'company',
      },
      mortgage: {
        lender: 'Paragon Bank',
        balance: 138_600,
        ratePct: 5.35,
        rateType: 'fixed',
        repayment: false,
        termEnd: yearsAhead(20),
        fixEnd: daysAhead(265),
        ercPctByYear: [3, 2],
        followOnRatePct: 8.1,
      },
    },
    // Loses money each month.
    {
      property: {
        ...PROPERTY_DEFAULTS,
        addressLine: 'Flat 12, 5 Ancroft Street',
        postcode: 'M15 5JW',
        type: 'flat',
        bedrooms: 2,
        floorAreaM2: 60,
        purchaseDate: monthsAgo(39),
        purchasePrice: 158_000,
        purchaseCosts: 6500,
        deposit: 39_500,
        monthlyRent: 975,
        monthlyCosts: 445,
      },
      mortgage: {
        lender: 'Aldermore',
        balance: 118_500,
        ratePct: 6.15,
        rateType: 'tracker',
        repayment: false,
        termEnd: yearsAhead(22),
        fixEnd: null,
        ercPctByYear: [],
        followOnRatePct: null,
      },
    },
    // A cash purchase.
    {
      property: {
        ...PROPERTY_DEFAULTS,
        addressLine: 'Flat 3, 40 Albion Street',
        postcode: 'GL52 2LR',
        type: 'flat',
        bedrooms: 1,
        floorAreaM2: 52,
        purchaseDate: monthsAgo(71),
        purchasePrice: 172_000,
        purchaseCosts: 6800,
        deposit: 172_000,
        ownValue: 195_000,
        monthlyRent: 925,
        monthlyCosts: 215,
      },
    },
    // Not located: the bundled postcode table does not cover Northern Ireland.
    {
      property: {
        ...PROPERTY_DEFAULTS,
        addressLine: '19 Agincourt Avenue',
        postcode: 'BT7 1QA',
        type: 'terraced',
        bedrooms: 3,
        purchaseDate: monthsAgo(22),
        purchasePrice: 185_000,
        purchaseCosts: 12_300,
        deposit: 55_500,
        ownValue: 198_000,
        monthlyRent: 1200,
        monthlyCosts: 230,
      },
      mortgage: {
        lender: 'Danske Bank',
        balance: 124_600,
        ratePct: 4.85,
        rateType: 'fixed',
        repayment: true,
        termEnd: yearsAhead(23),
        fixEnd: daysAhead(1160),
        ercPctByYear: [5, 4, 3, 2, 1],
        followOnRatePct: 6.75,
      },
    },
  ];
}
