import {fireEvent, screen} from '@testing-library/react-native';
import {buildProperty} from '../../../test/builders';
import {openCalculator} from '../../../test/screenSetup';

function renderStressTest() {
  return openCalculator('Stress test', {properties: [buildProperty()]});
}

function moveSlider(label: string, value: number) {
  fireEvent(screen.getByLabelText(label), 'valueChange', value);
}

describe('StressTestScreen', () => {
  it('flags a property that turns negative and falls below 1.25×', async () => {
    await renderStressTest();

    moveSlider('Empty months a year', 2);

    expect(screen.getByText('Below 1.25× · Cashflow turns negative')).toBeOnTheScreen();
  });

  it('does not round a flagged cover of 1.246 up to 1.25×', async () => {
    await openCalculator('Stress test', {properties: [buildProperty({monthlyRent: 623})]});

    moveSlider('Rates rise by', 0);

    expect(screen.getByLabelText(/^Interest cover: 1\.24×/)).toBeOnTheScreen();
  });

  it('shows the rate rise at which the portfolio breaks even', async () => {
    await renderStressTest();

    expect(screen.getByText(/a rate rise of 2\.40 points/)).toBeOnTheScreen();
  });

  it('gives a haptic tick when a slider moves', async () => {
    const app = await renderStressTest();

    moveSlider('Rates rise by', 2.25);

    expect(app.fakes.haptics.trigger).toHaveBeenCalledWith('selection');
  });

  it('locks when the plan is downgraded while it is open', async () => {
    const app = await renderStressTest();
    app.server.setTier(app.account, 'starter');

    await app.returnToForeground();

    expect(screen.getByText('Included with Standard')).toBeOnTheScreen();
  });
});
