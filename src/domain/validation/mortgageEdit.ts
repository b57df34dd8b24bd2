import {addDaysToDate, addMonthsToDate, MONTHS_PER_YEAR} from '../dates';
import {calculateBalance} from '../mortgage';
import {roundToPence} from '../rounding';
import type {IsoDate, MortgageFields} from '../types';
import type {MortgageTerms} from './mortgageSchema';

const AMORTISATION_TERMS = [
  'ratePct',
  'repayment',
  'termEnd',
  'fixEnd',
  'followOnRatePct',
] as const satisfies (keyof MortgageTerms)[];

/** Returns the balance that the form shows for a saved mortgage. */
export function getEditableBalance(mortgage: MortgageFields, today: IsoDate): number {
  return roundToPence(calculateBalance(mortgage, today));
}

/**
 * Returns the balance to store with `terms`. A new balance, or a change to how the balance
 * amortises, rebases it to `today`, so that new terms never apply to past months.
 */
export function resolveBalance(
  terms: MortgageTerms,
  savedMortgage: MortgageFields | undefined,
  today: IsoDate,
): Pick<MortgageFields, 'balance' | 'balanceDate'> {
  const isUnchanged =
    savedMortgage !== undefined &&
    terms.balance === getEditableBalance(savedMortgage, today) &&
    AMORTISATION_TERMS.every(name => terms[name] === savedMortgage[name]);
  return isUnchanged
    ? {balance: savedMortgage.balance, balanceDate: savedMortgage.balanceDate}
    : {balance: terms.balance, balanceDate: today};
}

export interface ErcPeriod {
  /** `null` for the first period, which also covers any earlier date. */
  start: IsoDate | null;
  end: IsoDate;
}

/** Returns the dates that the entry at `yearIndex` of a `yearCount`-year ERC schedule covers. */
export function getErcPeriod(fixEnd: IsoDate, yearIndex: number, yearCount: number): ErcPeriod {
  const getEnd = (index: number): IsoDate =>
    addMonthsToDate(fixEnd, (index + 1 - yearCount) * MONTHS_PER_YEAR);
  return {
    start: yearIndex === 0 ? null : addDaysToDate(getEnd(yearIndex - 1), 1),
    end: getEnd(yearIndex),
  };
}
