import {screen} from '@testing-library/react-native';
import {renderApp} from '../../../test/renderApp';
import {pressButton} from '../../../test/screenActions';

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
