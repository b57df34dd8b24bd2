import {useMemo, type ReactElement} from 'react';
import {ListScreen} from '../../components/layout/ListScreen';
import {useAccountState} from '../../hooks/useAccount';
import {SyncSummaryCard} from './SyncSummaryCard';
import {UnsyncedChangeCard} from './UnsyncedChangeCard';

export function SyncStatusScreen(): ReactElement {
  const changes = useAccountState(state => state.unsyncedChanges);
  const refusedFirst = useMemo(
    () => [
      ...changes.filter(change => change.syncStatus === 'refused'),
      ...changes.filter(change => change.syncStatus === 'pending'),
    ],
    [changes],
  );

  return (
    <ListScreen
      layout="cards"
      header={<SyncSummaryCard />}
      items={refusedFirst}
      getKey={change => change.recordId}
      renderItem={change => <UnsyncedChangeCard change={change} />}
    />
  );
}
