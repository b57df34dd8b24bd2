import {screen} from '@testing-library/react-native';
import {advanceTime, type TestApp} from './renderApp';

/** Presses the button named `name`, and renders what follows. */
export async function pressButton(app: TestApp, name: string | RegExp): Promise<void> {
  await app.user.press(screen.getByRole('button', {name}));
  await advanceTime();
}

export async function openTab(app: TestApp, name: string): Promise<void> {
  await app.user.press(screen.getByLabelText(name));
  await advanceTime();
}

/** Opens the default property from its row on the Dashboard. */
export function openProperty(app: TestApp): Promise<void> {
  return pressButton(app, '14 Albion Street');
}
