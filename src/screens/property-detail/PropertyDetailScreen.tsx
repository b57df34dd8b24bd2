import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {HeroScreen} from '../../components/layout/HeroScreen';
import {Notice} from '../../components/Notice';
import {PlanLimitNotice} from '../../components/PlanLimitNotice';
import {CALCULATOR_ICONS} from '../../constants/icons';
import {useAccountState} from '../../hooks/useAccount';
import {useEntitlement} from '../../hooks/useEntitlement';
import {useHolding} from '../../hooks/useHolding';
import type {ScreenProps} from '../../navigation/routeTypes';
import {CashflowCard} from './CashflowCard';
import {DeletedPropertyState} from './DeletedPropertyState';
import {MortgageSection} from './MortgageSection';
import {PropertyFactsCard} from './PropertyFactsCard';
import {PropertyHero} from './PropertyHero';
import {PropertyToolbar} from './PropertyToolbar';
import {ProSection} from './ProSection';
import {ValuationCard} from './ValuationCard';

export function PropertyDetailScreen({
  navigation,
  route,
}: ScreenProps<'PropertyDetail'>): ReactElement {
  const {t} = useTranslation();
  const {propertyId, isNew = false} = route.params;
  const holding = useHolding(propertyId);
  const propertyCount = useAccountState(state => state.properties.length);
  const {propertyLimit, readOnlyPropertyIds} = useEntitlement();
  const isReadOnly = readOnlyPropertyIds.has(propertyId);

  if (!holding) {
    return <DeletedPropertyState />;
  }
  const {property, positions} = holding;
  const lacksMortgage = positions.length === 0 && property.deposit < property.purchasePrice;

  return (
    <HeroScreen
      toolbar={<PropertyToolbar holding={holding} isReadOnly={isReadOnly} />}
      hero={<PropertyHero holding={holding} />}>
      {isReadOnly && (
        <PlanLimitNotice
          message={t('property.readOnly', {limit: propertyLimit})}
          requiredPropertyCount={propertyCount}
        />
      )}
      {isNew && lacksMortgage && (
        <Notice
          tone="positive"
          message={t('property.mortgages.prompt')}
          action={{
            label: t('property.mortgages.promptAction'),
            onPress: () => navigation.navigate('MortgageForm', {propertyId}),
          }}
        />
      )}
      <ValuationCard holding={holding} isReadOnly={isReadOnly} />
      <CashflowCard holding={holding} />
      <MortgageSection holding={holding} isReadOnly={isReadOnly} />
      <ProSection holding={holding} />
      <PropertyFactsCard holding={holding} />
      <Button
        variant="secondary"
        icon={CALCULATOR_ICONS.sale}
        label={t('common.screens.Sale')}
        onPress={() => navigation.navigate('Sale', {propertyId})}
      />
    </HeroScreen>
  );
}
