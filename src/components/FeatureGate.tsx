import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {hasFeature, REQUIRED_TIER_BY_FEATURE, type Feature} from '../domain/plans';
import {useEntitlement} from '../hooks/useEntitlement';
import {Button} from './Button';
import {ScrollScreen} from './layout/ScrollScreen';
import {StateMessage} from './StateMessage';

/** Replaces a screen that is open when the plan stops including its feature. */
export function FeatureGate({feature, children}: PropsWithChildren<{feature: Feature}>): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {tier} = useEntitlement();
  const requiredTier = REQUIRED_TIER_BY_FEATURE[feature];

  if (hasFeature(tier, feature)) {
    return children;
  }
  return (
    <ScrollScreen>
      <StateMessage
        icon="lock-outline"
        title={t('common.locked.title', {plan: t(`common.tiers.${requiredTier}`)})}
        message={t('common.locked.message')}>
        <Button
          label={t('common.seePlans')}
          onPress={() => navigation.navigate('Upgrade', {requiredTier})}
        />
      </StateMessage>
    </ScrollScreen>
  );
}
