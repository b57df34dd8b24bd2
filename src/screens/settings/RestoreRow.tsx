import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../contexts/ToastContext';
import {describeOutcome, TONE_BY_OUTCOME} from '../paywall/purchaseOutcomes';
import {usePurchaseFlow} from '../paywall/usePurchaseFlow';
import {SettingsRow} from './SettingsRow';

export function RestoreRow(): ReactElement {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const {runningOperation, startRestore} = usePurchaseFlow(outcome =>
    showToast(describeOutcome(t, outcome), TONE_BY_OUTCOME[outcome.status]),
  );
  const title = t(runningOperation === null ? 'paywall.restore' : 'paywall.restoring');
  return <SettingsRow icon="restore" title={title} onPress={startRestore} />;
}
