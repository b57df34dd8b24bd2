import {useNavigation} from '@react-navigation/native';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {PropertyRow} from '../../components/PropertyRow';
import {RowGroup} from '../../components/RowGroup';
import {SectionHeader} from '../../components/SectionHeader';
import {TextButton} from '../../components/TextButton';
import {usePortfolio} from '../../contexts/PortfolioContext';
import {searchHoldings} from '../../domain/propertySearch';

const MAX_ROW_COUNT = 8;

/** The properties with the most equity. */
export function PropertySection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {ownedHoldings} = usePortfolio();
  const visibleHoldings = useMemo(
    () =>
      searchHoldings(ownedHoldings, {searchText: '', ownership: 'all', sort: 'equity'}).slice(
        0,
        MAX_ROW_COUNT,
      ),
    [ownedHoldings],
  );
  const hiddenCount = ownedHoldings.length - visibleHoldings.length;
  const openList = (): void => navigation.navigate('PropertyList');
  return (
    <>
      <SectionHeader title={t('common.screens.PropertyList')}>
        <TextButton label={t('common.seeAll')} onPress={openList} />
      </SectionHeader>
      <RowGroup>
        {visibleHoldings.map(holding => (
          <PropertyRow key={holding.property.id} holding={holding} />
        ))}
        {hiddenCount > 0 && (
          <ListRow
            icon="dots-horizontal"
            tone="neutral"
            title={t('dashboard.moreProperties', {count: hiddenCount})}
            onPress={openList}
          />
        )}
      </RowGroup>
    </>
  );
}
