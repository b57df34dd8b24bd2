import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Badge} from '../../components/Badge';
import {Caption} from '../../components/Caption';
import {Card} from '../../components/Card';
import {SERIES_COLORS, type SeriesKind} from '../../components/charts/SeriesPath';
import {Stack} from '../../components/layout/Stack';
import {LineItem} from '../../components/LineItem';
import {ProgressBar} from '../../components/ProgressBar';
import {SyncBadge} from '../../components/sync/SyncBadge';
import {spacing, type Tone} from '../../constants/theme';
import {calculateRatio} from '../../domain/portfolio';
import type {ComparedProperty, ExcludedProperty} from '../../domain/stocks/comparison';
import {calculateLead, type Lead} from '../../domain/stocks/lead';
import {ASSUMED_RATE_PCT} from '../../domain/stocks/propertySide';
import type {Property} from '../../domain/types';
import {formatDate, formatPounds} from '../../utils/format';

const STANDING_TONES: Record<Lead['standing'], Tone> = {
  ahead: 'positive',
  behind: 'negative',
  level: 'neutral',
};

/** One property against the index, or the reason that it is excluded. Opens Property detail. */
export function BreakdownCard({item}: {item: ComparedProperty | ExcludedProperty}): ReactElement {
  const {t} = useTranslation();
  if ('reason' in item) {
    const reason = t(`stocks.breakdown.${item.reason}`, {
      date: formatDate(item.property.purchaseDate),
    });
    return (
      <PropertyCard
        property={item.property}
        subtitle={reason}
        badge={<Badge label={t('stocks.breakdown.excluded')} />}
      />
    );
  }
  return <ComparedCard item={item} />;
}

function ComparedCard({item}: {item: ComparedProperty}): ReactElement {
  const {t} = useTranslation();
  const {property, invested, tradeDate, propertyTotal, indexTotal} = item;
  const {standing, amount} = calculateLead(propertyTotal, indexTotal);
  const maxAmount = Math.max(propertyTotal, indexTotal);
  const notes = [
    tradeDate !== property.purchaseDate &&
      t('stocks.breakdown.nextTradingDay', {date: formatDate(tradeDate)}),
    item.usesAssumedRate && t('stocks.breakdown.assumedRate', {ratePct: ASSUMED_RATE_PCT}),
  ].filter(Boolean);

  return (
    <PropertyCard
      property={property}
      subtitle={t('stocks.breakdown.invested', {
        amount: formatPounds(invested),
        date: formatDate(property.purchaseDate),
      })}
      badge={
        <Badge
          tone={STANDING_TONES[standing]}
          label={t(`stocks.breakdown.${standing}`, {amount: formatPounds(Math.abs(amount))})}
        />
      }>
      <AmountBar
        kind="primary"
        label={t('stocks.property')}
        amount={propertyTotal}
        maxAmount={maxAmount}
      />
      <AmountBar
        kind="secondary"
        label={t('stocks.index')}
        amount={indexTotal}
        maxAmount={maxAmount}
      />
      {notes.length > 0 && <Caption>{notes.join(' ')}</Caption>}
    </PropertyCard>
  );
}

interface PropertyCardProps extends PropsWithChildren {
  property: Property;
  subtitle: string;
  badge: ReactElement;
}

function PropertyCard({property, subtitle, badge, children}: PropertyCardProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Card
      title={property.addressLine}
      accessory={badge}
      onPress={() => navigation.navigate('PropertyDetail', {propertyId: property.id})}>
      <Caption style={styles.subtitle}>{subtitle}</Caption>
      {children}
      <SyncBadge recordId={property.id} />
    </Card>
  );
}

interface AmountBarProps {
  kind: SeriesKind;
  label: string;
  amount: number;
  maxAmount: number;
}

function AmountBar({kind, label, amount, maxAmount}: AmountBarProps): ReactElement {
  return (
    <Stack gap={spacing.xs}>
      <LineItem label={label} value={formatPounds(amount)} />
      <ProgressBar color={SERIES_COLORS[kind]} fraction={calculateRatio(amount, maxAmount) ?? 0} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  subtitle: {marginTop: -spacing.sm},
});
