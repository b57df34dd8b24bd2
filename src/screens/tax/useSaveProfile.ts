import {useTranslation} from 'react-i18next';
import {useToast} from '../../contexts/ToastContext';
import type {ProfileFields} from '../../domain/types';
import {useAccountActions} from '../../hooks/useAccount';

/** Returns a function that stores profile fields, and shows a toast if storing fails. */
export function useSaveProfile(): (fields: Partial<ProfileFields>) => void {
  const {t} = useTranslation();
  const {updateProfile} = useAccountActions();
  const {showToast} = useToast();
  return fields => {
    updateProfile(fields).catch(() => showToast(t('common.saveFailed')));
  };
}
