import {once} from 'node:events';
import {createServer} from 'node:http';
import {createApp} from './app.js';
import type {Dependencies} from './dependencies.js';
import {startWorker} from './jobs/worker.js';
import {createTasks, CRON_ITEMS} from './tasks.js';

export interface ServerOptions {
  databaseUrl: string;
  host: string;
  port: number;
  jobTimeoutMs?: number;
}

const DEFAULT_JOB_TIMEOUT_MS = 10 * 60_000;
const SHUTDOWN_TIMEOUT_MS = 20_000;
/** Longer than a load balancer's usual 60 s, so that it never reuses a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const REQUEST_TIMEOUT_MS = 30_000;

/**
 * Serves requests and runs jobs until SIGTERM or SIGINT, then finishes those in progress and
 * exits. Resolves to the port that it listens on.
 */
export async function startServer(
  dependencies: Dependencies,
  {databaseUrl, host, port, jobTimeoutMs = DEFAULT_JOB_TIMEOUT_MS}: ServerOptions,
): Promise<number> {
  const {logger, pool} = dependencies;
  const stopWorker = await startWorker({
    databaseUrl,
    logger,
    tasks: createTasks(dependencies),
    cronItems: CRON_ITEMS,
    jobTimeoutMs,
  });
  const server = createServer(
    {keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: REQUEST_TIMEOUT_MS},
    createApp(dependencies),
  );
  await once(server.listen(port, host), 'listening');

  async function shutDown(): Promise<void> {
    logger.info('Shutting down');
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
    // `close` waits for a connection that was busy at the time, even once it has become idle.
    setInterval(() => server.closeIdleConnections(), 100);
    await Promise.all([once(server.close(), 'close'), stopWorker()]);
    await pool.end();
    process.exit(0);
  }
  const signalReceived = new Promise(resolve => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
  void signalReceived.then(shutDown);

  const address = server.address();
  return typeof address === 'object' && address ? address.port : port;
}
