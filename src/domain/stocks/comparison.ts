import {getMonthIndex} from '../dates';
import type {Holding} from '../portfolio';
import {roundLineItems, sumBy} from '../rounding';
import {addToMonthlyTotals, createMonthlyAmounts} from '../trend';
import type {IsoDate, Property, StockSeries} from '../types';
import {
  calculateIndexValues,
  calculateInvestmentFlows,
  calculateInvestmentValue,
  type IndexInvestment,
} from './indexSide';
import {calculateMoneyWeightedReturn, type AnnualReturn} from './moneyWeightedReturn';
import {findCloseOnOrAfter, findCloseOnOrBefore, type DailyClose} from './prices';
import {estimatePropertySide, usesAssumedRate} from './propertySide';

export interface ComparedProperty {
  property: Property;
  /** The deposit plus the purchase costs. */
  invested: number;
  /** The purchase date or the next trading day. */
  tradeDate: IsoDate;
  /** Equity plus cumulative cashflow. */
  propertyTotal: number;
  indexTotal: number;
  usesAssumedRate: boolean;
}

export interface ExcludedProperty {
  property: Property;
  reason: 'beforeSeries' | 'afterSeries';
}

export interface ComparisonSide {
  total: number;
  /** One total per month from `firstMonthIndex`. The last is `total`. */
  monthlyTotals: number[];
  annualReturn: AnnualReturn;
}

export interface ComparisonResult {
  /** In whole pounds that add up to the rounded totals. */
  comparedProperties: ComparedProperty[];
  firstMonthIndex: number;
  invested: number;
  equity: number;
  cumulativeCashflow: number;
  propertySide: ComparisonSide;
  indexSide: ComparisonSide;
}

export interface StocksComparison extends Pick<StockSeries, 'symbol' | 'sourceName'> {
  firstPriceDate: IsoDate;
  lastPriceDate: IsoDate;
  /** These count on neither side. */
  excludedProperties: ExcludedProperty[];
  /** `null` when every property is excluded. */
  result: ComparisonResult | null;
}

interface Purchase extends IndexInvestment {
  holding: Holding;
}

/** Returns `null` if `series` has no price on or before `today`. */
export function compareWithIndex(
  holdings: readonly Holding[],
  series: StockSeries,
  today: IsoDate,
): StocksComparison | null {
  const [firstPriceDate] = series.dates;
  const lastClose = findCloseOnOrBefore(series, today);
  if (firstPriceDate === undefined || lastClose === null) {
    return null;
  }

  const purchases: Purchase[] = [];
  const excludedProperties: ExcludedProperty[] = [];
  for (const holding of holdings) {
    const {property} = holding;
    const {purchaseDate, deposit, purchaseCosts} = property;
    const openingClose = findCloseOnOrAfter(series, purchaseDate);
    if (purchaseDate < firstPriceDate) {
      excludedProperties.push({property, reason: 'beforeSeries'});
    } else if (openingClose === null || purchaseDate > lastClose.date) {
      excludedProperties.push({property, reason: 'afterSeries'});
    } else {
      purchases.push({holding, purchaseDate, amount: deposit + purchaseCosts, openingClose});
    }
  }

  return {
    symbol: series.symbol,
    sourceName: series.sourceName,
    firstPriceDate,
    lastPriceDate: lastClose.date,
    excludedProperties,
    result: purchases.length === 0 ? null : comparePurchases(purchases, series, lastClose, today),
  };
}

function comparePurchases(
  purchases: Purchase[],
  series: StockSeries,
  lastClose: DailyClose,
  today: IsoDate,
): ComparisonResult {
  const firstMonthIndex = Math.min(
    ...purchases.map(({purchaseDate}) => getMonthIndex(purchaseDate)),
  );
  const investmentFlows = calculateInvestmentFlows(purchases, firstMonthIndex, today);
  const propertyFlows = [...investmentFlows];
  const propertyTotals = createMonthlyAmounts(firstMonthIndex, today);
  const comparedProperties: ComparedProperty[] = [];

  for (const purchase of purchases) {
    const {holding} = purchase;
    const {cashflows, totals, cumulativeCashflow} = estimatePropertySide(holding, today);
    addToMonthlyTotals(propertyFlows, cashflows);
    addToMonthlyTotals(propertyTotals, totals);
    comparedProperties.push({
      property: holding.property,
      invested: purchase.amount,
      tradeDate: purchase.openingClose.date,
      propertyTotal: holding.equity + cumulativeCashflow,
      indexTotal: calculateInvestmentValue(purchase, lastClose.adjClose),
      usesAssumedRate: usesAssumedRate(holding),
    });
  }

  const equity = sumBy(purchases, ({holding}) => holding.equity);
  const propertyTotal = sumBy(comparedProperties, compared => compared.propertyTotal);
  const indexTotal = sumBy(comparedProperties, compared => compared.indexTotal);
  // The index's return ends at its last price, so that an old series does not dilute it.
  const indexFlows = investmentFlows.slice(0, getMonthIndex(lastClose.date) - firstMonthIndex + 1);
  addToMonthlyTotals(propertyFlows, [equity]);
  addToMonthlyTotals(indexFlows, [indexTotal]);

  return {
    comparedProperties: roundBreakdown(comparedProperties),
    firstMonthIndex,
    invested: sumBy(purchases, purchase => purchase.amount),
    equity,
    cumulativeCashflow: propertyTotal - equity,
    propertySide: {
      total: propertyTotal,
      monthlyTotals: propertyTotals,
      annualReturn: calculateMoneyWeightedReturn(propertyFlows),
    },
    indexSide: {
      total: indexTotal,
      monthlyTotals: calculateIndexValues(purchases, series, {firstMonthIndex, lastClose, today}),
      annualReturn: calculateMoneyWeightedReturn(indexFlows),
    },
  };
}

function roundBreakdown(rows: ComparedProperty[]): ComparedProperty[] {
  const investedAmounts = roundLineItems(rows.map(row => row.invested));
  const propertyTotals = roundLineItems(rows.map(row => row.propertyTotal));
  const indexTotals = roundLineItems(rows.map(row => row.indexTotal));
  return rows.map((row, index) => ({
    ...row,
    invested: investedAmounts[index] ?? 0,
    propertyTotal: propertyTotals[index] ?? 0,
    indexTotal: indexTotals[index] ?? 0,
  }));
}
