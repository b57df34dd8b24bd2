import type {Holding} from '../../src/domain/portfolio';
import {
  calculateRefinanceTotals,
  rankRefinanceOptions,
  type RefinanceAssumptions,
} from '../../src/domain/refinance';
import {buildHolding, TODAY} from '../../test/builders';

const LENDER_TEST = {
  minimumStressRatePct: 5.5,
  stressMarginPct: 2,
  basicCover: 1.25,
  higherCover: 1.45,
  isHigherRateTaxpayer: true,
};

function rankOptions(holdings: Holding[], overrides: Partial<RefinanceAssumptions> = {}) {
  return rankRefinanceOptions(
    holdings,
    {marketRatePct: 4, targetLtvPct: 75, lenderTest: LENDER_TEST, ...overrides},
    TODAY,
  );
}

function rankIds(holdings: Holding[]) {
  return rankOptions(holdings).map(option => option.holding.property.id);
}

describe('rankRefinanceOptions', () => {
  it('saves the balance times the difference in rate', () => {
    expect(rankOptions([buildHolding({}, [{ratePct: 5}])])[0]?.annualSaving).toBe(1_500);
  });

  it('leaves a mortgage below the market rate out of the saving', () => {
    expect(
      rankOptions([buildHolding({}, [{ratePct: 2}, {balance: 20_000, ratePct: 9}])])[0]
        ?.annualSaving,
    ).toBe(1_000);
  });

  it.each([
    [75, 37_500],
    [50, 0],
  ])('at a target LTV of %d%% releases %d', (targetLtvPct, expected) => {
    expect(rankOptions([buildHolding({}, [{}])], {targetLtvPct})[0]?.releasableEquity).toBe(
      expected,
    );
  });

  it('ranks an expired fix by its follow-on rate', () => {
    const running = buildHolding({id: 'running'}, [{ratePct: 5}]);
    const expired = buildHolding({id: 'expired'}, [
      {ratePct: 2, followOnRatePct: 8, fixEnd: '2026-12-01'},
    ]);

    expect(rankIds([running, expired])).toEqual(['expired', 'running']);
  });

  it('ranks equal savings by releasable equity', () => {
    expect(rankIds([buildHolding({id: 'mortgaged'}, [{}]), buildHolding({id: 'cash'})])).toEqual([
      'cash',
      'mortgaged',
    ]);
  });

  it('limits the loan of a higher-rate taxpayer to the rent at 145% cover', () => {
    expect(rankOptions([buildHolding({}, [{}])])[0]?.rentLimit).toEqual({
      maximumLoan: expect.closeTo(137_931.03),
      releasableEquity: 0,
    });
  });

  it("limits a company's loan to the rent at 125% cover", () => {
    expect(
      rankOptions([buildHolding({ownership: 'company'}, [{}])])[0]?.rentLimit?.maximumLoan,
    ).toBeCloseTo(160_000);
  });

  it('has no rent limit when the rent supports the target LTV', () => {
    expect(rankOptions([buildHolding({monthlyRent: 2_000}, [{}])])[0]?.rentLimit).toBeNull();
  });

  it('reports the most urgent status of several mortgages', () => {
    expect(
      rankOptions([buildHolding({}, [{fixEnd: '2027-03-01'}, {fixEnd: '2026-03-01'}])])[0]
        ?.fixStatus,
    ).toBe('expired');
  });
});

describe('calculateRefinanceTotals', () => {
  it('counts the exit charge only where switching saves money', () => {
    const charged = {fixEnd: '2027-06-01', ercPctByYear: [1]};
    const options = rankOptions([
      buildHolding({}, [{...charged, ratePct: 6}]),
      buildHolding({}, [{...charged, ratePct: 2}]),
    ]);

    expect(calculateRefinanceTotals(options).exitCharge).toBe(1_500);
  });

  it('omits the exit charge of a mortgage that is kept beside one that is switched', () => {
    const options = rankOptions([
      buildHolding({}, [
        {ratePct: 2, fixEnd: '2029-06-01', ercPctByYear: [5]},
        {ratePct: 8, balance: 20_000},
      ]),
    ]);

    expect(calculateRefinanceTotals(options).exitCharge).toBe(0);
  });
});
