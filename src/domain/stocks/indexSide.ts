import {getMonthIndex} from '../dates';
import {createMonthlyAmounts} from '../trend';
import type {IsoDate, StockSeries} from '../types';
import {findMonthEndClose, type DailyClose} from './prices';

export interface IndexInvestment {
  purchaseDate: IsoDate;
  amount: number;
  /** The close on `purchaseDate` or on the next trading day. */
  openingClose: DailyClose;
}

export function calculateInvestmentValue(investment: IndexInvestment, adjClose: number): number {
  return investment.amount * (adjClose / investment.openingClose.adjClose);
}

function addAmount(totals: number[], index: number, amount: number): void {
  totals[index] = (totals[index] ?? 0) + amount;
}

/** Returns the amount put in during each month from `firstMonthIndex` to today, as negative flows. */
export function calculateInvestmentFlows(
  investments: readonly IndexInvestment[],
  firstMonthIndex: number,
  today: IsoDate,
): number[] {
  const flows = createMonthlyAmounts(firstMonthIndex, today);
  for (const {purchaseDate, amount} of investments) {
    addAmount(flows, getMonthIndex(purchaseDate) - firstMonthIndex, -amount);
  }
  return flows;
}

/**
 * Returns the value of `investments` at each month end from `firstMonthIndex`, and at `lastClose`
 * for the current month. An amount that awaits the next trading day counts as cash.
 */
export function calculateIndexValues(
  investments: readonly IndexInvestment[],
  series: StockSeries,
  period: {firstMonthIndex: number; lastClose: DailyClose; today: IsoDate},
): number[] {
  const {firstMonthIndex, lastClose, today} = period;
  const unitsBought = createMonthlyAmounts(firstMonthIndex, today);
  const pendingCash = createMonthlyAmounts(firstMonthIndex, today);
  for (const {purchaseDate, amount, openingClose} of investments) {
    const purchaseOffset = getMonthIndex(purchaseDate) - firstMonthIndex;
    const tradeOffset = getMonthIndex(openingClose.date) - firstMonthIndex;
    addAmount(unitsBought, tradeOffset, amount / openingClose.adjClose);
    if (tradeOffset > purchaseOffset) {
      addAmount(pendingCash, purchaseOffset, amount);
    }
  }

  let unitCount = 0;
  return unitsBought.map((units, offset) => {
    unitCount += units;
    const isCurrentMonth = offset === unitsBought.length - 1;
    const close = isCurrentMonth ? lastClose : findMonthEndClose(series, firstMonthIndex + offset);
    return unitCount * (close?.adjClose ?? 0) + (pendingCash[offset] ?? 0);
  });
}
