import type {PaidTier} from '../../domain/types';
import type {Billing} from '../interfaces';
import {
  confirmReceipt,
  requestConfirmation,
  type Confirmation,
  type ReceiptActions,
} from './confirmReceipt';

export type PurchaseOutcome =
  | Confirmation
  /** The store accepted a change to `tier` and applies it later, as it does for a downgrade. */
  | {status: 'changeScheduled'; tier: PaidTier}
  | {status: 'pending' | 'purchaseFailed' | 'nothingToRestore' | 'restoreFailed'};

/** A plan change would charge the user and give the new plan to the subscription's holder. */
async function isHeldByAnotherAccount(billing: Billing, actions: ReceiptActions): Promise<boolean> {
  const receipt = await billing.current();
  return receipt !== null && (await requestConfirmation(actions, receipt)).status === 'inUse';
}

/** Resolves to `null` when the user cancels. Never rejects. */
export async function purchasePlan(
  billing: Billing,
  actions: ReceiptActions,
  tier: PaidTier,
): Promise<PurchaseOutcome | null> {
  try {
    if (await isHeldByAnotherAccount(billing, actions)) {
      return {status: 'inUse'};
    }
    const result = await billing.purchase(tier);
    if (result.status !== 'purchased') {
      return result.status === 'pending' ? {status: 'pending'} : null;
    }
    const confirmation = await confirmReceipt(actions, result.receipt);
    const isScheduled = confirmation.status === 'confirmed' && confirmation.tier !== tier;
    return isScheduled ? {status: 'changeScheduled', tier} : confirmation;
  } catch {
    return {status: 'purchaseFailed'};
  }
}

/** Never rejects. */
export async function restorePlan(
  billing: Billing,
  actions: ReceiptActions,
): Promise<PurchaseOutcome> {
  try {
    const receipt = await billing.restore();
    return receipt === null ? {status: 'nothingToRestore'} : await confirmReceipt(actions, receipt);
  } catch {
    return {status: 'restoreFailed'};
  }
}
