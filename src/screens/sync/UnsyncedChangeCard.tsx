import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {SYNC_STATUS_APPEARANCE, SyncBadge} from '../../components/sync/SyncBadge';
import {spacing} from '../../constants/theme';
import {useAccountState} from '../../hooks/useAccount';
import type {UnsyncedChange} from '../../services/account/types';
import {RefusalDetails} from './RefusalDetails';

const ICON_BY_RECORD_TYPE = {
  profile: 'account-outline',
  property: 'home-outline',
  mortgage: 'bank-outline',
} as const;

export function UnsyncedChangeCard({change}: {change: UnsyncedChange}): ReactElement {
  const {t} = useTranslation();
  const {recordType, recordId, syncStatus} = change;
  const mortgagedProperty = useAccountState(({mortgages, properties}) => {
    const mortgage = mortgages.find(({id}) => id === recordId);
    return mortgage && properties.find(({id}) => id === mortgage.propertyId);
  });
  const title = change.label || t('sync.profileLabel');

  function getSubtitle(): string | undefined {
    if (recordType === 'profile') {
      return undefined;
    }
    const saveType = change.isNew ? 'added' : 'edited';
    const changeType = change.operation === 'delete' ? 'deleted' : saveType;
    return t(`sync.change.descriptions.${recordType}.${changeType}`, {
      address: mortgagedProperty?.addressLine,
    });
  }

  return (
    <Card style={styles.card}>
      <ListRow
        icon={ICON_BY_RECORD_TYPE[recordType]}
        tone={SYNC_STATUS_APPEARANCE[syncStatus].tone}
        title={title}
        subtitle={getSubtitle()}>
        <SyncBadge recordId={recordId} />
      </ListRow>
      {syncStatus === 'refused' && (
        <RefusalDetails change={change} title={title} mortgagedPropertyId={mortgagedProperty?.id} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingVertical: spacing.xs},
});
