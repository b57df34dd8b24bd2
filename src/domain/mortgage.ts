import {countDaysBetween, countStartedMonths, MONTHS_PER_YEAR} from './dates';
import type {IsoDate, Mortgage, MortgageFields} from './types';

export const REMORTGAGE_WINDOW_DAYS = 180;

/** What is owed and paid on a mortgage on one date. */
export interface MortgagePosition {
  mortgage: Mortgage;
  balance: number;
  /** The effective rate. */
  ratePct: number;
  /** The number of instalments left, or `null` when payments do not reduce the balance. */
  instalmentCount: number | null;
  /** The whole payment, including capital. */
  monthlyPayment: number;
  monthlyInterest: number;
}

export type FixStatus = 'none' | 'running' | 'windowOpen' | 'expired';

/** Returns the annual rate that applies on `date`. `fixEnd` is the last day of `ratePct`. */
export function getEffectiveRatePct(mortgage: MortgageFields, date: IsoDate): number {
  const {fixEnd, followOnRatePct, ratePct} = mortgage;
  return fixEnd !== null && followOnRatePct !== null && date > fixEnd ? followOnRatePct : ratePct;
}

function toMonthlyRate(annualRatePct: number): number {
  return annualRatePct / 100 / MONTHS_PER_YEAR;
}

export function calculateMonthlyInterest(balance: number, ratePct: number): number {
  return balance * toMonthlyRate(ratePct);
}

/** Returns the balance that `monthCount` monthly payments of £1 repay. */
function calculateAnnuityFactor(ratePct: number, monthCount: number): number {
  const monthlyRate = toMonthlyRate(ratePct);
  return monthlyRate === 0
    ? monthCount
    : -Math.expm1(-monthCount * Math.log1p(monthlyRate)) / monthlyRate;
}

/** Returns the level payment that repays `balance`, or the interest if `instalmentCount` is `null`. */
export function calculateMonthlyPayment(
  balance: number,
  ratePct: number,
  instalmentCount: number | null,
): number {
  return instalmentCount === null
    ? calculateMonthlyInterest(balance, ratePct)
    : balance / calculateAnnuityFactor(ratePct, instalmentCount);
}

/** Returns what remains of `balance` once only `toCount` of its `fromCount` instalments are left. */
function amortiseBalance(
  balance: number,
  ratePct: number,
  fromCount: number,
  toCount: number,
): number {
  return (
    balance *
    (calculateAnnuityFactor(ratePct, toCount) / calculateAnnuityFactor(ratePct, fromCount))
  );
}

/** Returns the interest within the next 12 payments, without capital repayments. */
export function calculateAnnualInterest({
  balance,
  ratePct,
  instalmentCount,
}: Pick<MortgagePosition, 'balance' | 'ratePct' | 'instalmentCount'>): number {
  const monthlyPayment = calculateMonthlyPayment(balance, ratePct, instalmentCount);
  if (instalmentCount === null) {
    return monthlyPayment * MONTHS_PER_YEAR;
  }
  const paymentCount = Math.min(MONTHS_PER_YEAR, instalmentCount);
  const closingBalance = amortiseBalance(
    balance,
    ratePct,
    instalmentCount,
    instalmentCount - paymentCount,
  );
  return monthlyPayment * paymentCount - (balance - closingBalance);
}

/** Instalments fall monthly, the last one on `termEnd`. */
function countInstalments(mortgage: MortgageFields, date: IsoDate): number {
  return Math.max(0, countStartedMonths(date, mortgage.termEnd));
}

/** A repayment balance amortises from `balanceDate`, and again at the follow-on rate after `fixEnd`. */
export function calculateBalance(mortgage: MortgageFields, date: IsoDate): number {
  const {balance, balanceDate, fixEnd, ratePct, repayment, termEnd} = mortgage;
  // A balance that was entered after termEnd is still owed.
  if (!repayment || date <= balanceDate || balanceDate >= termEnd) {
    return balance;
  }
  const openingCount = countInstalments(mortgage, balanceDate);
  const remainingCount = countInstalments(mortgage, date);
  if (remainingCount === 0) {
    return 0;
  }
  const effectiveRatePct = getEffectiveRatePct(mortgage, date);
  const hasRateChanged = fixEnd !== null && balanceDate <= fixEnd && fixEnd < date;
  if (!hasRateChanged) {
    return amortiseBalance(balance, effectiveRatePct, openingCount, remainingCount);
  }
  const fixEndCount = countInstalments(mortgage, fixEnd);
  const fixEndBalance = amortiseBalance(balance, ratePct, openingCount, fixEndCount);
  return amortiseBalance(fixEndBalance, effectiveRatePct, fixEndCount, remainingCount);
}

export function calculateMortgagePosition(mortgage: Mortgage, date: IsoDate): MortgagePosition {
  const balance = calculateBalance(mortgage, date);
  const ratePct = getEffectiveRatePct(mortgage, date);
  const isAmortising = mortgage.repayment && date < mortgage.termEnd;
  const instalmentCount = isAmortising ? countInstalments(mortgage, date) : null;
  return {
    mortgage,
    balance,
    ratePct,
    instalmentCount,
    monthlyPayment: calculateMonthlyPayment(balance, ratePct, instalmentCount),
    monthlyInterest: calculateMonthlyInterest(balance, ratePct),
  };
}

export function getFixStatus({mortgage, balance}: MortgagePosition, today: IsoDate): FixStatus {
  if (mortgage.fixEnd === null || balance === 0) {
    return 'none';
  }
  if (today > mortgage.fixEnd) {
    return 'expired';
  }
  return countDaysBetween(today, mortgage.fixEnd) <= REMORTGAGE_WINDOW_DAYS
    ? 'windowOpen'
    : 'running';
}

/** Returns how much the monthly payment changes when the follow-on rate starts. */
export function calculateFixEndPaymentChange(mortgage: Mortgage): number {
  if (mortgage.fixEnd === null || mortgage.followOnRatePct === null) {
    return 0;
  }
  const {balance, instalmentCount, monthlyPayment} = calculateMortgagePosition(
    mortgage,
    mortgage.fixEnd,
  );
  return (
    calculateMonthlyPayment(balance, mortgage.followOnRatePct, instalmentCount) - monthlyPayment
  );
}

export function isTermOverdue({mortgage, balance}: MortgagePosition, today: IsoDate): boolean {
  return balance > 0 && today > mortgage.termEnd;
}
