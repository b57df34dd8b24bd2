import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListScreen} from '../../components/layout/ListScreen';
import {ScrollScreen} from '../../components/layout/ScrollScreen';
import {NoPropertiesState} from '../../components/NoPropertiesState';
import {PillTabs} from '../../components/PillTabs';
import {usePortfolio} from '../../contexts/PortfolioContext';
import type {StockSymbol} from '../../domain/types';
import {AssumptionsCard} from './AssumptionsCard';
import {BreakdownCard} from './BreakdownCard';
import {ComparisonSummary} from './ComparisonSummary';
import {MissingSeriesState} from './MissingSeriesState';
import {useStocksComparison} from './useStocksComparison';

const SYMBOLS: StockSymbol[] = ['GLOBAL', 'SP500', 'FTSE100'];

export function StocksScreen(): ReactElement {
  const {t} = useTranslation();
  const {holdings} = usePortfolio();
  const [symbol, setSymbol] = useState<StockSymbol>('GLOBAL');
  const comparison = useStocksComparison(symbol);

  if (holdings.length === 0) {
    return (
      <ScrollScreen hasDisclaimer>
        <NoPropertiesState title={t('stocks.empty.title')} message={t('stocks.empty.message')} />
      </ScrollScreen>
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
      footer={comparison && <AssumptionsCard sourceName={comparison.sourceName} />}
    />
  );
}
