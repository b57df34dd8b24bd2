import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {HeroTiles} from '../../components/HeroTiles';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Row} from '../../components/layout/Row';
import {spacing} from '../../constants/theme';
import {usePortfolio} from '../../contexts/PortfolioContext';
import {roundEquityLines} from '../../domain/portfolio';
import {roundToPounds} from '../../domain/rounding';
import {useAddProperty} from '../../hooks/useAddProperty';
import {useAgeLabel} from '../../hooks/useAgeLabel';
import {useCoverLabel} from '../../hooks/useCoverLabel';
import {getHeroAmountColor} from '../../utils/amountColor';
import {formatPercent, formatPounds, formatSignedPounds} from '../../utils/format';
import {useYearEquityChange} from '../trends/useYearEquityChange';
import {QuickActions} from './QuickActions';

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

function YearChange(): ReactElement | null {
  const {t} = useTranslation();
  const change = roundToPounds(useYearEquityChange());
  if (change === 0) {
    return null;
  }
  const color = getHeroAmountColor(change);
  return (
    <View style={styles.change}>
      <Icon name={change > 0 ? 'arrow-top-right' : 'arrow-bottom-right'} size={16} color={color} />
      <AppText variant="bodyStrong" color={color} style={styles.shrinking}>
        {t('dashboard.yearChange', {amount: formatSignedPounds(change)})}
      </AppText>
    </View>
  );
}

export function DashboardHero(): ReactElement {
  const {t} = useTranslation();
  const getCoverLabel = useCoverLabel();
  const {holdings, totals} = usePortfolio();
  const {value, debt, equity} = roundEquityLines(totals);
  const hasSharedProperty = holdings.some(({property}) => property.ownershipSharePct < 100);
  const equityLabel = t(hasSharedProperty ? 'dashboard.netEquityShare' : 'dashboard.netEquity');
  return (
    <>
      <View>
        <View accessible role="group" aria-label={`${equityLabel}: ${formatPounds(equity)}`}>
          <AppText variant="bodyStrong" color="onHeroSecondary">
            {equityLabel}
          </AppText>
          <AppText variant="display" color="onHero">
            {formatPounds(equity)}
          </AppText>
        </View>
        <YearChange />
      </View>
      <HeroTiles
        tiles={[
          {label: t('dashboard.value'), value: formatPounds(value)},
          {label: t('dashboard.debt'), value: formatPounds(debt)},
          {label: t('dashboard.ltv'), value: formatPercent(totals.ltv)},
          {label: t('dashboard.monthlyRent'), value: formatPounds(totals.monthlyRent)},
          {
            label: t('dashboard.monthlyCashflow'),
            value: formatSignedPounds(totals.monthlyCashflow),
            valueColor: getHeroAmountColor(totals.monthlyCashflow),
          },
          {
            label: t('dashboard.interestCover'),
            value: getCoverLabel(totals.interestCover, totals.debt),
          },
        ]}
      />
      <QuickActions />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm},
  shrinking: {flexShrink: 1},
  change: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
