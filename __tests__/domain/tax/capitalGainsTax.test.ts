import {calculateCapitalGainsTax} from '../../../src/domain/tax';
import {matchAmounts} from '../../../test/matchAmounts';
import {RATES_2026} from '../../../test/rateTables';

describe('calculateCapitalGainsTax', () => {
  it.each([
    {
      behaviour: 'charges the lower rate within the unused basic band',
      inputs: {totalIncome: 32_570, salePrice: 212_600},
      expected: {capitalGainsTax: 1_728},
    },
    {
      behaviour: 'splits a larger gain across both rates',
      inputs: {totalIncome: 32_570, salePrice: 252_600},
      expected: {gainAtLowerRate: 17_700, gainAtHigherRate: 31_900, capitalGainsTax: 10_842},
    },
    {
      behaviour: 'does not set an unused personal allowance against the gain',
      inputs: {totalIncome: 0, salePrice: 253_000},
      expected: {gainAtLowerRate: 37_700, gainAtHigherRate: 12_300},
    },
    {
      behaviour: 'deducts every kind of cost and capitalLosses',
      inputs: {
        totalIncome: 40_000,
        salePrice: 320_000,
        purchaseCosts: 9_000,
        saleCosts: 5_500,
        improvementCosts: 25_000,
        capitalLosses: 4_000,
      },
      expected: {gain: 80_500, taxableGain: 73_500, capitalGainsTax: 17_023.8},
    },
    {
      behaviour: 'allows for an earlier disposal in the year',
      inputs: {
        totalIncome: 30_000,
        salePrice: 230_000,
        exemptAmountUsed: 3_000,
        earlierTaxableGains: 12_000,
      },
      expected: {taxableGain: 30_000, gainAtLowerRate: 8_270, capitalGainsTax: 6_703.8},
    },
    {
      behaviour: 'charges nothing on a gain within the exempt amount',
      inputs: {totalIncome: 80_000, salePrice: 201_000},
      expected: {capitalGainsTax: 0},
    },
    {
      behaviour: 'reports a loss and charges nothing',
      inputs: {totalIncome: 80_000, salePrice: 150_000},
      expected: {gain: -50_000, capitalGainsTax: 0},
    },
  ])('$behaviour', ({inputs, expected}) => {
    const result = calculateCapitalGainsTax({purchasePrice: 200_000, ...inputs}, RATES_2026);

    expect(result).toMatchObject(matchAmounts(expected));
  });

  it.each([
    ['basic', 18_000],
    ['higher', 24_000],
    ['additional', 24_000],
  ] as const)('charges the whole gain at the rate of the explicit %s band', (taxBand, expected) => {
    const inputs = {taxBand, purchasePrice: 200_000, salePrice: 303_000};

    expect(calculateCapitalGainsTax(inputs, RATES_2026).capitalGainsTax).toBe(expected);
  });
});
