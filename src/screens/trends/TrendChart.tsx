import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {LineChart} from '../../components/charts/LineChart';
import {useChartSelection} from '../../components/charts/useChartSelection';
import {Row} from '../../components/layout/Row';
import {Stat} from '../../components/Stat';
import {getFirstDateOfMonth} from '../../domain/dates';
import type {Trend, TrendMetric} from '../../domain/trend';
import {getAmountColor} from '../../utils/amountColor';
import {formatMonth, formatPounds} from '../../utils/format';

interface TrendChartProps {
  trend: Trend;
  metric: TrendMetric;
  /** States `trend.change[metric]` and its period. */
  changeText: string;
  /** Shown beside the amount. */
  accessory?: ReactNode;
}

/** The amount at the marker, the change over the period, and the line. */
export function TrendChart({trend, metric, changeText, accessory}: TrendChartProps): ReactElement {
  const {t} = useTranslation();
  const amounts = trend.amounts[metric];
  const selection = useChartSelection(trend.firstMonthIndex, amounts.length);
  const metricName = t(`trends.metrics.${metric}`);
  const selectedAmount = formatPounds(amounts[selection.pointIndex] ?? 0);
  const summary = t('trends.summary', {
    metric: metricName,
    firstAmount: formatPounds(amounts[0] ?? 0),
    firstMonth: formatMonth(getFirstDateOfMonth(trend.firstMonthIndex)),
    lastAmount: formatPounds(amounts.at(-1) ?? 0),
  });

  return (
    <>
      <View>
        <Row>
          <Stat
            label={`${metricName} · ${selection.dateLabel}`}
            value={selectedAmount}
            style={styles.amount}
          />
          {accessory}
        </Row>
        <AppText
          variant="captionStrong"
          color={metric === 'debt' ? 'textSecondary' : getAmountColor(trend.change[metric])}>
          {changeText}
        </AppText>
      </View>
      {amounts.length > 1 && (
        <LineChart
          amounts={amounts}
          selection={selection}
          summary={summary}
          selectedAmountsText={selectedAmount}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  amount: {flex: 1},
});
