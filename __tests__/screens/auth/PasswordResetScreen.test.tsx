import {screen} from '@testing-library/react-native';
import {renderApp, type TestApp} from '../../../test/renderApp';
import {RESET_CODE} from '../../../test/server/authRoutes';
import {TEST_EMAIL} from '../../../test/server/testServer';

async function requestResetCode(isOnline = true): Promise<TestApp> {
  const app = await renderApp({isSignedIn: false, isOnline});
  await app.user.paste(screen.getByLabelText('Email'), TEST_EMAIL);
  await app.user.press(screen.getByRole('button', {name: 'Forgot password?'}));
  await app.user.press(screen.getByRole('button', {name: 'Send code'}));
  return app;
}

async function submitResetCode({user}: TestApp, code: string): Promise<void> {
  await user.paste(await screen.findByLabelText('8-digit code'), code);
  await user.paste(screen.getByLabelText('New password'), 'a new password');
  await user.press(screen.getByRole('button', {name: 'Set new password'}));
}

describe('PasswordResetScreen', () => {
  it('sets the new password and signs in', async () => {
    const app = await requestResetCode();

    await submitResetCode(app, RESET_CODE);

    expect(await screen.findByRole('button', {name: 'Add your first property'})).toBeOnTheScreen();
    expect(app.account.password).toBe('a new password');
  });

  it('accepts a code that is pasted with spaces', async () => {
    const app = await requestResetCode();

    await submitResetCode(app, ' 1234 5678 ');

    expect(await screen.findByRole('button', {name: 'Add your first property'})).toBeOnTheScreen();
  });

  it.each([
    ['1234567', 'Enter the 8 digits from the email'],
    ['00000000', /^That code is wrong or has expired/],
  ])('shows a field error for the code %s', async (code, expectedMessage) => {
    const app = await requestResetCode();

    await submitResetCode(app, code);

    expect(await screen.findByRole('alert', {name: expectedMessage})).toBeOnTheScreen();
  });

  it('requests another code', async () => {
    const {server, user} = await requestResetCode();

    await user.press(await screen.findByRole('button', {name: 'Send a new code'}));

    expect(await screen.findByText(/^We've sent a new code/)).toBeOnTheScreen();
    expect(server.getRequests('POST /auth/password-reset/request')).toHaveLength(2);
  });

  it('does not ask for a code when the request fails', async () => {
    await requestResetCode(false);

    expect(await screen.findByText(/^We can't reach Quoin/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('8-digit code')).not.toBeOnTheScreen();
  });
});
