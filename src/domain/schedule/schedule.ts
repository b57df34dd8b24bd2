import {calculateTotals, type Figures, type Holding} from '../portfolio';
import {roundToPence, roundToPounds, sumBy} from '../rounding';

/** A portfolio as a lender sees it: whole-property amounts, whatever the user's share. */
export interface Schedule {
  holdings: Holding[];
  totals: Figures;
}

/** Rounds the amounts that the schedule prints, so that its rows add up to its totals. */
function roundHolding(holding: Holding): Holding {
  const positions = holding.positions.map(position => ({
    ...position,
    balance: roundToPence(position.balance),
    monthlyPayment: roundToPence(position.monthlyPayment),
  }));
  return {
    ...holding,
    positions,
    value: roundToPounds(holding.value),
    debt: sumBy(positions, position => position.balance),
    monthlyPayment: sumBy(positions, position => position.monthlyPayment),
  };
}

export function calculateSchedule(wholeHoldings: readonly Holding[]): Schedule {
  const holdings = wholeHoldings.map(roundHolding);
  return {holdings, totals: calculateTotals(holdings)};
}
