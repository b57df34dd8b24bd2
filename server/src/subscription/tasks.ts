import type {CronItem, TaskList} from 'graphile-worker';
import {z} from 'zod';
import type {Dependencies} from '../dependencies.js';
import {enqueueJob} from '../jobs/enqueueJob.js';
import {receiptSchema} from './endpoints.js';
import {updateSubscription} from './saveSubscription.js';

/** The payload omits `storeToken`, so a job that outlives its account holds no purchase data. */
const refreshPayloadSchema = z.object({userId: z.uuid(), platform: receiptSchema.shape.platform});

/** After the default of 0, so that a backlog from a store outage does not delay valuations. */
const REFRESH_PRIORITY = 10;

export const subscriptionCronItems: CronItem[] = [
  {task: 'queueSubscriptionRefreshes', match: '*/15 * * * *', options: {maxAttempts: 1}},
];

/** A failed refresh leaves its row due, so the next run queues it again. */
async function queueSubscriptionRefreshes({database, clock}: Dependencies): Promise<void> {
  const dueRows = await database
    .selectFrom('subscriptions')
    .select(['userId', 'platform'])
    .where('nextCheckAt', '<=', clock())
    .orderBy('nextCheckAt')
    .execute();
  for (const payload of dueRows) {
    await enqueueJob(database, 'refreshSubscription', payload, {
      jobKey: `refreshSubscription:${payload.userId}:${payload.platform}`,
      maxAttempts: 3,
      priority: REFRESH_PRIORITY,
    });
  }
}

async function refreshSubscription(
  {database, clock, receiptVerifier}: Dependencies,
  {userId, platform}: z.infer<typeof refreshPayloadSchema>,
): Promise<void> {
  const row = await database
    .selectFrom('subscriptions')
    .select(['storeToken', 'tier', 'expiresAt'])
    .where(expression => expression.and({userId, platform}))
    .executeTakeFirst();
  if (row === undefined) {
    return;
  }

  const key = {platform, storeToken: row.storeToken};
  const checkedAt = clock();
  const subscription = (await receiptVerifier.fetchSubscription(key, checkedAt)) ?? {
    replacedStoreToken: null,
    tier: row.tier,
    status: 'expired',
    expiresAt: row.expiresAt,
  };
  await updateSubscription(database, {userId, key, subscription, checkedAt});
}

export function createSubscriptionTasks(dependencies: Dependencies): TaskList {
  return {
    queueSubscriptionRefreshes: () => queueSubscriptionRefreshes(dependencies),
    refreshSubscription: payload =>
      refreshSubscription(dependencies, refreshPayloadSchema.parse(payload)),
  };
}
