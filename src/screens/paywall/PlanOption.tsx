import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Caption} from '../../components/Caption';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/layout/Row';
import {Touchable} from '../../components/Touchable';
import {radii, spacing} from '../../constants/theme';
import {getPropertyLimit} from '../../domain/plans';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import type {StorePlan} from '../../services/interfaces';

const FEATURES_BY_TIER = {
  starter: [],
  standard: ['tax', 'stressTest'],
  pro: ['allStandard', 'stocks', 'propertyInsights'],
} as const;

interface PlanOptionProps {
  plan: StorePlan;
  isSelected: boolean;
  isCurrent: boolean;
  onSelect(): void;
}

export function PlanOption({plan, isSelected, isCurrent, onSelect}: PlanOptionProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const features = useIsShortWindow() && !isSelected ? [] : FEATURES_BY_TIER[plan.tier];
  const limit = getPropertyLimit(plan.tier);
  const borderColor = isSelected ? colors.primary : colors.border;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[
        styles.option,
        isSelected && styles.selectedOption,
        {backgroundColor: colors.surface, borderColor},
      ]}>
      <View style={styles.radio}>
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          size={26}
          color={isSelected ? 'primary' : 'textSecondary'}
        />
      </View>
      <View style={styles.details}>
        <Row isWrapping>
          <View style={styles.shrinking}>
            <AppText variant="subtitle">{t(`common.tiers.${plan.tier}`)}</AppText>
            <AppText color="textSecondary">
              {limit === Infinity ? t('paywall.unlimited') : t('paywall.limited', {limit})}
            </AppText>
          </View>
          <View>
            <AppText variant="title" align="right">
              {plan.displayPrice}
            </AppText>
            <Caption align="right">{t('paywall.period')}</Caption>
          </View>
        </Row>
        {features.map(feature => (
          <View key={feature} style={styles.feature}>
            <Icon name="check" size={18} color="positive" />
            <AppText style={styles.shrinking}>{t(`paywall.features.${feature}`)}</AppText>
          </View>
        ))}
        {isCurrent && <Badge label={t('paywall.currentPlan')} tone="positive" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  // The smaller padding offsets the wider border, so that selection does not move the content.
  selectedOption: {padding: spacing.lg - 1, borderWidth: 2},
  radio: {paddingTop: spacing.sm},
  details: {flex: 1, gap: 6},
  feature: {flexDirection: 'row', gap: spacing.sm},
  shrinking: {flexShrink: 1},
});
