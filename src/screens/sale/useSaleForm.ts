import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {DateFieldProps} from '../../components/fields/DateField';
import {roundToPounds} from '../../domain/rounding';
import type {SaleTerms} from '../../domain/sale';
import type {IsoDate} from '../../domain/types';
import {amountField, priceField, ratePctField} from '../../domain/validation/fieldSchemas';
import {useNumberInput, type NumberInput} from '../../hooks/useNumberInput';
import {useToday} from '../../hooks/useToday';
import {LIMITS} from '../../services/generated/limits';
import {formatAmountInput} from '../../utils/format';

const DEFAULT_AGENT_FEE_PCT = 1.2;
const DEFAULT_LEGAL_COSTS = 1_000;

export interface SaleForm {
  /** `null` while any field is invalid. */
  terms: SaleTerms | null;
  salePrice: NumberInput<number>;
  agentFeePct: NumberInput<number>;
  legalCosts: NumberInput<number>;
  saleDate: IsoDate;
  dateFieldProps: Omit<DateFieldProps, 'label'>;
}

export function useSaleForm(defaultSalePrice: number): SaleForm {
  const {t} = useTranslation();
  const today = useToday();
  const salePrice = useNumberInput(priceField, formatAmountInput(roundToPounds(defaultSalePrice)));
  const agentFeePct = useNumberInput(ratePctField, `${DEFAULT_AGENT_FEE_PCT}%`);
  const legalCosts = useNumberInput(amountField, formatAmountInput(DEFAULT_LEGAL_COSTS));
  const [chosenDate, setChosenDate] = useState<IsoDate | null>(null);
  const saleDate = chosenDate ?? today;
  // Mortgage balances are known from today only.
  const isDateValid = saleDate >= today && saleDate <= LIMITS.maxDate;

  const terms =
    !isDateValid ||
    salePrice.value === undefined ||
    agentFeePct.value === undefined ||
    legalCosts.value === undefined
      ? null
      : {
          salePrice: salePrice.value,
          agentFeePct: agentFeePct.value,
          legalCosts: legalCosts.value,
          saleDate,
        };
  return {
    terms,
    salePrice,
    agentFeePct,
    legalCosts,
    saleDate,
    dateFieldProps: {
      value: saleDate,
      onChange: setChosenDate,
      minimumDate: today,
      maximumDate: LIMITS.maxDate,
      error: isDateValid ? undefined : t('sale.inputs.dateOutOfRange'),
    },
  };
}
