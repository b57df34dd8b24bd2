import {fireEvent, screen} from '@testing-library/react-native';
import {advanceTime, type TestApp} from './renderApp';

export async function pressButton({user}: TestApp, name: string | RegExp): Promise<void> {
  await user.press(screen.getByRole('button', {name}));
  await advanceTime();
}

/** From the Dashboard, saves a new rent for the builder's property and stays on its detail screen. */
export async function editRent(app: TestApp, rentText: string): Promise<void> {
  await pressButton(app, /^14 Albion Street/);
  await pressButton(app, 'Edit property');
  fireEvent.changeText(screen.getByLabelText('Monthly rent'), rentText);
  await advanceTime();
  await pressButton(app, 'Save property');
}
