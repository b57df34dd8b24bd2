import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {useToast} from '../../contexts/ToastContext';
import {useAccountState} from '../../hooks/useAccount';
import {createAccountExport} from '../../services/export/accountExport';
import {SettingsRow} from './SettingsRow';

export function ExportRow(): ReactElement {
  const {t} = useTranslation();
  const {fileExporter, getCurrentTime} = useServices();
  const {showToast} = useToast();
  const accountState = useAccountState(state => state);

  function exportAccount(): void {
    fileExporter
      .shareFile(createAccountExport(accountState, getCurrentTime()))
      .catch(() => showToast(t('settings.export.failed')));
  }

  return (
    <SettingsRow icon="tray-arrow-up" title={t('settings.export.title')} onPress={exportAccount} />
  );
}
