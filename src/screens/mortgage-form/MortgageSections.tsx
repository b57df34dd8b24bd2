import type {ReactElement} from 'react';
import {useFieldArray, useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {AmountField, PercentField} from '../../components/fields/NumberFields';
import {FormChoiceField} from '../../components/forms/FormChoiceField';
import {FormDateField} from '../../components/forms/FormDateField';
import {FormTextField} from '../../components/forms/FormTextField';
import {addMonthsToDate, MONTHS_PER_YEAR} from '../../domain/dates';
import {
  RATE_TYPES,
  REPAYMENT_METHODS,
  type MortgageValues,
} from '../../domain/validation/mortgageSchema';
import {useToday} from '../../hooks/useToday';
import {ErcScheduleCard} from './ErcScheduleCard';

/** The date pickers open this far ahead of today. */
const TYPICAL_TERM_MONTHS = 20 * MONTHS_PER_YEAR;
const TYPICAL_FIX_MONTHS = 2 * MONTHS_PER_YEAR;

/** The fields of a mortgage, for a RecordForm of MortgageValues. */
export function MortgageSections({balanceHint}: {balanceHint?: string}): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const {control, setValue, clearErrors} = useFormContext<MortgageValues>();
  const [rateType, fixEnd, followOnRatePct] = useWatch({
    control,
    name: ['rateType', 'fixEnd', 'followOnRatePct'],
  });
  const ercYears = useFieldArray({control, name: 'ercPctByYear'});
  // An imported variable rate may carry deal terms. They stay visible, so that they can be corrected.
  const hasDealTerms =
    rateType !== 'variable' ||
    fixEnd !== '' ||
    followOnRatePct !== '' ||
    ercYears.fields.length > 0;

  function clearDealTermsIfVariable(selectedRateType: string): void {
    if (selectedRateType === 'variable') {
      setValue('fixEnd', '', {shouldDirty: true});
      setValue('followOnRatePct', '', {shouldDirty: true});
      ercYears.remove();
      clearErrors(['fixEnd', 'followOnRatePct', 'ercPctByYear']);
    }
  }

  return (
    <>
      <Card title={t('forms.mortgage.loan')}>
        <FormTextField name="lender" autoCapitalize="words" nextField="balance" />
        <FormTextField as={AmountField} name="balance" hint={balanceHint} />
        <FormDateField name="termEnd" initialDate={addMonthsToDate(today, TYPICAL_TERM_MONTHS)} />
        <FormChoiceField
          name="repayment"
          options={REPAYMENT_METHODS.map(value => ({
            value,
            label: t(`forms.mortgage.repaymentMethods.${value}`),
          }))}
        />
      </Card>

      <Card title={t('forms.mortgage.rate')}>
        <FormChoiceField
          name="rateType"
          options={RATE_TYPES.map(value => ({
            value,
            label: t(`forms.mortgage.rateTypes.${value}`),
          }))}
          onSelect={clearDealTermsIfVariable}
        />
        <FormTextField as={PercentField} name="ratePct" />
        {hasDealTerms && (
          <>
            <FormDateField
              name="fixEnd"
              label={rateType === 'tracker' ? t('forms.mortgage.dealEnd') : undefined}
              hint={t('forms.mortgage.fixEndHint')}
              initialDate={addMonthsToDate(today, TYPICAL_FIX_MONTHS)}
              clearLabel={t('forms.mortgage.removeDate')}
            />
            <FormTextField
              as={PercentField}
              name="followOnRatePct"
              hint={t('forms.mortgage.followOnHint')}
            />
          </>
        )}
      </Card>

      {hasDealTerms && <ErcScheduleCard ercYears={ercYears} fixEnd={fixEnd} />}
    </>
  );
}
