import {addHours} from 'date-fns';
import {tierSchema} from '../src/subscription/endpoints.js';
import type {ReceiptVerifier} from '../src/subscription/receiptVerifier.js';

const BILLING_PERIOD_HOURS = 30 * 24;
const paidTierSchema = tierSchema.exclude(['none']);

/** Grants the tier in a token of the form `fake:<tier>:<id>` for 30 days, and refuses any other. */
export function createFakeReceiptVerifier(): ReceiptVerifier {
  return {
    authenticateReceipt: async receipt => receipt,

    async fetchSubscription({storeToken}, now) {
      const tier = paidTierSchema.safeParse(/^fake:(\w+):[ -~]{1,100}$/.exec(storeToken)?.[1]).data;
      if (tier === undefined) {
        return null;
      }
      return {
        replacedStoreToken: null,
        tier,
        status: 'active',
        expiresAt: addHours(now, BILLING_PERIOD_HOURS),
      };
    },
  };
}
