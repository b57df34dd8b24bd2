import type {ParseKeys} from 'i18next';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLeaveGuard} from '../../components/forms/useLeaveGuard';
import {findContestedColumns} from '../../domain/import/columns';
import type {ImportRecords} from '../../domain/import/preview';
import {useAppTheme} from '../../hooks/useAppTheme';
import {ColumnsStep} from './ColumnsStep';
import {DraftStep, type DraftSelection} from './DraftStep';
import type {ImportFile} from './FileStep';
import {PreviewStep} from './PreviewStep';
import {useImportReview} from './useImportReview';
import {useStepHeader} from './useStepHeader';

interface ImportReviewProps {
  file: ImportFile;
  onBack(): void;
  onImported(records: ImportRecords): void;
}

function getTitleKey(selection: DraftSelection | null, isMatchingColumns: boolean): ParseKeys {
  if (selection) {
    return selection.mortgage ? 'common.screens.EditMortgage' : 'common.screens.EditProperty';
  }
  return isMatchingColumns ? 'import.columns.title' : 'import.preview.title';
}

/** The preview, with the column and row editors laid over it so that it keeps its scroll position. */
export function ImportReview({file, onBack, onImported}: ImportReviewProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const review = useImportReview(file.sheet);
  const hasAddressColumn = review.mapping.includes('addressLine');
  const [isMatchingColumns, setIsMatchingColumns] = useState(
    () => !hasAddressColumn || findContestedColumns(file.sheet.headers).length > 0,
  );
  const [selection, setSelection] = useState<DraftSelection | null>(null);
  const isEditorOpen = isMatchingColumns || selection !== null;
  useStepHeader(t(getTitleKey(selection, isMatchingColumns)));
  // An open editor handles going back itself.
  useLeaveGuard(!isEditorOpen && review.hasEdits, isEditorOpen ? undefined : onBack);

  return (
    <View style={styles.container}>
      <View aria-hidden={isEditorOpen} style={styles.container}>
        <PreviewStep
          file={file}
          review={review}
          onEditColumns={() => setIsMatchingColumns(true)}
          onEditDraft={setSelection}
          onImported={onImported}
        />
      </View>
      {isEditorOpen && (
        <View style={[StyleSheet.absoluteFill, {backgroundColor: colors.background}]}>
          {selection ? (
            <DraftStep
              selection={selection}
              onChange={review.replaceEntry}
              onClose={() => setSelection(null)}
            />
          ) : (
            <ColumnsStep
              sheet={file.sheet}
              review={review}
              onBack={hasAddressColumn ? () => setIsMatchingColumns(false) : onBack}
              onClose={() => setIsMatchingColumns(false)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
});
