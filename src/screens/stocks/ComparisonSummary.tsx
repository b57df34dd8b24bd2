import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {SectionHeader} from '../../components/SectionHeader';
import {StateMessage} from '../../components/StateMessage';
import {countDaysBetween} from '../../domain/dates';
import type {StocksComparison} from '../../domain/stocks/comparison';
import {useToday} from '../../hooks/useToday';
import {formatDate} from '../../utils/format';
import {ComparisonChartCard} from './ComparisonChartCard';
import {LeadCard} from './LeadCard';
import {PropertyTotalCard} from './PropertyTotalCard';

/** Longer than a month, so that a monthly import of the series causes no warning. */
const STALE_AFTER_DAYS = 35;

/** Everything above the per-property breakdown. */
export function ComparisonSummary({comparison}: {comparison: StocksComparison}): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const {result, symbol, excludedProperties, firstPriceDate, lastPriceDate} = comparison;
  const dates = {firstDate: formatDate(firstPriceDate), lastDate: formatDate(lastPriceDate)};

  if (result === null) {
    return (
      <StateMessage
        icon="calendar-remove-outline"
        tone="neutral"
        title={t('stocks.allExcluded.title')}
        message={t('stocks.allExcluded.message', dates)}
      />
    );
  }

  const priceAgeDays = countDaysBetween(lastPriceDate, today);
  const [firstExcluded] = excludedProperties;
  return (
    <>
      <LeadCard result={result} symbol={symbol} />
      {firstExcluded && (
        <Notice
          message={t('stocks.excludedNotice', {
            ...dates,
            count: excludedProperties.length,
            address: firstExcluded.property.addressLine,
          })}
        />
      )}
      {priceAgeDays > STALE_AFTER_DAYS && (
        <Notice
          tone="warning"
          icon="clock-outline"
          message={t('stocks.staleNotice', {...dates, dayCount: priceAgeDays})}
        />
      )}
      <ComparisonChartCard result={result} symbol={symbol} />
      <PropertyTotalCard result={result} lastPriceDate={lastPriceDate} />
      <SectionHeader title={t('stocks.breakdown.title')} />
    </>
  );
}
