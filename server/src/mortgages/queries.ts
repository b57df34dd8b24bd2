import type {Database} from '../database/database.js';
import type {Mortgage} from './endpoints.js';
import type {MortgageRow} from './tables.js';

export function toMortgage({userId, updatedAt, ...fields}: MortgageRow): Mortgage {
  return {...fields, updatedAt: updatedAt.toISOString()};
}

export function findMortgage(database: Database, id: string): Promise<MortgageRow | undefined> {
  return database.selectFrom('mortgages').selectAll().where('id', '=', id).executeTakeFirst();
}

/** The order is stable, so that an unchanged list keeps its ETag. */
export async function listMortgages(database: Database, userId: string): Promise<Mortgage[]> {
  const rows = await database
    .selectFrom('mortgages')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('id')
    .execute();
  return rows.map(toMortgage);
}
