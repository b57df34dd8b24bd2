import {getDatabaseName, queryServer} from '../../dev/databaseServer.js';

/** Ends every connection to one test database, and resolves to their number. */
export async function terminateConnections(databaseUrl: string): Promise<number> {
  const rows = await queryServer(
    databaseUrl,
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1',
    [getDatabaseName(databaseUrl)],
  );
  return rows.length;
}
