import type {CronItem, TaskList} from 'graphile-worker';
import {authCronItems, createAuthTasks} from './auth/tasks.js';
import type {Dependencies} from './dependencies.js';
import {createSubscriptionTasks, subscriptionCronItems} from './subscription/tasks.js';
import {createValuationTasks, VALUATION_CRON_ITEMS} from './valuations/tasks.js';

export const CRON_ITEMS: CronItem[] = [
  ...authCronItems,
  ...subscriptionCronItems,
  ...VALUATION_CRON_ITEMS,
];

export function createTasks(dependencies: Dependencies): TaskList {
  return {
    ...createAuthTasks(dependencies),
    ...createSubscriptionTasks(dependencies),
    ...createValuationTasks(dependencies),
  };
}
