import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {NoPropertiesScreen} from '../../components/NoPropertiesScreen';
import {usePortfolio} from '../../contexts/PortfolioContext';
import type {ScreenProps} from '../../navigation/routeTypes';
import {PropertyChooser} from './PropertyChooser';
import {SaleCalculator} from './SaleCalculator';

export function SaleScreen({navigation, route}: ScreenProps<'Sale'>): ReactElement {
  const {t} = useTranslation();
  const {ownedHoldings} = usePortfolio();
  const requestedId = route.params?.propertyId;

  if (ownedHoldings.length === 0) {
    return <NoPropertiesScreen title={t('sale.empty.title')} message={t('sale.empty.message')} />;
  }

  const ownedHolding =
    requestedId === undefined && ownedHoldings.length === 1
      ? ownedHoldings[0]
      : ownedHoldings.find(holding => holding.property.id === requestedId);

  function openCalculator(propertyId: string): void {
    // Unlike `navigate`, `push` would add a second screen on a double tap.
    if (navigation.isFocused()) {
      navigation.push('Sale', {propertyId});
    }
  }

  return ownedHolding ? (
    <SaleCalculator key={ownedHolding.property.id} ownedHolding={ownedHolding} />
  ) : (
    <PropertyChooser
      isRequestedPropertyMissing={requestedId !== undefined}
      onChoose={openCalculator}
    />
  );
}
