import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorState} from '../../components/ErrorState';
import {SkeletonRows} from '../../components/Skeleton';
import {useAccountActions, useAccountState} from '../../hooks/useAccount';

/** Shown until the index prices have been downloaded once. */
export function MissingSeriesState(): ReactElement {
  const {t} = useTranslation();
  const {synchronise} = useAccountActions();
  const isSyncing = useAccountState(state => state.isSyncing);
  const cause = useAccountState(state => (state.connection === 'offline' ? 'offline' : 'failed'));

  if (isSyncing) {
    return <SkeletonRows rowCount={4} />;
  }
  return (
    <ErrorState
      title={t(`stocks.${cause}.title`)}
      message={t(`stocks.${cause}.message`)}
      onRetry={synchronise}
    />
  );
}
