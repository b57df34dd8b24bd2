import type {JSONColumnType} from 'kysely';
import type {RateTable} from './endpoints.js';

export interface RateTableRow {
  taxYear: string;
  version: number;
  content: JSONColumnType<RateTable>;
}

export interface RateTableTables {
  rateTables: RateTableRow;
}
