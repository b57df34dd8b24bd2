import {sql} from 'kysely';
import type {Database} from '../database/database.js';

export interface JobOptions {
  /** Replaces a waiting job that has the same key. */
  jobKey?: string;
  /** Jobs of one queue run one at a time, across all replicas. */
  queueName?: string;
  runAt?: Date;
  /** Defaults to 25, with exponential backoff. */
  maxAttempts?: number;
  /** Lower values run first. Defaults to 0. */
  priority?: number;
}

/**
 * Adds a job. If `database` is a transaction, the job exists only once that commits. A job runs
 * at least once, so its task must be idempotent.
 */
export async function enqueueJob(
  database: Database,
  taskName: string,
  payload: object,
  {jobKey, queueName, runAt, maxAttempts, priority}: JobOptions = {},
): Promise<void> {
  await sql`
    select from graphile_worker.add_job(
      identifier => ${taskName},
      payload => ${JSON.stringify(payload)},
      job_key => ${jobKey ?? null},
      queue_name => ${queueName ?? null},
      run_at => ${runAt ?? null},
      max_attempts => ${maxAttempts ?? null},
      priority => ${priority ?? null}
    )
  `.execute(database);
}
