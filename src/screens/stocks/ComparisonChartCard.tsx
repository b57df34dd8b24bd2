import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {LineChart} from '../../components/charts/LineChart';
import {useChartSelection} from '../../components/charts/useChartSelection';
import {Columns} from '../../components/layout/Columns';
import {getFirstDateOfMonth} from '../../domain/dates';
import type {ComparisonResult, ComparisonSide} from '../../domain/stocks/comparison';
import type {StockSymbol} from '../../domain/types';
import {formatMonth, formatPercent, formatPounds} from '../../utils/format';
import {estimateMinTextWidth} from '../../utils/textWidth';
import {SeriesStat} from './SeriesStat';

const MIN_COLUMN_WIDTH = 120;

export function ComparisonChartCard({
  result,
  symbol,
}: {
  result: ComparisonResult;
  symbol: StockSymbol;
}): ReactElement {
  const {t} = useTranslation();
  const {propertySide, indexSide, firstMonthIndex} = result;
  const pointCount = propertySide.monthlyTotals.length;
  const selection = useChartSelection(firstMonthIndex, pointCount);
  const indexName = t(`stocks.names.${symbol}`);

  function formatSelectedTotal({monthlyTotals, total}: ComparisonSide): string {
    return formatPounds(selection.isToday ? total : (monthlyTotals[selection.pointIndex] ?? 0));
  }

  function describeSelection({annualReturn}: ComparisonSide): string {
    if (!selection.isToday) {
      return selection.dateLabel;
    }
    return annualReturn.status === 'available'
      ? t('common.perYear', {amount: formatPercent(annualReturn.fraction, 1)})
      : t(`stocks.annualReturn.${annualReturn.status}`);
  }

  const selectedTotals = {
    property: formatSelectedTotal(propertySide),
    index: formatSelectedTotal(indexSide),
  };
  // Measured on today's totals, so that the layout does not shift while the marker moves.
  const totalWidth = estimateMinTextWidth(
    [propertySide.total, indexSide.total].map(formatPounds),
    'title',
  );
  const summary = t('stocks.chart.summary', {
    indexName,
    month: formatMonth(getFirstDateOfMonth(firstMonthIndex)),
    property: formatPounds(propertySide.total),
    index: formatPounds(indexSide.total),
  });
  return (
    <Card>
      <Columns minColumnWidth={Math.max(MIN_COLUMN_WIDTH, totalWidth)}>
        <SeriesStat
          kind="primary"
          label={t('stocks.property')}
          value={selectedTotals.property}
          detail={describeSelection(propertySide)}
        />
        <SeriesStat
          kind="secondary"
          label={indexName}
          value={selectedTotals.index}
          detail={describeSelection(indexSide)}
        />
      </Columns>
      {pointCount > 1 && (
        <LineChart
          amounts={propertySide.monthlyTotals}
          secondaryAmounts={indexSide.monthlyTotals}
          selection={selection}
          summary={summary}
          selectedAmountsText={t('stocks.chart.selectedTotals', {...selectedTotals, indexName})}
        />
      )}
    </Card>
  );
}
