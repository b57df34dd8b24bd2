import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useConfirmation} from '../contexts/ConfirmationContext';
import {getLowestTierForPropertyCount} from '../domain/plans';
import {useAccountState} from './useAccount';
import {useEntitlement} from './useEntitlement';

/** Returns a function that opens the property form, or the upgrade prompt at the plan's limit. */
export function useAddProperty(): () => Promise<void> {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const {tier, propertyLimit} = useEntitlement();
  const propertyCount = useAccountState(state => state.properties.length);

  return async () => {
    if (propertyCount < propertyLimit) {
      navigation.navigate('PropertyForm');
      return;
    }
    const requiredTier = getLowestTierForPropertyCount(propertyCount + 1);
    const isConfirmed = await requestConfirmation({
      title: t('common.planLimit.title'),
      message: t('common.planLimit.message', {
        plan: t(`common.tiers.${tier}`),
        limit: propertyLimit,
        requiredPlan: t(`common.tiers.${requiredTier}`),
      }),
      confirmLabel: t('common.seePlans'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) {
      navigation.navigate('Upgrade', {requiredTier});
    }
  };
}
