import {fireEvent, screen} from '@testing-library/react-native';
import {buildId} from '../../../test/builders';
import {RATE_TABLES, RATES_2026} from '../../../test/rateTables';
import {advanceTime, type RenderAppOptions, type TestApp} from '../../../test/renderApp';
import {changeField, fillFields, toggleSwitch} from '../../../test/screenActions';
import {LET_PROPERTY, openCalculator} from '../../../test/screenSetup';

const SYNC_DURATION_MS = 5_000;

function openTax(options?: RenderAppOptions): Promise<TestApp> {
  return openCalculator('Tax & structure', options);
}

describe('the comparison', () => {
  it('states which structure leaves more', async () => {
    await openTax();

    expect(screen.getByText('A company would leave you')).toBeOnTheScreen();
    expect(screen.getByText('£233 more a year')).toBeOnTheScreen();
  });

  it('shows each line of the working', async () => {
    await openTax();

    for (const line of [
      'Profit after interest: Personal £14,400, Company £14,400',
      'Income tax: Personal −£8,160',
      'Section 24 credit: Personal +£1,200',
      'Corporation tax: Company −£2,736',
      'Dividend tax: Company −£3,991',
    ]) {
      expect(screen.getByLabelText(line)).toBeOnTheScreen();
    }
  });

  it('shows marginal relief when a company would get it', async () => {
    await openTax({properties: [{...LET_PROPERTY, monthlyRent: 10_800}]});

    expect(screen.getByLabelText('Marginal relief: Company +£1,950')).toBeOnTheScreen();
  });

  it("compares all three bands and marks the user's", async () => {
    await openTax();

    expect(
      screen.getByLabelText('Basic rate: Personal £11,520, Company £10,464'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Higher rate, your band/)).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Additional rate: Personal £6,420, Company £7,271'),
    ).toBeOnTheScreen();
  });

  it('explains why the table differs from the bars when profit spans two bands', async () => {
    await openTax({profile: {otherIncome: 45_000}});

    expect(screen.getByText(/The table above differs/)).toBeOnTheScreen();
  });

  it('taxes a mixed portfolio as it is owned', async () => {
    await openTax({
      properties: [LET_PROPERTY, {...LET_PROPERTY, id: buildId(2), ownership: 'company'}],
    });

    // Personal 6,960 + corporation tax 3,876 + dividend tax 5,728.58.
    expect(screen.getByLabelText('Tax a year: £16,565')).toBeOnTheScreen();
  });

  it("uses the user's share of a property", async () => {
    await openTax({properties: [{...LET_PROPERTY, ownershipSharePct: 50}]});

    expect(screen.getByLabelText('Tax a year: £3,480')).toBeOnTheScreen();
  });

  it('works offline', async () => {
    await openTax({isOnline: false});

    expect(screen.getByLabelText('Tax a year: £6,960')).toBeOnTheScreen();
  });

  it('lists what it does not model', async () => {
    const {user} = await openTax();

    await user.press(screen.getByRole('button', {name: 'How we worked this out'}));

    expect(screen.getByText(/^Not included: .*associated companies/)).toBeOnTheScreen();
  });
});

describe('the taxpayer', () => {
  it('asks for an income and shows no figure until there is one', async () => {
    await openTax({profile: {otherIncome: null}});

    expect(screen.getByText('Start with your other income')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^You keep/)).not.toBeOnTheScreen();
  });

  it('recalculates while the user types', async () => {
    await openTax();

    changeField('Other income', '20 000');

    expect(screen.getByLabelText('Tax a year: £2,880')).toBeOnTheScreen();
  });

  it.each([
    ['', 'A year, before tax. Enter 0 if none.'],
    ['60,', 'Enter pounds, like £1,250 or £1,250.50'],
    ['-1', 'Enter £0 or more'],
  ])('replaces the figures with a field message for the income %j', async (text, message) => {
    await openTax();

    changeField('Other income', text);

    expect(screen.getByRole('alert', {name: message})).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^You keep/)).not.toBeOnTheScreen();
  });

  it('saves the income when the user leaves the field', async () => {
    const {account} = await openTax();

    changeField('Other income', '45000');
    fireEvent(screen.getByLabelText('Other income'), 'blur');
    await advanceTime(SYNC_DURATION_MS);

    expect(account.profile.otherIncome).toBe(45_000);
  });

  it('saves the income when the user leaves the screen', async () => {
    const {account, user} = await openTax();

    changeField('Other income', '45000');
    await user.press(screen.getByRole('button', {name: 'Back'}));
    await advanceTime(SYNC_DURATION_MS);

    expect(account.profile.otherIncome).toBe(45_000);
  });

  it('saves the income when the app state changes', async () => {
    const app = await openTax();

    changeField('Other income', '45000');
    await app.returnToForeground();

    expect(app.account.profile.otherIncome).toBe(45_000);
  });

  it('shows an income that another device saves after the typed one', async () => {
    const app = await openTax();
    await fillFields({'Other income': '45000'});
    app.account.profile = {...app.account.profile, otherIncome: 80_000};

    await app.returnToForeground();

    expect(screen.getByLabelText('Other income')).toHaveDisplayValue('£80,000');
  });

  it('keeps unsaved text when another device saves an income', async () => {
    const app = await openTax();
    changeField('Other income', '45,');
    app.account.profile = {...app.account.profile, otherIncome: 80_000};

    await app.returnToForeground();

    expect(screen.getByLabelText('Other income')).toHaveDisplayValue('45,');
  });

  it('keeps the stored income when the text is invalid', async () => {
    const {account} = await openTax();

    changeField('Other income', '1.23');
    changeField('Other income', '1.234');
    fireEvent(screen.getByLabelText('Other income'), 'blur');
    await advanceTime(SYNC_DURATION_MS);

    expect(account.profile.otherIncome).toBe(60_000);
  });

  it('accepts a band in place of an income', async () => {
    const {user} = await openTax({profile: {otherIncome: null}});

    await user.press(screen.getByRole('radio', {name: 'Additional'}));

    expect(await screen.findByLabelText('Tax a year: £7,980')).toBeOnTheScreen();
  });

  it('applies Scottish rates', async () => {
    await openTax({profile: {otherIncome: 50_000}});

    await toggleSwitch('I pay Scottish income tax');

    expect(screen.getByLabelText('Tax a year: £7,368')).toBeOnTheScreen();
  });
});

