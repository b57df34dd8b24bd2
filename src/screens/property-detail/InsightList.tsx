import {useNavigation} from '@react-navigation/native';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {SectionHeader} from '../../components/SectionHeader';
import type {Tone} from '../../constants/theme';
import {usePortfolio} from '../../contexts/PortfolioContext';
import {listInsights, type Insight, type InsightKind} from '../../domain/insights';
import {useAccountState} from '../../hooks/useAccount';
import {usePaymentChangeLabel} from '../../hooks/usePaymentChangeLabel';
import {useToday} from '../../hooks/useToday';
import {
  formatCover,
  formatDate,
  formatPercent,
  formatPounds,
  formatRatePct,
} from '../../utils/format';
import type {HoldingProps} from './types';

type Destination =
  'refinance' | 'stressTest' | 'sale' | 'mortgageForm' | 'propertyForm' | 'comparables';

const PRESENTATION_BY_KIND: Record<
  InsightKind,
  {icon: IconName; tone: Tone; destination: Destination}
> = {
  termOverdue: {icon: 'alert-outline', tone: 'negative', destination: 'mortgageForm'},
  fixExpired: {icon: 'calendar-alert', tone: 'negative', destination: 'refinance'},
  fixEnding: {icon: 'calendar-clock', tone: 'warning', destination: 'refinance'},
  negativeCashflow: {icon: 'cash-minus', tone: 'negative', destination: 'propertyForm'},
  lowCover: {icon: 'pulse', tone: 'warning', destination: 'stressTest'},
  termEnding: {icon: 'timer-sand', tone: 'warning', destination: 'refinance'},
  epcBelowC: {icon: 'home-lightning-bolt-outline', tone: 'warning', destination: 'sale'},
  ltvBandInReach: {icon: 'stairs-down', tone: 'positive', destination: 'refinance'},
  lowReturnOnEquity: {icon: 'scale-unbalanced', tone: 'neutral', destination: 'sale'},
  ownValueAbove: {icon: 'account-question-outline', tone: 'neutral', destination: 'comparables'},
  ownValueBelow: {icon: 'account-question-outline', tone: 'neutral', destination: 'comparables'},
};

function InsightRow({holding, insight}: HoldingProps & {insight: Insight}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const getPaymentChangeLabel = usePaymentChangeLabel();
  const marketRatePct = useAccountState(state => state.preferences.marketRatePct);
  const {kind, amount, date, ratio = 0, mortgageId} = insight;
  const {icon, tone, destination} = PRESENTATION_BY_KIND[kind];
  const propertyId = holding.property.id;

  const navigateByDestination: Record<Destination, () => void> = {
    refinance: () => navigation.navigate('Tabs', {screen: 'Refinance'}, {pop: true}),
    stressTest: () => navigation.navigate('StressTest'),
    sale: () => navigation.navigate('Sale', {propertyId}),
    mortgageForm: () => navigation.navigate('MortgageForm', {propertyId, mortgageId}),
    propertyForm: () => navigation.navigate('PropertyForm', {propertyId}),
    comparables: () => navigation.navigate('Comparables', {propertyId}),
  };
  const values = {
    amount: formatPounds(amount),
    change: getPaymentChangeLabel(amount),
    date: date && formatDate(date),
    cover: formatCover(ratio),
    ltv: formatPercent(holding.ltv, 1),
    ltvBand: formatPercent(ratio),
    otherReturn: formatPercent(ratio, 1),
    ownReturn: formatPercent(holding.returnOnEquity ?? 0, 1),
    marketRate: formatRatePct(marketRatePct),
    epcBand: holding.property.epcBand,
  };
  const messageKey =
    kind === 'fixExpired' && amount === 0
      ? 'insights.fixExpired.messageWithoutSaving'
      : (`insights.${kind}.message` as const);
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t(`insights.${kind}.title`, values)}
      subtitle={t(messageKey, values)}
      onPress={navigateByDestination[destination]}
    />
  );
}

export function InsightList({holding}: HoldingProps): ReactElement {
  const {t} = useTranslation();
  const {ownedHoldings} = usePortfolio();
  const marketRatePct = useAccountState(state => state.preferences.marketRatePct);
  const today = useToday();
  const insights = useMemo(() => {
    const otherHoldings = ownedHoldings.filter(({property}) => property.id !== holding.property.id);
    return listInsights(holding, {otherHoldings, marketRatePct, today});
  }, [holding, marketRatePct, ownedHoldings, today]);

  return (
    <>
      <SectionHeader title={t('insights.title')} />
      <RowGroup>
        {insights.map((insight, index) => (
          <InsightRow key={index} holding={holding} insight={insight} />
        ))}
        {insights.length === 0 && (
          <ListRow
            icon="check"
            title={t('insights.none.title')}
            subtitle={t('insights.none.message')}
          />
        )}
      </RowGroup>
    </>
  );
}
