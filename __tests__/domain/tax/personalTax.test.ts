import {calculatePersonalTax} from '../../../src/domain/tax';
import type {PersonalTaxInputs, PersonalTaxResult} from '../../../src/domain/tax/personalTax';
import type {RateTable} from '../../../src/domain/types';
import {matchAmounts} from '../../../test/matchAmounts';
import {RATES_2025, RATES_2026, RATES_2027} from '../../../test/rateTables';

interface TestCase {
  behaviour: string;
  rateTable?: RateTable;
  inputs: PersonalTaxInputs;
  expected: Partial<PersonalTaxResult>;
}

/** The allowance and band that HMRC's Section 24 case studies use. */
const CASE_STUDY_RATES = {...RATES_2025, personalAllowance: 11_000, basicRateLimit: 32_000};

function buildRental(annualRent: number, annualCosts: number, annualInterest: number) {
  return {annualRent, annualCosts, annualInterest};
}

const AUTO_BAND_CASES: TestCase[] = [
  {
    behaviour: 'taxes a landlord who has no other income',
    rateTable: CASE_STUDY_RATES,
    inputs: buildRental(52_000, 9_000, 20_000),
    expected: {totalIncomeTax: 2_400},
  },
  {
    behaviour: 'uses profit before interest to decide the band',
    rateTable: CASE_STUDY_RATES,
    inputs: {otherIncome: 35_000, ...buildRental(18_000, 2_000, 8_000)},
    expected: {financeCostReduction: 1_600, totalIncomeTax: 8_000},
  },
  {
    behaviour: 'caps the reduction at the rental profit',
    rateTable: CASE_STUDY_RATES,
    inputs: {otherIncome: 36_000, ...buildRental(20_000, 7_000, 15_000)},
    expected: {
      financeCostReduction: 2_600,
      financeCostsCarriedForward: 2_000,
      totalIncomeTax: 6_200,
    },
  },
  {
    behaviour: 'relieves financeCostsBroughtForward',
    rateTable: CASE_STUDY_RATES,
    inputs: {
      otherIncome: 36_000,
      ...buildRental(24_000, 2_000, 15_000),
      financeCostsBroughtForward: 2_000,
    },
    expected: {financeCostReduction: 3_400, totalIncomeTax: 9_000},
  },
  {
    behaviour: 'caps the reduction at the income above the allowance',
    rateTable: RATES_2025,
    inputs: buildRental(17_000, 3_000, 8_000),
    expected: {financeCostReduction: 286, financeCostsCarriedForward: 6_570, totalIncomeTax: 0},
  },
  {
    behaviour: 'splits profit across the basic and higher bands',
    inputs: {otherIncome: 45_000, ...buildRental(24_000, 4_000, 10_000)},
    expected: {
      taxablePropertyProfit: 20_000,
      financeCostReduction: 2_000,
      totalIncomeTax: 11_432,
      incrementalTax: 4_946,
      netProfitAfterTax: 5_054,
    },
  },
  {
    behaviour: 'includes the allowance that the profit tapers away',
    inputs: {otherIncome: 95_000, ...buildRental(30_000, 5_000, 15_000)},
    expected: {totalIncomeTax: 36_432, incrementalTax: 11_000, netProfitAfterTax: -1_000},
  },
  {
    behaviour: 'carries a loss forward instead of reducing other income',
    inputs: {otherIncome: 60_000, ...buildRental(9_000, 12_000, 5_000)},
    expected: {
      incrementalTax: 0,
      lossesCarriedForward: 3_000,
      financeCostsCarriedForward: 5_000,
      netProfitAfterTax: -8_000,
    },
  },
  {
    behaviour: 'deducts lossesBroughtForward before capping the reduction',
    inputs: {
      otherIncome: 55_000,
      ...buildRental(18_000, 3_000, 9_000),
      lossesBroughtForward: 10_000,
    },
    expected: {taxablePropertyProfit: 5_000, financeCostReduction: 1_000, incrementalTax: 1_000},
  },
  {
    behaviour: 'applies the separate property rates of 2027/28',
    rateTable: RATES_2027,
    inputs: {otherIncome: 60_000, ...buildRental(12_000, 2_000, 4_000)},
    expected: {financeCostReduction: 960, incrementalTax: 3_440},
  },
  {
    behaviour: 'applies the Scottish bands',
    inputs: {
      taxJurisdiction: 'scotland',
      otherIncome: 40_000,
      ...buildRental(15_000, 3_000, 6_000),
    },
    expected: {financeCostReduction: 1_200, totalIncomeTax: 8_622.05, incrementalTax: 3_070.98},
  },
  {
    behaviour: 'combines the Scottish property rates with the UK reduction in 2027/28',
    rateTable: RATES_2027,
    inputs: {
      taxJurisdiction: 'scotland',
      otherIncome: 40_000,
      ...buildRental(15_000, 3_000, 6_000),
    },
    expected: {financeCostReduction: 1_440, totalIncomeTax: 9_094.75, incrementalTax: 3_550.98},
  },
  {
    behaviour: 'uses the property allowance when it gives less tax',
    inputs: {otherIncome: 60_000, ...buildRental(5_000, 200, 500)},
    expected: {
      usesPropertyAllowance: true,
      taxablePropertyProfit: 4_000,
      financeCostReduction: 0,
      totalIncomeTax: 13_032,
    },
  },
  {
    behaviour: 'keeps actual costs when the property allowance gives equal tax',
    inputs: buildRental(5_000, 200, 0),
    expected: {usesPropertyAllowance: false, taxablePropertyProfit: 4_800},
  },
  {
    behaviour: 'exempts rent within the property allowance',
    inputs: buildRental(900, 100, 0),
    expected: {usesPropertyAllowance: true, taxablePropertyProfit: 0},
  },
  {
    behaviour: 'keeps a loss on rent within the property allowance',
    inputs: buildRental(900, 1_500, 0),
    expected: {usesPropertyAllowance: false, lossesCarriedForward: 600},
  },
];

const EXPLICIT_BAND_CASES: TestCase[] = [
  {
    behaviour: 'applies the basic rate to the whole profit, whatever the income',
    inputs: {taxBand: 'basic', otherIncome: 45_000, ...buildRental(24_000, 4_000, 10_000)},
    expected: {incrementalTax: 2_000},
  },
  {
    behaviour: 'applies the higher rate without an income',
    inputs: {taxBand: 'higher', ...buildRental(24_000, 4_000, 10_000)},
    expected: {financeCostReduction: 2_000, incrementalTax: 6_000},
  },
  {
    behaviour: 'caps the reduction at the rental profit',
    inputs: {taxBand: 'higher', ...buildRental(12_000, 3_000, 11_000)},
    expected: {financeCostReduction: 1_800, incrementalTax: 1_800},
  },
  {
    behaviour: 'charges nothing on a loss',
    inputs: {taxBand: 'higher', ...buildRental(9_000, 12_000, 5_000)},
    expected: {incrementalTax: 0},
  },
  {
    behaviour: 'maps the additional band to the Scottish top rate',
    inputs: {taxBand: 'additional', taxJurisdiction: 'scotland', annualRent: 10_000},
    expected: {incrementalTax: 4_800},
  },
];

describe.each([
  ['taxBand auto', AUTO_BAND_CASES],
  ['an explicit taxBand', EXPLICIT_BAND_CASES],
])('calculatePersonalTax with %s', (_, testCases) => {
  it.each(testCases)('$behaviour', ({inputs, rateTable = RATES_2026, expected}) => {
    expect(calculatePersonalTax(inputs, rateTable)).toMatchObject(matchAmounts(expected));
  });
});
