import {randomBytes} from 'node:crypto';
import type pg from 'pg';
import {inject} from 'vitest';
import {
  createDatabaseIfMissing,
  getDatabaseName,
  replaceDatabaseName,
} from '../../dev/databaseServer.js';
import {connectDatabase, type Database} from '../../src/database/database.js';
import {createLogger} from '../../src/logger.js';

export interface TestDatabase {
  database: Database;
  pool: pg.Pool;
  databaseUrl: string;
  close(): Promise<void>;
}

/** Returns the URL of a database that does not exist yet. The global teardown drops it. */
export function generateDatabaseUrl(): string {
  const templateUrl = inject('templateDatabaseUrl');
  const databaseName = `${getDatabaseName(templateUrl)}_${randomBytes(4).toString('hex')}`;
  return replaceDatabaseName(templateUrl, databaseName);
}

/** Creates a migrated database without users. */
export async function createTestDatabaseUrl(): Promise<string> {
  const databaseUrl = generateDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl, getDatabaseName(inject('templateDatabaseUrl')));
  return databaseUrl;
}

export async function createTestDatabase(): Promise<TestDatabase> {
  const databaseUrl = await createTestDatabaseUrl();
  const {database, pool} = connectDatabase(databaseUrl, createLogger('error'));
  return {database, pool, databaseUrl, close: () => pool.end()};
}
