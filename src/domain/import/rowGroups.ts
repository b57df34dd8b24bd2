import type {FieldName} from '../validation/fieldNames';
import {MORTGAGE_FIELD_NAMES} from '../validation/mortgageSchema';
import {PROPERTY_FIELD_NAMES} from '../validation/propertySchema';
import {countRecognisedHeaders, recogniseHeader} from './columns';
import type {FieldReadings, RowReader, RowReading} from './rowReader';
import type {Sheet, SheetRow} from './sheet';
import {normaliseWords, splitAddress} from './textCells';
import type {RowProblem} from './types';

const SUMMARY_LABEL = /^(grand |sub ?|portfolio )?(totals?|averages?|sum)\b/i;
const CASH_PURCHASE_LENDER =
  /^(cash( purchase| buyer)?|no mortgage|paid off|unencumbered|mortgage.free)$/i;
const REPEATED_HEADER_MATCH_COUNT = 3;
const PROPERTY_SIGNATURE_FIELDS = PROPERTY_FIELD_NAMES.filter(
  name => name !== 'addressLine' && name !== 'postcode',
);

/** The rows of one property. */
export interface RowGroup {
  firstRowNumber: number;
  rows: RowReading[];
  mortgageRows: RowReading[];
  /** One for each row whose cells may not line up with the header. */
  alignmentProblems: RowProblem[];
}

export interface SkippedRow {
  rowNumber: number;
  /** `repeated`: the same property and mortgage as an earlier row. */
  reason: 'notProperty' | 'repeated';
}

/** Two properties are the same when their keys are equal. */
export function getAddressKey(address: {addressLine: string; postcode: string}): string {
  return `${address.postcode}|${normaliseWords(splitAddress(address.addressLine).addressLine)}`;
}

function isRepeatedHeader(cells: string[]): boolean {
  return countRecognisedHeaders(cells) >= REPEATED_HEADER_MATCH_COUNT;
}

/** Recognises a totals row, with or without a label, and a header that is printed again. */
function isSummaryRow({cells}: SheetRow, {fields}: RowReading): boolean {
  const hasPostcode = /\d/.test(fields.postcode?.cellText ?? '');
  if (hasPostcode || fields.purchaseDate?.value) {
    return false;
  }
  return (
    !(fields.addressLine ?? fields.lender ?? fields.fixEnd?.value ?? fields.termEnd?.value) ||
    cells.some(cell => SUMMARY_LABEL.test(cell)) ||
    isRepeatedHeader(cells)
  );
}

/** Whether a later header row gives a column another meaning than `headers` does. */
function differsFromHeaders(cells: string[], headers: string[]): boolean {
  return cells.some((cell, index) => {
    const column = recogniseHeader(cell);
    return column !== null && column !== recogniseHeader(headers[index] ?? '');
  });
}

function hasMortgage({balance, lender, ratePct}: FieldReadings): boolean {
  if (balance) {
    return balance.value !== '0';
  }
  return lender ? !CASH_PURCHASE_LENDER.test(lender.cellText) : Number(ratePct?.value) > 0;
}

function getSignature({fields}: RowReading, fieldNames: readonly FieldName[]): string {
  // A cell cannot contain a tab: cleanCell replaces it.
  return fieldNames.map(name => fields[name]?.value ?? fields[name]?.cellText).join('\t');
}

/** Merged cells export as empty, so a further mortgage may have no property cells, or no postcode. */
function continuesGroup({fields}: RowReading, group: RowGroup): boolean {
  return fields.addressLine
    ? !fields.postcode && fields.addressLine.value === group.rows[0]?.fields.addressLine?.value
    : PROPERTY_FIELD_NAMES.every(name => !fields[name]);
}

function getGroupKey({fields, rowNumber}: RowReading): string {
  const addressLine = fields.addressLine?.value;
  return addressLine
    ? getAddressKey({addressLine, postcode: fields.postcode?.value ?? ''})
    : String(rowNumber);
}

/** Collects the rows of each property, in the order of the file. */
export function groupRows(
  sheet: Sheet,
  reader: RowReader,
): {groups: RowGroup[]; skippedRows: SkippedRow[]} {
  const groupByKey = new Map<string, RowGroup>();
  const rowSignatures = new Set<string>();
  const mortgageSignatures = new Set<string>();
  const skippedRows: SkippedRow[] = [];
  let previousKey = '';
  let isUnderOtherHeaders = false;

  for (const sheetRow of sheet.rows) {
    const {rowNumber, cells} = sheetRow;
    const row = reader.readRow(sheetRow);
    if (isSummaryRow(sheetRow, row)) {
      skippedRows.push({rowNumber, reason: 'notProperty'});
      if (isRepeatedHeader(cells)) {
        isUnderOtherHeaders = differsFromHeaders(cells, sheet.headers);
      }
      continue;
    }
    const previousGroup = groupByKey.get(previousKey);
    const key =
      previousGroup && continuesGroup(row, previousGroup) ? previousKey : getGroupKey(row);
    previousKey = key;
    const mortgageSignature = `${key}|${getSignature(row, MORTGAGE_FIELD_NAMES)}`;
    const rowSignature = `${mortgageSignature}|${getSignature(row, PROPERTY_SIGNATURE_FIELDS)}`;
    if (rowSignatures.has(rowSignature)) {
      skippedRows.push({rowNumber, reason: 'repeated'});
      continue;
    }
    // A file with a row per tenancy restates the mortgage beside each rent.
    const isMortgageRestated = row.fields.monthlyRent && mortgageSignatures.has(mortgageSignature);
    rowSignatures.add(rowSignature);
    mortgageSignatures.add(mortgageSignature);

    const group = groupByKey.get(key) ?? {
      firstRowNumber: rowNumber,
      rows: [],
      mortgageRows: [],
      alignmentProblems: [],
    };
    groupByKey.set(key, group);
    group.rows.push(row);
    if (hasMortgage(row.fields) && !isMortgageRestated) {
      group.mortgageRows.push(row);
    }
    // An unquoted comma, as in £1,055, adds a cell and shifts those after it.
    if (isUnderOtherHeaders || cells.length > sheet.headers.length) {
      const code = isUnderOtherHeaders ? 'headersDiffer' : 'extraCells';
      group.alignmentProblems.push({code, rowNumber, field: null, header: null, cellText: ''});
    }
  }
  return {groups: [...groupByKey.values()], skippedRows};
}
