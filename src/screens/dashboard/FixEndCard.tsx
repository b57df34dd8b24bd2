import {useNavigation} from '@react-navigation/native';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {usePortfolio} from '../../contexts/PortfolioContext';
import {
  calculateFixEndPaymentChange,
  getFixStatus,
  REMORTGAGE_WINDOW_DAYS,
} from '../../domain/mortgage';
import {listUpcomingFixEnds, type UpcomingFixEnd} from '../../domain/refinance';
import {usePaymentChangeLabel} from '../../hooks/usePaymentChangeLabel';
import {useToday} from '../../hooks/useToday';
import {formatRatePct} from '../../utils/format';

function NextFixEndRow({
  upcomingFixEnd,
  onPress,
}: {
  upcomingFixEnd: UpcomingFixEnd;
  onPress(): void;
}): ReactElement {
  const {t} = useTranslation();
  const getPaymentChangeLabel = usePaymentChangeLabel();
  const {property, mortgage, dayCount} = upcomingFixEnd;
  return (
    <ListRow
      icon="calendar-clock"
      tone={dayCount <= REMORTGAGE_WINDOW_DAYS ? 'warning' : 'positive'}
      title={t('dashboard.fixEnd.next', {count: dayCount})}
      subtitle={t('dashboard.fixEnd.nextDetail', {
        address: property.addressLine,
        rate: formatRatePct(mortgage.followOnRatePct ?? mortgage.ratePct),
        change: getPaymentChangeLabel(calculateFixEndPaymentChange(mortgage)),
      })}
      onPress={onPress}
    />
  );
}

/** The next fix end, and any fixes that have already ended. */
export function FixEndCard(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {holdings} = usePortfolio();
  const today = useToday();
  const {nextFixEnd, expiredHoldings} = useMemo(
    () => ({
      nextFixEnd: listUpcomingFixEnds(holdings, today)[0],
      expiredHoldings: holdings.filter(({positions}) =>
        positions.some(position => getFixStatus(position, today) === 'expired'),
      ),
    }),
    [holdings, today],
  );
  const [firstExpired] = expiredHoldings;
  const openRefinance = (): void => navigation.navigate('Tabs', {screen: 'Refinance'});

  if (!nextFixEnd && !firstExpired) {
    return null;
  }
  return (
    <RowGroup>
      {firstExpired && (
        <ListRow
          icon="calendar-alert"
          tone="negative"
          title={t('dashboard.fixEnd.expired', {count: expiredHoldings.length})}
          subtitle={t('dashboard.fixEnd.expiredDetail', {
            count: expiredHoldings.length,
            address: firstExpired.property.addressLine,
          })}
          onPress={openRefinance}
        />
      )}
      {nextFixEnd && <NextFixEndRow upcomingFixEnd={nextFixEnd} onPress={openRefinance} />}
    </RowGroup>
  );
}
