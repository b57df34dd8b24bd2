import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {buildProperty} from '../../../test/builders';
import {advanceTime, renderApp} from '../../../test/renderApp';

const properties = [buildProperty()];

describe('SyncBanner', () => {
  it('is absent while the app is in sync', async () => {
    await renderApp({properties});

    expect(screen.queryByText(/offline|can't sync/)).toBeNull();
  });

  it('gives the age of the figures when offline', async () => {
    await renderApp({
      properties,
      now: '2027-01-10T10:00:00Z',
      isOnline: false,
      beforeLaunch: app => app.setCurrentTime('2027-01-10T12:00:00Z'),
    });

    expect(screen.getByText("You're offline. Figures updated 2 hours ago.")).toBeOnTheScreen();
  });

  it('says where changes are saved while the figures are still fresh', async () => {
    await renderApp({properties, isOnline: false});

    expect(screen.getByText("You're offline. Changes are saved on this phone.")).toBeOnTheScreen();
  });

  it('is announced to a screen reader', async () => {
    const app = await renderApp({properties});
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await app.setOnline(false);

    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
      ["You're offline."],
    ]);
  });

  it('disappears on reconnect', async () => {
    const app = await renderApp({properties, isOnline: false});

    await app.setOnline(true);

    expect(screen.queryByText(/You're offline/)).toBeNull();
  });

  it('reports a server error', async () => {
    await renderApp({
      properties,
      beforeLaunch: ({server}) => server.injectFault({status: 500, count: Infinity}),
    });

    expect(screen.getByText(/We can't sync right now/)).toBeOnTheScreen();
  });

  it('reports a server slower than 10 seconds as offline', async () => {
    await renderApp({
      properties,
      beforeLaunch: ({server}) => server.injectFault({delayMs: 10_001, count: Infinity}),
    });

    await advanceTime(10_000);

    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  });
});
