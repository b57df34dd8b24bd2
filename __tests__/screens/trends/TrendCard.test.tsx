import {fireEvent, screen, within} from '@testing-library/react-native';
import {buildMortgage, buildProperty} from '../../../test/builders';
import {renderApp, type RenderAppOptions, type TestApp} from '../../../test/renderApp';

/** Bought two years ago. A year ago it was worth £110,000 with £75,000 of debt. */
const PROPERTY = buildProperty({
  purchaseDate: '2025-01-20',
  purchasePrice: 100_000,
  deposit: 20_000,
  ownValue: 121_000,
});
const CHART_WIDTH = 320;

function getChart(): ReturnType<typeof screen.getByRole> {
  return screen.getByRole('adjustable', {name: /chart:/});
}

async function renderDashboard(options: RenderAppOptions = {}): Promise<TestApp> {
  const app = await renderApp({
    properties: [PROPERTY],
    mortgages: [buildMortgage({balance: 70_000})],
    ...options,
  });
  fireEvent(getChart(), 'layout', {nativeEvent: {layout: {width: CHART_WIDTH}}});
  return app;
}

/** Sends a responder event to the plot, and returns the handler's result. */
function fireTouch(eventName: string, x: number, y = 0): unknown {
  return fireEvent(within(getChart()).getByText('Now'), eventName, {
    nativeEvent: {locationX: x, pageX: x + 32, pageY: y},
  });
}

function tapChart(x: number): void {
  fireTouch('responderGrant', x);
  fireTouch('responderRelease', x);
}

describe('the trend card', () => {
  it("starts on today's equity over five years", async () => {
    await renderDashboard();

    expect(screen.getByLabelText('Equity · Today: £51,000')).toBeOnTheScreen();
    expect(screen.getByRole('radio', {name: '5Y'})).toBeChecked();
  });

  it('says that deposits within the period are not counted as growth', async () => {
    await renderDashboard();

    expect(screen.getByText('+£31,000 in 5 years, not counting deposits')).toBeOnTheScreen();
  });

  it('summarises the chosen period', async () => {
    const {user} = await renderDashboard();

    await user.press(screen.getByRole('radio', {name: '1Y'}));

    expect(getChart()).toHaveAccessibleName(
      'Equity chart: £35,000 in January 2026 and £51,000 today',
    );
  });

  it.each([
    ['Value', '£121,000'],
    ['Debt', '£70,000'],
  ])('switches to %s', async (metricName, expectedAmount) => {
    const {user} = await renderDashboard();

    await user.press(screen.getByRole('button', {name: 'Show on the chart: Equity'}));
    await user.press(screen.getByRole('radio', {name: metricName}));

    expect(screen.getByLabelText(`${metricName} · Today: ${expectedAmount}`)).toBeOnTheScreen();
  });

  it("shows the user's share", async () => {
    await renderDashboard({properties: [{...PROPERTY, ownershipSharePct: 50}]});

    expect(screen.getByLabelText('Equity · Today: £25,500')).toBeOnTheScreen();
  });

  it('works offline', async () => {
    await renderDashboard({isOnline: false});

    expect(screen.getByLabelText('Equity · Today: £51,000')).toBeOnTheScreen();
  });
});

describe('the chart marker', () => {
  it('moves to a tapped month', async () => {
    await renderDashboard();

    tapChart(258);

    expect(screen.getByLabelText('Equity · January 2026: £35,000')).toBeOnTheScreen();
  });

  it('stops at the first month when dragged past the edge', async () => {
    await renderDashboard();

    fireTouch('responderGrant', 200);
    fireTouch('responderMove', -20);

    expect(screen.getByLabelText('Equity · January 2022: £0')).toBeOnTheScreen();
  });

  it.each([
    ['takes over a horizontal drag', 10, 2, true],
    ['leaves a vertical drag to the scroll view', 6, 10, false],
  ])('%s', async (_description, distanceX, distanceY, isClaimed) => {
    await renderDashboard();

    fireTouch('responderGrant', 200);

    expect(fireTouch('moveShouldSetResponder', 200 + distanceX, distanceY)).toBe(isClaimed);
  });

  it('gives one haptic tick per change of month', async () => {
    const {fakes} = await renderDashboard();

    fireTouch('responderGrant', 258);
    [258, 258.5, 200].forEach(x => fireTouch('responderMove', x));

    expect(fakes.haptics.trigger).toHaveBeenCalledTimes(2);
  });

  it('returns to today when the period changes', async () => {
    const {user} = await renderDashboard();
    tapChart(258);

    await user.press(screen.getByRole('radio', {name: '10Y'}));

    expect(screen.getByLabelText('Equity · Today: £51,000')).toBeOnTheScreen();
  });

  it.each([
    ['5Y', /^January 2026: £35,000$/],
    ['1Y', /^December 2026: /],
  ])('steps back for a screen reader on the %s chart', async (period, expectedText) => {
    const {user} = await renderDashboard();
    await user.press(screen.getByRole('radio', {name: period}));

    fireEvent(getChart(), 'accessibilityAction', {nativeEvent: {actionName: 'decrement'}});

    expect(getChart()).toHaveAccessibilityValue({text: expectedText});
  });
});
