import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {runOnce} from 'graphile-worker';
import supertest from 'supertest';
import {createApp} from '../../src/app.js';
import {createAccessTokens} from '../../src/auth/accessTokens.js';
import {createPool, type Database} from '../../src/database/database.js';
import type {Dependencies} from '../../src/dependencies.js';
import {createWorkerLogger} from '../../src/jobs/workerLogger.js';
import {createLogger} from '../../src/logger.js';
import type {Tier} from '../../src/subscription/endpoints.js';
import {createTasks} from '../../src/tasks.js';
import {createTestDatabase} from './testDatabase.js';

export const TEST_START_TIME = '2027-01-10T12:00:00.000Z';

export interface TestUser {
  userId: string;
  email: string;
  /** Sends requests with an access token that does not expire during a test. */
  request: supertest.Agent;
}

export interface TestApi {
  database: Database;
  databaseUrl: string;
  dependencies: Dependencies;
  /** Sends requests without an access token. */
  request: supertest.Agent;
  /** Sets the clock, which starts at `TEST_START_TIME` and never advances by itself. */
  setTime(timestamp: string): void;
  createUser(tier?: Tier): Promise<TestUser>;
  /** Runs queued jobs until none is due. A failed job stays queued, with backoff. */
  runJobs(): Promise<void>;
  close(): Promise<void>;
}

/** Starts the real app on loopback, with fakes and a new database. */
export async function createTestApi(overrides: Partial<Dependencies> = {}): Promise<TestApi> {
  const {database, databaseUrl, close: closeDatabase} = await createTestDatabase();
  let now = new Date(TEST_START_TIME);
  const dependencies: Dependencies = {
    database,
    clock: () => now,
    logger: createLogger('silent'),
    tokenSecret: 'test-token-secret-of-32-characters',
    trustedProxyCount: 0,
    ...overrides,
  };
  const server = createApp(dependencies).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const workerPool = createPool({connectionString: databaseUrl}, dependencies.logger);

  return {
    database,
    databaseUrl,
    dependencies,
    request: supertest.agent(server),
    setTime(timestamp) {
      now = new Date(timestamp);
    },
    async createUser(_tier = 'pro') {
      const email = `${randomUUID()}@quoin.test`;
      const {id: userId} = await database
        .insertInto('users')
        .values({email})
        .returning('id')
        .executeTakeFirstOrThrow();
      const farFutureClock = () => new Date('2100-01-01');
      const accessToken = await createAccessTokens(dependencies.tokenSecret, farFutureClock).sign(
        userId,
      );
      return {userId, email, request: supertest.agent(server).auth(accessToken, {type: 'bearer'})};
    },
    runJobs: () =>
      runOnce({
        pgPool: workerPool,
        taskList: createTasks(dependencies),
        logger: createWorkerLogger(dependencies.logger),
        noHandleSignals: true,
      }),
    async close() {
      server.closeAllConnections();
      server.close();
      await Promise.all([workerPool.end(), closeDatabase()]);
    },
  };
}
