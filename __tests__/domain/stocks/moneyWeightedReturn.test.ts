import {calculateMoneyWeightedReturn} from '../../../src/domain/stocks/moneyWeightedReturn';

/** Places each of `yearlyFlows` 12 months after the previous one. */
function buildMonthlyFlows(yearlyFlows: number[]): number[] {
  return yearlyFlows.flatMap(flow => [flow, ...new Array<number>(11).fill(0)]).slice(0, -11);
}

describe('calculateMoneyWeightedReturn', () => {
  it.each([
    ['one investment', [-100, 0, 121], 0.1],
    ['a later second investment', [-100, -100, 231], 0.1],
    ['income along the way', [-100, 5, 105], 0.05],
    ['a loss', [-100, 0, 25], -0.5],
  ])('annualises %s', (_description, yearlyFlows, expectedFraction) => {
    expect(calculateMoneyWeightedReturn(buildMonthlyFlows(yearlyFlows))).toEqual({
      status: 'available',
      fraction: expect.closeTo(expectedFraction, 6),
    });
  });

  it('does not annualise 11 months', () => {
    const monthlyFlows = [-100, ...new Array<number>(10).fill(0), 110];

    expect(calculateMoneyWeightedReturn(monthlyFlows)).toEqual({status: 'underOneYear'});
  });

  it.each([
    ['nothing is invested', [0, 50]],
    ['more than the investment is lost', [-100, -20]],
    ['every flow is zero', [0, 0]],
    ['two rates balance the flows', [-100, 230, -132]],
  ])('has no solution when %s', (_description, yearlyFlows) => {
    expect(calculateMoneyWeightedReturn(buildMonthlyFlows(yearlyFlows))).toEqual({
      status: 'noSolution',
    });
  });
});
