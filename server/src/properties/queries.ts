import type {SelectQueryBuilder} from 'kysely';
import type {Database} from '../database/database.js';
import type {Tables} from '../database/tables.js';
import type {Property} from './endpoints.js';
import type {PropertyRow} from './tables.js';

export function toProperty({userId, createdAt, updatedAt, ...fields}: PropertyRow): Property {
  return {...fields, createdAt: createdAt.toISOString(), updatedAt: updatedAt.toISOString()};
}

export function findProperty(database: Database, id: string): Promise<PropertyRow | undefined> {
  return database.selectFrom('properties').selectAll().where('id', '=', id).executeTakeFirst();
}

export function buildListPropertiesQuery(
  database: Database,
  userId: string,
): SelectQueryBuilder<Tables, 'properties', PropertyRow> {
  return database
    .selectFrom('properties')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt');
}

export async function listProperties(database: Database, userId: string): Promise<Property[]> {
  return (await buildListPropertiesQuery(database, userId).execute()).map(toProperty);
}
