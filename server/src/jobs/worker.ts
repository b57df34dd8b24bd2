import {
  parseCronItems,
  run,
  type CronItem,
  type Runner,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
import type pg from 'pg';
import type {Logger} from 'pino';
import {createPool} from '../database/database.js';
import {failTasksOnShutdown} from './failTasksOnShutdown.js';
import {createWorkerLogger} from './workerLogger.js';

export interface WorkerOptions {
  databaseUrl: string;
  logger: Logger;
  tasks: TaskList;
  cronItems: CronItem[];
  /** A job that stays locked for longer is presumed to belong to a dead process, and runs again. */
  jobTimeoutMs: number;
}

/** More than the four provider queues, so that a provider outage cannot occupy every slot. */
const CONCURRENCY = 6;
const POLL_INTERVAL_MS = 500;
const QUEUE_UNLOCK_DELAY_MS = 25;
const MAX_RECOVERY_INTERVAL_MS = 15_000;

export function createRunnerOptions(pool: pg.Pool, tasks: TaskList, logger: Logger): RunnerOptions {
  return {
    pgPool: pool,
    taskList: failTasksOnShutdown(tasks),
    logger: createWorkerLogger(logger),
    noHandleSignals: true,
    // Without batching, a lost connection while a job completes is an unhandled rejection, which
    // ends the process. With it, the runner emits `pool:fatalError` and stops.
    preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
  };
}

/**
 * By itself, graphile-worker releases the locks of a dead process only after four hours. A queue
 * can be locked without a job: if a timed-out job completes during its rerun, neither run unlocks
 * the queue. No public view shows that lock.
 */
async function releaseTimedOutLocks(pool: pg.Pool, jobTimeoutMs: number): Promise<void> {
  await pool.query(
    `select graphile_worker.force_unlock_workers(array(
       select distinct locked_by from (
         select locked_by, locked_at from graphile_worker.jobs
         union all
         select locked_by, locked_at from graphile_worker._private_job_queues
       ) locks
       where locked_at < now() - $1 * interval '1 millisecond'
     ))`,
    [jobTimeoutMs],
  );
}

/** A named queue unlocks just after its job completes, when the worker has already gone idle. */
function wakeWorkersAfterQueueUnlock({events}: Runner): void {
  // `nudge` throws once the pool has begun to stop.
  let isStopping = false;
  events.once('pool:gracefulShutdown', () => (isStopping = true));
  events.on('job:complete', ({worker, job}) => {
    if (job.job_queue_id !== null) {
      setTimeout(() => {
        if (!isStopping) {
          worker.workerPool.nudge(1);
        }
      }, QUEUE_UNLOCK_DELAY_MS).unref();
    }
  });
}

/** Calls `listener`, possibly several times, once the runner cannot run any more jobs. */
function onRunnerFailure({events}: Runner, listener: () => void): void {
  events.on('pool:fatalError', listener);
  // The first poll registers the tasks, and the runner caches a failure of that for ever.
  const removePollListener = (): void => void events.off('worker:getJob:error', listener);
  events.on('worker:getJob:error', listener);
  events.once('worker:getJob:empty', removePollListener).once('job:start', removePollListener);
}

/** Runs jobs on a pool of its own. Resolves to a function that stops it. */
export async function startWorker(options: WorkerOptions): Promise<() => Promise<void>> {
  const {databaseUrl, logger, tasks, cronItems, jobTimeoutMs} = options;
  const pool = createPool({connectionString: databaseUrl, max: CONCURRENCY + 1}, logger);
  let runner: Runner | undefined;

  async function startRunner(): Promise<void> {
    const newRunner = await run({
      ...createRunnerOptions(pool, tasks, logger),
      concurrency: CONCURRENCY,
      pollInterval: POLL_INTERVAL_MS,
      parsedCronItems: parseCronItems(cronItems),
    });
    wakeWorkersAfterQueueUnlock(newRunner);
    onRunnerFailure(newRunner, () => {
      if (runner === newRunner) {
        runner = undefined;
        newRunner.stop().catch((error: unknown) => logger.warn({err: error}, 'Runner stop failed'));
      }
    });
    runner = newRunner;
  }

  async function recover(): Promise<void> {
    try {
      await releaseTimedOutLocks(pool, jobTimeoutMs);
      if (runner === undefined) {
        await startRunner();
      }
    } catch (error) {
      logger.warn({err: error}, 'Job recovery failed');
    }
  }

  await startRunner();
  let recovery = Promise.resolve();
  const timer = setInterval(
    () => {
      recovery = recovery.then(recover);
    },
    Math.min(jobTimeoutMs, MAX_RECOVERY_INTERVAL_MS),
  );

  return async () => {
    clearInterval(timer);
    await recovery;
    await runner?.stop();
    await pool.end();
  };
}
