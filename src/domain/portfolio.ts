import {MONTHS_PER_YEAR} from './dates';
import {calculateMortgagePosition, type MortgagePosition} from './mortgage';
import {roundLineItems, sumBy} from './rounding';
import type {IsoDate, MarketValuation, Mortgage, PriceIndexSeries, Property} from './types';
import {calculateValuation, selectCurrentEvidence, type Valuation} from './valuation';

interface Amounts {
  value: number;
  debt: number;
  monthlyRent: number;
  monthlyCosts: number;
  /** Whole mortgage payments, including capital. */
  monthlyPayment: number;
  monthlyInterest: number;
}

/** The headline figures of one property or of a portfolio. Ratios are fractions, not percentages. */
export interface Figures extends Amounts {
  equity: number;
  ltv: number;
  monthlyCashflow: number;
  /** Rent ÷ whole payments, or `null` without payments. */
  interestCover: number | null;
  /** Rent ÷ interest alone, as lenders test it, or `null` without interest. */
  lenderCover: number | null;
  grossYield: number;
  netYield: number;
  /** A year's rent less costs and interest ÷ equity, or `null` without positive equity. */
  returnOnEquity: number | null;
}

/** A property with everything that is derived from it on one date. */
export interface Holding extends Figures {
  property: Property;
  positions: MortgagePosition[];
  /** Always describes the whole property. `value` is the consensus at this holding's share. */
  valuation: Valuation;
  priceIndexSeries: PriceIndexSeries | null;
}

export interface PortfolioRecords {
  properties: Property[];
  mortgages: Mortgage[];
  marketValuations: MarketValuation[];
  priceIndexSeries: PriceIndexSeries[];
}

export interface Portfolio {
  /** Whole-property amounts. */
  holdings: Holding[];
  /** The same holdings in the same order, with every amount at the user's share. */
  ownedHoldings: Holding[];
  /** The totals of `ownedHoldings`. */
  totals: Figures;
}

/** Returns `null` unless `denominator` is positive. */
export function calculateRatio(numerator: number, denominator: number): number | null {
  return denominator > 0 ? numerator / denominator : null;
}

function deriveFigures(amounts: Amounts): Figures {
  const {value, debt, monthlyRent, monthlyCosts, monthlyPayment, monthlyInterest} = amounts;
  const equity = value - debt;
  const annualNetRent = (monthlyRent - monthlyCosts) * MONTHS_PER_YEAR;
  return {
    value,
    debt,
    monthlyRent,
    monthlyCosts,
    monthlyPayment,
    monthlyInterest,
    equity,
    ltv: calculateRatio(debt, value) ?? 0,
    monthlyCashflow: monthlyRent - monthlyCosts - monthlyPayment,
    interestCover: calculateRatio(monthlyRent, monthlyPayment),
    lenderCover: calculateRatio(monthlyRent, monthlyInterest),
    grossYield: calculateRatio(monthlyRent * MONTHS_PER_YEAR, value) ?? 0,
    netYield: calculateRatio(annualNetRent, value) ?? 0,
    returnOnEquity: calculateRatio(annualNetRent - monthlyInterest * MONTHS_PER_YEAR, equity),
  };
}

export function calculateTotals(holdings: readonly Figures[]): Figures {
  return deriveFigures({
    value: sumBy(holdings, holding => holding.value),
    debt: sumBy(holdings, holding => holding.debt),
    monthlyRent: sumBy(holdings, holding => holding.monthlyRent),
    monthlyCosts: sumBy(holdings, holding => holding.monthlyCosts),
    monthlyPayment: sumBy(holdings, holding => holding.monthlyPayment),
    monthlyInterest: sumBy(holdings, holding => holding.monthlyInterest),
  });
}

/** Returns whole pounds in which `equity` is exactly `value` less `debt`. */
export function roundEquityLines(figures: Figures): Pick<Figures, 'value' | 'debt' | 'equity'> {
  const [value = 0, negatedDebt = 0] = roundLineItems([figures.value, -figures.debt]);
  return {value, debt: Math.abs(negatedDebt), equity: value + negatedDebt};
}

function createHolding(
  parts: Pick<Holding, 'property' | 'positions' | 'valuation' | 'priceIndexSeries' | 'value'>,
): Holding {
  const {property, positions, valuation, priceIndexSeries, value} = parts;
  const figures = deriveFigures({
    value,
    debt: sumBy(positions, position => position.balance),
    monthlyRent: property.monthlyRent,
    monthlyCosts: property.monthlyCosts,
    monthlyPayment: sumBy(positions, position => position.monthlyPayment),
    monthlyInterest: sumBy(positions, position => position.monthlyInterest),
  });
  return {property, positions, valuation, priceIndexSeries, ...figures};
}

/** Returns the user's share of a whole-property amount. */
export function applyShare(amount: number, property: Pick<Property, 'ownershipSharePct'>): number {
  return amount * (property.ownershipSharePct / 100);
}

function createOwnedHolding(holding: Holding, today: IsoDate): Holding {
  const {property, positions, valuation, priceIndexSeries} = holding;
  if (property.ownershipSharePct === 100) {
    return holding;
  }
  return createHolding({
    valuation,
    priceIndexSeries,
    value: applyShare(holding.value, property),
    property: {
      ...property,
      purchasePrice: applyShare(property.purchasePrice, property),
      purchaseCosts: applyShare(property.purchaseCosts, property),
      improvementCosts: applyShare(property.improvementCosts, property),
      deposit: applyShare(property.deposit, property),
      monthlyRent: applyShare(property.monthlyRent, property),
      monthlyCosts: applyShare(property.monthlyCosts, property),
    },
    positions: positions.map(({mortgage}) =>
      calculateMortgagePosition(
        {...mortgage, balance: applyShare(mortgage.balance, property)},
        today,
      ),
    ),
  });
}

function calculatePositionsByPropertyId(
  mortgages: Mortgage[],
  today: IsoDate,
): Map<string, MortgagePosition[]> {
  const positionsByPropertyId = new Map<string, MortgagePosition[]>();
  for (const mortgage of mortgages) {
    const positions = positionsByPropertyId.get(mortgage.propertyId) ?? [];
    positions.push(calculateMortgagePosition(mortgage, today));
    positionsByPropertyId.set(mortgage.propertyId, positions);
  }
  return positionsByPropertyId;
}

export function calculatePortfolio(records: PortfolioRecords, today: IsoDate): Portfolio {
  const positionsByPropertyId = calculatePositionsByPropertyId(records.mortgages, today);
  const marketByPropertyId = new Map(
    records.marketValuations.map(market => [market.propertyId, market]),
  );
  const seriesById = new Map<string | null, PriceIndexSeries>(
    records.priceIndexSeries.map(series => [series.id, series]),
  );

  const holdings = records.properties.map(property => {
    const market = selectCurrentEvidence(property, marketByPropertyId.get(property.id));
    const priceIndexSeries = (market && seriesById.get(market.priceIndexSeriesId)) ?? null;
    const valuation = calculateValuation(property, market, priceIndexSeries);
    const positions = positionsByPropertyId.get(property.id) ?? [];
    return createHolding({
      property,
      positions,
      valuation,
      priceIndexSeries,
      value: valuation.consensus,
    });
  });
  const ownedHoldings = holdings.map(holding => createOwnedHolding(holding, today));
  return {holdings, ownedHoldings, totals: calculateTotals(ownedHoldings)};
}
