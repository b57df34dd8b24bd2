import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Row} from '../../components/layout/Row';
import {ProgressBar} from '../../components/ProgressBar';
import {TextButton} from '../../components/TextButton';
import {toIsoDate} from '../../domain/dates';
import {useAccountState} from '../../hooks/useAccount';
import {useEntitlement} from '../../hooks/useEntitlement';
import {formatDate} from '../../utils/format';

export function PlanCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {tier, propertyLimit, readOnlyPropertyIds} = useEntitlement();
  const subscription = useAccountState(state => state.subscription);
  const propertyCount = useAccountState(state => state.properties.length);
  const hasPlan = tier !== 'none';

  function describePlan(): string {
    if (!hasPlan) {
      return t('settings.plan.none');
    }
    const usage =
      propertyLimit === Infinity
        ? t('common.propertyCount', {count: propertyCount})
        : t('settings.plan.usage', {propertyCount, limit: propertyLimit});
    if (!subscription?.expiresAt) {
      return usage;
    }
    const date = formatDate(toIsoDate(new Date(subscription.expiresAt)));
    return t(subscription.status === 'active' ? 'settings.plan.renews' : 'settings.plan.ends', {
      usage,
      date,
    });
  }

  return (
    <Card variant="hero">
      <Row>
        <View style={styles.summary}>
          <AppText role="heading" variant="title" color="onHero">
            {hasPlan
              ? t('settings.plan.title', {plan: t(`common.tiers.${tier}`)})
              : t('common.tiers.none')}
          </AppText>
          <AppText color="onHeroSecondary">{describePlan()}</AppText>
        </View>
        <TextButton
          label={t(hasPlan ? 'settings.plan.change' : 'common.choose')}
          accessibilityLabel={t(
            hasPlan ? 'settings.plan.changeLabel' : 'settings.plan.chooseLabel',
          )}
          color="onHeroPositive"
          onPress={() => (hasPlan ? navigation.navigate('Upgrade') : navigation.goBack())}
        />
      </Row>
      {hasPlan && propertyLimit !== Infinity && (
        <ProgressBar
          fraction={propertyCount / propertyLimit}
          color="onHeroPositive"
          trackColor="heroTrack"
        />
      )}
      {hasPlan && readOnlyPropertyIds.size > 0 && (
        <AppText color="onHero">
          {t('settings.plan.readOnly', {count: readOnlyPropertyIds.size})}
        </AppText>
      )}
      {hasPlan && subscription?.status === 'grace' && (
        <AppText color="onHeroNegative">{t('settings.plan.grace')}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {flex: 1},
});
