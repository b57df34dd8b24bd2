import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../Button';
import {ScrollScreen} from '../layout/ScrollScreen';
import {StateMessage} from '../StateMessage';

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
