import type {CronItem, TaskList} from 'graphile-worker';
import type {Dependencies} from './dependencies.js';

export const CRON_ITEMS: CronItem[] = [];

export function createTasks(_dependencies: Dependencies): TaskList {
  return {};
}
