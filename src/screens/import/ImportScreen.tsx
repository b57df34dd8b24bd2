import {useState, type ReactElement} from 'react';
import type {ImportRecords} from '../../domain/import/preview';
import {FileStep, type ImportFile} from './FileStep';
import {ImportReview} from './ImportReview';
import {ProgressStep} from './ProgressStep';

export function ImportScreen(): ReactElement {
  const [file, setFile] = useState<ImportFile | null>(null);
  const [importedRecords, setImportedRecords] = useState<ImportRecords | null>(null);

  if (importedRecords) {
    return <ProgressStep records={importedRecords} />;
  }
  return file ? (
    <ImportReview file={file} onBack={() => setFile(null)} onImported={setImportedRecords} />
  ) : (
    <FileStep onRead={setFile} />
  );
}
