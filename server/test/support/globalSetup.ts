import {randomBytes} from 'node:crypto';
import PQueue from 'p-queue';
import type {TestProject} from 'vitest/node';
import {
  createDatabaseIfMissing,
  dropDatabase,
  loadDatabaseUrl,
  queryServer,
  replaceDatabaseName,
} from '../../dev/databaseServer.js';
import {prepareDatabase} from '../../src/database/prepareDatabase.js';
import {createLogger} from '../../src/logger.js';

/** Each drop waits for a checkpoint, which concurrent drops share. */
const DROP_CONCURRENCY = 20;

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one template database, which tests copy. Teardown drops it and all of its copies. */
export async function setup(project: TestProject): Promise<() => Promise<void>> {
  const templateName = `quoin_test_${randomBytes(4).toString('hex')}`;
  const templateUrl = replaceDatabaseName(loadDatabaseUrl(), templateName);

  async function dropTestDatabases(): Promise<void> {
    const rows = await queryServer<{datname: string}>(
      templateUrl,
      'select datname from pg_database where starts_with(datname, $1)',
      [templateName],
    );
    const urls = rows.map(({datname}) => replaceDatabaseName(templateUrl, datname));
    await new PQueue({concurrency: DROP_CONCURRENCY}).addAll(
      urls.map(url => () => dropDatabase(url)),
    );
  }

  await createDatabaseIfMissing(templateUrl);
  try {
    await prepareDatabase(templateUrl, createLogger('error'));
  } catch (error) {
    await dropTestDatabases();
    throw error;
  }
  project.provide('templateDatabaseUrl', templateUrl);
  return dropTestDatabases;
}
