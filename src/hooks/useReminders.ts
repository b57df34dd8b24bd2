import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {usePortfolio} from '../contexts/PortfolioContext';
import {useServices} from '../contexts/ServicesContext';
import {useToast} from '../contexts/ToastContext';
import {listReminders} from '../domain/reminders';
import {formatDate} from '../utils/format';
import {useAccountState} from './useAccount';
import {useNotificationPermission} from './useNotificationPermission';

/** Rebuilds the scheduled reminders on launch and after each change that affects them. */
export function useReminderScheduling(): void {
  const {t} = useTranslation();
  const {notificationScheduler, getCurrentTime} = useServices();
  const {showToast} = useToast();
  const {holdings} = usePortfolio();
  const permission = useNotificationPermission();
  const isEnabled = useAccountState(state => state.preferences.areRemindersEnabled);

  useEffect(() => {
    if (permission !== 'granted') {
      return;
    }
    const reminders = isEnabled ? listReminders(holdings, getCurrentTime()) : [];
    const notifications = reminders.map(({id, fireAt, daysBeforeFixEnd, upcomingFixEnd}) => ({
      id,
      fireAt,
      title: t('refinance.notification.title', {count: daysBeforeFixEnd}),
      body: t('refinance.notification.body', {
        address: upcomingFixEnd.property.addressLine,
        lender: upcomingFixEnd.mortgage.lender,
        date: formatDate(upcomingFixEnd.fixEnd),
      }),
    }));
    notificationScheduler
      .replaceNotifications(notifications)
      .catch(() => showToast(t('refinance.reminders.scheduleFailed'), 'negative'));
  }, [getCurrentTime, holdings, isEnabled, notificationScheduler, permission, showToast, t]);
}

/** Cancels every reminder on mount. A failure is retried the next time the app starts signed out. */
export function useReminderCancellation(): void {
  const {notificationScheduler} = useServices();
  useEffect(() => {
    notificationScheduler.replaceNotifications([]).catch(() => undefined);
  }, [notificationScheduler]);
}

/** Opens Refinance when the user presses a reminder. */
export function useReminderPresses(): void {
  const {notificationScheduler} = useServices();
  const navigation = useNavigation();
  useEffect(
    () =>
      notificationScheduler.subscribeToPresses(() =>
        navigation.navigate('Tabs', {screen: 'Refinance'}, {pop: true}),
      ),
    [navigation, notificationScheduler],
  );
}
