import {toAmountText, toPercentText} from '../../components/forms/formatValues';
import type {IsoDate, MortgageFields} from '../../domain/types';
import {getEditableBalance} from '../../domain/validation/mortgageEdit';
import type {MortgageValues} from '../../domain/validation/mortgageSchema';

export const NEW_MORTGAGE_VALUES: MortgageValues = {
  lender: '',
  balance: '',
  termEnd: '',
  repayment: 'interestOnly',
  rateType: 'fixed',
  ratePct: '',
  fixEnd: '',
  followOnRatePct: '',
  ercPctByYear: [],
};

export function toMortgageValues(mortgage: MortgageFields, today: IsoDate): MortgageValues {
  return {
    lender: mortgage.lender,
    balance: toAmountText(getEditableBalance(mortgage, today)),
    termEnd: mortgage.termEnd,
    repayment: mortgage.repayment ? 'repayment' : 'interestOnly',
    rateType: mortgage.rateType,
    ratePct: toPercentText(mortgage.ratePct),
    fixEnd: mortgage.fixEnd ?? '',
    followOnRatePct:
      mortgage.rateType === 'variable' ? '' : toPercentText(mortgage.followOnRatePct),
    ercPctByYear: mortgage.ercPctByYear.map(chargePct => ({chargePct: toPercentText(chargePct)})),
  };
}

/** Returns the text that the form shows for an imported row. */
export function formatMortgageValues(values: MortgageValues): MortgageValues {
  return {
    ...values,
    balance: toAmountText(values.balance),
    ratePct: toPercentText(values.ratePct),
    followOnRatePct: toPercentText(values.followOnRatePct),
  };
}
