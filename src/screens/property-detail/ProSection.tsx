import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {LockBadge} from '../../components/LockBadge';
import {RowGroup} from '../../components/RowGroup';
import {hasFeature, REQUIRED_TIER_BY_FEATURE} from '../../domain/plans';
import {useEntitlement} from '../../hooks/useEntitlement';
import {PropertyEquityCard} from '../trends/PropertyEquityCard';
import {InsightList} from './InsightList';
import type {HoldingProps} from './types';

/** The equity chart and the insights, or a locked card on a plan without them. */
export function ProSection({holding}: HoldingProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {tier} = useEntitlement();

  if (!hasFeature(tier, 'propertyInsights')) {
    return (
      <RowGroup>
        <ListRow
          icon="lightbulb-on-outline"
          title={t('insights.locked.title')}
          subtitle={t('insights.locked.message')}
          accessory={<LockBadge feature="propertyInsights" />}
          onPress={() =>
            navigation.navigate('Upgrade', {
              requiredTier: REQUIRED_TIER_BY_FEATURE.propertyInsights,
            })
          }
        />
      </RowGroup>
    );
  }
  return (
    <>
      <PropertyEquityCard holding={holding} />
      <InsightList holding={holding} />
    </>
  );
}
