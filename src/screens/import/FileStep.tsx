import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {FormScreen} from '../../components/layout/FormScreen';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {StateMessage} from '../../components/StateMessage';
import {useServices} from '../../contexts/ServicesContext';
import {
  checkFile,
  IMPORT_LIMITS,
  readSheet,
  type FileError,
  type Sheet,
  type SheetResult,
} from '../../domain/import/sheet';
import {writeTemplateCsv} from '../../domain/import/template';
import {useCsvShare} from '../../hooks/useCsvShare';
import type {PickedFile} from '../../services/interfaces';

export interface ImportFile {
  fileName: string;
  sheet: Sheet;
}

async function readFile(pickedFile: PickedFile): Promise<SheetResult> {
  const error = checkFile(pickedFile);
  return error ? {error} : readSheet(await pickedFile.readText());
}

export function FileStep({onRead}: {onRead(file: ImportFile): void}): ReactElement {
  const {t} = useTranslation();
  const {filePicker} = useServices();
  const {isSharing, shareCsv} = useCsvShare();
  const [isReading, setIsReading] = useState(false);
  const [fileError, setFileError] = useState<FileError | null>(null);

  async function chooseFile(): Promise<void> {
    setIsReading(true);
    try {
      const pickedFile = await filePicker.pickFile();
      if (!pickedFile) {
        return;
      }
      const {sheet, error} = await readFile(pickedFile);
      if (error) {
        setFileError(error);
      } else {
        onRead({fileName: pickedFile.fileName, sheet});
      }
    } catch {
      setFileError({code: 'unreadable'});
    } finally {
      setIsReading(false);
    }
  }

  const footer = (
    <>
      <Button
        icon="file-upload-outline"
        label={t('import.start.chooseFile')}
        isLoading={isReading}
        onPress={chooseFile}
      />
      <Button
        variant="secondary"
        label={t('import.start.shareTemplate')}
        isLoading={isSharing}
        onPress={() => shareCsv('quoin-template.csv', writeTemplateCsv())}
      />
    </>
  );

  return (
    <FormScreen footer={footer}>
      {fileError ? (
        <StateMessage
          icon="file-alert-outline"
          tone="negative"
          title={t('import.fileErrors.title')}
          message={t(`import.fileErrors.${fileError.code}`, {...IMPORT_LIMITS, ...fileError})}
        />
      ) : (
        <StateMessage
          icon="table-arrow-down"
          title={t('import.start.title')}
          message={t('import.start.message')}
        />
      )}
      <RowGroup>
        <ListRow
          icon="file-delimited-outline"
          title={t('import.start.saveTitle')}
          subtitle={t('import.start.saveDetail')}
        />
        <ListRow
          icon="table-column"
          title={t('import.start.headingsTitle')}
          subtitle={t('import.start.headingsDetail')}
        />
        <ListRow
          icon="playlist-edit"
          title={t('import.start.gapsTitle')}
          subtitle={t('import.start.gapsDetail')}
        />
      </RowGroup>
    </FormScreen>
  );
}
