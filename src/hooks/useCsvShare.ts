import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../contexts/ServicesContext';
import {useToast} from '../contexts/ToastContext';

interface CsvShare {
  isSharing: boolean;
  /** Opens the share sheet. A failure is shown as a toast. */
  shareCsv(fileName: string, content: string): Promise<void>;
}

export function useCsvShare(): CsvShare {
  const {t} = useTranslation();
  const {fileExporter} = useServices();
  const {showToast} = useToast();
  const [isSharing, setIsSharing] = useState(false);

  async function shareCsv(fileName: string, content: string): Promise<void> {
    setIsSharing(true);
    try {
      await fileExporter.shareFile({fileName, mimeType: 'text/csv', content});
    } catch {
      showToast(t('schedule.shareFailed'), 'negative');
    } finally {
      setIsSharing(false);
    }
  }

  return {isSharing, shareCsv};
}
