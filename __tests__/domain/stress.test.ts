import fc from 'fast-check';
import {calculateStress, findBreakEven} from '../../src/domain/stress';
import {buildHolding} from '../../test/builders';

const NO_STRESS = {rateRisePct: 0, voidMonthCount: 0};

describe('calculateStress', () => {
  it('reduces the rent by the void months', () => {
    expect(
      calculateStress([buildHolding({}, [{}])], {rateRisePct: 0, voidMonthCount: 3}).totals.margin,
    ).toBeCloseTo(50);
  });

  it('re-amortises a repayment loan at the stressed rate', () => {
    expect(
      calculateStress([buildHolding({}, [{repayment: true}])], {rateRisePct: 2, voidMonthCount: 0})
        .totals.monthlyPayment,
    ).toBeCloseTo(1074.65);
  });

  it.each([
    [625, false],
    [624, true],
  ])('with rent of %d against interest of 500 sets isCoverLow to %p', (monthlyRent, expected) => {
    expect(
      calculateStress([buildHolding({monthlyRent}, [{}])], NO_STRESS).holdings[0]?.isCoverLow,
    ).toBe(expected);
  });

  it('flags negative cashflow separately from low cover', () => {
    expect(calculateStress([buildHolding({monthlyCosts: 600}, [{}])], NO_STRESS)).toMatchObject({
      lowCoverCount: 0,
      negativeCashflowCount: 1,
      atRiskCount: 1,
    });
  });

  it('never flags the cover of a property without a mortgage', () => {
    expect(
      calculateStress([buildHolding({monthlyRent: 0})], {rateRisePct: 5, voidMonthCount: 6})
        .lowCoverCount,
    ).toBe(0);
  });

  it('lists the lowest cover first', () => {
    const holdings = [
      buildHolding({id: 'cash'}),
      buildHolding({id: 'high'}, [{ratePct: 2}]),
      buildHolding({id: 'low'}, [{ratePct: 6}]),
    ];

    expect(
      calculateStress(holdings, NO_STRESS).holdings.map(({holding}) => holding.property.id),
    ).toEqual(['low', 'high', 'cash']);
  });
});

describe('calculateStress for any holding', () => {
  const mortgage = fc.record({
    balance: fc.integer({min: 0, max: 1e9}),
    ratePct: fc.integer({min: 0, max: 2000}).map(basisPoints => basisPoints / 100),
    repayment: fc.boolean(),
    termEnd: fc.constantFrom('2020-01-01', '2027-01-10', '2027-01-11', '2060-06-30'),
  });
  const holding = fc
    .tuple(fc.integer({min: 0, max: 1e6}), fc.array(mortgage, {maxLength: 3}))
    .map(([monthlyRent, mortgages]) => buildHolding({monthlyRent}, mortgages));
  const scenario = fc.record({
    rateRisePct: fc.integer({min: 0, max: 20}).map(step => step / 4),
    voidMonthCount: fc.integer({min: 0, max: 6}),
  });

  it('returns finite figures', () => {
    fc.assert(
      fc.property(holding, scenario, (anyHolding, anyScenario) => {
        const figures = Object.values(calculateStress([anyHolding], anyScenario).totals);

        expect(figures.filter(figure => figure !== null && !Number.isFinite(figure))).toEqual([]);
      }),
      {seed: 1},
    );
  });

  it('never raises cover at a higher rate', () => {
    fc.assert(
      fc.property(holding, scenario, (anyHolding, {rateRisePct, voidMonthCount}) => {
        const getCover = (rise: number) =>
          calculateStress([anyHolding], {rateRisePct: rise, voidMonthCount}).totals.interestCover ??
          Infinity;

        expect(getCover(rateRisePct + 0.25)).toBeLessThanOrEqual(getCover(rateRisePct));
      }),
      {seed: 1},
    );
  });
});

describe('findBreakEven', () => {
  it('finds the rise at which the margin is zero', () => {
    expect(findBreakEven([buildHolding({}, [{}])], 0)).toEqual({
      kind: 'atRise',
      rateRisePct: expect.closeTo(2.4),
    });
  });

  it.each([
    ['alreadyNegative', [{ratePct: 9}]],
    ['noDebt', []],
    ['beyondMaximum', [{balance: 1_000}]],
  ])('returns %s for the mortgages %j', (expected, mortgages) => {
    expect(findBreakEven([buildHolding({}, mortgages)], 0).kind).toBe(expected);
  });
});
