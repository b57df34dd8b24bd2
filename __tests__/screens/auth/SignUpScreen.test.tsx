import {screen} from '@testing-library/react-native';
import {renderApp} from '../../../test/renderApp';
import {TEST_EMAIL} from '../../../test/server/testServer';

async function submitSignUp(email: string, password: string): Promise<void> {
  const {user} = await renderApp({isSignedIn: false});
  await user.press(screen.getByRole('button', {name: 'Create an account'}));
  await user.paste(screen.getByLabelText('Email'), email);
  await user.paste(screen.getByLabelText('Password'), password);
  await user.press(screen.getByRole('button', {name: 'Create account'}));
}

describe('SignUpScreen', () => {
  it('opens the Paywall for the new account', async () => {
    await submitSignUp('new@example.com', 'ten chars!');

    expect(await screen.findByRole('heading', {name: 'Choose your plan'})).toBeOnTheScreen();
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
