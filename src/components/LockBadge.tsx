import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {REQUIRED_TIER_BY_FEATURE, type Feature} from '../domain/plans';
import {Badge} from './Badge';

/** Names the plan that unlocks `feature`. */
export function LockBadge({feature}: {feature: Feature}): ReactElement {
  const {t} = useTranslation();
  return <Badge icon="lock" label={t(`common.tiers.${REQUIRED_TIER_BY_FEATURE[feature]}`)} />;
}
