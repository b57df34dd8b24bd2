import type {IncorporationTerms} from '../../domain/incorporation';
import {amountField, ratePctField} from '../../domain/validation/fieldSchemas';
import {useNumberInput, type NumberInput} from '../../hooks/useNumberInput';
import {formatAmountInput} from '../../utils/format';

const DEFAULT_TERMS: IncorporationTerms = {
  rateIncreasePct: 1,
  annualAccountancyCost: 1_200,
  feesPerProperty: 2_500,
};

export interface IncorporationForm extends Record<keyof IncorporationTerms, NumberInput<number>> {
  /** `null` while any field is invalid. */
  terms: IncorporationTerms | null;
}

export function useIncorporationForm(): IncorporationForm {
  const rateIncreasePct = useNumberInput(ratePctField, `${DEFAULT_TERMS.rateIncreasePct}%`);
  const annualAccountancyCost = useNumberInput(
    amountField,
    formatAmountInput(DEFAULT_TERMS.annualAccountancyCost),
  );
  const feesPerProperty = useNumberInput(
    amountField,
    formatAmountInput(DEFAULT_TERMS.feesPerProperty),
  );

  const terms =
    rateIncreasePct.value === undefined ||
    annualAccountancyCost.value === undefined ||
    feesPerProperty.value === undefined
      ? null
      : {
          rateIncreasePct: rateIncreasePct.value,
          annualAccountancyCost: annualAccountancyCost.value,
          feesPerProperty: feesPerProperty.value,
        };
  return {rateIncreasePct, annualAccountancyCost, feesPerProperty, terms};
}
