import {screen} from '@testing-library/react-native';
import {advanceTime, renderApp, type RenderAppOptions, type TestApp} from '../../../test/renderApp';
import {TEST_EMAIL} from '../../../test/server/testServer';

async function submitSignUp(
  email: string,
  password: string,
  options?: RenderAppOptions,
): Promise<TestApp> {
  const app = await renderApp({isSignedIn: false, ...options});
  const {user} = app;
  await user.press(screen.getByRole('button', {name: 'Create an account'}));
  await user.paste(screen.getByLabelText('Email'), email);
  await user.paste(screen.getByLabelText('Password'), password);
  await user.press(screen.getByRole('button', {name: 'Create account'}));
  return app;
}

describe('SignUpScreen', () => {
  it('opens the Paywall for the new account', async () => {
    await submitSignUp('new@example.com', 'ten chars!');

    expect(await screen.findByRole('heading', {name: 'Choose your plan'})).toBeOnTheScreen();
  });

  it('ignores the return key while the request is in flight', async () => {
    const {server, user} = await submitSignUp('new@example.com', 'ten chars!', {
      beforeLaunch: app => app.server.injectFault({request: 'POST /auth/signup', delayMs: 5_000}),
    });

    await user.type(screen.getByLabelText('Password'), '', {submitEditing: true});
    await advanceTime(5_000);

    expect(server.getRequests('POST /auth/signup')).toHaveLength(1);
  });

  it('refuses a password of 9 characters', async () => {
    await submitSignUp('new@example.com', '123456789');

    expect(
      await screen.findByRole('alert', {name: 'Use at least 10 characters'}),
    ).toBeOnTheScreen();
  });

  it('shows a field error for an address that has an account', async () => {
    await submitSignUp(TEST_EMAIL, 'ten chars!');

    expect(await screen.findByRole('alert', {name: /already has an account/})).toBeOnTheScreen();
  });
});
