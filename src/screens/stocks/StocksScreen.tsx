import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Caption} from '../../components/Caption';
import {ExplanationCard} from '../../components/ExplanationCard';
import {ListScreen} from '../../components/layout/ListScreen';
import {NoPropertiesScreen} from '../../components/NoPropertiesScreen';
import {PillTabs} from '../../components/PillTabs';
import {usePortfolio} from '../../contexts/PortfolioContext';
import type {StockSymbol} from '../../domain/types';
import {BreakdownCard} from './BreakdownCard';
import {ComparisonSummary} from './ComparisonSummary';
import {MissingSeriesState} from './MissingSeriesState';
import {useStocksComparison} from './useStocksComparison';

const SYMBOLS: StockSymbol[] = ['GLOBAL', 'SP500', 'FTSE100'];
const ASSUMPTION_TOPICS = ['index', 'property', 'annualReturn', 'omissions'] as const;

export function StocksScreen(): ReactElement {
  const {t} = useTranslation();
  const {holdings} = usePortfolio();
  const [symbol, setSymbol] = useState<StockSymbol>('GLOBAL');
  const comparison = useStocksComparison(symbol);

  if (holdings.length === 0) {
    return (
      <NoPropertiesScreen title={t('stocks.empty.title')} message={t('stocks.empty.message')} />
    );
  }

  const header = (
    <>
      <PillTabs
        label={t('stocks.indexPicker')}
        options={SYMBOLS.map(value => ({value, label: t(`stocks.tabs.${value}`)}))}
        value={symbol}
        onChange={setSymbol}
        pillColor="surface"
      />
      {comparison ? <ComparisonSummary comparison={comparison} /> : <MissingSeriesState />}
    </>
  );
  return (
    <ListScreen
      hasDisclaimer
      layout="cards"
      header={header}
      items={[
        ...(comparison?.result?.comparedProperties ?? []),
        ...(comparison?.excludedProperties ?? []),
      ]}
      getKey={item => item.property.id}
      renderItem={item => <BreakdownCard item={item} />}
      footer={
        comparison && (
          <>
            <ExplanationCard
              paragraphs={ASSUMPTION_TOPICS.map(topic => t(`stocks.assumptions.${topic}`))}
            />
            <Caption align="center">
              {t('stocks.assumptions.source', {sourceName: comparison.sourceName})}
            </Caption>
          </>
        )
      }
    />
  );
}
