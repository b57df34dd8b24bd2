import {randomUUID} from 'node:crypto';
import type {Receipt} from '../../src/subscription/endpoints.js';
import type {StoreSubscription} from '../../src/subscription/receiptVerifier.js';
import {createTestApi, type TestUser} from '../support/testApi.js';

type StoreResponse = StoreSubscription | null | Error | (() => Promise<StoreSubscription>);

export function buildStoreSubscription(
  overrides: Partial<StoreSubscription> = {},
): StoreSubscription {
  return {
    tier: 'standard',
    status: 'active',
    expiresAt: new Date('2027-02-04T09:00:00Z'),
    replacedStoreToken: null,
    ...overrides,
  };
}

export function postReceipt(user: TestUser, receipt: Receipt) {
  return user.request.post('/subscription/verify').send(receipt);
}

export async function fetchSubscription(user: TestUser): Promise<unknown> {
  return (await user.request.get('/subscription').expect(200)).body;
}

/** Starts the API with a verifier whose response for each token is set by the test. */
export async function createSubscriptionApi() {
  const responseByToken = new Map<string, StoreResponse>();
  const api = await createTestApi({
    receiptVerifier: {
      authenticateReceipt: async receipt => receipt,
      async fetchSubscription({storeToken}) {
        const response = responseByToken.get(storeToken) ?? null;
        if (response instanceof Error) {
          throw response;
        }
        return typeof response === 'function' ? response() : response;
      },
    },
  });

  function setStoreResponse(receipt: Receipt, response: StoreResponse): void {
    responseByToken.set(receipt.storeToken, response);
  }

  function createReceipt(
    overrides: Partial<StoreSubscription> = {},
    platform: Receipt['platform'] = 'android',
  ): Receipt {
    const receipt = {platform, storeToken: randomUUID()};
    setStoreResponse(receipt, buildStoreSubscription(overrides));
    return receipt;
  }

  async function createSubscriber(overrides: Partial<StoreSubscription> = {}) {
    const user = await api.createUser('none');
    const receipt = createReceipt(overrides);
    await postReceipt(user, receipt).expect(200);
    return {user, receipt};
  }

  return {...api, setStoreResponse, createReceipt, createSubscriber};
}
