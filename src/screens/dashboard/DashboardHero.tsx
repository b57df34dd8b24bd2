import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {HeroTiles} from '../../components/HeroTiles';
import {Icon} from '../../components/Icon';
import {spacing} from '../../constants/theme';
import {usePortfolio} from '../../contexts/PortfolioContext';
import {isJointlyOwned} from '../../domain/ownership';
import {roundEquityLines} from '../../domain/portfolio';
import {roundToPounds} from '../../domain/rounding';
import {useCoverLabel} from '../../hooks/useCoverLabel';
import {getHeroAmountColor} from '../../utils/amountColor';
import {formatPercent, formatPounds, formatSignedPounds} from '../../utils/format';
import {useYearEquityChange} from '../trends/useYearEquityChange';
import {QuickActions} from './QuickActions';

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
  const hasJointProperty = holdings.some(({property}) => isJointlyOwned(property));
  const equityLabel = t(hasJointProperty ? 'dashboard.netEquityShare' : 'dashboard.netEquity');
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
  shrinking: {flexShrink: 1},
  change: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
