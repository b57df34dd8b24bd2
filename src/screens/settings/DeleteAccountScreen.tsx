import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {TextField} from '../../components/fields/TextField';
import {FormScreen} from '../../components/layout/FormScreen';
import {Notice} from '../../components/Notice';
import {RowGroup} from '../../components/RowGroup';
import {useServices} from '../../contexts/ServicesContext';
import {useSession} from '../../contexts/SessionContext';
import {useToast} from '../../contexts/ToastContext';
import {useAccountState} from '../../hooks/useAccount';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import {ApiError} from '../../services/api/ApiError';
import {ExportRow} from './ExportRow';
import {TopicCard} from './TopicCard';

export function DeleteAccountScreen(): ReactElement {
  const {t} = useTranslation();
  const {billing} = useServices();
  const {deleteAccount} = useSession();
  const {showToast} = useToast();
  const openUrl = useOpenUrl();
  const email = useAccountState(state => state.profile?.email);
  const [typedText, setTypedText] = useState('');
  const [isDeleting, setIsDeleting] = useState(false);
  const confirmationWord = t('settings.deleteAccount.confirmationWord');

  async function submitDeletion(): Promise<void> {
    setIsDeleting(true);
    try {
      await deleteAccount();
      showToast(t('settings.deleteAccount.done'), 'positive');
    } catch (error) {
      const isOffline = error instanceof ApiError && error.status === null;
      showToast(
        t(isOffline ? 'settings.deleteAccount.offline' : 'settings.deleteAccount.failed'),
        'negative',
      );
      setIsDeleting(false);
    }
  }

  return (
    <FormScreen
      footer={
        <>
          <TextField
            label={t('settings.deleteAccount.confirmationLabel', {word: confirmationWord})}
            value={typedText}
            onChangeText={setTypedText}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
          />
          <Button
            variant="destructive"
            label={t('settings.deleteAccount.submit')}
            disabled={typedText.trim().toUpperCase() !== confirmationWord}
            isLoading={isDeleting}
            onPress={submitDeletion}
          />
        </>
      }>
      <TopicCard
        icon="trash-can-outline"
        tone="negative"
        title={t('settings.deleteAccount.title')}
        description={t('settings.deleteAccount.message', {email})}
      />
      <Notice
        tone="warning"
        icon="credit-card-outline"
        message={t('settings.deleteAccount.storeReminder')}
        action={{label: t('settings.plan.manage'), onPress: () => openUrl(billing.managementUrl)}}
      />
      <RowGroup>
        <ExportRow />
      </RowGroup>
    </FormScreen>
  );
}
