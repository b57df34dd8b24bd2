import type {TFunction} from 'i18next';
import {describeFieldError} from '../../components/forms/fieldErrors';
import {toAmountText} from '../../components/forms/formatValues';
import type {MortgageDraft, PropertyDraft, RowProblem} from '../../domain/import/types';

const MAX_CELL_LENGTH = 40;
const MAX_LISTED_COUNT = 6;

export function truncateCell(cell: string): string {
  return cell.length > MAX_CELL_LENGTH ? `${cell.slice(0, MAX_CELL_LENGTH)}…` : cell;
}

/** `4, 9, 12` or `1, 2, 3, 4, 5, 6 and 20 more` */
export function listItems(t: TFunction, allItems: (string | number)[]): string {
  const items = allItems.slice(0, MAX_LISTED_COUNT).join(', ');
  const count = allItems.length - MAX_LISTED_COUNT;
  return count > 0 ? t('import.preview.moreItems', {items, count}) : items;
}

function describeCause(t: TFunction, {code}: RowProblem): string {
  switch (code) {
    case 'required':
    case 'amountAmbiguous':
    case 'percentAmbiguous':
    case 'depositAmbiguous':
    case 'dateOrderAmbiguous':
    case 'dateIsSerialNumber':
    case 'termAmbiguous':
    case 'choiceUnknown':
    case 'rowsDisagree':
    case 'extraCells':
    case 'headersDiffer':
    case 'periodAmbiguous':
    case 'depositMayBeTenancy':
      return t(`import.problems.${code}`);
    default:
      return describeFieldError(t, code);
  }
}

/** Names the row, the column by its header in the file, and the cell. */
export function describeProblem(t: TFunction, problem: RowProblem): string {
  const {rowNumber, field, header, cellText} = problem;
  const message = describeCause(t, problem);
  if (field === null) {
    return t('import.problems.row', {rowNumber, message});
  }
  // One column can hold two fields, so a missing value is named by its field.
  const column =
    header === null || problem.code === 'required'
      ? t(`forms.labels.${field}`)
      : truncateCell(header);
  return t(cellText ? 'import.problems.cell' : 'import.problems.column', {
    rowNumber,
    column,
    cell: truncateCell(cellText),
    message,
  });
}

export function describeAssumptions(
  t: TFunction,
  {assumptions, values}: PropertyDraft | MortgageDraft,
): string {
  const assumedValues =
    'deposit' in values ? {deposit: toAmountText(values.deposit)} : {rateType: values.rateType};
  return t('import.assumptions.summary', {
    assumptions: assumptions
      .map(assumption => t(`import.assumptions.${assumption}`, assumedValues))
      .join(', '),
  });
}
