import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {StandaloneScreen} from '../../components/layout/StandaloneScreen';
import {StateMessage} from '../../components/StateMessage';

export function DeletedPropertyState(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <StandaloneScreen>
      <StateMessage
        icon="home-remove-outline"
        tone="neutral"
        title={t('property.deleted.title')}
        message={t('property.deleted.message')}>
        <Button variant="secondary" label={t('common.back')} onPress={navigation.goBack} />
      </StateMessage>
    </StandaloneScreen>
  );
}
