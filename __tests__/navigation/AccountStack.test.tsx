import {screen} from '@testing-library/react-native';
import {fillFields, pressButton} from '../../test/screenActions';
import {openNewPropertyForm} from '../../test/screenSetup';

async function expirePlanWhileTyping() {
  const app = await openNewPropertyForm();
  await fillFields({'Address line': '2 Mill Lane'});
  app.server.setTier(app.account, 'none');
  await app.returnToForeground();
}

describe('a plan that expires while a form is open', () => {
  it('keeps the typed text', async () => {
    await expirePlanWhileTyping();

    expect(screen.getByLabelText('Address line')).toHaveDisplayValue('2 Mill Lane');
  });

  it('disables saving', async () => {
    await expirePlanWhileTyping();

    expect(screen.getByRole('button', {name: 'Save property'})).toBeDisabled();
  });

  it('leads to the Paywall once the form is closed', async () => {
    await expirePlanWhileTyping();

    await pressButton('Close');
    await pressButton('Discard changes');

    expect(screen.getByText('Choose your plan')).toBeOnTheScreen();
  });
});
