import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {useToast} from '../../contexts/ToastContext';
import {useAccountActions} from '../../hooks/useAccount';
import {SettingsRow} from './SettingsRow';

export function ExportRow(): ReactElement {
  const {t} = useTranslation();
  const {fileExporter} = useServices();
  const {showToast} = useToast();
  const {createExport} = useAccountActions();

  function exportAccount(): void {
    fileExporter
      .shareFile(createExport())
      .catch(() => showToast(t('settings.export.failed'), 'negative'));
  }

  return (
    <SettingsRow icon="tray-arrow-up" title={t('settings.export.title')} onPress={exportAccount} />
  );
}
