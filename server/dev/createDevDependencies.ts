import type {Logger} from 'pino';
import type {RateLimit} from '../src/auth/rateLimiter.js';
import {systemClock, type Clock} from '../src/clock.js';
import {connectDatabase} from '../src/database/database.js';
import type {Dependencies} from '../src/dependencies.js';
import {createFakeIdentityTokenVerifier} from './fakeIdentityTokenVerifier.js';
import {createFakeReceiptVerifier} from './fakeReceiptVerifier.js';
import {createFakeDataSources} from './market-data/fakeDataSources.js';

/** Browser tests sign in many times, all from loopback. */
const GENEROUS_RATE_LIMIT: RateLimit = {maxRequestCount: 10_000, windowSeconds: 60};

/** The real database with a fake for every other service. */
export function createDevDependencies(
  databaseUrl: string,
  logger: Logger,
  clock: Clock = systemClock,
): Dependencies {
  return {
    ...connectDatabase(databaseUrl, logger),
    clock,
    logger,
    tokenSecret: 'development-only-token-secret-000',
    trustedProxyCount: 0,
    rateLimits: {
      perClient: GENEROUS_RATE_LIMIT,
      loginPerAddress: GENEROUS_RATE_LIMIT,
      resetRequestPerAddress: GENEROUS_RATE_LIMIT,
      resetConfirmPerAddress: GENEROUS_RATE_LIMIT,
      receiptPerUser: GENEROUS_RATE_LIMIT,
    },
    mailer: {
      async sendMail({to, subject, text}) {
        console.log(`Mail to ${to}: ${subject}\n${text}`);
      },
    },
    identityTokenVerifier: createFakeIdentityTokenVerifier(),
    receiptVerifier: createFakeReceiptVerifier(),
    dataSources: createFakeDataSources(clock),
    stockSeries: [],
  };
}
