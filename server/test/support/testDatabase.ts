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

/** Creates a migrated database without users. The global teardown drops it. */
export async function createTestDatabaseUrl(): Promise<string> {
  const templateUrl = inject('templateDatabaseUrl');
  const templateName = getDatabaseName(templateUrl);
  const databaseName = `${templateName}_${randomBytes(4).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(templateUrl, databaseName);
  await createDatabaseIfMissing(databaseUrl, templateName);
  return databaseUrl;
}

export async function createTestDatabase(): Promise<TestDatabase> {
  const databaseUrl = await createTestDatabaseUrl();
  const {database, pool} = connectDatabase(databaseUrl, createLogger('error'));
  return {database, pool, databaseUrl, close: () => pool.end()};
}
