import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PROPERTY_TYPE_ICONS} from '../constants/icons';
import {spacing} from '../constants/theme';
import {isJointlyOwned} from '../domain/ownership';
import type {Holding} from '../domain/portfolio';
import {useTextScaledWidth} from '../hooks/useTextScaledWidth';
import {formatPercent, formatPounds, formatSignedPounds} from '../utils/format';
import {getAmountColor} from '../utils/amountColor';
import {AppText} from './AppText';
import {Caption} from './Caption';
import {Row} from './layout/Row';
import {ListRow} from './ListRow';
import {SyncBadge} from './sync/SyncBadge';

/** Below this width, measured at a font scale of 1, the amounts move under the address. */
const MIN_TWO_COLUMN_WIDTH = 350;

interface PropertyRowProps {
  holding: Holding;
  /** Replaces the LTV in the subtitle. */
  detail?: string;
}

/** A property with its equity and cashflow. Opens Property detail. */
export function PropertyRow({holding, detail}: PropertyRowProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {property, equity, ltv, debt, monthlyCashflow, valuation} = holding;
  const isStacked = useTextScaledWidth() < MIN_TWO_COLUMN_WIDTH;

  const leverage =
    debt > 0 ? t('common.ltvValue', {ltv: formatPercent(ltv)}) : t('common.noMortgage');
  const subtitleParts = [
    property.postcode,
    detail ?? (valuation.isPending ? t('common.valuing') : leverage),
    isJointlyOwned(property) && t('common.shareValue', {share: property.ownershipSharePct}),
  ];
  const amounts = (
    <>
      <AppText variant="subtitle">{formatPounds(equity)}</AppText>
      <AppText variant="captionStrong" color={getAmountColor(monthlyCashflow)}>
        {t('common.perMonth', {amount: formatSignedPounds(monthlyCashflow)})}
      </AppText>
    </>
  );

  return (
    <ListRow
      icon={PROPERTY_TYPE_ICONS[property.type]}
      title={property.addressLine}
      accessory={!isStacked && <View style={styles.amounts}>{amounts}</View>}
      hasChevron={false}
      onPress={() => navigation.navigate('PropertyDetail', {propertyId: property.id})}>
      <Caption>{subtitleParts.filter(Boolean).join(' · ')}</Caption>
      {isStacked && (
        <Row isWrapping style={styles.stackedAmounts}>
          {amounts}
        </Row>
      )}
      <SyncBadge recordId={property.id} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  amounts: {alignItems: 'flex-end'},
  stackedAmounts: {marginTop: spacing.xs},
});
