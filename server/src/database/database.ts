import {CamelCasePlugin, Kysely, PostgresDialect} from 'kysely';
import pg from 'pg';
import type {Logger} from 'pino';
import type {Tables} from './tables.js';

/** A connection pool or an open transaction. Identifiers are camelCase here, snake_case in SQL. */
export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 5000;
/** Releases the locks of a replica that vanished without closing its connections. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

/** pg's defaults turn a `date` into local midnight, and `numeric` and `bigint` into strings. */
function createTypeParsers(): pg.TypeOverrides {
  const typeParsers = new pg.TypeOverrides();
  typeParsers.setTypeParser(pg.types.builtins.DATE, String);
  typeParsers.setTypeParser(pg.types.builtins.NUMERIC, Number);
  typeParsers.setTypeParser(pg.types.builtins.INT8, Number);
  return typeParsers;
}

export function createPool(config: pg.PoolConfig, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    ...config,
  });
  // An `error` event without a listener ends the process. The pool replaces the connection.
  pool.on('connect', client => {
    client.on('error', error => logger.warn({err: error}, 'Database connection lost'));
  });
  pool.on('error', () => logger.debug('Idle database connection removed from the pool'));
  return pool;
}

/** `database.destroy()` also ends `pool`. */
export function connectDatabase(
  databaseUrl: string,
  logger: Logger,
): {database: Database; pool: pg.Pool} {
  const pool = createPool({connectionString: databaseUrl, types: createTypeParsers()}, logger);
  const database = new Kysely<Tables>({
    dialect: new PostgresDialect({pool}),
    plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
  });
  return {database, pool};
}
