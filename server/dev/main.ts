import path from 'node:path';
import {z} from 'zod';
import {systemClock} from '../src/clock.js';
import {prepareDatabase} from '../src/database/prepareDatabase.js';
import {exitWithError, parseEnvironment, portSchema} from '../src/environment.js';
import {createLogger} from '../src/logger.js';
import {startServer} from '../src/startServer.js';
import {createDevDependencies} from './createDevDependencies.js';
import {createDatabaseIfMissing, loadDatabaseUrl, REPOSITORY_ROOT} from './databaseServer.js';
import {createDevDataSources, resetMarketData} from './market-data/devDataSources.js';
import {seedTestLogins, TEST_LOGINS, TEST_PASSWORD} from './seed/seedTestLogins.js';
import {loadDevStockSeries} from './stock-series/loadDevStockSeries.js';

const HOST = '127.0.0.1';

const devEnvironmentSchema = z.object({
  PORT: portSchema,
  MARKET_DATA_DIRECTORY: z
    .string()
    .transform(directory => path.resolve(REPOSITORY_ROOT, directory))
    .optional(),
});

function printTestLogins(port: number): void {
  console.log(`API: http://${HOST}:${port}`);
  console.log(`Test logins, all with the password ${TEST_PASSWORD}:`);
  for (const {email, tier, propertyCount} of TEST_LOGINS) {
    console.log(`  ${email.padEnd(20)} tier: ${tier.padEnd(9)} properties: ${propertyCount}`);
  }
}

async function main(): Promise<void> {
  const databaseUrl = loadDatabaseUrl();
  const environment = parseEnvironment(devEnvironmentSchema, process.env);
  const logger = createLogger('warn');
  await createDatabaseIfMissing(databaseUrl);
  await prepareDatabase(databaseUrl, logger);

  const dependencies = {
    ...createDevDependencies(databaseUrl, logger),
    dataSources: await createDevDataSources(process.env, systemClock),
    stockSeries: await loadDevStockSeries(environment.MARKET_DATA_DIRECTORY),
  };
  await seedTestLogins(dependencies);
  await resetMarketData(dependencies.database);
  printTestLogins(
    await startServer(dependencies, {databaseUrl, host: HOST, port: environment.PORT}),
  );
}

await main().catch(exitWithError);
