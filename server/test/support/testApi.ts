import {randomUUID} from 'node:crypto';
import {EventEmitter, once} from 'node:events';
import {runOnce, type WorkerEvents} from 'graphile-worker';
import supertest from 'supertest';
import {createDevDependencies} from '../../dev/createDevDependencies.js';
import {grantTier} from '../../dev/grantTier.js';
import {createApp} from '../../src/app.js';
import {createAccessTokens} from '../../src/auth/accessTokens.js';
import type {Mail} from '../../src/auth/mailer.js';
import {createPool, type Database} from '../../src/database/database.js';
import type {Dependencies} from '../../src/dependencies.js';
import {createRunnerOptions} from '../../src/jobs/worker.js';
import {createLogger} from '../../src/logger.js';
import type {Tier} from '../../src/subscription/endpoints.js';
import {createTasks} from '../../src/tasks.js';
import {createTestDatabaseUrl} from './testDatabase.js';

export const TEST_START_TIME = '2027-01-10T12:00:00.000Z';

export interface TestUser {
  userId: string;
  email: string;
  accessToken: string;
  /** Sends requests with `accessToken`, which does not expire during a test. */
  request: supertest.Agent;
}

export interface TestApi {
  database: Database;
  databaseUrl: string;
  dependencies: Dependencies;
  /** Sends requests without an access token. */
  request: supertest.Agent;
  sentMails: Mail[];
  /** Sets the clock, which starts at `TEST_START_TIME` and never advances by itself. */
  setTime(timestamp: string): void;
  /** Creates a user without a password. `tier` defaults to `pro`. */
  createUser(tier?: Tier): Promise<TestUser>;
  /** Runs queued jobs until none is due. A failed job stays queued, with backoff. */
  runJobs(): Promise<void>;
  close(): Promise<void>;
}

/** Starts the real app on loopback, with fakes and a new database. */
export async function createTestApi(overrides: Partial<Dependencies> = {}): Promise<TestApi> {
  const databaseUrl = await createTestDatabaseUrl();
  const sentMails: Mail[] = [];
  let now = new Date(TEST_START_TIME);
  const dependencies: Dependencies = {
    ...createDevDependencies(databaseUrl, createLogger('silent'), () => now),
    mailer: {sendMail: async mail => void sentMails.push(mail)},
    ...overrides,
  };
  const {database, pool, clock, logger, tokenSecret} = dependencies;
  const server = createApp(dependencies).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const workerPool = createPool({connectionString: databaseUrl}, logger);
  const tasks = createTasks(dependencies);
  const longLivedTokens = createAccessTokens(tokenSecret, () => new Date('2100-01-01'));

  async function createUser(tier: Tier = 'pro'): Promise<TestUser> {
    const userId = randomUUID();
    const email = `${userId}@quoin.test`;
    await database.insertInto('users').values({id: userId, email, createdAt: clock()}).execute();
    await grantTier(database, userId, tier, clock());
    const accessToken = longLivedTokens.sign(userId);
    const request = supertest.agent(server).auth(accessToken, {type: 'bearer'});
    return {userId, email, accessToken, request};
  }

  async function runJobs(): Promise<void> {
    // A pass can end while a finished job still locks its queue, so repeat until one runs nothing.
    let hasRunJob = true;
    const events: WorkerEvents = new EventEmitter();
    events.on('job:start', () => (hasRunJob = true));
    while (hasRunJob) {
      hasRunJob = false;
      await runOnce({...createRunnerOptions(workerPool, tasks, logger), events});
    }
  }

  return {
    database,
    databaseUrl,
    dependencies,
    request: supertest.agent(server),
    sentMails,
    setTime: timestamp => void (now = new Date(timestamp)),
    createUser,
    runJobs,
    async close() {
      server.close().closeAllConnections();
      await Promise.all([workerPool.end(), pool.end()]);
    },
  };
}
