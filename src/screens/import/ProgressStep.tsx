import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FooterBar} from '../../components/layout/FooterBar';
import {ScrollScreen} from '../../components/layout/ScrollScreen';
import {LineItem} from '../../components/LineItem';
import {ProgressBar} from '../../components/ProgressBar';
import {StateMessage} from '../../components/StateMessage';
import type {ImportRecords} from '../../domain/import/preview';
import {useAccountState} from '../../hooks/useAccount';
import {useReminderPermissionRequest} from '../../hooks/useNotificationPermission';
import {useToday} from '../../hooks/useToday';
import type {ScreenProps} from '../../navigation/routeTypes';

interface SyncProgress {
  syncedCount: number;
  recordCount: number;
  stage: 'sending' | 'waiting' | 'partlyRefused' | 'finished';
}

function useSyncProgress({properties, mortgages}: ImportRecords): SyncProgress {
  const unsyncedChanges = useAccountState(state => state.unsyncedChanges);
  const isOnline = useAccountState(state => state.connection === 'online');
  const recordIds = new Set([...properties, ...mortgages].map(record => record.id));
  const changes = unsyncedChanges.filter(change => recordIds.has(change.recordId));
  const counts = {syncedCount: recordIds.size - changes.length, recordCount: recordIds.size};

  if (changes.some(change => change.syncStatus === 'pending')) {
    return {...counts, stage: isOnline ? 'sending' : 'waiting'};
  }
  return {...counts, stage: changes.length > 0 ? 'partlyRefused' : 'finished'};
}

export function ProgressStep({records}: {records: ImportRecords}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<ScreenProps<'Import'>['navigation']>();
  const today = useToday();
  const requestReminderPermission = useReminderPermissionRequest();
  const {syncedCount, recordCount, stage} = useSyncProgress(records);
  const propertyCount = records.properties.length;

  function openDashboard(): void {
    navigation.popTo('Tabs', {screen: 'Dashboard'});
    if (records.mortgages.some(({fixEnd}) => fixEnd !== null && fixEnd > today)) {
      void requestReminderPermission();
    }
  }

  return (
    <>
      <ScrollScreen>
        <StateMessage
          icon={stage === 'finished' ? 'check' : 'cloud-upload-outline'}
          title={t('import.progress.title', {count: propertyCount})}
          message={t(`import.progress.${stage}`)}>
          <Card>
            <LineItem
              label={t('import.progress.label')}
              value={t('import.progress.count', {syncedCount, recordCount})}
            />
            <ProgressBar fraction={syncedCount / recordCount} />
          </Card>
        </StateMessage>
      </ScrollScreen>
      <FooterBar>
        <Button label={t('import.progress.viewPortfolio')} onPress={openDashboard} />
      </FooterBar>
    </>
  );
}
