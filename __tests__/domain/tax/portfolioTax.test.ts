import {
  calculatePortfolioTax,
  calculateRentalPools,
  compareStructures,
  getPortfolioTaxBand,
  getTaxpayer,
} from '../../../src/domain/tax/portfolioTax';
import {listRateChanges} from '../../../src/domain/tax/rateChanges';
import {buildHolding, buildProfile} from '../../../test/builders';
import {RATES_2025, RATES_2026, RATES_2027} from '../../../test/rateTables';

const RENTAL = {annualRent: 24_000, annualCosts: 4_000, annualInterest: 10_000};
const NO_RENTAL = {annualRent: 0, annualCosts: 0, annualInterest: 0};

describe('getTaxpayer', () => {
  it('returns null without an income or an explicit band', () => {
    expect(getTaxpayer(buildProfile())).toBeNull();
  });

  it('accepts an income of 0', () => {
    expect(getTaxpayer(buildProfile({otherIncome: 0}))).toMatchObject({otherIncome: 0});
  });

  it('accepts an explicit band without an income', () => {
    expect(getTaxpayer(buildProfile({taxBand: 'higher'}))).toMatchObject({taxBand: 'higher'});
  });
});

describe('calculateRentalPools', () => {
  it('pools the annual amounts by ownership', () => {
    const holdings = [
      buildHolding({}, [{}]),
      buildHolding({monthlyRent: 500, monthlyCosts: 0}),
      buildHolding({ownership: 'company'}),
    ];

    expect(calculateRentalPools(holdings)).toEqual({
      personal: {annualRent: 18_000, annualCosts: 2_400, annualInterest: expect.closeTo(6_000)},
      company: {annualRent: 12_000, annualCosts: 2_400, annualInterest: 0},
    });
  });

  it('counts only the interest of a repayment loan', () => {
    const holding = buildHolding({}, [{repayment: true, termEnd: '2052-01-10'}]);

    expect(calculateRentalPools([holding]).personal.annualInterest).toBeCloseTo(5_935.1, 1);
  });

  it('uses the follow-on rate of an expired fix', () => {
    const holding = buildHolding({}, [{fixEnd: '2026-12-01', followOnRatePct: 8}]);

    expect(calculateRentalPools([holding]).personal.annualInterest).toBeCloseTo(12_000);
  });
});

describe('calculatePortfolioTax', () => {
  it('stacks company dividends on top of personal rental profit', () => {
    const pools = {personal: RENTAL, company: RENTAL};

    const result = calculatePortfolioTax({
      pools,
      taxpayer: {otherIncome: 31_000},
      rateTable: RATES_2026,
    });

    // Income tax 4,146 − credit 2,000 + corporation tax 1,900 + 7,600 of dividends at 35.75%.
    expect(result).toMatchObject({totalTax: 6_763, profitAfterTax: 13_237, totalIncome: 59_100});
  });

  it('does not set a company loss against personal profit', () => {
    const pools = {personal: RENTAL, company: {...NO_RENTAL, annualCosts: 5_000}};

    expect(
      calculatePortfolioTax({pools, taxpayer: {otherIncome: 45_000}, rateTable: RATES_2026})
        .totalTax,
    ).toBe(4_946);
  });

  it('shows corporation tax before marginal relief', () => {
    const pools = {personal: NO_RENTAL, company: {...NO_RENTAL, annualRent: 100_000}};

    const {lines} = calculatePortfolioTax({
      pools,
      taxpayer: {otherIncome: 0},
      rateTable: RATES_2026,
    });

    expect(lines).toMatchObject({corporationTax: -25_000, marginalRelief: 2_250});
  });
});

describe('getPortfolioTaxBand', () => {
  it.each([
    ['no properties', {personal: NO_RENTAL, company: NO_RENTAL}, 'basic'],
    ['rental profit', {personal: RENTAL, company: NO_RENTAL}, 'higher'],
    ['a company dividend', {personal: NO_RENTAL, company: RENTAL}, 'higher'],
  ])('adds %s to an income of £45,000', (_description, pools, expected) => {
    const taxpayer = {otherIncome: 45_000};

    expect(getPortfolioTaxBand({pools, taxpayer, rateTable: RATES_2026})).toBe(expected);
  });
});

describe('compareStructures', () => {
  it.each([
    ['personal', {personal: RENTAL, company: NO_RENTAL}],
    ['company', {personal: NO_RENTAL, company: RENTAL}],
  ])('compares both structures when ownership today is %s', (_, pools) => {
    expect(
      compareStructures({pools, taxpayer: {otherIncome: 60_000}, rateTable: RATES_2026}),
    ).toMatchObject({
      personal: {profitAfterTax: 4_000},
      company: {profitAfterTax: 5_383},
      companyAdvantage: 1_383,
    });
  });
});

describe('listRateChanges', () => {
  it('lists the dividend rates between 2025/26 and 2026/27', () => {
    expect(listRateChanges(RATES_2025, RATES_2026, 'england')).toEqual([
      {
        name: 'dividendRates',
        unit: 'percent',
        before: [8.75, 33.75, 39.35],
        after: [10.75, 35.75, 39.35],
      },
    ]);
  });

  it.each([
    ['england', ['propertyRates', 'financeCostReduction']],
    ['scotland', ['propertyRates', 'bandLimits', 'financeCostReduction']],
  ] as const)('lists what changes in 2027/28 in %s', (taxJurisdiction, expected) => {
    const changes = listRateChanges(RATES_2026, RATES_2027, taxJurisdiction);

    expect(changes.map(change => change.name)).toEqual(expected);
  });
});
