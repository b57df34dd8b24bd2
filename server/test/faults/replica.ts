import {createDevDependencies} from '../../dev/createDevDependencies.js';
import {createLogger} from '../../src/logger.js';
import {startServer} from '../../src/startServer.js';

// One server process of the fault tests. With STALL_SALES, its sales requests never finish, so it
// holds a job lock until it is killed.

const databaseUrl = String(process.env.DATABASE_URL);
const dependencies = createDevDependencies(databaseUrl, createLogger('warn'));
if (process.env.STALL_SALES) {
  dependencies.dataSources.sales.fetchSales = () => new Promise(() => console.log('Stalled'));
}

const host = '127.0.0.1';
const port = await startServer(dependencies, {databaseUrl, host, port: 0, jobTimeoutMs: 3000});
console.log(`API: http://${host}:${port}`);
