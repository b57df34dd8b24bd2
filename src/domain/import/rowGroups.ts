import {FIELD_NAMES} from '../validation/fieldNames';
import {PROPERTY_FIELD_NAMES} from '../validation/propertySchema';
import {countRecognisedHeaders} from './columns';
import type {FieldReadings, RowReader, RowReading} from './rowReader';
import type {Sheet, SheetRow} from './sheet';
import {normaliseWords} from './textCells';

const SUMMARY_LABEL = /^(grand |sub ?|portfolio )?(totals?|averages?|sum)\b/i;
const CASH_PURCHASE_LENDER = /^(cash( purchase| buyer)?|no mortgage|unencumbered|mortgage.free)$/i;
const REPEATED_HEADER_MATCH_COUNT = 3;
const SIGNATURE_FIELDS = FIELD_NAMES.filter(name => name !== 'addressLine' && name !== 'postcode');

/** The rows of one property. */
export interface RowGroup {
  firstRowNumber: number;
  rows: RowReading[];
  mortgageRows: RowReading[];
  /** Rows with more cells than the header: an unquoted comma, as in £1,055, shifts later cells. */
  misalignedRowNumbers: number[];
}

export interface SkippedRow {
  rowNumber: number;
  /** `repeated`: the same property and mortgage as an earlier row. */
  reason: 'notProperty' | 'repeated';
}

/** Two properties are the same when their keys are equal. */
export function getAddressKey(address: {addressLine: string; postcode: string}): string {
  return `${address.postcode}|${normaliseWords(address.addressLine)}`;
}

/** Recognises a totals row, with or without a label, and a header that is printed again. */
function isSummaryRow({cells}: SheetRow, {fields}: RowReading): boolean {
  const hasPostcode = /\d/.test(fields.postcode?.cellText ?? '');
  if (hasPostcode || fields.purchaseDate?.value) {
    return false;
  }
  return (
    !(fields.addressLine ?? fields.lender) ||
    cells.some(cell => SUMMARY_LABEL.test(cell)) ||
    countRecognisedHeaders(cells) >= REPEATED_HEADER_MATCH_COUNT
  );
}

function hasMortgage({balance, lender, ratePct}: FieldReadings): boolean {
  if (balance) {
    return balance.value !== '0';
  }
  return lender ? !CASH_PURCHASE_LENDER.test(lender.cellText) : Number(ratePct?.value) > 0;
}

function getRowSignature({fields}: RowReading): string {
  // A cell cannot contain a tab: cleanCell replaces it.
  return SIGNATURE_FIELDS.map(name => fields[name]?.value ?? fields[name]?.cellText).join('\t');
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
  const signatures = new Set<string>();
  const skippedRows: SkippedRow[] = [];
  let previousKey = '';

  for (const sheetRow of sheet.rows) {
    const {rowNumber} = sheetRow;
    const row = reader.readRow(sheetRow);
    if (isSummaryRow(sheetRow, row)) {
      skippedRows.push({rowNumber, reason: 'notProperty'});
      continue;
    }
    const previousGroup = groupByKey.get(previousKey);
    const key =
      previousGroup && continuesGroup(row, previousGroup) ? previousKey : getGroupKey(row);
    const signature = `${key}|${getRowSignature(row)}`;
    previousKey = key;
    if (signatures.has(signature)) {
      skippedRows.push({rowNumber, reason: 'repeated'});
      continue;
    }
    signatures.add(signature);

    const group = groupByKey.get(key) ?? {
      firstRowNumber: rowNumber,
      rows: [],
      mortgageRows: [],
      misalignedRowNumbers: [],
    };
    groupByKey.set(key, group);
    group.rows.push(row);
    if (hasMortgage(row.fields)) {
      group.mortgageRows.push(row);
    }
    if (sheetRow.cells.length > sheet.headers.length) {
      group.misalignedRowNumbers.push(rowNumber);
    }
  }
  return {groups: [...groupByKey.values()], skippedRows};
}
