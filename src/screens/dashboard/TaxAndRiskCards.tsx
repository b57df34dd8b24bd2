import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Caption} from '../../components/Caption';
import {Card} from '../../components/Card';
import {Columns} from '../../components/layout/Columns';
import {LockBadge} from '../../components/LockBadge';
import {Stat} from '../../components/Stat';
import {spacing} from '../../constants/theme';
import {usePortfolio} from '../../contexts/PortfolioContext';
import {hasFeature, type Feature} from '../../domain/plans';
import {calculateStress, DEFAULT_STRESS_SCENARIO} from '../../domain/stress';
import {useCoverLabel} from '../../hooks/useCoverLabel';
import {useEntitlement} from '../../hooks/useEntitlement';
import {useOpenFeature} from '../../hooks/useOpenFeature';
import {formatPounds} from '../../utils/format';
import {useCurrentTaxEstimate} from '../tax/useCurrentTaxEstimate';

/** Fits an eight-digit amount. */
const MIN_CARD_WIDTH = 156;

function TaxSummary(): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'dashboard.tax'});
  const estimate = useCurrentTaxEstimate();
  if (estimate.status !== 'ready') {
    return (
      <Stat
        label={t('label', estimate)}
        value={t(`${estimate.status}.title`)}
        valueVariant="subtitle"
        valueColor="positive"
        detail={t(`${estimate.status}.detail`)}
      />
    );
  }
  const {taxYear, isProvisional, totalTax, profitAfterTax} = estimate;
  return (
    <Stat
      label={t(isProvisional ? 'provisionalLabel' : 'label', {taxYear})}
      value={formatPounds(totalTax)}
      detail={t(profitAfterTax < 0 ? 'loss' : 'profit', {
        amount: formatPounds(Math.abs(profitAfterTax)),
      })}
    />
  );
}

function RiskSummary(): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'dashboard.risk'});
  const getCoverLabel = useCoverLabel();
  const {ownedHoldings, totals} = usePortfolio();
  const {atRiskCount, totals: stressedTotals} = useMemo(
    () => calculateStress(ownedHoldings, DEFAULT_STRESS_SCENARIO),
    [ownedHoldings],
  );
  const cover = getCoverLabel(stressedTotals.interestCover, totals.debt);
  return (
    <>
      <Stat
        label={t('label', {points: DEFAULT_STRESS_SCENARIO.rateRisePct})}
        value={stressedTotals.interestCover === null ? cover : t('cover', {cover})}
      />
      <Badge
        tone={atRiskCount > 0 ? 'warning' : 'positive'}
        label={t('atRisk', {count: atRiskCount})}
      />
    </>
  );
}

function LockedSummary({feature}: {feature: Extract<Feature, 'tax' | 'stressTest'>}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <AppText variant="subtitle">{t(`analysis.${feature}.title`)}</AppText>
      <Caption style={styles.growing}>{t(`analysis.${feature}.subtitle`)}</Caption>
      <LockBadge feature={feature} />
    </>
  );
}

export function TaxAndRiskCards(): ReactElement {
  const {tier} = useEntitlement();
  const openFeature = useOpenFeature();
  return (
    <Columns minColumnWidth={MIN_CARD_WIDTH}>
      <Card onPress={() => openFeature('tax')} style={[styles.growing, styles.card]}>
        {hasFeature(tier, 'tax') ? <TaxSummary /> : <LockedSummary feature="tax" />}
      </Card>
      <Card onPress={() => openFeature('stressTest')} style={[styles.growing, styles.card]}>
        {hasFeature(tier, 'stressTest') ? <RiskSummary /> : <LockedSummary feature="stressTest" />}
      </Card>
    </Columns>
  );
}

const styles = StyleSheet.create({
  growing: {flexGrow: 1},
  card: {gap: spacing.xs},
});
