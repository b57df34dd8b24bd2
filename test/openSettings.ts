import {screen} from '@testing-library/react-native';
import {renderApp, type RenderAppOptions, type TestApp} from './renderApp';

/** Renders the app and opens Settings: the tab or, without a plan, the Paywall's button. */
export async function openSettings(options: RenderAppOptions = {}): Promise<TestApp> {
  const app = await renderApp(options);
  await app.user.press(await screen.findByRole('button', {name: /^Settings/}));
  return app;
}
