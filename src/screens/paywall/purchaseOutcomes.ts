import type {TFunction} from 'i18next';
import type {Tone} from '../../constants/theme';
import type {PurchaseOutcome} from '../../services/billing/purchaseFlow';

export const TONE_BY_OUTCOME: Record<PurchaseOutcome['status'], Tone> = {
  confirmed: 'positive',
  changeScheduled: 'positive',
  unconfirmed: 'warning',
  pending: 'warning',
  nothingToRestore: 'neutral',
  expired: 'neutral',
  purchaseFailed: 'negative',
  restoreFailed: 'negative',
  rejected: 'negative',
  inUse: 'negative',
};

export function describeOutcome(t: TFunction, outcome: PurchaseOutcome): string {
  return 'tier' in outcome
    ? t(`paywall.outcomes.${outcome.status}`, {plan: t(`common.tiers.${outcome.tier}`)})
    : t(`paywall.outcomes.${outcome.status}`);
}
