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
