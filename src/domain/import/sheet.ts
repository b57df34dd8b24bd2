import Papa from 'papaparse';
import {countRecognisedHeaders} from './columns';
import {cleanCell} from './csv';

export const IMPORT_LIMITS = {maxMegabyteCount: 5, maxRowCount: 5000, maxColumnCount: 200} as const;
const BYTES_PER_MEGABYTE = 1024 * 1024;
const HEADER_SEARCH_ROW_COUNT = 30;
/** Counts empty rows too, except those after the data. */
const MAX_ROW_NUMBER = 20_000;
/** Enough of a line for Papa Parse to guess its delimiter. */
const DELIMITER_SAMPLE_LENGTH = 2_000;
/** Far past what `maxColumnCount` cells of a spreadsheet take. */
const OVERLONG_LINE = /^.{50000}/m;
const LAST_CONTENT_CHARACTER = /[^,;\s][,;\s]*$/;
const WORKBOOK_FILE_NAME = /\.(xls[xmb]?|ods|numbers)$/i;
const ZIP_SIGNATURE = 'PK\u0003\u0004';

export type FileError =
  | {code: 'workbook' | 'tooLarge' | 'tooManyRows' | 'tooManyColumns' | 'notUtf8' | 'noRows'}
  | {code: 'notTable' | 'unreadable'}
  | {code: 'unclosedQuote'; rowNumber: number};

export interface SheetRow {
  /** Counts from 1, as a spreadsheet does. */
  rowNumber: number;
  cells: string[];
}

export interface Sheet {
  headers: string[];
  /** The non-empty rows below the header. */
  rows: SheetRow[];
}

export type SheetResult = {sheet: Sheet; error?: never} | {sheet?: never; error: FileError};

/** Refuses a file by its name and size, before it is read. */
export function checkFile(file: {fileName: string; byteCount: number}): FileError | null {
  if (WORKBOOK_FILE_NAME.test(file.fileName)) {
    return {code: 'workbook'};
  }
  const isTooLarge = file.byteCount > IMPORT_LIMITS.maxMegabyteCount * BYTES_PER_MEGABYTE;
  return isTooLarge ? {code: 'tooLarge'} : null;
}

/** Ranks candidate header rows by recognised headers, then by filled cells. The first wins a tie. */
function findHeaderIndex(rows: string[][]): number {
  const scores = rows.map(
    cells =>
      countRecognisedHeaders(cells) * IMPORT_LIMITS.maxColumnCount + cells.filter(Boolean).length,
  );
  return scores.indexOf(Math.max(...scores));
}

/** Papa Parse guesses the delimiter. It is shown the header line alone, as titles mislead it. */
function getHeaderDelimiter(text: string): string | undefined {
  const parsedLines = text
    .split('\n', HEADER_SEARCH_ROW_COUNT)
    .map(line => Papa.parse<string[]>(line.slice(0, DELIMITER_SAMPLE_LENGTH)));
  const lineCells = parsedLines.map(({data}) => data[0] ?? []);
  return parsedLines[findHeaderIndex(lineCells)]?.meta.delimiter;
}

/** Excel saves every row that was ever formatted, which can be a million empty ones. */
function trimEmptyRows(text: string): string {
  const lineEnd = text.indexOf('\n', text.search(LAST_CONTENT_CHARACTER));
  return lineEnd < 0 ? text : text.slice(0, lineEnd + 1);
}

interface ParsedRows {
  rows: SheetRow[];
  error: FileError | null;
}

/** Stops at the first error, so that an oversized file is not parsed to its end. */
function parseRows(text: string): ParsedRows {
  const parsed: ParsedRows = {rows: [], error: null};
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: getHeaderDelimiter(text),
    step: ({data, errors}, parser) => {
      rowNumber += 1;
      const cells = data.slice(0, IMPORT_LIMITS.maxColumnCount).map(cleanCell);
      if (errors.some(error => error.type === 'Quotes')) {
        parsed.error = {code: 'unclosedQuote', rowNumber};
      } else if (data.slice(IMPORT_LIMITS.maxColumnCount).join('').trim() !== '') {
        parsed.error = {code: 'tooManyColumns'};
      } else if (
        rowNumber > MAX_ROW_NUMBER ||
        parsed.rows.length > IMPORT_LIMITS.maxRowCount + HEADER_SEARCH_ROW_COUNT
      ) {
        parsed.error = {code: 'tooManyRows'};
      } else if (cells.some(Boolean)) {
        parsed.rows.push({rowNumber, cells});
      }
      if (parsed.error) {
        parser.abort();
      }
    },
  });
  return parsed;
}

/** Splits the text of a CSV file into its header and the rows below it. */
export function readSheet(text: string): SheetResult {
  if (text.startsWith(ZIP_SIGNATURE)) {
    return {error: {code: 'workbook'}};
  }
  if (text.includes('\uFFFD') || text.includes('\0')) {
    return {error: {code: 'notUtf8'}};
  }
  if (OVERLONG_LINE.test(text)) {
    return {error: {code: 'tooManyColumns'}};
  }
  const {rows: allRows, error} = parseRows(trimEmptyRows(text).replace(/\r\n?/g, '\n'));
  if (error) {
    return {error};
  }
  const headerIndex = findHeaderIndex(
    allRows.slice(0, HEADER_SEARCH_ROW_COUNT).map(row => row.cells),
  );
  const headers = allRows[headerIndex]?.cells ?? [];
  const rows = allRows.slice(headerIndex + 1);
  if (headers.length === 1) {
    return {error: {code: 'notTable'}};
  }
  if (rows.length === 0) {
    return {error: {code: 'noRows'}};
  }
  return rows.length > IMPORT_LIMITS.maxRowCount
    ? {error: {code: 'tooManyRows'}}
    : {sheet: {headers, rows}};
}
