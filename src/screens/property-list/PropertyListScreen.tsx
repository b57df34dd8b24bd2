import {useLayoutEffect, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {ListScreen} from '../../components/layout/ListScreen';
import {NoPropertiesScreen} from '../../components/NoPropertiesScreen';
import {PropertyRow} from '../../components/PropertyRow';
import {StateMessage} from '../../components/StateMessage';
import {usePortfolio} from '../../contexts/PortfolioContext';
import {calculateTotals, type Holding} from '../../domain/portfolio';
import {getEarliestFixEnd, searchHoldings, type PropertyQuery} from '../../domain/propertySearch';
import {useAddProperty} from '../../hooks/useAddProperty';
import type {ScreenProps} from '../../navigation/routeTypes';
import {formatDate, formatPercent, formatPounds, formatSignedPounds} from '../../utils/format';
import {PropertyQueryControls} from './PropertyQueryControls';

const DEFAULT_QUERY: PropertyQuery = {searchText: '', ownership: 'all', sort: 'equity'};

function AddPropertyButton(): ReactElement {
  const {t} = useTranslation();
  return <IconButton icon="plus" label={t('common.addProperty')} onPress={useAddProperty()} />;
}

export function PropertyListScreen({navigation}: ScreenProps<'PropertyList'>): ReactElement {
  const {t} = useTranslation();
  const {ownedHoldings} = usePortfolio();
  const [query, setQuery] = useState(DEFAULT_QUERY);
  const matches = useMemo(() => searchHoldings(ownedHoldings, query), [ownedHoldings, query]);
  const totals = useMemo(() => calculateTotals(matches), [matches]);
  useLayoutEffect(
    () => navigation.setOptions({headerRight: () => <AddPropertyButton />}),
    [navigation],
  );

  /** Returns the figure that the list is sorted by, unless the row already shows it. */
  function getSortDetail(holding: Holding): string | undefined {
    if (query.sort === 'yield') {
      return t('property.list.yieldValue', {grossYield: formatPercent(holding.grossYield, 1)});
    }
    if (query.sort === 'fixEnd') {
      const fixEnd = getEarliestFixEnd(holding);
      return fixEnd
        ? t('property.list.fixEndValue', {date: formatDate(fixEnd)})
        : t('property.list.noFix');
    }
    return undefined;
  }

  if (ownedHoldings.length === 0) {
    return (
      <NoPropertiesScreen
        title={t('dashboard.empty.title')}
        message={t('dashboard.empty.message')}
      />
    );
  }
  const summary = t('property.list.summary', {
    properties: t('common.propertyCount', {count: matches.length}),
    equity: formatPounds(totals.equity),
    cashflow: formatSignedPounds(totals.monthlyCashflow),
  });
  return (
    <ListScreen
      items={matches}
      getKey={holding => holding.property.id}
      renderItem={holding => <PropertyRow holding={holding} detail={getSortDetail(holding)} />}
      header={
        <>
          <PropertyQueryControls query={query} onChange={setQuery} />
          {matches.length > 0 && <AppText color="textSecondary">{summary}</AppText>}
        </>
      }
      footer={
        matches.length === 0 && (
          <StateMessage
            icon="home-search-outline"
            tone="neutral"
            title={t('property.list.noMatches.title')}
            message={t('property.list.noMatches.message')}>
            <Button
              variant="secondary"
              label={t('property.list.noMatches.reset')}
              onPress={() => setQuery({...DEFAULT_QUERY, sort: query.sort})}
            />
          </StateMessage>
        )
      }
      hasDisclaimer
    />
  );
}
