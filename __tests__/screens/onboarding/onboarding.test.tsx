import {screen} from '@testing-library/react-native';
import {buildMortgage, buildProperty} from '../../../test/builders';
import {renderApp} from '../../../test/renderApp';
import {editRent, pressButton} from '../../../test/screenActions';
import {getStorageKey} from '../../../test/syncScenario';

describe('the first run', () => {
  it('shows the disclaimer before Sign in', async () => {
    await renderApp({isSignedIn: false, isDisclaimerAccepted: false});

    expect(screen.getByText("This isn't advice")).toBeOnTheScreen();
  });

  it('does not show an accepted disclaimer after a restart', async () => {
    const app = await renderApp({isSignedIn: false, isDisclaimerAccepted: false});
    await pressButton('I understand');

    await app.restart();

    expect(screen.getByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
  });
});

describe('the first load', () => {
  it('shows a skeleton while the server is slow', async () => {
    await renderApp({
      hasCache: false,
      beforeLaunch: ({server}) => server.injectFault({delayMs: 5_000, count: Infinity}),
    });

    expect(screen.getByText('Loading your portfolio…')).toBeOnTheScreen();
  });

  it('asks before a sign-out that would lose a queued edit', async () => {
    const app = await renderApp({
      properties: [buildProperty()],
      mortgages: [buildMortgage()],
      isOnline: false,
    });
    await editRent('1100');
    // An unreadable entry makes the next launch pull the account again.
    app.device.keyValueStorage.entries.set(getStorageKey('mortgages', buildMortgage().id), '{');
    await app.restart();

    await pressButton('Sign out');

    expect(screen.getByText('Sign out and lose changes?')).toBeOnTheScreen();
  });

  it('reaches the Dashboard by a retry after a server error', async () => {
    const app = await renderApp({
      hasCache: false,
      beforeLaunch: ({server}) => server.injectFault({status: 500, count: Infinity}),
    });
    app.server.clearFaults();

    await pressButton('Try again');

    expect(screen.getByText('See it all in one place')).toBeOnTheScreen();
  });
});

describe('a storage error', () => {
  it('leads to Sign in when the tokens cannot be read', async () => {
    await renderApp({
      beforeLaunch: ({device}) => {
        jest
          .spyOn(device.tokenStorage, 'readTokens')
          .mockRejectedValue(new Error('Decryption failed'));
      },
    });

    await pressButton('Sign in again');

    expect(screen.getByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
  });
});
