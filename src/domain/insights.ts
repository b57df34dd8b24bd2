import {countDaysBetween} from './dates';
import {
  calculateFixEndPaymentChange,
  getFixStatus,
  isTermOverdue,
  type MortgagePosition,
} from './mortgage';
import {calculateTotals, type Holding} from './portfolio';
import {calculateAnnualSaving} from './refinance';
import {roundToPounds, roundUpToPounds} from './rounding';
import {isBelowMinimumCover, MINIMUM_COVER} from './stress';
import type {IsoDate} from './types';
import {calculateConsensus} from './valuation';

/** Lenders price by LTV band. */
const LTV_BANDS = [0.8, 0.75, 0.7, 0.65, 0.6];
const LTV_BAND_REACH = 0.03;
const TERM_END_NOTICE_DAYS = 5 * 365;
const LOW_RETURN_GAP = 0.02;
const OWN_VALUE_GAP = 0.15;
const EPC_BANDS_BELOW_C = ['D', 'E', 'F', 'G'];
/** The most that a landlord in England or Wales must spend to reach band C by October 2030. */
const EPC_SPENDING_CAP = 10_000;

/** Most important first. */
const INSIGHT_KINDS = [
  'termOverdue',
  'fixExpired',
  'fixEnding',
  'negativeCashflow',
  'lowCover',
  'termEnding',
  'epcBelowC',
  'ltvBandInReach',
  'lowReturnOnEquity',
  'ownValueAbove',
  'ownValueBelow',
] as const;

export type InsightKind = (typeof INSIGHT_KINDS)[number];

export interface Insight {
  kind: InsightKind;
  /** In pounds, for the whole property. */
  amount: number;
  mortgageId?: string;
  date?: IsoDate;
  /** A cover, an LTV band or a return, depending on `kind`. */
  ratio?: number;
}

export interface InsightContext {
  /** The user's other properties. */
  otherHoldings: readonly Holding[];
  marketRatePct: number;
  today: IsoDate;
}

function findFixInsight(
  position: MortgagePosition,
  {marketRatePct, today}: InsightContext,
): Insight | null {
  const {mortgage} = position;
  const date = mortgage.fixEnd ?? undefined;
  switch (getFixStatus(position, today)) {
    case 'expired':
      return {kind: 'fixExpired', amount: calculateAnnualSaving(position, marketRatePct), date};
    case 'windowOpen':
      return {kind: 'fixEnding', amount: calculateFixEndPaymentChange(mortgage), date};
    default:
      return null;
  }
}

function findTermInsight(position: MortgagePosition, today: IsoDate): Insight | null {
  const {mortgage, balance} = position;
  const details = {amount: balance, date: mortgage.termEnd, mortgageId: mortgage.id};
  if (isTermOverdue(position, today)) {
    return {kind: 'termOverdue', ...details};
  }
  const isEnding =
    !mortgage.repayment &&
    balance > 0 &&
    countDaysBetween(today, mortgage.termEnd) <= TERM_END_NOTICE_DAYS;
  return isEnding ? {kind: 'termEnding', ...details} : null;
}

function findCashflowInsight({monthlyCashflow}: Holding): Insight | null {
  return roundToPounds(monthlyCashflow) < 0
    ? {kind: 'negativeCashflow', amount: -monthlyCashflow}
    : null;
}

/** `amount` is the extra monthly rent that reaches the minimum cover. */
function findCoverInsight({interestCover, monthlyPayment, monthlyRent}: Holding): Insight | null {
  if (interestCover === null || !isBelowMinimumCover(interestCover)) {
    return null;
  }
  return {
    kind: 'lowCover',
    amount: roundUpToPounds(MINIMUM_COVER * monthlyPayment - monthlyRent),
    ratio: interestCover,
  };
}

/** `amount` is the overpayment that reaches the band. */
function findLtvInsight({ltv, debt, value}: Holding): Insight | null {
  const band = LTV_BANDS.find(candidate => ltv > candidate && ltv - candidate <= LTV_BAND_REACH);
  return band === undefined
    ? null
    : {kind: 'ltvBandInReach', amount: roundUpToPounds(debt - band * value), ratio: band};
}

/** `amount` is the yearly shortfall against the same equity at the other properties' return. */
function findReturnInsight(
  {returnOnEquity, equity}: Holding,
  otherHoldings: readonly Holding[],
): Insight | null {
  const otherReturn = calculateTotals(otherHoldings).returnOnEquity;
  if (
    returnOnEquity === null ||
    otherReturn === null ||
    otherReturn - returnOnEquity < LOW_RETURN_GAP
  ) {
    return null;
  }
  return {
    kind: 'lowReturnOnEquity',
    amount: (otherReturn - returnOnEquity) * equity,
    ratio: otherReturn,
  };
}

function findEpcInsight({property}: Holding): Insight | null {
  return EPC_BANDS_BELOW_C.includes(property.epcBand ?? '')
    ? {kind: 'epcBelowC', amount: EPC_SPENDING_CAP}
    : null;
}

function findOwnValueInsight({valuation}: Holding): Insight | null {
  const evidenceValue = calculateConsensus({...valuation, ownValue: null})?.consensus;
  if (valuation.ownValue === null || evidenceValue === undefined) {
    return null;
  }
  const gap = valuation.ownValue - evidenceValue;
  return Math.abs(gap) > OWN_VALUE_GAP * evidenceValue
    ? {kind: gap > 0 ? 'ownValueAbove' : 'ownValueBelow', amount: Math.abs(gap)}
    : null;
}

/** Lists what deserves attention on one property, most important first. */
export function listInsights(holding: Holding, context: InsightContext): Insight[] {
  return [
    ...holding.positions.map(position => findFixInsight(position, context)),
    ...holding.positions.map(position => findTermInsight(position, context.today)),
    findCashflowInsight(holding),
    findCoverInsight(holding),
    findLtvInsight(holding),
    findReturnInsight(holding, context.otherHoldings),
    findEpcInsight(holding),
    findOwnValueInsight(holding),
  ]
    .filter(insight => insight !== null)
    .sort(
      (first, second) =>
        INSIGHT_KINDS.indexOf(first.kind) - INSIGHT_KINDS.indexOf(second.kind) ||
        second.amount - first.amount,
    );
}
