import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {Row} from '../../components/layout/Row';
import {spacing} from '../../constants/theme';
import {usePortfolio} from '../../contexts/PortfolioContext';
import {useAddProperty} from '../../hooks/useAddProperty';
import {useAgeLabel} from '../../hooks/useAgeLabel';

/** Describes the oldest valuation, so that the age holds for every property. */
function useValuationStatus(): string {
  const {t} = useTranslation();
  const getAgeLabel = useAgeLabel();
  const {holdings} = usePortfolio();
  const [oldestTimestamp] = holdings
    .flatMap(({valuation}) => valuation.market?.computedAt ?? [])
    .sort();
  const isPending = holdings.some(({valuation}) => valuation.isPending);
  return isPending || !oldestTimestamp
    ? t('common.valuing')
    : t('dashboard.valued', {age: getAgeLabel(oldestTimestamp)});
}

export function DashboardToolbar(): ReactElement {
  const {t} = useTranslation();
  const addProperty = useAddProperty();
  const valuationStatus = useValuationStatus();
  const propertyCount = t('common.propertyCount', {count: usePortfolio().holdings.length});
  return (
    <Row style={styles.toolbar}>
      <View style={styles.shrinking}>
        <AppText role="heading" variant="title" color="onHero">
          {t('dashboard.title')}
        </AppText>
        <AppText
          variant="caption"
          color="onHeroSecondary"
          maxFontSizeMultiplier={1.4}>{`${propertyCount} · ${valuationStatus}`}</AppText>
      </View>
      <IconButton
        icon="plus"
        label={t('common.addProperty')}
        color="onHero"
        backgroundColor="heroTile"
        onPress={addProperty}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: {paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm},
  shrinking: {flexShrink: 1},
});
