import {screen} from '@testing-library/react-native';
import {buildMortgage, buildProperty} from '../../../test/builders';
import {advanceTime, renderApp, type RenderAppOptions} from '../../../test/renderApp';
import {changeField, fillFields, openTab, pressButton} from '../../../test/screenActions';

async function renderRefinance(options: RenderAppOptions = {}) {
  const app = await renderApp({
    properties: [buildProperty({ownValue: 250_000})],
    mortgages: [buildMortgage({ratePct: 5})],
    preferences: {marketRatePct: 4.5},
    ...options,
  });
  await openTab('Refinance');
  return app;
}

describe('RefinanceScreen', () => {
  it('updates the saving while the user types a market rate', async () => {
    await renderRefinance();

    changeField('Market rate', '3,5');
    await advanceTime();

    expect(screen.getByText('£2,250 a year')).toBeOnTheScreen();
  });

  it.each(['', '21', '4..'])(
    'shows a field message and no saving for the market rate %j',
    async text => {
      await renderRefinance();

      changeField('Market rate', text);

      expect(screen.getByText(/^Enter .*0% to 20%$/)).toBeOnTheScreen();
      expect(screen.queryByText('Saving a year')).not.toBeOnTheScreen();
    },
  );

  it('remembers the target LTV after a restart', async () => {
    const app = await renderRefinance();
    changeField('Target LTV', '70');
    await advanceTime();

    await app.restart();
    await openTab('Refinance');

    expect(screen.getByLabelText('Equity you could release: £25,000')).toBeOnTheScreen();
  });

  it('keeps the stored target LTV when the typed text ends up out of range', async () => {
    const app = await renderRefinance();
    changeField('Target LTV', '12');
    await fillFields({'Target LTV': '120'});

    await app.restart();
    await openTab('Refinance');

    expect(screen.getByLabelText('Target LTV')).toHaveDisplayValue('75%');
  });

  it('applies a typed market rate to the insights after a change of tab', async () => {
    await renderRefinance({mortgages: [buildMortgage({fixEnd: '2026-11-30'})]});
    changeField('Market rate', '5.49');

    await openTab('Dashboard');
    await pressButton(/60% LTV/);

    expect(screen.getByText(/£3,000 a year/)).toBeOnTheScreen();
  });

  it('shows "None today" for a rate below the market rate', async () => {
    await renderRefinance({mortgages: [buildMortgage({ratePct: 2})]});

    expect(screen.getByLabelText('Saving a year: None today')).toBeOnTheScreen();
  });

  it('marks an expired fix with its follow-on rate', async () => {
    await renderRefinance({mortgages: [buildMortgage({fixEnd: '2026-11-30'})]});

    expect(screen.getByRole('button', {name: 'Expired'})).toHaveTextContent(
      /On 7\.49% since 1 Dec 2026/,
    );
  });

  it('shows the charge for leaving today', async () => {
    await renderRefinance({
      mortgages: [buildMortgage({fixEnd: '2027-04-20', ercPctByYear: [2, 1]})],
    });

    expect(screen.getByLabelText('Charge to leave today: £1,500')).toBeOnTheScreen();
  });

  it('shows the loan that the rent supports', async () => {
    await renderRefinance({profile: {taxBand: 'basic'}, preferences: {marketRatePct: 4}});

    expect(
      screen.getByText(
        'The rent supports a loan of £160,000, which limits the release to £10,000.',
      ),
    ).toBeOnTheScreen();
  });
});
