import {useState} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import type {PaidTier} from '../../domain/types';
import {useAccountActions} from '../../hooks/useAccount';
import {purchasePlan, restorePlan, type PurchaseOutcome} from '../../services/billing/purchaseFlow';

type Operation = 'purchase' | 'restore';

interface PurchaseFlow {
  runningOperation: Operation | null;
  startPurchase(tier: PaidTier): Promise<void>;
  startRestore(): Promise<void>;
}

/** Runs one store operation at a time. A cancelled purchase has no outcome. */
export function usePurchaseFlow(onOutcome: (outcome: PurchaseOutcome) => void): PurchaseFlow {
  const {billing, haptics} = useServices();
  const actions = useAccountActions();
  const [runningOperation, setRunningOperation] = useState<Operation | null>(null);

  async function runOperation(
    operation: Operation,
    getOutcome: () => Promise<PurchaseOutcome | null>,
  ): Promise<void> {
    if (runningOperation !== null) {
      return;
    }
    setRunningOperation(operation);
    const outcome = await getOutcome();
    setRunningOperation(null);
    if (outcome?.status === 'confirmed') {
      haptics.trigger('success');
    }
    if (outcome !== null) {
      onOutcome(outcome);
    }
  }

  return {
    runningOperation,
    startPurchase: tier => runOperation('purchase', () => purchasePlan(billing, actions, tier)),
    startRestore: () => runOperation('restore', () => restorePlan(billing, actions)),
  };
}
