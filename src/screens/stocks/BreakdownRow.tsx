import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Stack} from '../../components/layout/Stack';
import {LineItem} from '../../components/LineItem';
import {ListRow} from '../../components/ListRow';
import {SyncBadge} from '../../components/sync/SyncBadge';
import {PROPERTY_TYPE_ICONS} from '../../constants/icons';
import {spacing, type Tone} from '../../constants/theme';
import type {ComparedProperty, ExcludedProperty} from '../../domain/stocks/comparison';
import {calculateLead, type Lead} from '../../domain/stocks/lead';
import {ASSUMED_RATE_PCT} from '../../domain/stocks/propertySide';
import {formatDate, formatPounds} from '../../utils/format';

const STANDING_TONES: Record<Lead['standing'], Tone> = {
  ahead: 'positive',
  behind: 'negative',
  level: 'neutral',
};

function Note({text}: {text: string}): ReactElement {
  return (
    <AppText variant="caption" color="textSecondary">
      {text}
    </AppText>
  );
}

function ComparedDetails({item}: {item: ComparedProperty}): ReactElement {
  const {t} = useTranslation();
  const {property, invested, tradeDate, propertyTotal, indexTotal} = item;
  const {standing, amount} = calculateLead(propertyTotal, indexTotal);
  return (
    <>
      <Note
        text={t('stocks.breakdown.invested', {
          amount: formatPounds(invested),
          date: formatDate(property.purchaseDate),
        })}
      />
      <LineItem label={t('stocks.property')} value={formatPounds(propertyTotal)} />
      <LineItem label={t('stocks.index')} value={formatPounds(indexTotal)} />
      {tradeDate !== property.purchaseDate && (
        <Note text={t('stocks.breakdown.nextTradingDay', {date: formatDate(tradeDate)})} />
      )}
      {item.usesAssumedRate && (
        <Note text={t('stocks.breakdown.assumedRate', {ratePct: ASSUMED_RATE_PCT})} />
      )}
      <Badge
        tone={STANDING_TONES[standing]}
        label={t(`stocks.breakdown.${standing}`, {amount: formatPounds(Math.abs(amount))})}
      />
    </>
  );
}

function ExcludedDetails({item}: {item: ExcludedProperty}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <Note
        text={t(`stocks.breakdown.${item.reason}`, {date: formatDate(item.property.purchaseDate)})}
      />
      <Badge label={t('stocks.breakdown.excluded')} />
    </>
  );
}

/** One property against the index, or the reason that it is excluded. Opens Property detail. */
export function BreakdownRow({item}: {item: ComparedProperty | ExcludedProperty}): ReactElement {
  const navigation = useNavigation();
  const {property} = item;
  const isExcluded = 'reason' in item;
  return (
    <ListRow
      icon={PROPERTY_TYPE_ICONS[property.type]}
      tone={isExcluded ? 'neutral' : 'positive'}
      title={property.addressLine}
      hasChevron={false}
      onPress={() => navigation.navigate('PropertyDetail', {propertyId: property.id})}>
      <Stack gap={spacing.xs} style={styles.details}>
        {isExcluded ? <ExcludedDetails item={item} /> : <ComparedDetails item={item} />}
        <SyncBadge recordId={property.id} />
      </Stack>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  details: {marginTop: 2},
});
