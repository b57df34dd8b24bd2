import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Caption} from '../../components/Caption';
import {Card} from '../../components/Card';
import {PillTabs} from '../../components/PillTabs';
import {usePortfolio} from '../../contexts/PortfolioContext';
import {calculateTrend, type TrendMetric} from '../../domain/trend';
import {useToday} from '../../hooks/useToday';
import {formatSignedPounds} from '../../utils/format';
import {MetricPicker} from './MetricPicker';
import {TrendChart} from './TrendChart';

const YEAR_COUNTS = [1, 5, 10];
const DEFAULT_YEAR_COUNT = 5;

/** The portfolio's equity, value or debt at the user's share. */
export function TrendCard(): ReactElement {
  const {t} = useTranslation();
  const {ownedHoldings} = usePortfolio();
  const today = useToday();
  const [metric, setMetric] = useState<TrendMetric>('equity');
  const [yearCount, setYearCount] = useState(DEFAULT_YEAR_COUNT);
  const trend = useMemo(
    () => calculateTrend(ownedHoldings, yearCount, today),
    [ownedHoldings, yearCount, today],
  );

  const change = t('trends.change', {
    count: yearCount,
    amount: formatSignedPounds(trend.change[metric]),
  });
  return (
    <Card>
      <TrendChart
        key={yearCount}
        trend={trend}
        metric={metric}
        changeText={trend.hasPurchases ? t(`trends.withoutPurchases.${metric}`, {change}) : change}
        accessory={<MetricPicker metric={metric} onChange={setMetric} />}
      />
      <PillTabs
        label={t('trends.periodPicker')}
        options={YEAR_COUNTS.map(value => ({value, label: t('trends.period', {yearCount: value})}))}
        value={yearCount}
        onChange={setYearCount}
      />
      <Caption>{t('trends.estimateNote')}</Caption>
    </Card>
  );
}
