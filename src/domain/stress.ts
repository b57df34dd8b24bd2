import {MONTHS_PER_YEAR} from './dates';
import {calculateMonthlyInterest, calculateMonthlyPayment} from './mortgage';
import {calculateRatio, type Holding} from './portfolio';
import {roundToPounds, sumBy} from './rounding';

export const MINIMUM_COVER = 1.25;
export const MAX_BREAK_EVEN_RISE_PCT = 20;
const BREAK_EVEN_PRECISION_PCT = 0.002;

export interface StressScenario {
  /** Percentage points added to every effective rate. */
  rateRisePct: number;
  voidMonthCount: number;
}

export const DEFAULT_STRESS_SCENARIO: StressScenario = {rateRisePct: 2, voidMonthCount: 0};

interface StressedAmounts {
  monthlyRent: number;
  monthlyCosts: number;
  monthlyPayment: number;
  monthlyInterest: number;
}

export interface StressedFigures extends StressedAmounts {
  /** The stressed monthly cashflow. */
  margin: number;
  interestCover: number | null;
  lenderCover: number | null;
}

export interface StressedHolding extends StressedFigures {
  holding: Holding;
  isCoverLow: boolean;
  isCashflowNegative: boolean;
}

export interface StressResult {
  totals: StressedFigures;
  /** Lowest cover first. */
  holdings: StressedHolding[];
  lowCoverCount: number;
  negativeCashflowCount: number;
  /** The number of properties with either flag. */
  atRiskCount: number;
}

export type BreakEven =
  {kind: 'alreadyNegative' | 'noDebt' | 'beyondMaximum'} | {kind: 'atRise'; rateRisePct: number};

/** Tolerates floating-point error, so that a cover of exactly 1.25 is not flagged. */
export function isBelowMinimumCover(cover: number | null): boolean {
  return cover !== null && cover < MINIMUM_COVER - 1e-9;
}

function calculateStressedRent(holding: Holding, voidMonthCount: number): number {
  return (holding.monthlyRent * (MONTHS_PER_YEAR - voidMonthCount)) / MONTHS_PER_YEAR;
}

function calculateStressedPayment(positions: Holding['positions'], rateRisePct: number): number {
  return sumBy(positions, ({balance, ratePct, instalmentCount}) =>
    calculateMonthlyPayment(balance, ratePct + rateRisePct, instalmentCount),
  );
}

function deriveStressedFigures(amounts: StressedAmounts): StressedFigures {
  const {monthlyRent, monthlyCosts, monthlyPayment, monthlyInterest} = amounts;
  return {
    monthlyRent,
    monthlyCosts,
    monthlyPayment,
    monthlyInterest,
    margin: monthlyRent - monthlyCosts - monthlyPayment,
    interestCover: calculateRatio(monthlyRent, monthlyPayment),
    lenderCover: calculateRatio(monthlyRent, monthlyInterest),
  };
}

function stressHolding(
  holding: Holding,
  {rateRisePct, voidMonthCount}: StressScenario,
): StressedHolding {
  const figures = deriveStressedFigures({
    monthlyRent: calculateStressedRent(holding, voidMonthCount),
    monthlyCosts: holding.monthlyCosts,
    monthlyPayment: calculateStressedPayment(holding.positions, rateRisePct),
    monthlyInterest: sumBy(holding.positions, ({balance, ratePct}) =>
      calculateMonthlyInterest(balance, ratePct + rateRisePct),
    ),
  });
  return {
    holding,
    isCoverLow: isBelowMinimumCover(figures.interestCover),
    isCashflowNegative: roundToPounds(figures.margin) < 0,
    ...figures,
  };
}

export function calculateStress(
  holdings: readonly Holding[],
  scenario: StressScenario,
): StressResult {
  const stressed = holdings
    .map(holding => stressHolding(holding, scenario))
    .sort(
      (first, second) =>
        (first.interestCover ?? Number.MAX_VALUE) - (second.interestCover ?? Number.MAX_VALUE),
    );
  return {
    holdings: stressed,
    totals: deriveStressedFigures({
      monthlyRent: sumBy(stressed, figures => figures.monthlyRent),
      monthlyCosts: sumBy(stressed, figures => figures.monthlyCosts),
      monthlyPayment: sumBy(stressed, figures => figures.monthlyPayment),
      monthlyInterest: sumBy(stressed, figures => figures.monthlyInterest),
    }),
    lowCoverCount: stressed.filter(figures => figures.isCoverLow).length,
    negativeCashflowCount: stressed.filter(figures => figures.isCashflowNegative).length,
    atRiskCount: stressed.filter(figures => figures.isCoverLow || figures.isCashflowNegative)
      .length,
  };
}

/** Finds the rate rise at which the portfolio's margin reaches zero, by bisection. */
export function findBreakEven(holdings: readonly Holding[], voidMonthCount: number): BreakEven {
  const positions = holdings
    .flatMap(holding => holding.positions)
    .filter(({balance}) => balance > 0);
  const netRent = sumBy(
    holdings,
    holding => calculateStressedRent(holding, voidMonthCount) - holding.monthlyCosts,
  );
  const isAffordable = (rateRisePct: number): boolean =>
    calculateStressedPayment(positions, rateRisePct) <= netRent;

  if (!isAffordable(0)) {
    return {kind: 'alreadyNegative'};
  }
  if (positions.length === 0) {
    return {kind: 'noDebt'};
  }
  if (isAffordable(MAX_BREAK_EVEN_RISE_PCT)) {
    return {kind: 'beyondMaximum'};
  }
  let lowerBound = 0;
  let upperBound = MAX_BREAK_EVEN_RISE_PCT;
  while (upperBound - lowerBound > BREAK_EVEN_PRECISION_PCT) {
    const midpoint = (lowerBound + upperBound) / 2;
    if (isAffordable(midpoint)) {
      lowerBound = midpoint;
    } else {
      upperBound = midpoint;
    }
  }
  return {kind: 'atRise', rateRisePct: (lowerBound + upperBound) / 2};
}
