import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {usePortfolio} from '../../contexts/PortfolioContext';
import {calculateTrendSincePurchase} from '../../domain/trend';
import {useToday} from '../../hooks/useToday';
import {formatPounds, formatSignedPounds} from '../../utils/format';
import {TrendChart} from './TrendChart';

/** Whole-property amounts. Renders nothing once the property has been deleted. */
export function PropertyEquityCard({propertyId}: {propertyId: string}): ReactElement | null {
  const {t} = useTranslation();
  const holding = usePortfolio().holdings.find(({property}) => property.id === propertyId);
  const today = useToday();
  const trend = useMemo(
    () => holding && calculateTrendSincePurchase(holding, today),
    [holding, today],
  );
  if (!holding || !trend) {
    return null;
  }

  const changeText = t('trends.changeSincePurchase', {
    amount: formatSignedPounds(trend.change.equity),
    deposit: formatPounds(holding.property.deposit),
  });
  return (
    <Card title={t('trends.sincePurchase')}>
      <TrendChart trend={trend} metric="equity" changeText={changeText} />
      <AppText variant="caption" color="textSecondary">
        {t(trend.amounts.equity.length > 1 ? 'trends.estimateNote' : 'trends.noHistory')}
      </AppText>
    </Card>
  );
}
