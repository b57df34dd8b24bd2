import Papa from 'papaparse';

const BYTE_ORDER_MARK = '\uFEFF';
/** Text that a spreadsheet would evaluate. Leading apostrophes count, so that escaping reverses. */
const FORMULA_START = /^'*[=+\-@\t\r]/;

export type CsvCell = string | number | null;

/** The byte order mark makes Excel read the file as UTF-8. */
export function writeCsv(rows: CsvCell[][]): string {
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, {escapeFormulae: FORMULA_START})}\r\n`;
}

/** Removes the apostrophe that `writeCsv` puts before a formula, and surplus white space. */
export function cleanCell(cell: string): string {
  const text = cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
  return text.replace(/\s+/g, ' ').trim();
}
