import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirmation} from '../../contexts/ConfirmationContext';
import {useSession} from '../../contexts/SessionContext';
import {useAccountState} from '../../hooks/useAccount';
import {SettingsRow} from './SettingsRow';

export function SignOutRow(): ReactElement {
  const {t} = useTranslation();
  const {signOut} = useSession();
  const requestConfirmation = useConfirmation();
  const unsentCount = useAccountState(state => state.unsyncedChanges.length);

  async function confirmSignOut(): Promise<void> {
    const isConfirmed =
      unsentCount === 0 ||
      (await requestConfirmation({
        title: t('settings.signOut.confirmTitle'),
        message: t('settings.signOut.unsentChanges', {count: unsentCount}),
        confirmLabel: t('settings.signOut.confirm'),
        cancelLabel: t('settings.signOut.cancel'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await signOut();
    }
  }

  return <SettingsRow icon="logout" title={t('settings.signOut.title')} onPress={confirmSignOut} />;
}
