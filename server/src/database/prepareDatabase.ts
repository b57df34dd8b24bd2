import type {Logger} from 'pino';
import {loadRateTables} from '../rate-tables/loadRateTables.js';
import {storeRateTables} from '../rate-tables/storeRateTables.js';
import {connectDatabase} from './database.js';
import {migrateDatabase} from './migrate.js';

/** Migrates the database and stores this release's rate tables. */
export async function prepareDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const {database, pool} = connectDatabase(databaseUrl, logger);
  try {
    await pool.query('select').catch((error: NodeJS.ErrnoException) => {
      throw new Error(
        `Cannot connect to PostgreSQL (${error.message || error.code}). Check DATABASE_URL`,
      );
    });
    await migrateDatabase(databaseUrl, logger);
    await storeRateTables(database, await loadRateTables());
  } finally {
    await pool.end();
  }
}
