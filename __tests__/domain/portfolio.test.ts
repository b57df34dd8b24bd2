import {roundEquityLines} from '../../src/domain/portfolio';
import {
  buildHolding,
  buildId,
  buildMortgage,
  buildPortfolio,
  buildProperty,
} from '../../test/builders';

describe('a holding', () => {
  it.each([
    ['2027-01-10', 585],
    ['2027-01-09', -300],
  ])('with fixEnd %s has a monthly cashflow of %d', (fixEnd, expected) => {
    const holding = buildHolding({monthlyRent: 1_100, monthlyCosts: 200}, [
      {balance: 180_000, ratePct: 2.1, followOnRatePct: 8, fixEnd},
    ]);

    expect(holding.monthlyCashflow).toBeCloseTo(expected);
  });

  it('counts the whole repayment in interestCover and the interest alone in lenderCover', () => {
    expect(buildHolding({}, [{repayment: true}])).toMatchObject({
      interestCover: expect.closeTo(1.1),
      lenderCover: expect.closeTo(2),
    });
  });

  it('has no cover without a mortgage', () => {
    expect(buildHolding().interestCover).toBeNull();
  });

  it('adds up several mortgages', () => {
    expect(buildHolding({}, [{balance: 100_000}, {balance: 30_000}]).equity).toBe(120_000);
  });

  it('measures yields against the value, and the return against the equity', () => {
    expect(buildHolding({}, [{}])).toMatchObject({
      grossYield: 0.048,
      netYield: 0.0384,
      returnOnEquity: expect.closeTo(0.036, 6),
    });
  });

  it('has no return on negative equity', () => {
    expect(buildHolding({ownValue: 100_000}, [{}]).returnOnEquity).toBeNull();
  });

  it('displays equity as exactly value less debt', () => {
    expect(roundEquityLines(buildHolding({ownValue: 1000.6}, [{balance: 500.3}]))).toEqual({
      value: 1000,
      debt: 500,
      equity: 500,
    });
  });
});

describe('calculatePortfolio', () => {
  const jointRecords = {
    properties: [buildProperty({ownValue: 250_000, ownershipSharePct: 50})],
    mortgages: [buildMortgage()],
  };

  it("totals the user's share", () => {
    expect(buildPortfolio(jointRecords).totals).toMatchObject({
      equity: 50_000,
      monthlyRent: 500,
      ltv: 0.6,
    });
  });

  it('keeps whole-property amounts in holdings', () => {
    expect(buildPortfolio(jointRecords).holdings[0]).toMatchObject({
      equity: 100_000,
      monthlyRent: 1_000,
    });
  });

  it('ignores a mortgage whose property is absent', () => {
    expect(
      buildPortfolio({
        properties: [buildProperty()],
        mortgages: [buildMortgage({propertyId: buildId(2)})],
      }).totals.debt,
    ).toBe(0);
  });

  it('has an LTV of zero when it is empty', () => {
    expect(buildPortfolio().totals.ltv).toBe(0);
  });
});
