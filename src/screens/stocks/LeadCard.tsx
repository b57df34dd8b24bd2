import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ResultCard} from '../../components/ResultCard';
import {getFirstDateOfMonth} from '../../domain/dates';
import type {ComparisonResult} from '../../domain/stocks/comparison';
import {calculateLead} from '../../domain/stocks/lead';
import type {StockSymbol} from '../../domain/types';
import {formatMonth, formatPounds} from '../../utils/format';

export function LeadCard({
  result,
  symbol,
}: {
  result: ComparisonResult;
  symbol: StockSymbol;
}): ReactElement {
  const {t} = useTranslation();
  const {standing, amount} = calculateLead(result.propertySide.total, result.indexSide.total);
  const label = t(`stocks.lead.${standing}`, {
    count: result.comparedProperties.length,
    index: t(`stocks.namesInSentence.${symbol}`),
  });
  const detail = t('stocks.lead.detail', {
    invested: formatPounds(result.invested),
    month: formatMonth(getFirstDateOfMonth(result.firstMonthIndex)),
  });
  return (
    <ResultCard
      label={label}
      value={formatPounds(standing === 'level' ? result.propertySide.total : Math.abs(amount))}
      detail={detail}
    />
  );
}
