import {useTranslation} from 'react-i18next';
import {useToast} from '../contexts/ToastContext';
import type {ProfileFields} from '../domain/types';
import type {Preferences} from '../services/account/types';
import {useAccountActions} from './useAccount';

interface SettingsWriters {
  saveProfile(fields: Partial<ProfileFields>): void;
  savePreferences(preferences: Partial<Preferences>): void;
}

/** Returns functions that store a setting, and show a toast if storing fails. */
export function useSaveSettings(): SettingsWriters {
  const {t} = useTranslation();
  const {updateProfile, updatePreferences} = useAccountActions();
  const {showToast} = useToast();
  const reportFailure = (): void => showToast(t('common.saveFailed'), 'negative');
  return {
    saveProfile: fields => void updateProfile(fields).catch(reportFailure),
    savePreferences: preferences => void updatePreferences(preferences).catch(reportFailure),
  };
}
