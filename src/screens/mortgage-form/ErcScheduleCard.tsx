import type {ReactElement} from 'react';
import {useFormContext, type UseFieldArrayReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Caption} from '../../components/Caption';
import {Card} from '../../components/Card';
import {PercentField} from '../../components/fields/NumberFields';
import {FormTextField} from '../../components/forms/FormTextField';
import {Stepper} from '../../components/forms/Stepper';
import {getErcPeriod} from '../../domain/erc';
import type {MortgageValues} from '../../domain/validation/mortgageSchema';
import {LIMITS} from '../../services/generated/limits';
import {formatDate} from '../../utils/format';

interface ErcScheduleCardProps {
  ercYears: UseFieldArrayReturn<MortgageValues, 'ercPctByYear'>;
  /** `''` while no date is chosen. */
  fixEnd: string;
}

function getChargePath(yearIndex: number): string {
  return `ercPctByYear.${yearIndex}.chargePct`;
}

export function ErcScheduleCard({ercYears, fixEnd}: ErcScheduleCardProps): ReactElement {
  const {t} = useTranslation();
  const {trigger} = useFormContext<MortgageValues>();
  const yearCount = ercYears.fields.length;

  function changeYearCount(nextYearCount: number): void {
    if (nextYearCount > yearCount) {
      ercYears.append({chargePct: ''}, {shouldFocus: false});
    } else {
      ercYears.remove(yearCount - 1);
    }
    void trigger('fixEnd');
  }

  function describePeriod(yearIndex: number): string {
    const {start, end} = getErcPeriod(fixEnd, yearIndex, yearCount);
    return start === null
      ? t('forms.mortgage.ercUntil', {end: formatDate(end)})
      : t('forms.mortgage.ercPeriod', {start: formatDate(start), end: formatDate(end)});
  }

  return (
    <Card title={t('forms.labels.ercPctByYear')}>
      <Caption>{t('forms.mortgage.ercHint')}</Caption>
      <Stepper
        label={t('forms.mortgage.ercYears')}
        count={yearCount}
        maximumCount={LIMITS.maxErcYearCount}
        onChange={changeYearCount}
      />
      {ercYears.fields.map(({id}, index) => (
        <FormTextField
          key={id}
          as={PercentField}
          name="ercPctByYear"
          path={getChargePath(index)}
          label={t('forms.mortgage.ercYear', {year: index + 1})}
          hint={fixEnd === '' ? undefined : describePeriod(index)}
          nextField={index + 1 < yearCount ? getChargePath(index + 1) : undefined}
        />
      ))}
    </Card>
  );
}
