import type {PaidTier} from '../../src/domain/types';
import type {Billing, Receipt, StorePlan} from '../../src/services/interfaces';

export interface FakeBillingOptions {
  /** The result of `purchase`. Defaults to `purchased`. */
  purchaseOutcome?: 'purchased' | 'cancelled' | 'pending' | 'failed';
  /** When `false`, every method rejects. */
  isStoreAvailable?: boolean;
  /** The subscription that the store account already holds. */
  ownedReceipt?: Receipt | null;
}

interface FakeBilling extends Billing {
  /** Changes the given options for later calls. */
  setOptions(options: FakeBillingOptions): void;
}

const PLANS: StorePlan[] = [
  {tier: 'starter', displayPrice: '£4.99'},
  {tier: 'standard', displayPrice: '£9.99'},
  {tier: 'pro', displayPrice: '£19.99'},
];

/** Returns a unique receipt that the dev server's fake verifier accepts for `tier`. */
export function createFakeReceipt(tier: PaidTier): Receipt {
  return {platform: 'ios', storeToken: `fake:${tier}:${Math.random().toString(36).slice(2)}`};
}

export function createFakeBilling(initialOptions: FakeBillingOptions = {}): FakeBilling {
  const state: Required<FakeBillingOptions> = {
    purchaseOutcome: 'purchased',
    isStoreAvailable: true,
    ownedReceipt: null,
    ...initialOptions,
  };

  function assertStoreAvailable(): void {
    if (!state.isStoreAvailable) {
      throw new Error('Fake store is unavailable: isStoreAvailable=false');
    }
  }

  async function getOwnedReceipt(): Promise<Receipt | null> {
    assertStoreAvailable();
    return state.ownedReceipt;
  }

  return {
    managementUrl: 'https://apps.apple.com/account/subscriptions',
    async getPlans() {
      assertStoreAvailable();
      return PLANS;
    },
    async purchase(tier) {
      assertStoreAvailable();
      if (state.purchaseOutcome === 'failed') {
        throw new Error(`Fake purchase failed: tier=${tier}`);
      }
      if (state.purchaseOutcome !== 'purchased') {
        return {status: state.purchaseOutcome};
      }
      state.ownedReceipt = createFakeReceipt(tier);
      return {status: 'purchased', receipt: state.ownedReceipt};
    },
    restore: getOwnedReceipt,
    current: getOwnedReceipt,
    setOptions(options) {
      Object.assign(state, options);
    },
  };
}
