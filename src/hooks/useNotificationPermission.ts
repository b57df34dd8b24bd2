import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../contexts/ServicesContext';
import type {NotificationPermission} from '../services/interfaces';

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
