import {getFirstDateOfMonth, getMonthIndex} from '../dates';
import {calculateMonthlyInterest, getEffectiveRatePct} from '../mortgage';
import type {Holding} from '../portfolio';
import {sumBy} from '../rounding';
import {
  createMonthlyAmounts,
  estimateHistory,
  getOpeningLoan,
  getPurchaseMonthIndex,
} from '../trend';
import type {IsoDate} from '../types';

/** The rate of an opening loan that has no mortgage record, because it has been repaid. */
export const ASSUMED_RATE_PCT = 4;

/** One entry per month, from the purchase to today. */
export interface PropertySide {
  /** The purchase month has none, unless the debt changed within it. */
  cashflows: number[];
  /** Equity plus cumulative cashflow. */
  totals: number[];
  cumulativeCashflow: number;
}

export function usesAssumedRate({positions, property}: Holding): boolean {
  return positions.length === 0 && getOpeningLoan(property) > 0;
}

/** Returns each month's interest on £1, with the mortgages weighted by today's balances. */
function calculateInterestPerPound(
  {positions, debt}: Holding,
  firstMonthIndex: number,
  today: IsoDate,
): number[] {
  if (positions.length === 0) {
    return createMonthlyAmounts(
      firstMonthIndex,
      today,
      calculateMonthlyInterest(1, ASSUMED_RATE_PCT),
    );
  }
  const calculateBlendedInterest = (monthIndex: number): number =>
    sumBy(positions, ({mortgage, balance}) =>
      calculateMonthlyInterest(
        debt > 0 ? balance / debt : 1 / positions.length,
        getEffectiveRatePct(mortgage, getFirstDateOfMonth(monthIndex)),
      ),
    );
  const followOnMonthIndexes = positions
    .flatMap(({mortgage: {fixEnd}}) => (fixEnd === null ? [] : [getMonthIndex(fixEnd) + 1]))
    .filter(monthIndex => monthIndex > firstMonthIndex)
    .sort((first, second) => first - second);

  const interestPerPound = createMonthlyAmounts(firstMonthIndex, today);
  for (const monthIndex of [firstMonthIndex, ...followOnMonthIndexes]) {
    interestPerPound.fill(calculateBlendedInterest(monthIndex), monthIndex - firstMonthIndex);
  }
  return interestPerPound;
}

/**
 * A month's cashflow is today's rent less today's costs and the interest on the previous month's
 * debt, plus the change in debt: a repayment is cash paid, and further borrowing is cash received.
 */
export function estimatePropertySide(holding: Holding, today: IsoDate): PropertySide {
  const purchaseMonthIndex = getPurchaseMonthIndex(holding.property, today);
  const {values, debts} = estimateHistory(holding, purchaseMonthIndex, today);
  const interestPerPound = calculateInterestPerPound(holding, purchaseMonthIndex, today);
  const netRent = holding.monthlyRent - holding.monthlyCosts;

  const monthCount = debts.length;
  const cashflows = createMonthlyAmounts(purchaseMonthIndex, today);
  const totals = createMonthlyAmounts(purchaseMonthIndex, today);
  let cumulativeCashflow = 0;
  let previousDebt = getOpeningLoan(holding.property);
  for (let offset = 0; offset < monthCount; offset++) {
    const debt = debts[offset] ?? 0;
    const income = offset === 0 ? 0 : netRent - previousDebt * (interestPerPound[offset] ?? 0);
    const cashflow = income + debt - previousDebt;
    cumulativeCashflow += cashflow;
    cashflows[offset] = cashflow;
    totals[offset] = (values[offset] ?? 0) - debt + cumulativeCashflow;
    previousDebt = debt;
  }
  return {cashflows, totals, cumulativeCashflow};
}
