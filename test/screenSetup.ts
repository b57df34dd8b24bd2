import {screen} from '@testing-library/react-native';
import {buildMortgage, buildProperty} from './builders';
import {createFakeFilePicker} from './fakes/files';
import {renderApp, type RenderAppOptions, type TestApp} from './renderApp';
import {openProperty, openTab, pressButton} from './screenActions';

/** Worth £250,000 and bought for £176,000 with costs. A year's rent is £24,000 and costs £3,600. */
export const LET_PROPERTY = buildProperty({
  ownValue: 250_000,
  purchasePrice: 170_000,
  purchaseCosts: 6_000,
  monthlyRent: 2_000,
  monthlyCosts: 300,
});

/** Opens a calculator from the Analysis tab. By default the user has `LET_PROPERTY` and one loan. */
export async function openCalculator(name: string, options?: RenderAppOptions): Promise<TestApp> {
  const app = await renderApp({
    profile: {otherIncome: 60_000},
    properties: [LET_PROPERTY],
    mortgages: [buildMortgage()],
    ...options,
  });
  await openTab('Analysis');
  await pressButton(new RegExp(name));
  return app;
}

/** Opens Settings from its tab or, without a plan, from the Paywall's button. */
export async function openSettings(options?: RenderAppOptions): Promise<TestApp> {
  const app = await renderApp(options);
  await app.user.press(await screen.findByRole('button', {name: /^Settings/}));
  return app;
}

export async function openNewPropertyForm(options?: RenderAppOptions): Promise<TestApp> {
  const app = await renderApp(options);
  await pressButton('Add your first property');
  return app;
}

/** Opens the detail of 14 Albion Street, which is the only property by default. */
export async function openPropertyDetail(options?: RenderAppOptions): Promise<TestApp> {
  const app = await renderApp({properties: [buildProperty()], ...options});
  await openProperty();
  return app;
}

/** Opens the import from Settings and picks a file that holds `text`. */
export async function importFile(text: string, options?: RenderAppOptions): Promise<TestApp> {
  const app = await openSettings({services: {filePicker: createFakeFilePicker(text)}, ...options});
  await pressButton(/Import a spreadsheet/);
  await pressButton('Choose a CSV file');
  return app;
}
