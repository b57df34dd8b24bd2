import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {useSyncCounts} from '../../components/sync/useSyncCounts';
import {useAccountActions, useAccountState} from '../../hooks/useAccount';
import {useAgeLabel} from '../../hooks/useAgeLabel';

export function SyncSummaryCard(): ReactElement {
  const {t} = useTranslation();
  const getAgeLabel = useAgeLabel();
  const {synchronise} = useAccountActions();
  const isSyncing = useAccountState(state => state.isSyncing);
  const lastPulledAt = useAccountState(state => state.lastPulledAt);
  const {pendingCount, refusedCount} = useSyncCounts();

  function getHeadline(): string {
    if (refusedCount > 0) {
      return t('sync.summary.refused', {count: refusedCount});
    }
    return pendingCount > 0
      ? t('sync.summary.pending', {count: pendingCount})
      : t('sync.summary.synced');
  }

  return (
    <Card variant="hero">
      <AppText color="onHeroSecondary">
        {lastPulledAt === null
          ? t('sync.summary.neverSynced')
          : t('sync.summary.lastSynced', {age: getAgeLabel(lastPulledAt)})}
      </AppText>
      <AppText role="heading" variant="title" color="onHero">
        {getHeadline()}
      </AppText>
      {refusedCount === 0 && (
        <AppText color="onHeroSecondary">{t('sync.summary.explanation')}</AppText>
      )}
      <Button
        label={t('sync.summary.syncNow')}
        icon="sync"
        variant="secondary"
        isLoading={isSyncing}
        onPress={synchronise}
      />
    </Card>
  );
}
