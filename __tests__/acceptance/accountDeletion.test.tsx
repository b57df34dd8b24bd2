import {screen} from '@testing-library/react-native';
import {buildProperty} from '../../test/builders';
import type {RenderAppOptions, TestApp} from '../../test/renderApp';
import {openSettings} from '../../test/screenSetup';

const DELETE_BUTTON = {name: 'Delete my account'};

async function typeConfirmation(text: string, options: RenderAppOptions = {}): Promise<TestApp> {
  const app = await openSettings({properties: [buildProperty()], ...options});
  await app.user.press(screen.getByRole('button', {name: 'Delete account'}));
  await app.user.type(screen.getByLabelText('Type DELETE to confirm'), text);
  return app;
}

it('acceptance check 11: Account deletion', async () => {
  const {server, user} = await typeConfirmation('DELETE');

  await user.press(screen.getByRole('button', DELETE_BUTTON));

  expect(await screen.findByRole('heading', {name: 'Sign in'})).toBeOnTheScreen();
  expect(server.state.accounts.size).toBe(0);
});

describe('DeleteAccountScreen', () => {
  it('is disabled until the whole word is typed', async () => {
    await typeConfirmation('DELET');

    expect(screen.getByRole('button', DELETE_BUTTON)).toBeDisabled();
  });

  it('says that the subscription is cancelled in the store', async () => {
    await typeConfirmation('DELETE');

    expect(screen.getByText(/doesn't cancel your subscription/)).toBeOnTheScreen();
  });

  it("removes the user's records from a device without a plan", async () => {
    const {account, device, user} = await typeConfirmation('delete', {tier: 'none'});

    await user.press(screen.getByRole('button', DELETE_BUTTON));

    await screen.findByRole('heading', {name: 'Sign in'});
    const keys = await device.keyValueStorage.getAllKeys();
    expect(keys.filter(key => key.includes(account.profile.id))).toEqual([]);
  });

  it('keeps the user signed in when the server cannot be reached', async () => {
    const {user} = await typeConfirmation('DELETE', {isOnline: false});

    await user.press(screen.getByRole('button', DELETE_BUTTON));

    expect(await screen.findByText(/^We couldn't reach Quoin/)).toBeOnTheScreen();
    expect(screen.getByRole('button', DELETE_BUTTON)).toBeEnabled();
  });
});
