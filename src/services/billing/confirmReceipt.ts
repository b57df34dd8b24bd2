import type {PaidTier} from '../../domain/types';
import type {AccountActions} from '../account/types';
import {ApiError} from '../api/ApiError';
import type {Receipt} from '../interfaces';

export type Confirmation =
  | {status: 'confirmed'; tier: PaidTier}
  /** The server's final responses that grant no plan. */
  | {status: 'expired' | 'rejected' | 'inUse'}
  /** The server or the store gave no result. The receipt stays stored for a retry. */
  | {status: 'unconfirmed'};

export type ReceiptActions = Pick<AccountActions, 'updatePreferences' | 'verifyReceipt'>;

export async function requestConfirmation(
  actions: ReceiptActions,
  receipt: Receipt,
): Promise<Confirmation> {
  try {
    const {tier} = await actions.verifyReceipt(receipt);
    return tier === 'none' ? {status: 'expired'} : {status: 'confirmed', tier};
  } catch (error) {
    switch (error instanceof ApiError ? error.code : null) {
      case 'receipt_in_use':
        return {status: 'inUse'};
      case 'receipt_rejected':
      case 'validation_failed':
        return {status: 'rejected'};
      default:
        return {status: 'unconfirmed'};
    }
  }
}

/**
 * Stores `receipt` before the request, so that a purchase survives an app kill, and clears it on a
 * final response. Rejects only if the device's storage fails.
 */
export async function confirmReceipt(
  actions: ReceiptActions,
  receipt: Receipt,
): Promise<Confirmation> {
  await actions.updatePreferences({unconfirmedReceipt: receipt});
  const confirmation = await requestConfirmation(actions, receipt);
  if (confirmation.status !== 'unconfirmed') {
    await actions.updatePreferences({unconfirmedReceipt: null});
  }
  return confirmation;
}
