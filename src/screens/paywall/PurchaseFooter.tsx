import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Stack} from '../../components/layout/Stack';
import {Notice} from '../../components/Notice';
import {TextButton} from '../../components/TextButton';
import {useToast} from '../../contexts/ToastContext';
import {useAccountState} from '../../hooks/useAccount';
import {useEntitlement} from '../../hooks/useEntitlement';
import type {PurchaseOutcome} from '../../services/billing/purchaseFlow';
import type {StorePlan} from '../../services/interfaces';
import {describeOutcome, TONE_BY_OUTCOME} from './purchaseOutcomes';
import {usePurchaseFlow} from './usePurchaseFlow';

/** `plan` is undefined until the store has returned its plans. */
export function PurchaseFooter({plan}: {plan: StorePlan | undefined}): ReactElement {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const {tier} = useEntitlement();
  const isConfirming = useAccountState(state => state.preferences.unconfirmedReceipt !== null);
  const [lastOutcome, setLastOutcome] = useState<PurchaseOutcome | null>(null);
  const {runningOperation, startPurchase, startRestore} = usePurchaseFlow(outcome => {
    // A confirmed plan closes this screen. The stored receipt represents an unconfirmed one.
    if (outcome.status === 'confirmed') {
      showToast(describeOutcome(t, outcome), TONE_BY_OUTCOME[outcome.status]);
    } else if (outcome.status !== 'unconfirmed') {
      setLastOutcome(outcome);
    }
  });

  const isIdle = runningOperation === null;
  const visibleOutcome: PurchaseOutcome | null = isConfirming
    ? {status: 'unconfirmed'}
    : lastOutcome;

  function getButtonLabel({tier: planTier, displayPrice: price}: StorePlan): string {
    if (planTier === tier) {
      return t('paywall.alreadyOnPlan');
    }
    return t(tier === 'none' ? 'paywall.subscribe' : 'paywall.switchPlan', {price});
  }

  return (
    <View>
      <Stack>
        {isIdle && visibleOutcome && (
          <View role="alert">
            <Notice
              tone={TONE_BY_OUTCOME[visibleOutcome.status]}
              message={describeOutcome(t, visibleOutcome)}
            />
          </View>
        )}
        {plan && (
          <Button
            label={isConfirming ? t('paywall.confirming') : getButtonLabel(plan)}
            isLoading={isConfirming || runningOperation === 'purchase'}
            disabled={plan.tier === tier}
            onPress={() => {
              setLastOutcome(null);
              void startPurchase(plan.tier);
            }}
          />
        )}
      </Stack>
      <TextButton
        label={t(runningOperation === 'restore' ? 'paywall.restoring' : 'paywall.restore')}
        disabled={!isIdle}
        onPress={() => {
          setLastOutcome(null);
          void startRestore();
        }}
      />
    </View>
  );
}
