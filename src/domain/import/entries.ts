import {LIMITS} from '../../services/generated/limits';
import type {IsoDate} from '../types';
import {createMortgageSchema} from '../validation/mortgageSchema';
import {createPropertySchema} from '../validation/propertySchema';
import type {ColumnMapping} from './columns';
import {createMortgageDraft, createPropertyDraft, type DraftContext} from './drafts';
import {groupRows, type RowGroup, type SkippedRow} from './rowGroups';
import {createRowReader} from './rowReader';
import type {Sheet} from './sheet';
import type {Draft, ImportEntry} from './types';

export interface ImportContents {
  entries: ImportEntry[];
  skippedRows: SkippedRow[];
}

function createEntry(group: RowGroup, context: DraftContext): ImportEntry {
  function checkAlignment<Values, Fields>(draft: Draft<Values, Fields>): Draft<Values, Fields> {
    const problem = group.alignmentProblems.find(({rowNumber}) => rowNumber === draft.rowNumber);
    return problem ? {...draft, fields: null, problems: [problem, ...draft.problems]} : draft;
  }

  const mortgages = group.mortgageRows
    .slice(0, LIMITS.maxMortgagesPerProperty)
    .map(row => checkAlignment(createMortgageDraft(row, context)));
  return {
    property: checkAlignment(createPropertyDraft(group, mortgages, context)),
    mortgages,
    excessMortgageRowNumber: group.mortgageRows[LIMITS.maxMortgagesPerProperty]?.rowNumber ?? null,
  };
}

/** Reads the rows of `sheet` as properties with their mortgages, and validates each. */
export function readEntries(sheet: Sheet, mapping: ColumnMapping, today: IsoDate): ImportContents {
  const context = {
    reader: createRowReader(sheet, mapping, today),
    propertySchema: createPropertySchema(today),
    mortgageSchema: createMortgageSchema(today),
  };
  const {groups, skippedRows} = groupRows(sheet, context.reader);
  return {entries: groups.map(group => createEntry(group, context)), skippedRows};
}
