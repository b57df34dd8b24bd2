import type {Database} from '../database/database.js';
import type {Mortgage} from './endpoints.js';
import type {MortgageRow} from './tables.js';

export function toMortgage({userId, updatedAt, ...fields}: MortgageRow): Mortgage {
  return {...fields, updatedAt: updatedAt.toISOString()};
}

export function findMortgage(database: Database, id: string): Promise<MortgageRow | undefined> {
  return database.selectFrom('mortgages').selectAll().where('id', '=', id).executeTakeFirst();
}
