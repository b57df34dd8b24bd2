import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Caption} from '../../components/Caption';
import {Card} from '../../components/Card';
import type {Holding} from '../../domain/portfolio';
import {calculateTrendSincePurchase} from '../../domain/trend';
import {useToday} from '../../hooks/useToday';
import {formatPounds, formatSignedPounds} from '../../utils/format';
import {TrendChart} from './TrendChart';

/** Whole-property amounts. */
export function PropertyEquityCard({holding}: {holding: Holding}): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const trend = useMemo(() => calculateTrendSincePurchase(holding, today), [holding, today]);

  const changeText = t('trends.changeSincePurchase', {
    amount: formatSignedPounds(trend.change.equity),
    deposit: formatPounds(holding.property.deposit),
  });
  return (
    <Card title={t('trends.sincePurchase')}>
      <TrendChart trend={trend} metric="equity" changeText={changeText} />
      <Caption>
        {t(trend.amounts.equity.length > 1 ? 'trends.estimateNote' : 'trends.noHistory')}
      </Caption>
    </Card>
  );
}
