import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Divider} from 'react-native-paper';
import {Card} from '../../components/Card';
import {LineItem} from '../../components/LineItem';
import {isJointlyOwned} from '../../domain/ownership';
import type {SaleLine, SaleResult} from '../../domain/sale';
import type {Property} from '../../domain/types';
import {formatPounds} from '../../utils/format';

export function SaleLinesCard({
  sale,
  property,
}: {
  sale: SaleResult;
  property: Property;
}): ReactElement {
  const {t} = useTranslation();
  const {ercPct, lines, netCash, tax} = sale;
  const share = property.ownershipSharePct;
  const isShortfall = netCash < 0;
  const isIncomeRequired = tax.kind === 'incomeRequired';

  function getLabel(name: SaleLine['name']): string {
    return name === 'erc' && ercPct !== null
      ? t('sale.lines.ercWithRate', {ercPct})
      : t(`sale.lines.${name}`);
  }

  return (
    <Card title={isJointlyOwned(property) ? t('sale.result.share', {share}) : undefined}>
      {lines.map(({name, amount}) => (
        <LineItem key={name} label={getLabel(name)} value={formatPounds(amount)} />
      ))}
      {isIncomeRequired && (
        <LineItem
          label={t('sale.lines.capitalGainsTax')}
          value={t('sale.lines.incomeRequired')}
          valueColor="warning"
        />
      )}
      <Divider bold />
      <LineItem
        isTotal
        label={t(
          `sale.total.${isShortfall ? 'shortfall' : 'netCash'}.${isIncomeRequired ? 'beforeTax' : 'final'}`,
        )}
        value={formatPounds(netCash)}
        valueColor={isShortfall ? 'negative' : 'text'}
      />
    </Card>
  );
}
