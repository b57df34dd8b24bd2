import type {CronItem, TaskList} from 'graphile-worker';
import {AUTH_CRON_ITEMS, createAuthTasks} from './auth/tasks.js';
import type {Dependencies} from './dependencies.js';
import {createJobCleanupTasks, JOB_CLEANUP_CRON_ITEMS} from './jobs/tasks.js';
import {createSubscriptionTasks, subscriptionCronItems} from './subscription/tasks.js';
import {createValuationTasks, VALUATION_CRON_ITEMS} from './valuations/tasks.js';

export const CRON_ITEMS: CronItem[] = [
  ...AUTH_CRON_ITEMS,
  ...JOB_CLEANUP_CRON_ITEMS,
  ...subscriptionCronItems,
  ...VALUATION_CRON_ITEMS,
];

export function createTasks(dependencies: Dependencies): TaskList {
  return {
    ...createAuthTasks(dependencies),
    ...createJobCleanupTasks(dependencies),
    ...createSubscriptionTasks(dependencies),
    ...createValuationTasks(dependencies),
  };
}
