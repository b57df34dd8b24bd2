import {
  calculateCompanyGainTax,
  calculateCompanyTax,
  calculateCorporationTax,
} from '../../../src/domain/tax';
import {matchAmounts} from '../../../test/matchAmounts';
import {RATES_2025, RATES_2026} from '../../../test/rateTables';

const RENTAL = {annualRent: 24_000, annualCosts: 4_000, annualInterest: 10_000};

describe('calculateCorporationTax', () => {
  it.each([
    [-5_000, 0, 0],
    [50_000, 9_500, 0],
    [100_000, 22_750, 2_250],
    [250_000, 62_500, 0],
  ])(
    'charges a profit of £%d £%d after £%d of relief',
    (profit, corporationTax, marginalRelief) => {
      expect(calculateCorporationTax({profit}, RATES_2026)).toEqual({
        corporationTax,
        marginalRelief,
      });
    },
  );

  it('divides the limits among associated companies', () => {
    const result = calculateCorporationTax(
      {profit: 100_000, associatedCompanyCount: 1},
      RATES_2026,
    );

    expect(result).toEqual({marginalRelief: 375, corporationTax: 24_625});
  });

  it('charges a close investment-holding company the main rate', () => {
    const inputs = {profit: 30_000, isCloseInvestmentHoldingCompany: true};

    expect(calculateCorporationTax(inputs, RATES_2026).corporationTax).toBe(7_500);
  });
});

describe('calculateCompanyTax', () => {
  it.each([
    {
      behaviour: 'splits the dividend across two bands',
      inputs: {otherIncome: 45_000, ...RENTAL},
      expected: {
        companyProfit: 10_000,
        corporationTax: 1_900,
        dividend: 8_100,
        incrementalIncomeTax: 1_524.5,
        totalTax: 3_424.5,
        netProfitAfterTax: 6_575.5,
      },
    },
    {
      behaviour: 'sets an unused personal allowance against the dividend',
      inputs: {annualRent: 48_000, annualCosts: 8_000, annualInterest: 15_000},
      expected: {dividend: 20_250, incrementalIncomeTax: 771.85, netProfitAfterTax: 19_478.15},
    },
    {
      behaviour: 'includes the allowance that the dividend tapers away',
      inputs: {
        otherIncome: 60_000,
        annualRent: 150_000,
        annualCosts: 25_000,
        annualInterest: 45_000,
      },
      expected: {corporationTax: 17_450, incrementalIncomeTax: 26_692.88, totalTax: 44_142.88},
    },
    {
      behaviour: 'pays no tax and no dividend on a loss',
      inputs: {otherIncome: 60_000, ...RENTAL, annualInterest: 23_000},
      expected: {totalTax: 0, dividend: 0, lossesCarriedForward: 3_000, netProfitAfterTax: -3_000},
    },
  ])('$behaviour', ({inputs, expected}) => {
    expect(calculateCompanyTax(inputs, RATES_2026)).toMatchObject(matchAmounts(expected));
  });

  it.each([
    ['basic', 665],
    ['higher', 2_565],
    ['additional', 2_990.6],
  ] as const)('taxes the dividend above the allowance at the explicit %s rate', (taxBand, tax) => {
    const result = calculateCompanyTax({taxBand, ...RENTAL}, RATES_2025);

    expect(result.incrementalIncomeTax).toBeCloseTo(tax);
  });
});

describe('calculateCompanyGainTax', () => {
  const purchase = {companyProfit: 20_000, purchasePrice: 200_000, purchaseCosts: 8_000};

  it("adds the gain to the year's profit", () => {
    const result = calculateCompanyGainTax(
      {...purchase, salePrice: 300_000, saleCosts: 5_000},
      RATES_2026,
    );

    expect(result).toEqual({gain: 87_000, incrementalCorporationTax: 20_805});
  });

  it('does not set a capital loss against rental profit', () => {
    const result = calculateCompanyGainTax({...purchase, salePrice: 190_000}, RATES_2026);

    expect(result.incrementalCorporationTax).toBe(0);
  });
});
