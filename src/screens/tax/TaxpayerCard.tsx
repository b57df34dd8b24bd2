import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Caption} from '../../components/Caption';
import {Card} from '../../components/Card';
import {AmountField} from '../../components/fields/NumberFields';
import {SwitchField} from '../../components/fields/SwitchField';
import {Columns} from '../../components/layout/Columns';
import {PillTabs} from '../../components/PillTabs';
import {EXPLICIT_TAX_BANDS} from '../../domain/tax/bands';
import type {TaxBand} from '../../domain/types';
import {useSaveSettings} from '../../hooks/useSaveSettings';
import type {TaxpayerForm} from './useTaxpayerForm';

const TAX_BANDS: readonly TaxBand[] = ['auto', ...EXPLICIT_TAX_BANDS];

interface TaxpayerCardProps {
  form: TaxpayerForm;
  title?: string;
  /** Shown beside the income field. */
  secondField?: ReactNode;
  /** Capital gains tax has the same bands throughout the UK, so a sale does not ask this. */
  hasScottishSwitch?: boolean;
}

export function TaxpayerCard({
  form,
  title,
  secondField,
  hasScottishSwitch = false,
}: TaxpayerCardProps): ReactElement {
  const {t} = useTranslation();
  const {saveProfile} = useSaveSettings();
  return (
    <Card title={title}>
      <Columns minColumnWidth={120}>
        <AmountField {...form.incomeFieldProps} />
        {secondField}
      </Columns>
      <PillTabs
        label={t('tax.inputs.taxBand')}
        options={TAX_BANDS.map(value => ({value, label: t(`tax.bands.${value}`)}))}
        value={form.taxBand}
        onChange={taxBand => saveProfile({taxBand})}
      />
      {form.taxBand !== 'auto' && <Caption>{t('tax.inputs.explicitBandHint')}</Caption>}
      {hasScottishSwitch && (
        <SwitchField
          label={t('tax.inputs.scottishTaxpayer')}
          value={form.isScottishTaxpayer}
          onChange={isScottishTaxpayer => saveProfile({isScottishTaxpayer})}
        />
      )}
    </Card>
  );
}
