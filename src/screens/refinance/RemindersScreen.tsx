import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {SwitchField} from '../../components/fields/SwitchField';
import {ListScreen} from '../../components/layout/ListScreen';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {SectionHeader} from '../../components/SectionHeader';
import {usePortfolio} from '../../contexts/PortfolioContext';
import {useServices} from '../../contexts/ServicesContext';
import {toIsoDate} from '../../domain/dates';
import {listReminders} from '../../domain/reminders';
import {useAccountState} from '../../hooks/useAccount';
import {
  useNotificationPermission,
  useReminderPermissionRequest,
} from '../../hooks/useNotificationPermission';
import {useSaveSettings} from '../../hooks/useSaveSettings';
import {formatDate} from '../../utils/format';

export function RemindersScreen(): ReactElement {
  const {t} = useTranslation();
  const {notificationScheduler, getCurrentTime} = useServices();
  const {holdings} = usePortfolio();
  const {savePreferences} = useSaveSettings();
  const permission = useNotificationPermission();
  const requestPermission = useReminderPermissionRequest();
  const isEnabled =
    useAccountState(state => state.preferences.areRemindersEnabled) && permission === 'granted';
  const reminders = useMemo(
    () => (isEnabled ? listReminders(holdings, getCurrentTime()) : []),
    [getCurrentTime, holdings, isEnabled],
  );

  function changeEnabled(areRemindersEnabled: boolean): void {
    savePreferences({areRemindersEnabled});
    if (areRemindersEnabled) {
      void requestPermission();
    }
  }

  return (
    <ListScreen
      header={
        <>
          {permission === 'denied' ? (
            <Notice
              tone="warning"
              icon="bell-off-outline"
              message={t('refinance.reminders.denied')}
              action={{
                label: t('refinance.reminders.openSettings'),
                onPress: () => notificationScheduler.openSystemSettings(),
              }}
            />
          ) : (
            <Card>
              <SwitchField
                label={t('refinance.reminders.switch')}
                hint={t('refinance.reminders.hint')}
                value={isEnabled}
                onChange={changeEnabled}
              />
            </Card>
          )}
          {!isEnabled && permission !== 'denied' && (
            <Notice icon="bell-off-outline" message={t('refinance.reminders.off')} />
          )}
          {isEnabled && <SectionHeader title={t('refinance.reminders.upcoming')} />}
          {isEnabled && reminders.length === 0 && (
            <Notice icon="calendar-blank-outline" message={t('refinance.reminders.none')} />
          )}
        </>
      }
      items={reminders}
      getKey={reminder => reminder.id}
      renderItem={({fireAt, daysBeforeFixEnd, upcomingFixEnd}) => (
        <ListRow
          icon="bell-outline"
          title={formatDate(toIsoDate(fireAt))}
          subtitle={t('refinance.reminders.row', {
            address: upcomingFixEnd.property.addressLine,
            dayCount: daysBeforeFixEnd,
          })}
        />
      )}
    />
  );
}
