import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getLowestTierForPropertyCount} from '../../domain/plans';
import {Button} from '../Button';
import {ScrollScreen} from '../layout/ScrollScreen';
import {Notice} from '../Notice';
import {StateMessage} from '../StateMessage';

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

/** Replaces a form whose record was already deleted when it opened. */
export function MissingRecordState({
  recordType,
}: {
  recordType: 'property' | 'mortgage';
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen>
      <StateMessage
        icon="delete-outline"
        tone="neutral"
        title={t(`forms.missing.${recordType}`)}
        message={t('forms.missing.message')}>
        <Button label={t('common.close')} onPress={navigation.goBack} />
      </StateMessage>
    </ScrollScreen>
  );
}
