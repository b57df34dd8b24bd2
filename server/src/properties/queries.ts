import type {Database} from '../database/database.js';
import type {Property} from './endpoints.js';
import type {PropertyRow} from './tables.js';

export function toProperty({userId, createdAt, updatedAt, ...fields}: PropertyRow): Property {
  return {...fields, createdAt: createdAt.toISOString(), updatedAt: updatedAt.toISOString()};
}

export function findProperty(database: Database, id: string): Promise<PropertyRow | undefined> {
  return database.selectFrom('properties').selectAll().where('id', '=', id).executeTakeFirst();
}
