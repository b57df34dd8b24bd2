import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getLowestTierForPropertyCount} from '../domain/plans';
import {Notice} from './Notice';

/** Offers the lowest plan that covers `requiredPropertyCount`. The screen beneath keeps its state. */
export function PlanLimitNotice({
  message,
  requiredPropertyCount,
}: {
  message: string;
  requiredPropertyCount: number;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requiredTier = getLowestTierForPropertyCount(requiredPropertyCount);
  return (
    <Notice
      tone="warning"
      icon="lock-outline"
      message={message}
      action={{
        label: t('common.seePlans'),
        onPress: () => navigation.navigate('Upgrade', {requiredTier}),
      }}
    />
  );
}
