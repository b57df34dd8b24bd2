import {calculateIncomeTax, getMarginalTaxBand} from '../../../src/domain/tax';
import {matchAmounts} from '../../../test/matchAmounts';
import {RATES_2025, RATES_2026, RATES_2027} from '../../../test/rateTables';

describe('calculateIncomeTax', () => {
  it.each([
    [12_570, 0],
    [50_270, 7_540],
    [100_000, 27_432],
    [110_000, 33_432],
    [125_140, 42_516],
    [150_000, 53_703],
  ])('charges an income of £%d in England £%d', (otherIncome, expected) => {
    expect(calculateIncomeTax({otherIncome}, RATES_2026).totalIncomeTax).toBeCloseTo(expected);
  });

  it('rounds a tapered allowance up to a whole pound', () => {
    expect(calculateIncomeTax({otherIncome: 100_001}, RATES_2026).personalAllowance).toBe(12_570);
  });

  it('applies the Scottish bands to a Scottish taxpayer', () => {
    const result = calculateIncomeTax(
      {taxJurisdiction: 'scotland', otherIncome: 40_000},
      RATES_2026,
    );

    expect(result.totalIncomeTax).toBeCloseTo(5_551.07);
  });

  it.each([
    ['2025/26', 218.75, RATES_2025],
    ['2026/27', 268.75, RATES_2026],
  ])('taxes basic-rate dividends above the allowance in %s', (_, expected, rateTable) => {
    const result = calculateIncomeTax({otherIncome: 29_570, dividends: 3_000}, rateTable);

    expect(result).toMatchObject(matchAmounts({otherIncomeTax: 3_400, dividendTax: expected}));
  });

  it('lets the dividend allowance occupy the rest of the basic band', () => {
    const result = calculateIncomeTax({otherIncome: 50_000, dividends: 20_000}, RATES_2027);

    expect(result).toMatchObject(matchAmounts({dividendTax: 6_971.25, totalIncomeTax: 14_457.25}));
  });

  it("applies the UK bands to a Scottish taxpayer's dividends", () => {
    const result = calculateIncomeTax(
      {taxJurisdiction: 'scotland', otherIncome: 45_000, dividends: 2_500},
      RATES_2026,
    );

    expect(result.dividendTax).toBeCloseTo(215);
  });
});

describe('getMarginalTaxBand', () => {
  it.each([
    ['england', 0, 'basic'],
    ['england', 50_270, 'basic'],
    ['england', 50_271, 'higher'],
    ['england', 125_141, 'additional'],
    ['scotland', 40_000, 'basic'],
    ['scotland', 45_000, 'higher'],
    ['scotland', 90_000, 'higher'],
    ['scotland', 130_000, 'additional'],
  ] as const)('in %s assigns £%d to the %s band', (taxJurisdiction, otherIncome, expected) => {
    expect(getMarginalTaxBand({taxJurisdiction, otherIncome}, RATES_2026)).toBe(expected);
  });

  it('returns an explicit band whatever the income', () => {
    expect(getMarginalTaxBand({taxBand: 'basic', otherIncome: 200_000}, RATES_2026)).toBe('basic');
  });
});
