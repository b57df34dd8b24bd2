import {useTranslation} from 'react-i18next';
import {useConfirmation} from '../contexts/ConfirmationContext';
import {useSession} from '../contexts/SessionContext';
import {useAccountState} from './useAccount';

/** Returns a function that signs out, and asks first if unsynced changes would be lost. */
export function useSignOut(): () => Promise<void> {
  const {t} = useTranslation();
  const {signOut} = useSession();
  const requestConfirmation = useConfirmation();
  const unsyncedCount = useAccountState(state => state.unsyncedChanges.length);

  return async () => {
    const isConfirmed =
      unsyncedCount === 0 ||
      (await requestConfirmation({
        title: t('settings.signOut.confirmTitle'),
        message: t('settings.signOut.unsentChanges', {count: unsyncedCount}),
        confirmLabel: t('settings.signOut.confirm'),
        cancelLabel: t('settings.signOut.cancel'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await signOut();
    }
  };
}
