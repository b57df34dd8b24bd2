import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import {useServices} from '../../contexts/ServicesContext';
import {useToast} from '../../contexts/ToastContext';
import {useAccountActions, useAccountState} from '../../hooks/useAccount';
import {confirmReceipt} from '../../services/billing/confirmReceipt';
import {describeOutcome, TONE_BY_OUTCOME} from './purchaseOutcomes';

/** Longer than the request timeout, so that two attempts do not overlap. */
const RETRY_INTERVAL_MS = 15_000;

/**
 * Retries an unconfirmed receipt. Without one, sends the store account's current receipt, which
 * covers a purchase or plan change that completed outside the app. Mount once while signed in.
 */
export function usePurchaseRecovery(): void {
  const {t} = useTranslation();
  const {billing} = useServices();
  const {showToast} = useToast();
  const actions = useAccountActions();
  const unconfirmedReceipt = useAccountState(state => state.preferences.unconfirmedReceipt);
  const isOffline = useAccountState(state => state.connection === 'offline');
  const hasUnconfirmedReceipt = unconfirmedReceipt !== null;

  async function sendReceipt(): Promise<void> {
    if (unconfirmedReceipt !== null) {
      const confirmation = await confirmReceipt(actions, unconfirmedReceipt);
      if (confirmation.status !== 'unconfirmed') {
        showToast(describeOutcome(t, confirmation), TONE_BY_OUTCOME[confirmation.status]);
      }
      return;
    }
    const currentReceipt = await billing.current();
    if (currentReceipt !== null) {
      await actions.verifyReceipt(currentReceipt);
    }
  }

  const recoverPurchase = useEffectEvent(() => {
    // The user did not start this attempt, and the next trigger repeats it.
    sendReceipt().catch(() => undefined);
  });

  useEffect(() => {
    if (!isOffline) {
      recoverPurchase();
    }
  }, [actions, isOffline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        recoverPurchase();
      }
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!hasUnconfirmedReceipt) {
      return undefined;
    }
    const timer = setInterval(() => recoverPurchase(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasUnconfirmedReceipt]);
}
