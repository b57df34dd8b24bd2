import {useNavigation} from '@react-navigation/native';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import {usePortfolio} from '../contexts/PortfolioContext';
import {useServices} from '../contexts/ServicesContext';
import {useToast} from '../contexts/ToastContext';
import {listReminders} from '../domain/reminders';
import type {NotificationPermission} from '../services/interfaces';
import {formatDate} from '../utils/format';
import {useAccountState} from './useAccount';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

/** Returns `undefined` until the system has answered. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const {notificationScheduler} = useServices();
  const {data, refetch} = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notificationScheduler.getPermission(),
  });

  // The user changes the permission in the system's settings, while the app is in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => refetch());
    return () => subscription.remove();
  }, [refetch]);

  return data;
}

/** Returns a function that shows the system's prompt, unless it has been answered. It never rejects. */
export function useReminderPermissionRequest(): () => Promise<void> {
  const {notificationScheduler} = useServices();
  const queryClient = useQueryClient();

  async function requestUndeterminedPermission(): Promise<NotificationPermission> {
    const permission = await notificationScheduler.getPermission();
    return permission === 'undetermined' ? notificationScheduler.requestPermission() : permission;
  }

  return () =>
    queryClient.prefetchQuery({
      queryKey: PERMISSION_QUERY_KEY,
      queryFn: requestUndeterminedPermission,
    });
}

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
