import {useNavigation, useRoute} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAccountState} from '../../hooks/useAccount';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {formatAge} from '../../utils/format';
import {Notice} from '../Notice';
import {SYNC_STATUS_APPEARANCE} from './SyncBadge';
import {useSyncCounts} from './useSyncCounts';

/** Reports a failing connection and refused changes. Renders nothing otherwise. */
export function SyncBanner(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnSyncStatusScreen = useRoute().name === 'SyncStatus';
  const now = useCurrentTime();
  const connection = useAccountState(state => state.connection);
  const lastPulledAt = useAccountState(state => state.lastPulledAt);
  const {pendingCount, refusedCount} = useSyncCounts();
  const linksToPending = pendingCount > 0 && !isOnSyncStatusScreen;

  function openSyncStatus(): void {
    navigation.navigate('SyncStatus');
  }

  function getConnectionDetail(): string {
    if (pendingCount > 0) {
      return t('sync.banner.pending', {count: pendingCount});
    }
    const age = lastPulledAt && formatAge(lastPulledAt, now);
    return age ? t('sync.banner.lastUpdated', {age}) : t('sync.banner.savedLocally');
  }

  return (
    <>
      {connection !== 'online' && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          message={`${t(`sync.banner.${connection}`)} ${getConnectionDetail()}`}
          action={
            linksToPending
              ? {label: t('sync.banner.seeChanges'), onPress: openSyncStatus}
              : undefined
          }
        />
      )}
      {refusedCount > 0 && !isOnSyncStatusScreen && (
        <Notice
          {...SYNC_STATUS_APPEARANCE.refused}
          message={t('sync.banner.refused', {count: refusedCount})}
          action={{label: t('sync.banner.review'), onPress: openSyncStatus}}
        />
      )}
    </>
  );
}
