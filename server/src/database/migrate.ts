import {readdir} from 'node:fs/promises';
import {runMigrations as runJobQueueMigrations} from 'graphile-worker';
import {Migrator, type Migration} from 'kysely';
import type {Logger} from 'pino';
import {createWorkerLogger} from '../jobs/workerLogger.js';
import {connectDatabase} from './database.js';

const MIGRATIONS_DIRECTORY = new URL('../../migrations/', import.meta.url);
const MIGRATION_FILE_PATTERN = /^(\d{4}.*)\.[jt]s$/;

async function loadMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    const migrationName = MIGRATION_FILE_PATTERN.exec(fileName)?.[1];
    if (migrationName !== undefined) {
      migrations[migrationName] = await import(new URL(fileName, MIGRATIONS_DIRECTORY).href);
    }
  }
  return migrations;
}

/** Applies the job queue's migrations and ours. Several replicas may call it at the same time. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const {database, pool} = connectDatabase(databaseUrl, logger);
  try {
    const {error} = await new Migrator({
      db: database,
      provider: {getMigrations: loadMigrations},
      allowUnorderedMigrations: true,
    }).migrateToLatest();
    if (error) {
      throw error;
    }
    await runJobQueueMigrations({pgPool: pool, logger: createWorkerLogger(logger)});
  } finally {
    await database.destroy();
  }
}
