import {useTranslation} from 'react-i18next';
import type {NumberFieldProps} from '../../components/fields/NumberFields';
import {getTaxpayer} from '../../domain/tax/portfolioTax';
import type {Taxpayer} from '../../domain/tax/types';
import type {TaxBand} from '../../domain/types';
import {allowEmpty, amountField} from '../../domain/validation/fieldSchemas';
import {useAccountState} from '../../hooks/useAccount';
import {useSaveSettings} from '../../hooks/useSaveSettings';
import {useStoredNumberInput} from '../../hooks/useStoredNumberInput';
import {formatAmountInput} from '../../utils/format';

export interface TaxpayerForm {
  /** `null` while the income is invalid, or missing without an explicit band. */
  taxpayer: Taxpayer | null;
  taxBand: TaxBand;
  isScottishTaxpayer: boolean;
  incomeFieldProps: NumberFieldProps;
}

const incomeField = allowEmpty(amountField, null);

export function useTaxpayerForm(): TaxpayerForm {
  const {t} = useTranslation();
  const {saveProfile} = useSaveSettings();
  const storedIncome = useAccountState(state => state.profile?.otherIncome ?? null);
  const taxBand = useAccountState(state => state.profile?.taxBand ?? 'auto');
  const isScottishTaxpayer = useAccountState(state => state.profile?.isScottishTaxpayer ?? false);
  const income = useStoredNumberInput({
    schema: incomeField,
    storedValue: storedIncome,
    formatValue: amount => (amount === null ? '' : formatAmountInput(amount)),
    onSave: amount => saveProfile({otherIncome: amount}),
  });
  const otherIncome = income.value;

  const taxpayer =
    otherIncome === undefined ? null : getTaxpayer({otherIncome, taxBand, isScottishTaxpayer});
  const missingIncomeMessage = taxpayer === null ? t('tax.inputs.incomeRequired') : undefined;
  return {
    taxpayer,
    taxBand,
    isScottishTaxpayer,
    incomeFieldProps: {
      ...income.fieldProps,
      label: t('tax.inputs.otherIncome'),
      hint: missingIncomeMessage,
      error: income.fieldProps.error ?? (income.isEdited ? missingIncomeMessage : undefined),
    },
  };
}
