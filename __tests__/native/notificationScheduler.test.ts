import notifee, {AuthorizationStatus, EventType} from '@notifee/react-native';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {waitFor} from '@testing-library/react-native';
import {Linking, Platform} from 'react-native';
import {createNotificationScheduler} from '../../src/native/notificationScheduler';
import type {NotificationScheduler, ScheduledNotification} from '../../src/services/interfaces';

const mockScheduled = new Map<string, unknown>();
const mockGetSettings = jest.fn();

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/jest-mock'),
  __esModule: true,
  default: {
    ...jest.requireActual('@notifee/react-native/jest-mock').default,
    getNotificationSettings: () => mockGetSettings(),
    requestPermission: () => mockGetSettings(),
    getInitialNotification: jest.fn(async () => null),
    cancelTriggerNotifications: async () => mockScheduled.clear(),
    createTriggerNotification: async (notification: {id: string}, trigger: unknown) =>
      mockScheduled.set(notification.id, {notification, trigger}),
  },
}));

const deviceStorage = createAsyncStorage('device');

function createScheduler(): NotificationScheduler {
  return createNotificationScheduler({deviceStorage, channelName: 'Fix-end reminders'});
}

function buildNotification(id: string, fireAt = '2027-04-01T08:00:00Z'): ScheduledNotification {
  return {id, title: 'Fix ends', body: '90 days left', fireAt: new Date(fireAt)};
}

function emitForegroundEvent(type: EventType): void {
  jest.mocked(notifee.onForegroundEvent).mock.lastCall?.[0]({type, detail: {}});
}

beforeEach(async () => {
  jest.useFakeTimers({now: new Date('2027-01-10T12:00:00Z')});
  jest.replaceProperty(Platform, 'OS', 'ios');
  mockScheduled.clear();
  await deviceStorage.clear();
});

describe('permission', () => {
  it.each([
    [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
    [AuthorizationStatus.DENIED, 'denied'],
    [AuthorizationStatus.AUTHORIZED, 'granted'],
    [AuthorizationStatus.PROVISIONAL, 'granted'],
  ])('reads iOS status %s as %s', async (authorizationStatus, expected) => {
    mockGetSettings.mockResolvedValue({authorizationStatus});

    expect(await createScheduler().getPermission()).toBe(expected);
  });

  it('is undetermined on Android before the first request', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    mockGetSettings.mockResolvedValue({authorizationStatus: AuthorizationStatus.DENIED});

    expect(await createScheduler().getPermission()).toBe('undetermined');
  });

  it('stays denied on Android after a refusal and a restart', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    mockGetSettings.mockResolvedValue({authorizationStatus: AuthorizationStatus.DENIED});

    await createScheduler().requestPermission();

    expect(await createScheduler().getPermission()).toBe('denied');
  });

  it("opens the app's page in Settings on iOS", async () => {
    await createScheduler().openSystemSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('replaceNotifications', () => {
  it('schedules a notification that opens the app at its time', async () => {
    await createScheduler().replaceNotifications([buildNotification('a')]);

    expect(mockScheduled.get('a')).toMatchObject({
      notification: {
        title: 'Fix ends',
        body: '90 days left',
        android: {smallIcon: 'ic_notification', pressAction: {id: 'default'}},
      },
      trigger: {timestamp: 1806566400000},
    });
  });

  it('cancels the previous notifications', async () => {
    const scheduler = createScheduler();
    await scheduler.replaceNotifications([buildNotification('a')]);

    await scheduler.replaceNotifications([buildNotification('b')]);

    expect([...mockScheduled.keys()]).toEqual(['b']);
  });

  it('does not reschedule an unchanged set', async () => {
    const scheduler = createScheduler();
    await scheduler.replaceNotifications([buildNotification('a')]);
    const scheduledEntry = mockScheduled.get('a');

    await scheduler.replaceNotifications([buildNotification('a')]);

    expect(mockScheduled.get('a')).toBe(scheduledEntry);
  });

  it('skips a time that has passed', async () => {
    await createScheduler().replaceNotifications([
      buildNotification('a', '2027-01-10T09:00:00Z'),
      buildNotification('b'),
    ]);

    expect([...mockScheduled.keys()]).toEqual(['b']);
  });

  it('keeps the result of the last of two concurrent calls', async () => {
    const scheduler = createScheduler();

    await Promise.all([
      scheduler.replaceNotifications([buildNotification('a'), buildNotification('b')]),
      scheduler.replaceNotifications([]),
    ]);

    expect(mockScheduled.size).toBe(0);
  });

  it('recovers after a failed call', async () => {
    const scheduler = createScheduler();
    jest.mocked(notifee.createChannel).mockRejectedValueOnce(new Error('Unavailable'));
    await expect(scheduler.replaceNotifications([])).rejects.toThrow('Unavailable');

    await scheduler.replaceNotifications([buildNotification('a')]);

    expect([...mockScheduled.keys()]).toEqual(['a']);
  });
});

describe('subscribeToPresses', () => {
  it.each([
    ['a press', EventType.PRESS, 1],
    ['a dismissal', EventType.DISMISSED, 0],
  ])('handles %s in the foreground', (_name, type, expectedCallCount) => {
    const listener = jest.fn();
    createScheduler().subscribeToPresses(listener);

    emitForegroundEvent(type);

    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  });

  it('reports a press in the background', async () => {
    const listener = jest.fn();
    createScheduler().subscribeToPresses(listener);

    await jest
      .mocked(notifee.onBackgroundEvent)
      .mock.lastCall?.[0]({type: EventType.PRESS, detail: {}});

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports the press that launched the app', async () => {
    const listener = jest.fn();
    jest
      .mocked(notifee.getInitialNotification)
      .mockResolvedValueOnce({notification: {}, pressAction: {id: 'default'}});

    createScheduler().subscribeToPresses(listener);

    await waitFor(() => expect(listener).toHaveBeenCalledTimes(1));
  });

  it('delivers an early press to the first subscription only', () => {
    const listener = jest.fn();
    const scheduler = createScheduler();
    emitForegroundEvent(EventType.PRESS);

    const unsubscribe = scheduler.subscribeToPresses(listener);
    unsubscribe();
    scheduler.subscribeToPresses(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