describe('the tax year', () => {
  it('says what changes next year', async () => {
    await openTax();

    expect(screen.getByText('Your tax rises by £576 a year, to £7,536.')).toBeOnTheScreen();
    expect(screen.getByText('24%, 44%, 49% from 20%, 40%, 45%')).toBeOnTheScreen();
  });

  it('labels a chosen year whose rates are only announced', async () => {
    const {user} = await openTax();

    await user.press(screen.getByRole('button', {name: 'Tax year: 2026/27'}));
    await user.press(screen.getByRole('radio', {name: '2027/28'}));

    expect(screen.getByText(/^The 2027\/28 figures use announced rates/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Tax a year: £7,536')).toBeOnTheScreen();
  });

  it('says so when it uses the newest table for a later year', async () => {
    await openTax({now: '2028-05-01T12:00:00'});

    expect(
      screen.getByText(/^We don't have rates for 2028\/29, so this uses 2027\/28/),
    ).toBeOnTheScreen();
  });

  it('uses a table that the server adds', async () => {
    const app = await openTax({now: '2028-05-01T12:00:00'});

    app.server.state.rateTables = [
      ...RATE_TABLES,
      {...RATES_2026, taxYear: '2028/29', financeCostReductionPct: 0},
    ];
    await app.returnToForeground();

    expect(screen.getByLabelText('Tax a year: £8,160')).toBeOnTheScreen();
  });

  it('loads missing rates on retry', async () => {
    const {server, user} = await openTax({rateTables: []});

    server.state.rateTables = RATE_TABLES;
    await user.press(screen.getByRole('button', {name: 'Try again'}));

    expect(await screen.findByLabelText('Tax a year: £6,960')).toBeOnTheScreen();
  });
});

describe('moving into a company', () => {
  const profile = {otherIncome: 60_000, companyPlanned: true};

  it('shows the cost once the user is considering a company', async () => {
    await openTax();
    expect(screen.queryByLabelText(/^Cost to move/)).not.toBeOnTheScreen();

    await toggleSwitch("I'm considering a company");

    // CGT 17,040 + SDLT 15,000 + fees 2,500.
    expect(screen.getByLabelText('Cost to move: £34,540')).toBeOnTheScreen();
  });

  it('never breaks even when running costs outweigh the tax saved', async () => {
    await openTax({profile});

    expect(screen.getByText('Never')).toBeOnTheScreen();
  });

  it('gives the years to break even', async () => {
    await openTax({profile: {...profile, taxBand: 'additional'}});

    changeField('Extra mortgage rate', '0');
    changeField('Accountancy a year', '0');

    expect(screen.getByText('40.6 years')).toBeOnTheScreen();
  });

  it('replaces the cost with a field message for an invalid input', async () => {
    await openTax({profile});

    changeField('Extra mortgage rate', '25');

    expect(screen.getByRole('alert', {name: 'Enter a rate from 0% to 20%'})).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Cost to move/)).not.toBeOnTheScreen();
  });

  it('says when there is nothing to move', async () => {
    await openTax({profile, properties: [{...LET_PROPERTY, ownership: 'company'}]});

    expect(screen.getByText(/there is nothing to move/)).toBeOnTheScreen();
  });
});

it('offers to add a property when there is none', async () => {
  await openTax({properties: [], mortgages: []});

  expect(screen.getByText('No properties to tax yet')).toBeOnTheScreen();
});
