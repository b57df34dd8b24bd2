import {act, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {buildId, buildProperty} from '../../test/builders';
import {advanceTime, renderApp} from '../../test/renderApp';
import {editRent} from '../../test/screenActions';
import {deleteProperty} from '../../test/server/serverState';
import {getRents} from '../../test/syncScenario';

const properties = [buildProperty()];
const otherDeviceProperty = buildProperty({id: buildId(2), addressLine: '3 Mill Lane'});

describe('working offline', () => {
  it('acceptance check 9: Offline edit', async () => {
    const app = await renderApp({properties});
    await app.setOnline(false);

    await editRent('1150');

    expect(screen.getByText('£1,150')).toBeOnTheScreen();
    expect(screen.getByText("You're offline. 1 change will sync later.")).toBeOnTheScreen();
    expect(getRents(app.account)).toEqual([1000]);

    await app.setOnline(true);

    expect(getRents(app.account)).toEqual([1150]);
    expect(screen.queryByText(/You're offline|Waiting to sync/)).toBeNull();
  });

  it('shows an unsent edit, marked as such, after a restart', async () => {
    const app = await renderApp({properties, isOnline: false});
    await editRent('1150');

    await app.restart();

    expect(screen.getByText('£1,150')).toBeOnTheScreen();
    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
  });

  it('shows the cached portfolio before any response arrives', async () => {
    await renderApp({
      properties,
      beforeLaunch: ({server}) => server.injectFault({delayMs: 9000, count: Infinity}),
    });

    expect(screen.getByText('14 Albion Street')).toBeOnTheScreen();
  });

  it('syncs on return to the foreground', async () => {
    const app = await renderApp({properties});
    app.account.properties.set(otherDeviceProperty.id, otherDeviceProperty);

    await app.returnToForeground();

    expect(screen.getByText('3 Mill Lane')).toBeOnTheScreen();
  });

  it('syncs on pull to refresh', async () => {
    const app = await renderApp({properties});
    app.account.properties.set(otherDeviceProperty.id, otherDeviceProperty);

    // A refresh control has neither a role nor a label.
    await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    await advanceTime();

    expect(screen.getByText('3 Mill Lane')).toBeOnTheScreen();
  });
});

describe('a change made elsewhere', () => {
  it('that deletes an edited property is explained', async () => {
    const app = await renderApp({properties, isOnline: false});
    await editRent('1150');
    deleteProperty(app.account, buildId(1));

    await app.setOnline(true);

    expect(
      screen.getByText(
        '14 Albion Street was deleted on another device, so your changes to it were not saved.',
      ),
    ).toBeOnTheScreen();
  });

  it('that revokes the session leads to Sign in, with the reason', async () => {
    const app = await renderApp({properties});
    app.server.expireAccessTokens();
    app.server.revokeRefreshTokens(app.account);

    await app.returnToForeground();

    expect(screen.getByText(/^You've been signed out/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
  });

  it('that deletes the account leads to Sign in, with the reason', async () => {
    const app = await renderApp({properties});
    app.server.state.accounts.clear();

    await app.returnToForeground();

    expect(screen.getByText(/^This account was deleted/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
  });
});
