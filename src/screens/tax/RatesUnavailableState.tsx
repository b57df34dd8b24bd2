import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorState} from '../../components/ErrorState';
import {ScrollScreen} from '../../components/layout/ScrollScreen';
import {useAccountActions, useAccountState} from '../../hooks/useAccount';

/** Replaces a calculator while the device has no rate table. */
export function RatesUnavailableState(): ReactElement {
  const {t} = useTranslation();
  const {synchronise} = useAccountActions();
  const isSyncing = useAccountState(state => state.isSyncing);
  return (
    <ScrollScreen hasDisclaimer>
      <ErrorState
        title={t('tax.rates.unavailableTitle')}
        message={t('tax.rates.unavailableMessage')}
        isRetrying={isSyncing}
        onRetry={synchronise}
      />
    </ScrollScreen>
  );
}
