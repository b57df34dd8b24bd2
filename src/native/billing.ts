import type {PaidTier} from '../domain/types';
import type {Billing, Receipt} from '../services/interfaces';
import type {Spec as StoreBillingModule} from './specs/NativeStoreBilling';

const PAID_TIERS: PaidTier[] = ['starter', 'standard', 'pro'];

const MANAGEMENT_URLS: Record<Receipt['platform'], string> = {
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
};

function getProductId(tier: PaidTier): string {
  return `uk.quoin.app.${tier}.monthly`;
}

export function createBilling(store: StoreBillingModule, platform: Receipt['platform']): Billing {
  async function getCurrentReceipt(): Promise<Receipt | null> {
    const storeToken = await store.getCurrentStoreToken();
    return storeToken ? {platform, storeToken} : null;
  }

  return {
    managementUrl: MANAGEMENT_URLS[platform],

    async getPlans() {
      const productIds = PAID_TIERS.map(getProductId);
      const products = await store.getProducts(productIds);
      const plans = PAID_TIERS.flatMap(tier => {
        const product = products.find(({productId}) => productId === getProductId(tier));
        return product ? [{tier, displayPrice: product.displayPrice}] : [];
      });
      if (plans.length === 0) {
        throw new Error(`The store offers no product: productIds=${productIds.join(',')}`);
      }
      return plans;
    },

    async purchase(tier) {
      const {status, storeToken} = await store.purchase(getProductId(tier));
      if (status !== 'purchased') {
        return {status};
      }
      if (!storeToken) {
        throw new Error(`The purchase has no storeToken: tier=${tier}`);
      }
      return {status, receipt: {platform, storeToken}};
    },

    async restore() {
      await store.synchronisePurchases();
      return getCurrentReceipt();
    },

    current: getCurrentReceipt,
  };
}
