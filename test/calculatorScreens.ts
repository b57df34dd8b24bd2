import {fireEvent, screen} from '@testing-library/react-native';
import {buildMortgage, buildProperty} from './builders';
import {advanceTime, renderApp, type RenderAppOptions, type TestApp} from './renderApp';

/** Worth £250,000 and bought for £176,000 with costs. A year's rent is £24,000 and costs £3,600. */
export const LET_PROPERTY = buildProperty({
  ownValue: 250_000,
  purchasePrice: 170_000,
  purchaseCosts: 6_000,
  monthlyRent: 2_000,
  monthlyCosts: 300,
});

/** Opens a calculator from the Analysis tab. By default the user has `LET_PROPERTY` and one loan. */
export async function openCalculator(
  name: string,
  options: RenderAppOptions = {},
): Promise<TestApp> {
  const app = await renderApp({
    profile: {otherIncome: 60_000},
    properties: [LET_PROPERTY],
    mortgages: [buildMortgage()],
    ...options,
  });
  await app.user.press(screen.getByLabelText(/^Analysis/));
  await app.user.press(screen.getByRole('button', {name: new RegExp(name)}));
  await advanceTime();
  return app;
}

/** Replaces a field's text without leaving the field. */
export function changeField(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function toggleSwitch(name: string): Promise<void> {
  fireEvent(screen.getByRole('switch', {name}), 'valueChange', true);
  await advanceTime();
}
