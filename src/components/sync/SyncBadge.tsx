import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {spacing} from '../../constants/theme';
import {useAccountState} from '../../hooks/useAccount';
import {Badge} from '../Badge';

export const SYNC_STATUS_APPEARANCE = {
  pending: {tone: 'warning', icon: 'cloud-upload-outline'},
  refused: {tone: 'negative', icon: 'cloud-alert-outline'},
} as const;

/** Marks a record whose latest change is not in the account. Renders nothing for a synced record. */
export function SyncBadge({recordId}: {recordId: string}): ReactElement | null {
  const {t} = useTranslation();
  const syncStatus = useAccountState(
    state => state.unsyncedChanges.find(change => change.recordId === recordId)?.syncStatus,
  );
  if (syncStatus === undefined) {
    return null;
  }
  return (
    <Badge
      label={t(`sync.badge.${syncStatus}`)}
      {...SYNC_STATUS_APPEARANCE[syncStatus]}
      style={styles.badge}
    />
  );
}

const styles = StyleSheet.create({
  badge: {marginTop: spacing.xs},
});
