import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface StoreProduct {
  productId: string;
  displayPrice: string;
}

export interface PurchaseOutcome {
  status: 'purchased' | 'cancelled' | 'pending';
  /** Present when `status` is `purchased`. */
  storeToken?: string;
}

/** A `storeToken` is the signed transaction (JWS) on iOS and the purchase token on Android. */
export interface Spec extends TurboModule {
  /** Returns the products that the store offers, in any order. */
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  /** Replaces the active subscription, if there is one. */
  purchase(productId: string): Promise<PurchaseOutcome>;
  getCurrentStoreToken(): Promise<string | null>;
  /** May prompt the user to sign in to the store. */
  synchronisePurchases(): Promise<void>;
}

export const NativeStoreBilling = TurboModuleRegistry.getEnforcing<Spec>('StoreBilling');
