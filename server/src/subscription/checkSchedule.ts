import {addHours, addMinutes, clamp} from 'date-fns';
import type {StoreSubscription} from './receiptVerifier.js';

const MIN_INTERVAL_MINUTES = 15;
const MAX_INTERVAL_HOURS = 6;
const EXPIRED_INTERVAL_HOURS = 24;
/** Both stores stop retrying a failed payment within 60 days. */
const RECOVERY_PERIOD_HOURS = 60 * 24;

/** Returns when to query the store again, or `null` if the subscription can no longer recover. */
export function getNextCheckTime(
  {status, expiresAt}: Pick<StoreSubscription, 'status' | 'expiresAt'>,
  now: Date,
): Date | null {
  if (status === 'expired') {
    const canRecover = now < addHours(expiresAt, RECOVERY_PERIOD_HOURS);
    return canRecover ? addHours(now, EXPIRED_INTERVAL_HOURS) : null;
  }
  return clamp(expiresAt, {
    start: addMinutes(now, MIN_INTERVAL_MINUTES),
    end: addHours(now, MAX_INTERVAL_HOURS),
  });
}
