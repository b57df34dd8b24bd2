import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Caption} from '../../components/Caption';
import {ScrollScreen} from '../../components/layout/ScrollScreen';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {useServices} from '../../contexts/ServicesContext';
import {useAccountState} from '../../hooks/useAccount';
import {useEntitlement} from '../../hooks/useEntitlement';
import {useNotificationPermission} from '../../hooks/useNotificationPermission';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import {useSignOut} from '../../hooks/useSignOut';
import {ExportRow} from './ExportRow';
import {PlanCard} from './PlanCard';
import {RestoreRow} from './RestoreRow';
import {SettingsRow} from './SettingsRow';

/** Serves the Settings tab and, for a user without a plan, `AccountSettings`. */
export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {billing, config} = useServices();
  const openUrl = useOpenUrl();
  const signOut = useSignOut();
  const hasPlan = useEntitlement().tier !== 'none';
  const email = useAccountState(state => state.profile?.email);
  const unsyncedCount = useAccountState(state => state.unsyncedChanges.length);
  const areRemindersEnabled = useAccountState(state => state.preferences.areRemindersEnabled);
  const areRemindersOn = useNotificationPermission() === 'granted' && areRemindersEnabled;

  return (
    <ScrollScreen>
      <PlanCard />
      <RowGroup>
        <SettingsRow
          icon="credit-card-outline"
          title={t('settings.plan.manage')}
          onPress={() => openUrl(billing.managementUrl)}
        />
        <RestoreRow />
        {hasPlan && (
          <SettingsRow
            icon="bell-outline"
            title={t('common.screens.Reminders')}
            value={t(areRemindersOn ? 'settings.reminders.on' : 'settings.reminders.off')}
            onPress={() => navigation.navigate('Reminders')}
          />
        )}
      </RowGroup>
      <RowGroup>
        {hasPlan && (
          <SettingsRow
            icon="table-arrow-down"
            title={t('common.screens.Import')}
            onPress={() => navigation.navigate('Import')}
          />
        )}
        {hasPlan && (
          <SettingsRow
            icon="file-table-outline"
            title={t('common.screens.Schedule')}
            onPress={() => navigation.navigate('Schedule')}
          />
        )}
        <ExportRow />
        <SettingsRow
          icon="cloud-sync-outline"
          title={t('common.screens.SyncStatus')}
          value={unsyncedCount > 0 ? t('settings.unsentCount', {count: unsyncedCount}) : undefined}
          onPress={() => navigation.navigate('SyncStatus')}
        />
      </RowGroup>
      <RowGroup>
        <SettingsRow
          icon="database-outline"
          title={t('common.screens.DataSources')}
          onPress={() => navigation.navigate('DataSources')}
        />
        <SettingsRow
          icon="information-outline"
          title={t('common.screens.Legal')}
          onPress={() => navigation.navigate('Legal')}
        />
      </RowGroup>
      <RowGroup>
        <SettingsRow icon="logout" title={t('settings.signOut.title')} onPress={signOut} />
        <ListRow
          icon="trash-can-outline"
          tone="negative"
          title={t('common.screens.DeleteAccount')}
          titleColor="negative"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <View>
        <Caption align="center">{email}</Caption>
        <Caption align="center">{t('settings.version', {version: config.appVersion})}</Caption>
      </View>
    </ScrollScreen>
  );
}
