import {getMonthIndex, MONTHS_PER_YEAR} from './dates';
import type {Holding} from './portfolio';
import type {IsoDate, PriceIndexSeries, Property} from './types';

export type TrendMetric = 'equity' | 'value' | 'debt';

export interface Trend {
  firstMonthIndex: number;
  /** One amount per month from `firstMonthIndex`. The last is today's. */
  amounts: Record<TrendMetric, number[]>;
  /** The change over the period, without the purchases that were made within it. */
  change: Record<TrendMetric, number>;
  hasPurchases: boolean;
}

/** One property's value and debt in consecutive months. The last entries are today's. */
export interface History {
  values: number[];
  debts: number[];
}

export function getOpeningLoan(property: Property): number {
  return property.purchasePrice - property.deposit;
}

/** A purchase dated after `today`, which a device in another time zone can send, counts as today's. */
export function getPurchaseMonthIndex(property: Property, today: IsoDate): number {
  return Math.min(getMonthIndex(property.purchaseDate), getMonthIndex(today));
}

/** Returns a level for each month of the period. The series' first and last levels extend it. */
function getIndexLevels(
  series: PriceIndexSeries | null,
  firstMonthIndex: number,
  monthCount: number,
): number[] {
  const values = series?.values ?? [];
  const offset = series ? firstMonthIndex - getMonthIndex(series.startMonth) : 0;
  const leadingCount = Math.min(Math.max(0, -offset), monthCount);
  const knownLevels = values.slice(Math.max(0, offset), Math.max(0, offset + monthCount));
  const trailingCount = monthCount - leadingCount - knownLevels.length;
  return new Array<number>(leadingCount)
    .fill(values[0] ?? 1)
    .concat(knownLevels, new Array<number>(trailingCount).fill(values.at(-1) ?? 1));
}

/**
 * Estimates each month from `firstMonthIndex`, which must not precede the purchase, to today.
 * The value follows the price index, and the growth that the index does not explain compounds
 * evenly, so the curve passes through the purchase price and today's value. Debt is linear.
 */
export function estimateHistory(
  holding: Holding,
  firstMonthIndex: number,
  today: IsoDate,
): History {
  const {property, value, debt} = holding;
  const purchaseMonthIndex = getPurchaseMonthIndex(property, today);
  const monthsOwned = getMonthIndex(today) - purchaseMonthIndex;
  const levels = getIndexLevels(holding.priceIndexSeries, purchaseMonthIndex, monthsOwned + 1);
  const openingPricePerPoint = property.purchasePrice / (levels[0] ?? 1);
  const closingPricePerPoint = value / (levels.at(-1) ?? 1);
  const monthlyGrowth = (closingPricePerPoint / openingPricePerPoint) ** (1 / monthsOwned);
  const openingLoan = getOpeningLoan(property);
  const monthlyDebtChange = (debt - openingLoan) / monthsOwned;

  // The last entries keep today's amounts, also for a purchase in the current month.
  const firstOffset = firstMonthIndex - purchaseMonthIndex;
  const values = createMonthlyAmounts(firstMonthIndex, today, value);
  const debts = createMonthlyAmounts(firstMonthIndex, today, debt);
  let pricePerPoint = openingPricePerPoint * monthlyGrowth ** firstOffset;
  for (let offset = firstOffset; offset < monthsOwned; offset++) {
    values[offset - firstOffset] = pricePerPoint * (levels[offset] ?? 1);
    debts[offset - firstOffset] = openingLoan + monthlyDebtChange * offset;
    pricePerPoint *= monthlyGrowth;
  }
  return {values, debts};
}

/** Adds `amounts` to the last entries of `totals`. Both end in the current month. */
export function addToMonthlyTotals(totals: number[], amounts: readonly number[]): void {
  const monthCount = amounts.length;
  const offset = totals.length - monthCount;
  for (let index = 0; index < monthCount; index++) {
    totals[offset + index] = (totals[offset + index] ?? 0) + (amounts[index] ?? 0);
  }
}

/** Returns `amount` for each month from `firstMonthIndex` to today. */
export function createMonthlyAmounts(
  firstMonthIndex: number,
  today: IsoDate,
  amount = 0,
): number[] {
  return new Array<number>(getMonthIndex(today) - firstMonthIndex + 1).fill(amount);
}

function calculateTrendFrom(
  holdings: readonly Holding[],
  firstMonthIndex: number,
  today: IsoDate,
): Trend {
  const values = createMonthlyAmounts(firstMonthIndex, today);
  const debts = createMonthlyAmounts(firstMonthIndex, today);
  let valueChange = 0;
  let debtChange = 0;
  let hasPurchases = false;

  for (const holding of holdings) {
    const {property} = holding;
    const purchaseMonthIndex = getPurchaseMonthIndex(property, today);
    const history = estimateHistory(holding, Math.max(firstMonthIndex, purchaseMonthIndex), today);
    addToMonthlyTotals(values, history.values);
    addToMonthlyTotals(debts, history.debts);

    const isNewPurchase = purchaseMonthIndex >= firstMonthIndex;
    hasPurchases ||= isNewPurchase;
    valueChange +=
      holding.value - (isNewPurchase ? property.purchasePrice : (history.values[0] ?? 0));
    debtChange +=
      holding.debt - (isNewPurchase ? getOpeningLoan(property) : (history.debts[0] ?? 0));
  }

  const equities = values.map((value, index) => value - (debts[index] ?? 0));
  return {
    firstMonthIndex,
    amounts: {value: values, debt: debts, equity: equities},
    change: {value: valueChange, debt: debtChange, equity: valueChange - debtChange},
    hasPurchases,
  };
}

/** Returns the totals of `holdings` over the last `yearCount` years. */
export function calculateTrend(
  holdings: readonly Holding[],
  yearCount: number,
  today: IsoDate,
): Trend {
  return calculateTrendFrom(holdings, getMonthIndex(today) - yearCount * MONTHS_PER_YEAR, today);
}

export function calculateTrendSincePurchase(holding: Holding, today: IsoDate): Trend {
  return calculateTrendFrom([holding], getPurchaseMonthIndex(holding.property, today), today);
}
