import {useAccountState} from '../../hooks/useAccount';

export function useSyncCounts(): {pendingCount: number; refusedCount: number} {
  const changes = useAccountState(state => state.unsyncedChanges);
  const refusedCount = changes.filter(change => change.syncStatus === 'refused').length;
  return {pendingCount: changes.length - refusedCount, refusedCount};
}
