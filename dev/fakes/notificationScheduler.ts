import type {
  NotificationPermission,
  NotificationScheduler,
  ScheduledNotification,
} from '../../src/services/interfaces';

interface FakeNotificationOptions {
  permission?: NotificationPermission;
  /** The user's answer to the permission prompt. */
  promptAnswer?: 'granted' | 'denied';
}

interface FakeNotificationScheduler extends NotificationScheduler {
  permission: NotificationPermission;
  scheduledNotifications: ScheduledNotification[];
  hasOpenedSystemSettings: boolean;
  pressNotification(): void;
}

export function createFakeNotificationScheduler({
  permission = 'undetermined',
  promptAnswer = 'granted',
}: FakeNotificationOptions = {}): FakeNotificationScheduler {
  const pressListeners = new Set<() => void>();
  const scheduler: FakeNotificationScheduler = {
    permission,
    scheduledNotifications: [],
    hasOpenedSystemSettings: false,
    getPermission: async () => scheduler.permission,
    async requestPermission() {
      scheduler.permission = promptAnswer;
      return promptAnswer;
    },
    async openSystemSettings() {
      scheduler.hasOpenedSystemSettings = true;
    },
    async replaceNotifications(notifications) {
      scheduler.scheduledNotifications = notifications;
    },
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
    pressNotification: () => pressListeners.forEach(listener => listener()),
  };
  return scheduler;
}
