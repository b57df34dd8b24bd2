import {z} from 'zod';
import {createIdentityTokenVerifier, KEY_SET_URLS} from './auth/identityTokenVerifier.js';
import {createSmtpMailer} from './auth/mailer.js';
import {PRODUCTION_RATE_LIMITS} from './auth/rateLimiter.js';
import {systemClock} from './clock.js';
import {createLiveDataSources} from './data-sources/liveDataSources.js';
import {connectDatabase} from './database/database.js';
import {prepareDatabase} from './database/prepareDatabase.js';
import type {Dependencies} from './dependencies.js';
import {exitWithError, parseEnvironment, portSchema} from './environment.js';
import {createBufferedDestination, createLogger} from './logger.js';
import {startServer} from './startServer.js';
import {DEFAULT_STOCK_SERIES_DIRECTORY, loadStockSeries} from './stock-series/seriesFiles.js';
import {APPLICATION_ID} from './subscription/stores/products.js';
import {
  createStoreReceiptVerifier,
  storeEnvironmentSchema,
} from './subscription/stores/storeReceiptVerifier.js';

const environmentSchema = z.object({
  DATABASE_URL: z.url({protocol: /^postgres(ql)?$/}),
  TOKEN_SECRET: z.string().min(32),
  // No default is safe: too low and all clients share one rate limit, too high and they spoof it.
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0),
  SMTP_URL: z.url({protocol: /^smtps?$/}),
  MAIL_FROM: z.string().includes('@'),
  GOOGLE_CLIENT_IDS: z.string().transform(list => list.split(',').map(id => id.trim())),
  EPC_API_TOKEN: z.string(),
  STOCK_SERIES_SOURCE_NAME: z.string(),
  STOCK_SERIES_DIRECTORY: z.string().default(DEFAULT_STOCK_SERIES_DIRECTORY),
  ...storeEnvironmentSchema.shape,
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema,
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
});

async function main(): Promise<void> {
  const environment = parseEnvironment(environmentSchema, process.env);
  const {DATABASE_URL: databaseUrl, HOST: host, PORT: port} = environment;
  const logger = createLogger(environment.LOG_LEVEL, createBufferedDestination(process.stdout.fd));
  const dependencies: Dependencies = {
    ...connectDatabase(databaseUrl, logger),
    clock: systemClock,
    logger,
    tokenSecret: environment.TOKEN_SECRET,
    trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    rateLimits: PRODUCTION_RATE_LIMITS,
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    identityTokenVerifier: createIdentityTokenVerifier({
      apple: {keySetUrl: KEY_SET_URLS.apple, audiences: [APPLICATION_ID]},
      google: {keySetUrl: KEY_SET_URLS.google, audiences: environment.GOOGLE_CLIENT_IDS},
    }),
    receiptVerifier: createStoreReceiptVerifier(environment),
    dataSources: createLiveDataSources(environment.EPC_API_TOKEN, systemClock),
    stockSeries: await loadStockSeries(
      environment.STOCK_SERIES_DIRECTORY,
      environment.STOCK_SERIES_SOURCE_NAME,
    ),
  };
  await prepareDatabase(databaseUrl, logger);
  logger.info({port: await startServer(dependencies, {databaseUrl, host, port})}, 'Listening');
}

await main().catch(exitWithError);
