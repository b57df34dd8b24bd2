import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ErrorState} from '../../components/ErrorState';
import {IconButton} from '../../components/IconButton';
import {Notice} from '../../components/Notice';
import {SkeletonRows} from '../../components/Skeleton';
import {spacing} from '../../constants/theme';
import {useServices} from '../../contexts/ServicesContext';
import {getPropertyLimit} from '../../domain/plans';
import type {PaidTier, Tier} from '../../domain/types';
import {useAccountState} from '../../hooks/useAccount';
import {useEntitlement} from '../../hooks/useEntitlement';
import type {ScreenProps} from '../../navigation/routeTypes';
import {PaywallLayout} from './PaywallLayout';
import {OtherStoreAccountNotice, ReadOnlyWarning} from './PlanNotices';
import {PlanOption} from './PlanOption';
import {PurchaseFooter} from './PurchaseFooter';
import {useStorePlans} from './useStorePlans';

function getSuggestedTier(tier: Tier, propertyCount: number): PaidTier {
  const isBelowStandard = tier === 'none' || tier === 'starter';
  return isBelowStandard && propertyCount <= getPropertyLimit('standard') ? 'standard' : 'pro';
}

/** Serves `Paywall`, for a user without a plan, and the modal `Upgrade`. */
export function PaywallScreen({
  navigation,
  route,
}: ScreenProps<'Paywall' | 'Upgrade'>): ReactElement {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const {tier} = useEntitlement();
  const propertyCount = useAccountState(state => state.properties.length);
  const {data: plans, isFetching, refetch} = useStorePlans();
  const [initialTier] = useState(tier);
  const [selectedTier, setSelectedTier] = useState(
    route.params?.requiredTier ?? getSuggestedTier(tier, propertyCount),
  );
  const selectedPlan = plans?.find(plan => plan.tier === selectedTier) ?? plans?.[0];
  const isUpgrade = route.name === 'Upgrade';

  useEffect(() => {
    if (isUpgrade && tier !== initialTier && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [initialTier, isUpgrade, navigation, tier]);

  function selectTier(planTier: PaidTier): void {
    haptics.trigger('selection');
    setSelectedTier(planTier);
  }

  return (
    <PaywallLayout
      title={t(isUpgrade ? 'paywall.changeTitle' : 'paywall.chooseTitle')}
      toolbarButton={
        isUpgrade ? (
          <IconButton
            icon="close"
            label={t('common.close')}
            color="onHero"
            onPress={navigation.goBack}
          />
        ) : (
          <IconButton
            icon="cog-outline"
            label={t('common.screens.Settings')}
            color="onHero"
            onPress={() => navigation.navigate('AccountSettings')}
          />
        )
      }
      footer={<PurchaseFooter plan={selectedPlan} />}>
      {!isUpgrade && propertyCount > 0 && <Notice message={t('paywall.lapsed')} />}
      {!plans && isFetching && <SkeletonRows />}
      {!plans && !isFetching && (
        <ErrorState
          title={t('paywall.storeUnavailable.title')}
          message={t('paywall.storeUnavailable.message')}
          onRetry={() => refetch()}
        />
      )}
      {plans && (
        <View role="radiogroup" aria-label={t('paywall.plans')} style={styles.plans}>
          {plans.map(plan => (
            <View key={plan.tier} style={styles.plans}>
              <PlanOption
                plan={plan}
                isSelected={plan === selectedPlan}
                isCurrent={plan.tier === tier}
                onSelect={() => selectTier(plan.tier)}
              />
              {plan === selectedPlan && plan.tier !== tier && (
                <>
                  <ReadOnlyWarning tier={plan.tier} />
                  {isUpgrade && <OtherStoreAccountNotice />}
                </>
              )}
            </View>
          ))}
        </View>
      )}
    </PaywallLayout>
  );
}

const styles = StyleSheet.create({
  plans: {gap: spacing.md},
});
