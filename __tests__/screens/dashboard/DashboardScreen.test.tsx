import {screen} from '@testing-library/react-native';
import {buildMortgage, buildProperty} from '../../../test/builders';
import {renderApp} from '../../../test/renderApp';
import {pressButton} from '../../../test/screenActions';

const RECORDS = {properties: [buildProperty({ownValue: 250_000})], mortgages: [buildMortgage()]};

describe('DashboardScreen', () => {
  it('halves equity and rent for a 50% share', async () => {
    await renderApp({
      ...RECORDS,
      properties: [buildProperty({ownValue: 250_000, ownershipSharePct: 50})],
    });

    expect(screen.getByLabelText('Net equity, your share: £50,000')).toBeOnTheScreen();
    expect(screen.getByLabelText('Monthly rent: £500')).toBeOnTheScreen();
  });

  it.each([
    ['No mortgage', []],
    ['No interest', [buildMortgage({ratePct: 0})]],
  ])('shows "%s" as the cover when nothing is paid', async (expected, mortgages) => {
    await renderApp({...RECORDS, mortgages});

    expect(screen.getByLabelText(`Interest cover: ${expected}`)).toBeOnTheScreen();
  });

  it('shows the monthly increase at the next fix end', async () => {
    await renderApp({...RECORDS, mortgages: [buildMortgage({fixEnd: '2027-04-20'})]});

    expect(screen.getByRole('button', {name: 'Fix ends in 100 days'})).toHaveTextContent(
      /moves to 7\.49%: £436 more a month/,
    );
  });

  it('asks for an income instead of showing tax', async () => {
    await renderApp(RECORDS);

    expect(screen.getByText('Add your income')).toBeOnTheScreen();
  });

  it("shows the year's tax once there is an income", async () => {
    await renderApp({...RECORDS, profile: {otherIncome: 60_000}});

    expect(screen.getByLabelText('Tax, 2026/27: £2,640, £960 left after tax')).toBeOnTheScreen();
  });

  it('shows the cover after a rate rise of 2 points', async () => {
    await renderApp(RECORDS);

    expect(screen.getByLabelText('If rates rise 2 points: 1.33× cover')).toBeOnTheScreen();
  });

  it('opens the Paywall from the locked risk card on Starter', async () => {
    await renderApp({...RECORDS, tier: 'starter'});

    await pressButton(/Rate rises and empty months/);

    expect(screen.getByRole('button', {name: 'Switch for £9.99 a month'})).toBeOnTheScreen();
  });
});
