import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Divider} from 'react-native-paper';
import {Caption} from '../../components/Caption';
import {Card} from '../../components/Card';
import {LineItem} from '../../components/LineItem';
import {roundToPounds} from '../../domain/rounding';
import type {ComparisonResult} from '../../domain/stocks/comparison';
import type {IsoDate} from '../../domain/types';
import {formatDate, formatPounds} from '../../utils/format';

interface PropertyTotalCardProps {
  result: ComparisonResult;
  lastPriceDate: IsoDate;
}

export function PropertyTotalCard({result, lastPriceDate}: PropertyTotalCardProps): ReactElement {
  const {t} = useTranslation();
  // The estimate takes any rounding difference, so that equity matches the Dashboard.
  const cashflow = roundToPounds(result.propertySide.total) - roundToPounds(result.equity);
  return (
    <Card>
      <LineItem label={t('stocks.equity')} value={formatPounds(result.equity)} />
      <LineItem label={t('stocks.cashflow')} value={formatPounds(cashflow)} />
      <Divider bold />
      <Caption>{t('stocks.basis', {lastDate: formatDate(lastPriceDate)})}</Caption>
    </Card>
  );
}
