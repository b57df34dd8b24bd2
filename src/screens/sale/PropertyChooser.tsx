import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PropertySearchField} from '../../components/fields/PropertySearchField';
import {ListScreen} from '../../components/layout/ListScreen';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {SectionHeader} from '../../components/SectionHeader';
import {StateMessage} from '../../components/StateMessage';
import {PROPERTY_TYPE_ICONS} from '../../constants/icons';
import {usePortfolio} from '../../contexts/PortfolioContext';
import {matchesSearch} from '../../domain/propertySearch';
import {formatPounds} from '../../utils/format';

/** A shorter list fits on one screen and needs no search field. */
const MIN_SEARCHABLE_COUNT = 7;

interface PropertyChooserProps {
  isRequestedPropertyMissing: boolean;
  onChoose(propertyId: string): void;
}

export function PropertyChooser({
  isRequestedPropertyMissing,
  onChoose,
}: PropertyChooserProps): ReactElement {
  const {t} = useTranslation();
  const {holdings} = usePortfolio();
  const [searchText, setSearchText] = useState('');
  const matchingHoldings = useMemo(
    () => holdings.filter(holding => matchesSearch(holding.property, searchText)),
    [holdings, searchText],
  );

  return (
    <ListScreen
      hasDisclaimer
      items={matchingHoldings}
      getKey={holding => holding.property.id}
      header={
        <>
          {isRequestedPropertyMissing && (
            <Notice tone="warning" message={t('sale.chooser.missing')} />
          )}
          <SectionHeader title={t('sale.chooser.title')} />
          {(holdings.length >= MIN_SEARCHABLE_COUNT || searchText !== '') && (
            <PropertySearchField value={searchText} onChangeText={setSearchText} />
          )}
        </>
      }
      renderItem={({property, value}) => (
        <ListRow
          icon={PROPERTY_TYPE_ICONS[property.type]}
          title={property.addressLine}
          subtitle={`${property.postcode} · ${formatPounds(value)}`}
          onPress={() => onChoose(property.id)}
        />
      )}
      footer={
        matchingHoldings.length === 0 && (
          <StateMessage
            icon="home-search-outline"
            tone="neutral"
            title={t('property.list.noMatches.title')}
            message={t('property.list.noMatches.message')}
          />
        )
      }
    />
  );
}
