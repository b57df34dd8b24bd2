import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Caption} from '../../components/Caption';
import {Card} from '../../components/Card';
import {DateField} from '../../components/fields/DateField';
import {AmountField, PercentField} from '../../components/fields/NumberFields';
import {Columns} from '../../components/layout/Columns';
import {isJointlyOwned} from '../../domain/ownership';
import type {Property} from '../../domain/types';
import type {SaleForm} from './useSaleForm';

export function SaleInputsCard({
  form,
  property,
}: {
  form: SaleForm;
  property: Property;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Card>
      <Columns>
        <AmountField label={t('sale.lines.salePrice')} {...form.salePrice.fieldProps} />
        <DateField label={t('sale.inputs.saleDate')} {...form.dateFieldProps} />
        <PercentField label={t('sale.lines.agentFee')} {...form.agentFeePct.fieldProps} />
        <AmountField label={t('sale.lines.legalCosts')} {...form.legalCosts.fieldProps} />
      </Columns>
      {isJointlyOwned(property) && <Caption>{t('sale.inputs.wholeProperty')}</Caption>}
    </Card>
  );
}
