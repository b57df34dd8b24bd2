import {createBilling} from '../../src/native/billing';
import type {Spec} from '../../src/native/specs/NativeStoreBilling';

function createStore(overrides: Partial<Spec>): Spec {
  return {
    getProducts: async () => [],
    purchase: async () => ({status: 'cancelled'}),
    getCurrentStoreToken: async () => null,
    synchronisePurchases: async () => {},
    ...overrides,
  };
}

describe('getPlans', () => {
  it("returns the store's prices in tier order", async () => {
    const store = createStore({
      getProducts: async () => [
        {productId: 'uk.quoin.app.pro.monthly', displayPrice: '£19.99'},
        {productId: 'uk.quoin.app.starter.monthly', displayPrice: '£4.99'},
        {productId: 'uk.quoin.app.standard.monthly', displayPrice: '£9.99'},
      ],
    });

    expect(await createBilling(store, 'ios').getPlans()).toEqual([
      {tier: 'starter', displayPrice: '£4.99'},
      {tier: 'standard', displayPrice: '£9.99'},
      {tier: 'pro', displayPrice: '£19.99'},
    ]);
  });

  it('omits a plan that the store does not offer', async () => {
    const store = createStore({
      getProducts: async () => [{productId: 'uk.quoin.app.pro.monthly', displayPrice: '£19.99'}],
    });

    expect(await createBilling(store, 'ios').getPlans()).toEqual([
      {tier: 'pro', displayPrice: '£19.99'},
    ]);
  });

  it('rejects when the store offers nothing', async () => {
    await expect(createBilling(createStore({}), 'ios').getPlans()).rejects.toThrow(
      'The store offers no product',
    );
  });
});

describe('purchase', () => {
  it("requests the tier's product", async () => {
    const purchase = jest.fn().mockResolvedValue({status: 'cancelled'});

    await createBilling(createStore({purchase}), 'ios').purchase('standard');

    expect(purchase).toHaveBeenCalledWith('uk.quoin.app.standard.monthly');
  });

  it.each(['ios', 'android'] as const)('returns a receipt for %s', async platform => {
    const store = createStore({purchase: async () => ({status: 'purchased', storeToken: '2000'})});

    expect(await createBilling(store, platform).purchase('pro')).toEqual({
      status: 'purchased',
      receipt: {platform, storeToken: '2000'},
    });
  });

  it.each(['cancelled', 'pending'] as const)('returns no receipt when %s', async status => {
    const store = createStore({purchase: async () => ({status})});

    expect(await createBilling(store, 'ios').purchase('pro')).toEqual({status});
  });

  it('rejects a completed purchase without a storeToken', async () => {
    const store = createStore({purchase: async () => ({status: 'purchased'})});

    await expect(createBilling(store, 'ios').purchase('pro')).rejects.toThrow('no storeToken');
  });
});

describe('restore', () => {
  it('returns the receipt that synchronisation finds', async () => {
    let storeToken: string | null = null;
    const store = createStore({
      getCurrentStoreToken: async () => storeToken,
      synchronisePurchases: async () => {
        storeToken = '2000';
      },
    });

    expect(await createBilling(store, 'ios').restore()).toEqual({
      platform: 'ios',
      storeToken: '2000',
    });
  });

  it('returns null without a subscription', async () => {
    expect(await createBilling(createStore({}), 'ios').restore()).toBeNull();
  });
});

describe('current', () => {
  it('does not synchronise, which could prompt the user', async () => {
    const synchronisePurchases = jest.fn();

    await createBilling(createStore({synchronisePurchases}), 'ios').current();

    expect(synchronisePurchases).not.toHaveBeenCalled();
  });
});
