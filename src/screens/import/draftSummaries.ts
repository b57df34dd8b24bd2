import type {TFunction} from 'i18next';
import type {MortgageDraft, PropertyDraft} from '../../domain/import/types';
import {isJointlyOwned} from '../../domain/ownership';
import {formatAmountInput, formatDate, formatRatePct} from '../../utils/format';

function joinParts(parts: (string | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Lists the values that were read, so that a wrongly matched column is noticed. */
export function summariseProperty(t: TFunction, {fields}: PropertyDraft): string[] {
  if (!fields) {
    return [];
  }
  const {ownershipSharePct: share, ownValue} = fields;
  return [
    t('import.entry.bought', {
      date: formatDate(fields.purchaseDate),
      price: formatAmountInput(fields.purchasePrice),
    }),
    joinParts([
      t(`common.propertyTypes.${fields.type}`),
      t(`common.ownership.${fields.ownership}`),
      isJointlyOwned(fields) && t('common.shareValue', {share}),
      t('import.entry.rent', {rent: formatAmountInput(fields.monthlyRent)}),
    ]),
    joinParts([
      t('import.entry.deposit', {deposit: formatAmountInput(fields.deposit)}),
      t('import.entry.costs', {costs: formatAmountInput(fields.monthlyCosts)}),
      ownValue !== null && t('import.entry.ownValue', {value: formatAmountInput(ownValue)}),
    ]),
  ];
}

export function summariseMortgage(t: TFunction, {fields}: MortgageDraft): string[] {
  if (!fields) {
    return [];
  }
  return [
    joinParts([
      t('import.entry.mortgageSummary', {
        balance: formatAmountInput(fields.balance),
        rate: formatRatePct(fields.ratePct),
      }),
      t(`forms.mortgage.repaymentMethods.${fields.repayment ? 'repayment' : 'interestOnly'}`),
    ]),
  ];
}
