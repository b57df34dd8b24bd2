import Papa from 'papaparse';
import {matchColumns} from '../src/domain/import/columns';
import {type ImportContents, readEntries} from '../src/domain/import/entries';
import {readSheet} from '../src/domain/import/sheet';
import type {ImportEntry, RowProblem} from '../src/domain/import/types';
import {TODAY} from './builders';

/** Cells by header. `undefined` removes a default column. */
export type RowCells = Record<string, string | undefined>;

const COMPLETE_ROW: RowCells = {
  Address: '14 Albion Street',
  Postcode: 'LS6 1AB',
  Owner: 'Personal',
  Type: 'Terraced',
  Beds: '3',
  'Purchase Date': '12/06/2018',
  'Purchase Price': '£172,000',
  Deposit: '£43,000',
  'Purchase Costs': '£7,900',
  Rent: '£1,055',
  Costs: '£200',
  Lender: 'Example Bank',
  Balance: '£129,000',
  Rate: '4.5%',
  'Rate Type': 'Fixed',
  'Repayment Type': 'Interest only',
  'Product End': '30/06/2029',
  SVR: '7.99%',
  'Term End': '12/06/2043',
};

/** Returns a CSV file with a complete property and mortgage per row, changed by that row's cells. */
export function buildCsv(rows: RowCells[] = [{}], delimiter = ','): string {
  const records = rows.map(cells =>
    Object.fromEntries(
      Object.entries({...COMPLETE_ROW, ...cells}).filter(([, cell]) => cell !== undefined),
    ),
  );
  return Papa.unparse(records, {delimiter, newline: '\n'});
}

export function buildNumberedRows(rowCount: number): RowCells[] {
  return Array.from({length: rowCount}, (_, index) => ({Address: `${index + 1} Albion Street`}));
}

export function readCsv(text: string): ImportContents {
  const {sheet, error} = readSheet(text);
  if (error) {
    throw new Error(`readSheet refused the file: code=${error.code}`);
  }
  return readEntries(sheet, matchColumns(sheet.headers), TODAY);
}

/** Returns the first entry of a file made of `rows`. */
export function readEntry(...rows: RowCells[]): ImportEntry {
  const [entry] = readCsv(buildCsv(rows)).entries;
  if (!entry) {
    throw new Error(`The file has no entry: rows=${JSON.stringify(rows)}`);
  }
  return entry;
}

export function readProblems(...rows: RowCells[]): RowProblem[] {
  const {property, mortgages} = readEntry(...rows);
  return [property, ...mortgages].flatMap(draft => draft.problems);
}
