import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollScreen} from '../../components/layout/ScrollScreen';
import {useAccountState} from '../../hooks/useAccount';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {TopicCard} from './TopicCard';

/** Each licence prescribes the wording of its attribution. */
const ATTRIBUTED_SOURCES = [
  {name: 'soldPrices', icon: 'home-search-outline'},
  {name: 'certificates', icon: 'lightning-bolt-outline'},
  {name: 'postcodes', icon: 'map-marker-outline'},
  {name: 'map', icon: 'map-outline'},
] as const;

export function DataSourcesScreen(): ReactElement {
  const {t} = useTranslation();
  const year = useCurrentTime().getFullYear();
  const stockSeries = useAccountState(state => state.stockSeries);
  const sourceNames = [...new Set(stockSeries.map(series => series.sourceName))].join(', ');

  return (
    <ScrollScreen>
      {ATTRIBUTED_SOURCES.map(({name, icon}) => (
        <TopicCard
          key={name}
          icon={icon}
          title={t(`settings.dataSources.${name}.title`)}
          description={t(`settings.dataSources.${name}.description`)}
          footnote={t(`settings.dataSources.${name}.attribution`, {year})}
        />
      ))}
      <TopicCard
        icon="scale-balance"
        title={t('settings.dataSources.tax.title')}
        description={t('settings.dataSources.tax.description')}
      />
      <TopicCard
        icon="chart-line"
        title={t('settings.dataSources.stocks.title')}
        description={t('settings.dataSources.stocks.description')}
        footnote={
          sourceNames ? t('settings.dataSources.stocks.attribution', {sourceNames}) : undefined
        }
      />
    </ScrollScreen>
  );
}
