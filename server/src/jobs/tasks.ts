import type {CronItem, TaskList} from 'graphile-worker';
import {sql} from 'kysely';
import type {Dependencies} from '../dependencies.js';

export const JOB_CLEANUP_CRON_ITEMS: CronItem[] = [{task: 'deleteFailedJobs', match: '45 3 * * *'}];

export function createJobCleanupTasks({database}: Pick<Dependencies, 'database'>): TaskList {
  return {
    // graphile-worker keeps a job after its last attempt, and a payload can hold a deleted user's id.
    async deleteFailedJobs() {
      await sql`
        select from graphile_worker.complete_jobs(array(
          select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null
        ))
      `.execute(database);
    },
  };
}
