import notifee, {AuthorizationStatus, TriggerType} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import type {
  KeyValueStorage,
  NotificationPermission,
  NotificationScheduler,
  ScheduledNotification,
} from '../services/interfaces';
import {observeNotificationPresses} from './notificationPresses';

const CHANNEL_ID = 'fix-end-reminders';
const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';

const PERMISSIONS: Record<AuthorizationStatus, NotificationPermission> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

interface NotificationSchedulerOptions {
  /** Storage that belongs to the device and outlives a sign-out. */
  deviceStorage: Pick<KeyValueStorage, 'getMany' | 'setMany'>;
  /** The name of the channel in Android's notification settings. */
  channelName: string;
}

async function scheduleNotification({fireAt, ...content}: ScheduledNotification): Promise<void> {
  // Notifee throws for a timestamp that has passed, which would drop the later notifications.
  if (fireAt.getTime() <= Date.now()) {
    return;
  }
  await notifee.createTriggerNotification(
    {
      ...content,
      // Without `pressAction`, a press on Android does not open the app.
      android: {channelId: CHANNEL_ID, smallIcon: 'ic_notification', pressAction: {id: 'default'}},
      ios: {sound: 'default'},
    },
    {type: TriggerType.TIMESTAMP, timestamp: fireAt.getTime()},
  );
}

export function createNotificationScheduler({
  deviceStorage,
  channelName,
}: NotificationSchedulerOptions): NotificationScheduler {
  let lastReplacement = Promise.resolve();
  let appliedJson: string | null = null;

  async function applyNotifications(notifications: ScheduledNotification[]): Promise<void> {
    const json = JSON.stringify(notifications);
    if (json === appliedJson) {
      return;
    }
    appliedJson = null;
    await notifee.cancelTriggerNotifications();
    await notifee.createChannel({id: CHANNEL_ID, name: channelName, sound: 'default'});
    for (const notification of notifications) {
      await scheduleNotification(notification);
    }
    appliedJson = json;
  }

  return {
    async getPermission() {
      const {authorizationStatus} = await notifee.getNotificationSettings();
      const permission = PERMISSIONS[authorizationStatus];
      // Android reports DENIED both before the first request and after a refusal.
      if (Platform.OS === 'android' && permission === 'denied') {
        const entries = await deviceStorage.getMany([PERMISSION_REQUESTED_KEY]);
        return entries[PERMISSION_REQUESTED_KEY] ? 'denied' : 'undetermined';
      }
      return permission;
    },

    async requestPermission() {
      const {authorizationStatus} = await notifee.requestPermission();
      await deviceStorage.setMany({[PERMISSION_REQUESTED_KEY]: 'true'});
      return PERMISSIONS[authorizationStatus];
    },

    // Notifee's openNotificationSettings does nothing on iOS.
    openSystemSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),

    // Calls run in sequence, so that a slow one cannot schedule anything after a sign-out.
    replaceNotifications(notifications) {
      const applyReplacement = (): Promise<void> => applyNotifications(notifications);
      lastReplacement = lastReplacement.then(applyReplacement, applyReplacement);
      return lastReplacement;
    },

    subscribeToPresses: observeNotificationPresses(),
  };
}
