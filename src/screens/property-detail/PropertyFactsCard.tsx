import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {LineItem} from '../../components/LineItem';
import {formatDate, formatPercent, formatPounds} from '../../utils/format';
import type {HoldingProps} from './types';

export function PropertyFactsCard({holding}: HoldingProps): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'property.facts'});
  const {property, netYield, returnOnEquity} = holding;
  return (
    <Card title={t('title')}>
      <LineItem label={t('netYield')} value={formatPercent(netYield, 1)} />
      <LineItem
        label={t('returnOnEquity')}
        value={returnOnEquity === null ? t('noEquity') : formatPercent(returnOnEquity, 1)}
      />
      <LineItem
        label={t('purchasePrice', {date: formatDate(property.purchaseDate)})}
        value={formatPounds(property.purchasePrice)}
      />
      <LineItem label={t('deposit')} value={formatPounds(property.deposit)} />
      <LineItem label={t('purchaseCosts')} value={formatPounds(property.purchaseCosts)} />
      {property.improvementCosts > 0 && (
        <LineItem label={t('improvementCosts')} value={formatPounds(property.improvementCosts)} />
      )}
      <LineItem label={t('epcBand')} value={property.epcBand ?? t('noEpcBand')} />
    </Card>
  );
}
