import {EventEmitter, once} from 'node:events';

import type {Task} from 'graphile-worker';
import {sql} from 'kysely';
import {afterAll, beforeEach, describe, expect, it, onTestFinished, vi} from 'vitest';
import {enqueueJob} from '../../src/jobs/enqueueJob.js';
import {startWorker} from '../../src/jobs/worker.js';
import {createLogger} from '../../src/logger.js';
import {createTestDatabase} from '../support/testDatabase.js';
import {waitUntil} from '../support/waitUntil.js';

const {database, databaseUrl, close} = await createTestDatabase();
afterAll(close);
beforeEach(async () => {
  await sql`delete from graphile_worker._private_jobs`.execute(database);
});

const WORKER_OPTIONS = {
  databaseUrl,
  logger: createLogger('silent'),
  cronItems: [],
  jobTimeoutMs: 500,
};

async function runWorker(task: Task): Promise<void> {
  onTestFinished(await startWorker({...WORKER_OPTIONS, tasks: {task}}));
}

async function countJobs(): Promise<number> {
  return (await sql`select from graphile_worker.jobs`.execute(database)).rows.length;
}

/** Ends the connection of the first statement that fires `triggerEvent`. */
async function terminateFirstAttempt(triggerEvent: string): Promise<void> {
  await sql`
    create sequence attempt_count;
    create function terminate_first_attempt() returns trigger language plpgsql as $$
      begin
        if nextval('attempt_count') = 1 then
          perform pg_terminate_backend(pg_backend_pid());
        end if;
        return null;
      end $$;
    create trigger terminate_first_attempt after ${sql.raw(triggerEvent)}
      execute function terminate_first_attempt();
  `.execute(database);
  onTestFinished(async () => {
    await sql`
      drop function terminate_first_attempt cascade;
      drop sequence attempt_count;
    `.execute(database);
  });
}

it('passes the payload to the task', async () => {
  const task = vi.fn();
  await runWorker(task);

  await enqueueJob(database, 'task', {propertyId: 'a'});

  await waitUntil(() => expect(task).toHaveBeenCalledWith({propertyId: 'a'}, expect.anything()));
});

it('discards a job whose transaction rolls back', async () => {
  const transaction = await database.startTransaction().execute();
  await enqueueJob(transaction, 'task', {});

  await transaction.rollback().execute();

  expect(await countJobs()).toBe(0);
});

it('keeps one waiting job per jobKey', async () => {
  await enqueueJob(database, 'task', {}, {jobKey: 'key'});
  await enqueueJob(database, 'task', {}, {jobKey: 'key'});

  expect(await countJobs()).toBe(1);
});

it('runs a job that a dead process left locked', async () => {
  await enqueueJob(database, 'task', {});
  await sql`update graphile_worker._private_jobs set locked_at = now(), locked_by = 'dead'`.execute(
    database,
  );

  await runWorker(vi.fn());

  await waitUntil(async () => expect(await countJobs()).toBe(0));
});

it('runs the jobs of a queue that is locked without a running job', async () => {
  await enqueueJob(database, 'task', {}, {queueName: 'queue'});
  await sql`
    update graphile_worker._private_job_queues set locked_at = now(), locked_by = 'dead'
  `.execute(database);

  await runWorker(vi.fn());

  await waitUntil(async () => expect(await countJobs()).toBe(0));
});

it('recovers from a lost connection while it registers its tasks', async () => {
  await enqueueJob(database, 'task', {});
  await terminateFirstAttempt('insert on graphile_worker._private_tasks');

  await runWorker(vi.fn());

  await waitUntil(async () => expect(await countJobs()).toBe(0));
});

it('recovers from a lost connection while a job completes', async () => {
  await terminateFirstAttempt('delete on graphile_worker._private_jobs');
  const task = vi.fn();
  await runWorker(task);

  await enqueueJob(database, 'task', {});

  await waitUntil(async () => expect(await countJobs()).toBe(0));
  expect(task).toHaveBeenCalledTimes(2);
});

describe('a shutdown', () => {
  /** Stops a worker during two jobs. `short` then completes, and `endless` never does. */
  async function stopDuringJobs(): Promise<void> {
    const signals = new EventEmitter();
    const stopWorker = await startWorker({
      ...WORKER_OPTIONS,
      jobTimeoutMs: 600_000,
      tasks: {short: () => once(signals, 'finish'), endless: () => once(signals, 'never')},
    });
    await enqueueJob(database, 'short', {}, {queueName: 'short'});
    await enqueueJob(database, 'endless', {}, {queueName: 'endless'});
    await waitUntil(() =>
      expect(signals.eventNames()).toEqual(expect.arrayContaining(['finish', 'never'])),
    );
    const stopped = stopWorker();
    signals.emit('finish');
    await stopped;
  }

  async function listJobs(taskName: string): Promise<unknown[]> {
    const {rows} = await sql`
      select locked_by from graphile_worker.jobs where task_identifier = ${taskName}
    `.execute(database);
    return rows;
  }

  it('completes a job that finishes in time', async () => {
    await stopDuringJobs();

    expect(await listJobs('short')).toEqual([]);
  });

  it('unlocks a job that does not finish', async () => {
    await stopDuringJobs();

    expect(await listJobs('endless')).toEqual([{lockedBy: null}]);
  });
});
