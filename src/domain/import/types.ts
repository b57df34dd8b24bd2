import type {PropertyFields} from '../types';
import type {FieldName} from '../validation/fieldNames';
import type {FieldErrorCode} from '../validation/fieldSchemas';
import type {MortgageTerms, MortgageValues} from '../validation/mortgageSchema';
import type {PropertyValues} from '../validation/propertySchema';

/** Why a cell could not be turned into the text of a form field. */
export type CellErrorCode =
  | 'amountAmbiguous'
  | 'percentAmbiguous'
  | 'periodAmbiguous'
  | 'depositAmbiguous'
  | 'depositMayBeTenancy'
  | 'dateOrderAmbiguous'
  | 'dateIsSerialNumber'
  | 'termAmbiguous'
  | 'choiceUnknown'
  | 'rowsDisagree'
  | 'extraCells'
  | 'headersDiffer';

export type ProblemCode = CellErrorCode | FieldErrorCode;

/** The text of a form field, or the reason why the cell has no single meaning. */
export type CellReading =
  {value: string; errorCode?: never} | {value?: never; errorCode: ProblemCode};

export interface RowProblem {
  code: ProblemCode;
  rowNumber: number;
  /** `null` for a problem with the whole row. */
  field: FieldName | null;
  /** The file's own header, or `null` if no column holds the field. */
  header: string | null;
  cellText: string;
}

/** A value that the file does not state, which the preview shows. */
export type Assumption =
  | 'depositFromBalance'
  | 'personalOwnership'
  | 'noPurchaseCosts'
  | 'noMonthlyCosts'
  | 'rateTypeFromFixEnd';

/** A property or a mortgage that has not been saved. */
export interface Draft<Values, Fields> {
  rowNumber: number;
  values: Values;
  /** `null` while there are `problems`. */
  fields: Fields | null;
  problems: RowProblem[];
  assumptions: Assumption[];
}

export type PropertyDraft = Draft<PropertyValues, PropertyFields>;
export type MortgageDraft = Draft<MortgageValues, MortgageTerms>;

/** One property of the file with its mortgages. The row number of `property` identifies it. */
export interface ImportEntry {
  property: PropertyDraft;
  mortgages: MortgageDraft[];
  /** The first row past the mortgage limit. Such an entry is corrected in the file. */
  excessMortgageRowNumber: number | null;
}
