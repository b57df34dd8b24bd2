import {countDaysBetween, MONTHS_PER_YEAR} from './dates';
import {calculateErc} from './erc';
import {
  calculateFixEndPaymentChange,
  getFixStatus,
  type FixStatus,
  type MortgagePosition,
} from './mortgage';
import type {Holding} from './portfolio';
import {roundToPounds, sumBy} from './rounding';
import type {IsoDate, Mortgage, Property, RateTable} from './types';

type LenderTest = RateTable['lending'] & {
  /** Lenders require `higherCover` of such a user's personally owned properties. */
  isHigherRateTaxpayer: boolean;
};

export interface RefinanceAssumptions {
  marketRatePct: number;
  targetLtvPct: number;
  lenderTest: LenderTest | null;
}

export interface RefinanceOption {
  holding: Holding;
  /** The sum over the mortgages that cost more than the market rate. Never negative. */
  annualSaving: number;
  releasableEquity: number;
  /** The early repayment charges for leaving every mortgage today. */
  exitCharge: number;
  /** The part of `exitCharge` on the mortgages that `annualSaving` counts. */
  switchingCharge: number;
  /** The monthly change once every running fix has ended, or `null` if none is running. */
  fixEndPaymentChange: number | null;
  /** The most urgent status among the property's mortgages. */
  fixStatus: FixStatus;
  /** Set when the rent supports a smaller release than the target LTV does. */
  rentLimit: {maximumLoan: number; releasableEquity: number} | null;
}

/** Sums of the whole pounds that the options display. */
export interface RefinanceTotals {
  annualSaving: number;
  releasableEquity: number;
  rentLimitedEquity: number;
  /** The charges on the mortgages that have a saving. */
  exitCharge: number;
}

export interface UpcomingFixEnd {
  property: Property;
  mortgage: Mortgage;
  fixEnd: IsoDate;
  dayCount: number;
}

const FIX_STATUSES_BY_URGENCY: FixStatus[] = ['expired', 'windowOpen', 'running'];

export function calculateAnnualSaving(
  {balance, ratePct}: MortgagePosition,
  marketRatePct: number,
): number {
  return Math.max(0, (balance * (ratePct - marketRatePct)) / 100);
}

function isFixRunning({mortgage, balance}: MortgagePosition, today: IsoDate): boolean {
  return balance > 0 && mortgage.fixEnd !== null && mortgage.fixEnd >= today;
}

/** The lender's test: annual rent ÷ (required cover × stressed rate). */
function calculateRentLimitedLoan(
  holding: Holding,
  {lenderTest, marketRatePct}: RefinanceAssumptions,
): number {
  if (lenderTest === null) {
    return Infinity;
  }
  const stressedRatePct = Math.max(
    lenderTest.minimumStressRatePct,
    marketRatePct + lenderTest.stressMarginPct,
  );
  const needsHigherCover =
    lenderTest.isHigherRateTaxpayer && holding.property.ownership === 'personal';
  const requiredCover = needsHigherCover ? lenderTest.higherCover : lenderTest.basicCover;
  return (holding.monthlyRent * MONTHS_PER_YEAR) / ((requiredCover * stressedRatePct) / 100);
}

function calculateRefinanceOption(
  holding: Holding,
  assumptions: RefinanceAssumptions,
  today: IsoDate,
): RefinanceOption {
  const {positions, value, debt} = holding;
  const {marketRatePct, targetLtvPct} = assumptions;
  const fixStatuses = positions.map(position => getFixStatus(position, today));
  const runningFixes = positions.filter(position => isFixRunning(position, today));
  const switchedPositions = positions.filter(
    position => calculateAnnualSaving(position, marketRatePct) > 0,
  );
  const releasableEquity = Math.max(0, (value * targetLtvPct) / 100 - debt);
  const maximumLoan = calculateRentLimitedLoan(holding, assumptions);
  const rentLimitedEquity = Math.max(0, maximumLoan - debt);
  return {
    holding,
    annualSaving: sumBy(switchedPositions, position =>
      calculateAnnualSaving(position, marketRatePct),
    ),
    releasableEquity,
    exitCharge: sumBy(positions, ({mortgage}) => calculateErc(mortgage, today)),
    switchingCharge: sumBy(switchedPositions, ({mortgage}) => calculateErc(mortgage, today)),
    fixEndPaymentChange:
      runningFixes.length > 0
        ? sumBy(runningFixes, ({mortgage}) => calculateFixEndPaymentChange(mortgage))
        : null,
    fixStatus: FIX_STATUSES_BY_URGENCY.find(status => fixStatuses.includes(status)) ?? 'none',
    rentLimit:
      rentLimitedEquity < releasableEquity
        ? {maximumLoan, releasableEquity: rentLimitedEquity}
        : null,
  };
}

/** Ranks by saving, then by releasable equity. */
export function rankRefinanceOptions(
  holdings: readonly Holding[],
  assumptions: RefinanceAssumptions,
  today: IsoDate,
): RefinanceOption[] {
  return holdings
    .map(holding => calculateRefinanceOption(holding, assumptions, today))
    .sort(
      (first, second) =>
        second.annualSaving - first.annualSaving ||
        second.releasableEquity - first.releasableEquity,
    );
}

export function calculateRefinanceTotals(options: readonly RefinanceOption[]): RefinanceTotals {
  return {
    annualSaving: sumBy(options, option => roundToPounds(option.annualSaving)),
    releasableEquity: sumBy(options, option => roundToPounds(option.releasableEquity)),
    rentLimitedEquity: sumBy(options, option =>
      roundToPounds((option.rentLimit ?? option).releasableEquity),
    ),
    exitCharge: sumBy(options, option => roundToPounds(option.switchingCharge)),
  };
}

/** Lists the fixes that end today or later, earliest first. */
export function listUpcomingFixEnds(
  holdings: readonly Holding[],
  today: IsoDate,
): UpcomingFixEnd[] {
  return holdings
    .flatMap(({property, positions}) =>
      positions.flatMap(position => {
        const {mortgage} = position;
        const {fixEnd} = mortgage;
        return fixEnd !== null && isFixRunning(position, today)
          ? [{property, mortgage, fixEnd, dayCount: countDaysBetween(today, fixEnd)}]
          : [];
      }),
    )
    .sort((first, second) => first.dayCount - second.dayCount);
}
