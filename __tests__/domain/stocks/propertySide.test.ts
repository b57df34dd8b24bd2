import {estimatePropertySide} from '../../../src/domain/stocks/propertySide';
import type {Mortgage, Property} from '../../../src/domain/types';
import {buildHolding, TODAY} from '../../../test/builders';

/** Owned for three months, with an opening loan of £120,000 and £800 of rent after costs. */
const PROPERTY = {
  purchaseDate: '2026-10-10',
  purchasePrice: 160_000,
  deposit: 40_000,
  ownValue: 160_000,
  monthlyRent: 1_000,
  monthlyCosts: 200,
};

function getCashflows(mortgages: Partial<Mortgage>[], overrides: Partial<Property> = {}): number[] {
  return estimatePropertySide(
    buildHolding({...PROPERTY, ...overrides}, mortgages),
    TODAY,
  ).cashflows.map(Math.round);
}

describe('estimatePropertySide', () => {
  it('takes costs and interest from the rent of each month after the purchase', () => {
    expect(getCashflows([{balance: 120_000, ratePct: 5}])).toEqual([0, 300, 300, 300]);
  });

  it('uses followOnRatePct from the month after fixEnd', () => {
    const mortgage = {balance: 120_000, ratePct: 2, fixEnd: '2026-11-30', followOnRatePct: 9};

    expect(getCashflows([mortgage])).toEqual([0, 600, -100, -100]);
  });

  it('weights the rates of several mortgages by balance', () => {
    expect(
      getCashflows([
        {balance: 90_000, ratePct: 4},
        {balance: 30_000, ratePct: 8},
      ]),
    ).toEqual([0, 300, 300, 300]);
  });

  it('counts debt above the opening loan as cash received', () => {
    expect(getCashflows([{balance: 150_000, ratePct: 0}])).toEqual([0, 10_800, 10_800, 10_800]);
  });

  it('counts repaid capital as cash paid', () => {
    expect(getCashflows([{balance: 117_000, ratePct: 0}])).toEqual([0, -200, -200, -200]);
  });

  it("charges a repaid mortgage's own rate on its past debt", () => {
    expect(getCashflows([{balance: 0, ratePct: 6}])).toEqual([0, -39_800, -39_600, -39_400]);
  });

  it('charges 4% on an opening loan without a mortgage record', () => {
    expect(getCashflows([])).toEqual([0, -39_600, -39_467, -39_333]);
  });

  it('charges no interest on a cash purchase', () => {
    expect(getCashflows([], {deposit: 160_000})).toEqual([0, 800, 800, 800]);
  });

  it('adds cumulative cashflow to equity', () => {
    const holding = buildHolding(PROPERTY, [{balance: 120_000, ratePct: 5}]);

    expect(estimatePropertySide(holding, TODAY).totals.map(Math.round)).toEqual([
      40_000, 40_300, 40_600, 40_900,
    ]);
  });
});
