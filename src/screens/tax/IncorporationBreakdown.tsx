import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Divider} from 'react-native-paper';
import {Caption} from '../../components/Caption';
import {LineItem} from '../../components/LineItem';
import {Notice} from '../../components/Notice';
import {Stat} from '../../components/Stat';
import type {IncorporationResult} from '../../domain/incorporation';
import {formatPounds} from '../../utils/format';

/** A longer period is shown as "Over 100 years". */
const MAX_DISPLAYED_YEARS = 100;

function formatBreakEven(breakEvenYears: number | null, t: TFunction): string {
  if (breakEvenYears === null) {
    return t('tax.incorporation.never');
  }
  if (breakEvenYears > MAX_DISPLAYED_YEARS) {
    return t('tax.incorporation.overYears', {years: MAX_DISPLAYED_YEARS});
  }
  return breakEvenYears < 1
    ? t('tax.incorporation.underOneYear')
    : t('tax.incorporation.years', {count: Number(breakEvenYears.toFixed(1))});
}

export function IncorporationBreakdown({result}: {result: IncorporationResult}): ReactElement {
  const {t} = useTranslation();
  const {annualSaving, breakEvenYears, lines, marketValue, propertyCount, transferCost} = result;
  return (
    <>
      <Divider bold />
      <Stat
        valueVariant="headline"
        label={t('tax.incorporation.breakEven')}
        value={formatBreakEven(breakEvenYears, t)}
        detail={t(
          annualSaving < 0 ? 'tax.incorporation.annualLoss' : 'tax.incorporation.annualSaving',
          {
            amount: formatPounds(Math.abs(annualSaving)),
          },
        )}
      />
      <Divider bold />
      {lines.map(({name, amount}) => (
        <LineItem
          key={name}
          label={t(`tax.incorporation.lines.${name}`)}
          value={formatPounds(amount)}
        />
      ))}
      <Divider bold />
      <LineItem
        isTotal
        label={t('tax.incorporation.transferCost')}
        value={formatPounds(transferCost)}
      />
      <Caption>
        {t('tax.incorporation.basis', {count: propertyCount, value: formatPounds(marketValue)})}{' '}
        {t('tax.incorporation.reliefExamples')}
      </Caption>
      <Notice
        tone="positive"
        icon="lightbulb-on-outline"
        message={t('tax.incorporation.reliefs')}
      />
    </>
  );
}
