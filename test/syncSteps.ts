import {fireEvent, screen} from '@testing-library/react-native';
import {openProperty, pressButton} from './navigation';
import {advanceTime, type TestApp} from './renderApp';

/** From the Dashboard, saves a new rent for the builder's property and stays on its detail screen. */
export async function editRent(app: TestApp, rentText: string): Promise<void> {
  await openProperty(app);
  await pressButton(app, 'Edit property');
  fireEvent.changeText(screen.getByLabelText('Monthly rent'), rentText);
  await advanceTime();
  await pressButton(app, 'Save property');
}
