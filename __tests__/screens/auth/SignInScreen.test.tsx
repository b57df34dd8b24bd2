import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {createFakePlatformSignIn} from '../../../dev/fakes/platformSignIn';
import {renderApp, type TestApp} from '../../../test/renderApp';
import {TEST_EMAIL, TEST_PASSWORD} from '../../../test/server/testServer';

async function submitSignIn({user}: TestApp, email: string, password: string): Promise<void> {
  await user.paste(screen.getByLabelText('Email'), email);
  await user.paste(screen.getByLabelText('Password'), password);
  await user.press(screen.getByRole('button', {name: 'Sign in'}));
}

describe('SignInScreen', () => {
  it('opens the Dashboard for a subscriber', async () => {
    const app = await renderApp({isSignedIn: false});

    await submitSignIn(app, TEST_EMAIL, TEST_PASSWORD);

    expect(await screen.findByRole('button', {name: 'Add your first property'})).toBeOnTheScreen();
  });

  it('opens the Paywall for a user without a plan', async () => {
    const app = await renderApp({isSignedIn: false, tier: 'none'});

    await submitSignIn(app, TEST_EMAIL, TEST_PASSWORD);

    expect(await screen.findByRole('heading', {name: 'Choose your plan'})).toBeOnTheScreen();
  });

  it('ignores spaces around the e-mail address', async () => {
    const app = await renderApp({isSignedIn: false});

    await submitSignIn(app, ` ${TEST_EMAIL} `, TEST_PASSWORD);

    expect(await screen.findByRole('button', {name: 'Add your first property'})).toBeOnTheScreen();
  });

  it('announces the error toast to a screen reader', async () => {
    const app = await renderApp({isSignedIn: false});

    await submitSignIn(app, TEST_EMAIL, 'incorrect password');
    await screen.findByRole('alert');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "That email or password isn't right.",
    );
  });

  it('shows an error toast on bad credentials, and keeps the input', async () => {
    const app = await renderApp({isSignedIn: false});

    await submitSignIn(app, TEST_EMAIL, 'incorrect password');

    expect(await screen.findByText("That email or password isn't right.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_EMAIL);
  });

  it.each([
    [429, /^Too many attempts/],
    [503, /^Something went wrong at our end/],
  ])('explains a %i response', async (status, expectedMessage) => {
    const app = await renderApp({isSignedIn: false});
    app.server.injectFault({status});

    await submitSignIn(app, TEST_EMAIL, TEST_PASSWORD);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('explains a missing connection', async () => {
    const app = await renderApp({isSignedIn: false, isOnline: false});

    await submitSignIn(app, TEST_EMAIL, TEST_PASSWORD);

    expect(await screen.findByText(/^We can't reach Quoin/)).toBeOnTheScreen();
  });

  it('shows field errors without sending a request', async () => {
    const app = await renderApp({isSignedIn: false});

    await submitSignIn(app, 'landlord', '');

    expect(await screen.findByText('Enter your email, like you@example.com')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password')).toBeOnTheScreen();
    expect(app.server.requests).toEqual([]);
  });

  it('reveals the password on request', async () => {
    const {user} = await renderApp({isSignedIn: false});

    await user.press(screen.getByRole('button', {name: 'Show password'}));

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('platform sign-in', () => {
  async function pressPlatformButton(outcome: 'succeeded' | 'cancelled' | 'failed') {
    const platformSignIn = createFakePlatformSignIn({provider: 'google', outcome});
    const app = await renderApp({isSignedIn: false, services: {platformSignIn}});
    await app.user.press(screen.getByRole('button', {name: 'Sign in with Google'}));
    return app;
  }

  it('opens the Paywall for a new platform account', async () => {
    await pressPlatformButton('succeeded');

    expect(await screen.findByRole('heading', {name: 'Choose your plan'})).toBeOnTheScreen();
  });

  it('sends no request when the user cancels', async () => {
    const {server} = await pressPlatformButton('cancelled');

    expect(screen.getByRole('button', {name: 'Sign in with Google'})).toBeEnabled();
    expect(server.requests).toEqual([]);
  });

  it('shows an error toast when the platform fails', async () => {
    await pressPlatformButton('failed');

    expect(await screen.findByText(/^We couldn't sign you in with that account/)).toBeOnTheScreen();
  });
});
