import {act, fireEvent, screen} from '@testing-library/react-native';
import {createFakeNotificationScheduler} from '../../../dev/fakes/notificationScheduler';
import type {NotificationPermission} from '../../../src/services/interfaces';
import {buildMortgage, buildProperty} from '../../../test/builders';
import {advanceTime, renderApp, type TestApp} from '../../../test/renderApp';
import {openTab, pressButton} from '../../../test/screenActions';

async function renderWithPermission(permission: NotificationPermission) {
  const scheduler = createFakeNotificationScheduler({permission});
  const app = await renderApp({
    properties: [buildProperty()],
    mortgages: [buildMortgage({fixEnd: '2027-04-20'})],
    services: {notificationScheduler: scheduler},
  });
  return {app, scheduler};
}

async function openReminders() {
  await openTab('Refinance');
  await pressButton('Fix-end reminders');
}

async function setRemindersEnabled(app: TestApp, isEnabled: boolean) {
  await openReminders();
  fireEvent(screen.getByRole('switch'), 'valueChange', isEnabled);
  await advanceTime();
  await advanceTime();
}

describe('reminders', () => {
  it('are scheduled once the user allows them', async () => {
    const {app, scheduler} = await renderWithPermission('undetermined');

    await setRemindersEnabled(app, true);

    expect(scheduler.scheduledNotifications).toHaveLength(2);
  });

  it('are cancelled when the user turns them off', async () => {
    const {app, scheduler} = await renderWithPermission('granted');

    await setRemindersEnabled(app, false);

    expect(scheduler.scheduledNotifications).toEqual([]);
  });

  it('are rebuilt after another device deletes the mortgage', async () => {
    const {app, scheduler} = await renderWithPermission('granted');
    app.account.mortgages.clear();

    await app.returnToForeground();

    expect(scheduler.scheduledNotifications).toEqual([]);
  });

  it('are cancelled on sign-out', async () => {
    const {scheduler} = await renderWithPermission('granted');

    await openTab('Settings');
    await pressButton('Sign out');

    expect(scheduler.scheduledNotifications).toEqual([]);
  });

  it('open Refinance when pressed', async () => {
    const {scheduler} = await renderWithPermission('granted');

    await act(async () => scheduler.pressNotification());

    expect(screen.getByLabelText('Market rate')).toBeOnTheScreen();
  });
});

describe('a refused permission', () => {
  it('leaves the windows on Refinance', async () => {
    await renderWithPermission('denied');

    await openTab('Refinance');

    expect(screen.getByText('Window open')).toBeOnTheScreen();
  });

  it("links to the system's settings", async () => {
    const {scheduler} = await renderWithPermission('denied');
    await openReminders();

    await pressButton('Open phone settings');

    expect(scheduler.hasOpenedSystemSettings).toBe(true);
  });

  it("schedules reminders after it is granted in the system's settings", async () => {
    const {app, scheduler} = await renderWithPermission('denied');
    scheduler.permission = 'granted';

    await app.returnToForeground();

    expect(scheduler.scheduledNotifications).toHaveLength(2);
  });
});
