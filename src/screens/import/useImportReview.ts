import {useMemo, useState} from 'react';
import {matchColumns, type ColumnMapping} from '../../domain/import/columns';
import {readEntries} from '../../domain/import/entries';
import {previewImport, type PreviewItem} from '../../domain/import/preview';
import type {SkippedRow} from '../../domain/import/rowGroups';
import type {Sheet} from '../../domain/import/sheet';
import type {ImportEntry} from '../../domain/import/types';
import {useAccountState} from '../../hooks/useAccount';
import {useEntitlement} from '../../hooks/useEntitlement';
import {useToday} from '../../hooks/useToday';

export interface ImportReviewState {
  mapping: ColumnMapping;
  items: PreviewItem[];
  skippedRows: SkippedRow[];
  hasEdits: boolean;
  /** Reads the file again, which discards the user's edits, unless `mapping` is unchanged. */
  applyMapping(mapping: ColumnMapping): void;
  replaceEntry(entry: ImportEntry): void;
  toggleExclusion(entry: ImportEntry): void;
}

/** Holds an import from the moment its file is read until it is confirmed. Saves nothing. */
export function useImportReview(sheet: Sheet): ImportReviewState {
  const today = useToday();
  const {propertyLimit} = useEntitlement();
  const savedProperties = useAccountState(state => state.properties);
  const [mapping, setMapping] = useState(() => matchColumns(sheet.headers));
  const [editedEntryByRow, setEditedEntryByRow] = useState(new Map<number, ImportEntry>());
  const [excludedRowNumbers, setExcludedRowNumbers] = useState(new Set<number>());

  const {entries, skippedRows} = useMemo(
    () => readEntries(sheet, mapping, today),
    [sheet, mapping, today],
  );
  const items = useMemo(
    () =>
      previewImport(
        entries.map(entry => editedEntryByRow.get(entry.property.rowNumber) ?? entry),
        {savedProperties, propertyLimit, excludedRowNumbers},
      ),
    [entries, editedEntryByRow, savedProperties, propertyLimit, excludedRowNumbers],
  );

  return {
    mapping,
    items,
    skippedRows,
    hasEdits: editedEntryByRow.size > 0,
    applyMapping: nextMapping => {
      if (nextMapping.some((column, index) => column !== mapping[index])) {
        setMapping(nextMapping);
        setEditedEntryByRow(new Map());
      }
    },
    replaceEntry: entry =>
      setEditedEntryByRow(new Map(editedEntryByRow).set(entry.property.rowNumber, entry)),
    toggleExclusion: ({property: {rowNumber}}) => {
      const rowNumbers = new Set(excludedRowNumbers);
      if (!rowNumbers.delete(rowNumber)) {
        rowNumbers.add(rowNumber);
      }
      setExcludedRowNumbers(rowNumbers);
    },
  };
}
