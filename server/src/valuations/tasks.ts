import type {CronItem, TaskList} from 'graphile-worker';
import {z} from 'zod';
import type {ValuationTaskDependencies} from './dependencies.js';
import {prepareValuation} from './prepareValuation.js';
import {refreshCacheEntry} from './refreshCacheEntry.js';
import {refreshCertificate} from './refreshCertificate.js';
import {refreshStaleData} from './refreshStaleData.js';
import {updateValuation} from './updateValuation.js';

const cacheEntryPayloadSchema = z.object({
  dataset: z.enum(['priceIndex', 'sales', 'floorAreas']),
  cacheKey: z.string(),
  urgency: z.enum(['interactive', 'background']),
});
const propertyPayloadSchema = z.object({propertyId: z.string()});

export const VALUATION_CRON_ITEMS: CronItem[] = [
  {task: 'refreshStaleMarketData', match: '*/30 * * * *'},
];

function getPropertyId(payload: unknown): string {
  return propertyPayloadSchema.parse(payload).propertyId;
}

export function createValuationTasks(dependencies: ValuationTaskDependencies): TaskList {
  const {database, clock} = dependencies;
  return {
    prepareValuation: payload => prepareValuation(database, getPropertyId(payload), clock()),
    updateValuation: payload => updateValuation(database, getPropertyId(payload), clock()),
    refreshCertificate: payload => refreshCertificate(dependencies, getPropertyId(payload)),
    refreshCacheEntry: payload => {
      const {urgency, ...entry} = cacheEntryPayloadSchema.parse(payload);
      return refreshCacheEntry(dependencies, entry, urgency);
    },
    refreshStaleMarketData: () => refreshStaleData(database, clock()),
  };
}
