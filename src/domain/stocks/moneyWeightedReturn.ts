import {MONTHS_PER_YEAR} from '../dates';

export type AnnualReturn =
  | {status: 'available'; fraction: number}
  /** Annualising less than a year would extrapolate it. */
  | {status: 'underOneYear'}
  /** No rate balances the flows: for example, nothing was invested or nothing came back. */
  | {status: 'noSolution'};

/** The search covers annual returns from −99% to +1,000%. */
const MIN_MONTHLY_GROWTH = 0.01 ** (1 / MONTHS_PER_YEAR);
const MAX_MONTHLY_GROWTH = 11 ** (1 / MONTHS_PER_YEAR);
const GROWTH_TOLERANCE = 1e-10;

function calculateFutureValue(monthlyFlows: readonly number[], monthlyGrowth: number): number {
  return monthlyFlows.reduce((total, flow) => total * monthlyGrowth + flow, 0);
}

/**
 * Returns the annualised internal rate of return of one net flow per month, by bisection.
 * Money put in is negative. The last flow includes the closing value.
 */
export function calculateMoneyWeightedReturn(monthlyFlows: readonly number[]): AnnualReturn {
  if (monthlyFlows.length <= MONTHS_PER_YEAR) {
    return {status: 'underOneYear'};
  }
  let low = MIN_MONTHLY_GROWTH;
  let high = MAX_MONTHLY_GROWTH;
  const isBracketed =
    calculateFutureValue(monthlyFlows, low) > 0 && calculateFutureValue(monthlyFlows, high) < 0;
  if (!isBracketed) {
    return {status: 'noSolution'};
  }
  while (high - low > GROWTH_TOLERANCE) {
    const middle = (low + high) / 2;
    if (calculateFutureValue(monthlyFlows, middle) > 0) {
      low = middle;
    } else {
      high = middle;
    }
  }
  return {status: 'available', fraction: low ** MONTHS_PER_YEAR - 1};
}
