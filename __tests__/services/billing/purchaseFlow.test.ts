import {createFakeBilling, createFakeReceipt} from '../../../dev/fakes/billing';
import {ApiError} from '../../../src/services/api/ApiError';
import {purchasePlan} from '../../../src/services/billing/purchaseFlow';

describe('purchasePlan', () => {
  it('does not charge for a change to a subscription that another account holds', async () => {
    const ownedReceipt = createFakeReceipt('starter');
    const billing = createFakeBilling({ownedReceipt});
    const actions = {
      updatePreferences: jest.fn(),
      verifyReceipt: jest
        .fn()
        .mockRejectedValue(new ApiError('post /subscription/verify', 403, 'receipt_in_use')),
    };

    const outcome = await purchasePlan(billing, actions, 'pro');

    expect(outcome).toEqual({status: 'inUse'});
    expect(await billing.current()).toBe(ownedReceipt);
  });
});
