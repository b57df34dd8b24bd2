import {existsSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import pg from 'pg';

export const REPOSITORY_ROOT = fileURLToPath(new URL('../../', import.meta.url));

const EXAMPLE_URL = 'postgres://user:password@127.0.0.1:5432/quoin_dev';

/** Reads `DATABASE_URL`, after loading the repository's `.env` file if there is one. */
export function loadDatabaseUrl(): string {
  const envFile = `${REPOSITORY_ROOT}.env`;
  if (existsSync(envFile)) {
    process.loadEnvFile(envFile);
  }
  const databaseUrl = process.env.DATABASE_URL ?? '';
  if (!URL.canParse(databaseUrl)) {
    throw new Error(`Set DATABASE_URL, in the environment or in .env, like ${EXAMPLE_URL}`);
  }
  return databaseUrl;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs one statement on the maintenance database of the server at `databaseUrl`. */
export async function queryServer<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  statement: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 5000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} ` +
        `(${error.message || error.code}). Start it, or set DATABASE_URL like ${EXAMPLE_URL}`,
    );
  });
  try {
    return (await client.query<Row>(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
  templateName = 'template1',
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const rows = await queryServer(databaseUrl, 'select from pg_database where datname = $1', [name]);
  if (rows.length === 0) {
    await queryServer(
      databaseUrl,
      `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)}`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryServer(databaseUrl, `drop database if exists ${name} with (force)`);
}
