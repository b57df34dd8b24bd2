import fc from 'fast-check';
import {addDaysToDate} from '../../../src/domain/dates';
import {calculateIncorporation} from '../../../src/domain/incorporation';
import {sumBy} from '../../../src/domain/rounding';
import {calculateSale} from '../../../src/domain/sale';
import {
  calculateCapitalGainsTax,
  calculateCompanyTax,
  calculateCorporationTax,
  calculatePersonalTax,
  calculatePurchaseTax,
} from '../../../src/domain/tax';
import {calculatePortfolioTax, calculateRentalPools} from '../../../src/domain/tax/portfolioTax';
import {buildHolding, TODAY} from '../../../test/builders';
import {RATE_TABLES} from '../../../test/rateTables';

const RUN_OPTIONS = {seed: 24, numRuns: 400};

/** Pounds and pence, both at an ordinary landlord's scale and up to the input limit. */
const amount = fc
  .oneof(fc.nat(3_000_000), fc.nat(30_000_000), fc.integer({min: 0, max: 100_000_000_000}))
  .map(pence => pence / 100);
const price = amount.map(value => Math.max(0.01, value));
const ratePct = fc.nat(2_000).map(basisPoints => basisPoints / 100);
const futureDate = fc.nat(4_000).map(dayCount => addDaysToDate(TODAY, dayCount));
const rateTable = fc.constantFrom(...RATE_TABLES);
const taxJurisdiction = fc.constantFrom('england', 'scotland', 'wales');
const taxBand = fc.constantFrom('auto', 'auto', 'basic', 'higher', 'additional');
const taxpayer = fc.record({otherIncome: amount, taxBand, taxJurisdiction});
const rental = fc.record({annualRent: amount, annualCosts: amount, annualInterest: amount});
const pools = fc.record({personal: rental, company: rental});
const mortgage = fc.record({
  balance: amount,
  ratePct,
  repayment: fc.boolean(),
  fixEnd: futureDate,
  ercPctByYear: fc.array(ratePct, {maxLength: 5}),
});
const holding = fc
  .tuple(
    fc.record({
      ownValue: price,
      purchasePrice: price,
      monthlyRent: amount,
      monthlyCosts: amount,
      ownership: fc.constantFrom('personal', 'company'),
    }),
    fc.array(mortgage, {maxLength: 3}),
  )
  .map(([property, mortgages]) => buildHolding(property, mortgages));
const sale = fc
  .tuple(
    fc.record({salePrice: price, agentFeePct: ratePct, legalCosts: amount, saleDate: futureDate}),
    fc.record({ownedHolding: holding, taxpayer, rateTable}),
  )
  .map(([terms, context]) =>
    calculateSale(terms, {...context, pools: calculateRentalPools([context.ownedHolding])}),
  );

function listNonFiniteNumbers(value: unknown): number[] {
  if (typeof value === 'number') {
    return Number.isFinite(value) ? [] : [value];
  }
  return typeof value === 'object' ? Object.values(value ?? {}).flatMap(listNonFiniteNumbers) : [];
}

function assertForAll<Value>(arbitrary: fc.Arbitrary<Value>, check: (value: Value) => void): void {
  fc.assert(fc.property(arbitrary, check), RUN_OPTIONS);
}

describe('portfolio tax', () => {
  const portfolioTax = fc.record({pools, taxpayer, rateTable}).map(calculatePortfolioTax);

  it('is finite', () => {
    assertForAll(portfolioTax, result => expect(listNonFiniteNumbers(result)).toEqual([]));
  });

  it('has lines that add up to profitAfterTax', () => {
    assertForAll(portfolioTax, ({lines, profitAfterTax}) =>
      expect(sumBy(Object.values(lines), Number)).toBe(profitAfterTax),
    );
  });

  it('never gives a refund through the finance-cost reduction', () => {
    assertForAll(fc.tuple(taxpayer, rental, rateTable), ([person, amounts, table]) => {
      const result = calculatePersonalTax({...person, ...amounts}, table);

      expect(result.totalIncomeTax).toBeGreaterThanOrEqual(0);
    });
  });

  it('never takes more than a company earns', () => {
    assertForAll(fc.tuple(taxpayer, rental, rateTable), ([person, amounts, table]) => {
      const {totalTax, companyProfit} = calculateCompanyTax({...person, ...amounts}, table);

      expect(totalTax).toBeLessThanOrEqual(Math.max(0, companyProfit) + 1);
    });
  });

  it('never charges less corporation tax on more profit', () => {
    assertForAll(fc.tuple(amount, amount, rateTable), ([profit, increase, table]) => {
      const before = calculateCorporationTax({profit}, table);
      const after = calculateCorporationTax({profit: profit + increase}, table);

      expect(after.corporationTax).toBeGreaterThanOrEqual(before.corporationTax);
    });
  });
});

describe('a sale', () => {
  it('is finite', () => {
    assertForAll(sale, result => expect(listNonFiniteNumbers(result)).toEqual([]));
  });

  it('has whole-pound lines that add up to netCash', () => {
    assertForAll(sale, ({lines, netCash}) =>
      expect(sumBy(lines, line => Math.trunc(line.amount))).toBe(netCash),
    );
  });

  it('never has negative capital gains tax', () => {
    const inputs = fc.record({
      salePrice: price,
      purchasePrice: price,
      totalIncome: amount,
      taxBand,
    });

    assertForAll(fc.tuple(inputs, rateTable), args =>
      expect(calculateCapitalGainsTax(...args).capitalGainsTax).toBeGreaterThanOrEqual(0),
    );
  });
});

describe('a transfer to a company', () => {
  it('is finite', () => {
    const terms = fc.record({
      rateIncreasePct: ratePct,
      annualAccountancyCost: amount,
      feesPerProperty: amount,
    });
    const context = fc.record({
      ownedHoldings: fc.array(holding, {maxLength: 7}),
      taxpayer,
      rateTable,
      transferDate: futureDate,
    });

    assertForAll(fc.tuple(terms, context), args =>
      expect(listNonFiniteNumbers(calculateIncorporation(...args))).toEqual([]),
    );
  });

  it('never pays less purchase tax on a higher price', () => {
    const inputs = fc.tuple(fc.record({taxJurisdiction, price}), amount, rateTable);

    assertForAll(inputs, ([purchase, increase, table]) => {
      const before = calculatePurchaseTax(purchase, table);
      const after = calculatePurchaseTax({...purchase, price: purchase.price + increase}, table);

      expect(after.purchaseTax).toBeGreaterThanOrEqual(before.purchaseTax);
    });
  });
});
