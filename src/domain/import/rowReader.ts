import {LIMITS} from '../../services/generated/limits';
import {MONTHS_PER_YEAR} from '../dates';
import {normalisePostcode, parseAmount} from '../parsing';
import type {IsoDate} from '../types';
import type {FieldName} from '../validation/fieldNames';
import type {Column, ColumnMapping} from './columns';
import {
  type DateContext,
  isMonthFirstDate,
  readDate,
  readRemainingTerm,
  readTermEnd,
} from './dateCells';
import {
  readAmount,
  readBedrooms,
  readDeposit,
  readDepositPct,
  readMonthlyAmount,
  readPercentage,
} from './numberCells';
import type {Sheet, SheetRow} from './sheet';
import {
  isEmptyCell,
  readOwnership,
  readOwnerShare,
  readPropertyType,
  readRateType,
  readRepayment,
  splitAddress,
} from './textCells';
import type {CellReading, ProblemCode} from './types';

const DATE_COLUMNS: Column[] = ['purchaseDate', 'fixEnd', 'termEnd', 'remainingTermYears'];
/** A two-digit purchase year just ahead of today is reported as future, not read as 19xx. */
const PURCHASE_YEAR_MARGIN = 20;
const END_YEAR_MARGIN = 60;

/** A field's reading and the cell that it came from. */
export interface FieldReading {
  /** `undefined` when there is an `errorCode`. */
  value: string | undefined;
  errorCode: ProblemCode | undefined;
  rowNumber: number;
  header: string | null;
  cellText: string;
}

export type FieldReadings = Partial<Record<FieldName, FieldReading>>;

export interface RowReading {
  rowNumber: number;
  /** Has no key for a field whose cells are empty or unmapped. */
  fields: FieldReadings;
}

type FieldRule = [field: FieldName, column: Column, readCell: CellReader];
type CellReader = (cell: string, earlierFields: FieldReadings) => CellReading;

function readPostcode(cell: string): CellReading {
  return {value: normalisePostcode(cell) ?? cell};
}

function getPurchasePrice(fields: FieldReadings): number | null {
  return parseAmount(fields.purchasePrice?.value ?? '');
}

/** When two rules read one field, the earlier wins unless its cell is empty or a term in years. */
function createFieldRules(hasMonthFirstDates: boolean, today: IsoDate): FieldRule[] {
  const year = Number(today.slice(0, 4));
  const pastDates: DateContext = {hasMonthFirstDates, latestYear: year + PURCHASE_YEAR_MARGIN};
  const endDates: DateContext = {hasMonthFirstDates, latestYear: year + END_YEAR_MARGIN};
  const readPounds: CellReader = cell => readAmount(cell);
  const readRate: CellReader = cell => readPercentage(cell, LIMITS.maxRatePct);
  return [
    ['addressLine', 'addressLine', cell => ({value: splitAddress(cell).addressLine})],
    ['postcode', 'postcode', readPostcode],
    ['postcode', 'addressLine', cell => readPostcode(splitAddress(cell).postcode)],
    ['ownership', 'ownership', readOwnership],
    ['ownershipSharePct', 'ownershipSharePct', cell => readPercentage(cell, 100)],
    ['ownershipSharePct', 'ownership', readOwnerShare],
    ['type', 'type', readPropertyType],
    ['bedrooms', 'bedrooms', readBedrooms],
    ['purchaseDate', 'purchaseDate', cell => readDate(cell, pastDates)],
    ['purchasePrice', 'purchasePrice', readPounds],
    ['deposit', 'deposit', (cell, fields) => readDeposit(cell, getPurchasePrice(fields))],
    ['deposit', 'depositPct', (cell, fields) => readDepositPct(cell, getPurchasePrice(fields))],
    ['purchaseCosts', 'purchaseCosts', readPounds],
    ['improvementCosts', 'improvementCosts', readPounds],
    ['ownValue', 'ownValue', readPounds],
    ['monthlyRent', 'monthlyRent', readMonthlyAmount],
    ['monthlyRent', 'annualRent', cell => readAmount(cell, MONTHS_PER_YEAR)],
    ['monthlyCosts', 'monthlyCosts', readMonthlyAmount],
    ['lender', 'lender', cell => ({value: cell})],
    ['balance', 'balance', readPounds],
    ['ratePct', 'ratePct', readRate],
    ['rateType', 'rateType', readRateType],
    ['repayment', 'repayment', readRepayment],
    ['fixEnd', 'fixEnd', cell => readDate(cell, endDates)],
    ['followOnRatePct', 'followOnRatePct', readRate],
    ['termEnd', 'termEnd', cell => readTermEnd(cell, endDates)],
    ['termEnd', 'remainingTermYears', cell => readRemainingTerm(cell, endDates, today)],
  ];
}

export interface RowReader {
  readRow(row: SheetRow): RowReading;
  /** Returns the file's header for `field`, or `null` if no column holds it. */
  getFieldHeader(field: FieldName): string | null;
}

export function createRowReader(sheet: Sheet, mapping: ColumnMapping, today: IsoDate): RowReader {
  const dateIndexes = DATE_COLUMNS.map(column => mapping.indexOf(column));
  const hasMonthFirstDates = sheet.rows.some(row =>
    dateIndexes.some(index => isMonthFirstDate(row.cells[index] ?? '')),
  );
  const rules = createFieldRules(hasMonthFirstDates, today)
    .map(([field, column, readCell]) => ({field, readCell, columnIndex: mapping.indexOf(column)}))
    .filter(rule => rule.columnIndex >= 0)
    .map(rule => ({...rule, header: sheet.headers[rule.columnIndex] || null}));

  return {
    getFieldHeader: field => rules.find(rule => rule.field === field)?.header ?? null,
    readRow: ({rowNumber, cells}) => {
      const fields: FieldReadings = {};
      for (const {field, columnIndex, header, readCell} of rules) {
        const cellText = cells[columnIndex] ?? '';
        const isRead = field in fields && fields[field]?.errorCode !== 'termAmbiguous';
        if (isRead || isEmptyCell(cellText)) {
          continue;
        }
        const {value, errorCode} = readCell(cellText, fields);
        if (value !== '') {
          fields[field] = {value, errorCode, rowNumber, header, cellText};
        }
      }
      return {rowNumber, fields};
    },
  };
}
