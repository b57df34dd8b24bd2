import {type Column, COLUMNS, getHeader} from './columns';
import {writeCsv} from './csv';

const ALTERNATIVE_COLUMNS: Column[] = ['depositPct', 'annualRent', 'remainingTermYears'];

/** The template has no example row, which could be imported by mistake. */
export function writeTemplateCsv(): string {
  return writeCsv([COLUMNS.filter(column => !ALTERNATIVE_COLUMNS.includes(column)).map(getHeader)]);
}
