import {fireEvent, screen} from '@testing-library/react-native';
import {buildId, buildMortgage} from '../../../test/builders';
import type {RenderAppOptions, TestApp} from '../../../test/renderApp';
import {changeField, chooseDate, pressButton} from '../../../test/screenActions';
import {LET_PROPERTY, openCalculator} from '../../../test/screenSetup';

const CHARGED_MORTGAGE = buildMortgage({fixEnd: '2028-03-01', ercPctByYear: [2, 1]});

function openSale(options?: RenderAppOptions): Promise<TestApp> {
  return openCalculator('Sale calculator', options);
}

describe('a personal sale', () => {
  it('deducts capital gains tax from a sale at the consensus value', async () => {
    await openSale();

    expect(screen.getByLabelText('Capital gains tax: −£16,080')).toBeOnTheScreen();
    expect(screen.getByLabelText('Net cash: £79,920')).toBeOnTheScreen();
  });

  it('shows the gain at each rate', async () => {
    await openSale({profile: {otherIncome: 20_000}});

    expect(screen.getByLabelText('£9,870 at 18%: £1,777')).toBeOnTheScreen();
    expect(screen.getByLabelText('£57,130 at 24%: £13,711')).toBeOnTheScreen();
  });

  it('gives the deadline for paying the tax', async () => {
    await openSale();

    expect(screen.getByText(/by 11 Mar 2027, 60 days after completion/)).toBeOnTheScreen();
  });

  it('shows no tax figure to a Starter user without an income', async () => {
    await openSale({tier: 'starter', profile: {otherIncome: null}});

    expect(screen.getByLabelText('Capital gains tax: Needs your income')).toBeOnTheScreen();
    expect(screen.getByLabelText('Cash before tax: £96,000')).toBeOnTheScreen();
  });

  it('includes the tax once a Starter user types an income', async () => {
    await openSale({tier: 'starter', profile: {otherIncome: null}});

    changeField('Other income', '60000');

    expect(screen.getByLabelText('Net cash: £79,920')).toBeOnTheScreen();
  });

  it('uses half of the gain and one whole exempt amount for a 50% share', async () => {
    await openSale({properties: [{...LET_PROPERTY, ownershipSharePct: 50}]});

    expect(screen.getByLabelText('Gain: £35,000')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tax-free allowance: −£3,000')).toBeOnTheScreen();
  });

  it('names the share in the result', async () => {
    await openSale({properties: [{...LET_PROPERTY, ownershipSharePct: 50}]});

    expect(screen.getByText('Your 50% share · After fees, any mortgage and tax')).toBeOnTheScreen();
  });

  it('shows a negative net as a shortfall', async () => {
    await openSale();

    changeField('Sale price', '100000');

    expect(screen.getByText('14 Albion Street: you would be short by')).toBeOnTheScreen();
    expect(screen.getByLabelText('Shortfall: −£52,200')).toBeOnTheScreen();
  });
});

it('estimates corporation tax on a company sale without asking for an income', async () => {
  await openSale({
    profile: {otherIncome: null},
    properties: [{...LET_PROPERTY, ownership: 'company'}],
  });

  expect(screen.getByLabelText('Estimated tax: £15,880')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Other income')).not.toBeOnTheScreen();
});

describe('the sale date', () => {
  it('says when waiting would lower the early repayment charge', async () => {
    await openSale({mortgages: [CHARGED_MORTGAGE]});

    expect(
      screen.getByText(
        'Complete after 1 Mar 2027 and the early repayment charge falls from £3,000 to £1,500.',
      ),
    ).toBeOnTheScreen();
  });

  it('sets the early repayment charge', async () => {
    await openSale({mortgages: [CHARGED_MORTGAGE]});

    await chooseDate('Sale date', '2027-03-02');

    expect(screen.getByLabelText('Early repayment charge, 1%: −£1,500')).toBeOnTheScreen();
  });

  it('selects the tax year', async () => {
    await openSale();

    await chooseDate('Sale date', '2027-04-06');

    expect(screen.getByText(/^The 2027\/28 figures use announced rates/)).toBeOnTheScreen();
  });

  it('shows a field message once the chosen date has passed', async () => {
    const app = await openSale();
    await chooseDate('Sale date', '2027-01-11');

    app.setCurrentTime('2027-01-12T12:00:00');
    await app.returnToForeground();

    expect(screen.getByRole('alert', {name: 'Choose today or a later date'})).toBeOnTheScreen();
  });
});

it.each([
  ['Sale price', '', 'Enter this to continue'],
  ['Sale price', '0', 'Enter more than £0'],
  ['Sale price', '250,', 'Enter pounds, like £1,250 or £1,250.50'],
  ['Agent fee', '21', 'Enter a rate from 0% to 20%'],
  ['Legal costs', '1000000001', 'Enter £1,000,000,000 or less'],
])('replaces the figures with a field message when %s is %j', async (label, text, message) => {
  await openSale();

  changeField(label, text);

  expect(screen.getByRole('alert', {name: message})).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Net cash/)).not.toBeOnTheScreen();
});

describe('the property chooser', () => {
  const properties = Array.from({length: 2_000}, (_, index) => ({
    ...LET_PROPERTY,
    id: buildId(index + 1),
    addressLine: `${index + 1} Mill Road`,
  }));

  it('opens the calculator for a property found among 2,000', async () => {
    const {user} = await openSale({properties});

    changeField('Search', '1999 mill');
    await user.press(screen.getByRole('button', {name: /1999 Mill Road/}));

    expect(screen.getByText('1999 Mill Road: you would keep')).toBeOnTheScreen();
  });

  it('opens one calculator on a double tap', async () => {
    await openSale({properties: properties.slice(0, 2)});
    const row = screen.getByRole('button', {name: /2 Mill Road/});
    fireEvent.press(row);
    fireEvent.press(row);

    await pressButton('Back');

    expect(screen.getByRole('heading', {name: /^Which property/})).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await openSale({properties: properties.slice(0, 10)});

    changeField('Search', 'orchard');

    expect(screen.getByText('No properties match')).toBeOnTheScreen();
  });

  it('replaces the calculator when its property is deleted on another device', async () => {
    const app = await openSale({properties: properties.slice(0, 2)});
    await app.user.press(screen.getByRole('button', {name: /2 Mill Road/}));

    app.account.properties.delete(buildId(2));
    await app.returnToForeground();

    expect(screen.getByText('That property is no longer in your portfolio.')).toBeOnTheScreen();
  });

  it('offers to add a property when there is none', async () => {
    await openSale({properties: [], mortgages: []});

    expect(screen.getByText('No properties to sell yet')).toBeOnTheScreen();
  });
});
