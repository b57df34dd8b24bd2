import {useAccountState} from '../../hooks/useAccount';

export function useRefusedCount(): number {
  return useAccountState(
    state => state.unsyncedChanges.filter(change => change.syncStatus === 'refused').length,
  );
}

export function useSyncCounts(): {pendingCount: number; refusedCount: number} {
  const changeCount = useAccountState(state => state.unsyncedChanges.length);
  const refusedCount = useRefusedCount();
  return {pendingCount: changeCount - refusedCount, refusedCount};
}
