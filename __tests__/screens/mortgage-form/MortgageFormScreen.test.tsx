import {screen} from '@testing-library/react-native';
import type {Mortgage} from '../../../src/domain/types';
import {buildId, buildMortgage, TODAY} from '../../../test/builders';
import type {TestApp} from '../../../test/renderApp';
import {chooseDate, fillFields, pressButton, pressControl} from '../../../test/screenActions';
import {openPropertyDetail} from '../../../test/screenSetup';

const MORTGAGE_ID = buildMortgage().id;

async function openFilledNewForm(): Promise<TestApp> {
  const app = await openPropertyDetail();
  await pressButton('Add mortgage');
  await fillFields({Lender: 'Other Bank', 'Balance today': '120000', 'Interest rate': '4,5'});
  await chooseDate('Term end', '2045-06-30');
  return app;
}

async function openEditForm(overrides: Partial<Mortgage> = {}): Promise<TestApp> {
  const app = await openPropertyDetail({mortgages: [buildMortgage(overrides)]});
  await pressButton(/· Example Bank/);
  return app;
}

async function saveForm({account}: TestApp, buttonName = 'Save mortgage'): Promise<Mortgage[]> {
  await pressButton(buttonName);
  return [...account.mortgages.values()];
}

describe('adding a mortgage', () => {
  it('saves every field, with the balance dated today', async () => {
    const app = await openFilledNewForm();
    await pressControl('Repayment', 'radio');
    await chooseDate('Fix end', '2028-06-30');
    await pressButton('Years with a charge: one more');
    await pressButton('Years with a charge: one more');
    await fillFields({'Follow-on rate': '7.99', 'Year 1 charge': '2', 'Year 2 charge': '1'});

    expect(await saveForm(app)).toMatchObject([
      {
        propertyId: buildId(1),
        lender: 'Other Bank',
        balance: 120_000,
        balanceDate: TODAY,
        termEnd: '2045-06-30',
        repayment: true,
        rateType: 'fixed',
        ratePct: 4.5,
        fixEnd: '2028-06-30',
        followOnRatePct: 7.99,
        ercPctByYear: [2, 1],
      },
    ]);
  });

  it('requires a follow-on rate with a fix end', async () => {
    await openFilledNewForm();
    await chooseDate('Fix end', '2028-06-30');

    await pressButton('Save mortgage');

    expect(screen.getByText('Enter the rate you pay once the deal ends')).toBeOnTheScreen();
  });

  it('suggests Variable for a fix end that has passed', async () => {
    await openFilledNewForm();

    await chooseDate('Fix end', TODAY);

    expect(screen.getByText(/choose Variable and enter the rate you pay now/)).toBeOnTheScreen();
  });

  it('can be saved as Variable after that suggestion', async () => {
    const app = await openFilledNewForm();
    await chooseDate('Fix end', TODAY);
    await pressButton('Years with a charge: one more');
    await pressButton('Save mortgage');

    await pressControl('Variable', 'radio');

    expect(await saveForm(app)).toMatchObject([{rateType: 'variable', fixEnd: null}]);
  });

  it('labels the fix end "Deal end" on a tracker', async () => {
    await openFilledNewForm();

    await pressControl('Tracker', 'radio');

    expect(screen.getByRole('button', {name: 'Deal end: Choose'})).toBeOnTheScreen();
  });

  it('asks for notification permission after saving a fix end', async () => {
    const app = await openFilledNewForm();
    await chooseDate('Fix end', '2028-06-30');
    await fillFields({'Follow-on rate': '7.99'});

    await saveForm(app);

    expect(await app.fakes.notificationScheduler.getPermission()).toBe('granted');
  });

  it('does not ask for notification permission without a fix end', async () => {
    const app = await openFilledNewForm();

    await saveForm(app);

    expect(await app.fakes.notificationScheduler.getPermission()).toBe('undetermined');
  });

  it('blocks a 21st mortgage', async () => {
    const app = await openFilledNewForm();

    for (let number = 100; number < 120; number += 1) {
      app.account.mortgages.set(buildId(number), buildMortgage({id: buildId(number)}));
    }
    await app.returnToForeground();

    expect(screen.getByText(/up to 20 mortgages/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Save mortgage'})).toBeDisabled();
  });
});

describe('the early repayment charge editor', () => {
  it("shows each year's dates", async () => {
    await openEditForm({fixEnd: '2028-06-30', ercPctByYear: [2, 1]});

    expect(screen.getByText('Up to 30 Jun 2027')).toBeOnTheScreen();
    expect(screen.getByText('1 Jul 2027 to 30 Jun 2028')).toBeOnTheScreen();
  });

  it('needs a fix end', async () => {
    await openEditForm();

    await pressButton('Years with a charge: one more');

    expect(screen.getByText(/^Choose this date, or remove the early/)).toBeOnTheScreen();
  });

  it('can be saved after a year with an error is removed', async () => {
    const app = await openEditForm({fixEnd: '2028-06-30', ercPctByYear: [2, 1]});
    await fillFields({'Year 2 charge': '50'});

    await pressButton('Years with a charge: one fewer');

    expect(await saveForm(app)).toMatchObject([{ercPctByYear: [2]}]);
    expect(screen.queryByLabelText('Lender')).toBeNull();
  });

  it('can be saved after a charge is corrected', async () => {
    const app = await openEditForm({fixEnd: '2028-06-30', ercPctByYear: [2, 1]});

    await fillFields({'Year 2 charge': '50'});
    await fillFields({'Year 2 charge': '1.5'});

    expect(await saveForm(app)).toMatchObject([{ercPctByYear: [2, 1.5]}]);
  });
});

describe('editing a mortgage', () => {
  // At 0%, £120,000 over 120 months falls by £1,000 a month.
  const AMORTISING = {
    balance: 120_000,
    balanceDate: '2026-01-10',
    termEnd: '2036-01-10',
    ratePct: 0,
    repayment: true,
  };

  it('clears the fix end and the charges when Variable is chosen', async () => {
    const app = await openEditForm({fixEnd: '2028-06-30', ercPctByYear: [2, 1]});

    await pressControl('Variable', 'radio');

    expect(await saveForm(app)).toMatchObject([
      {rateType: 'variable', fixEnd: null, ercPctByYear: []},
    ]);
  });

  it('accepts an expired fix end that is left unchanged', async () => {
    const app = await openEditForm({fixEnd: '2026-06-30'});

    await fillFields({Lender: 'Other Bank'});

    expect(await saveForm(app)).toMatchObject([{lender: 'Other Bank', fixEnd: '2026-06-30'}]);
  });

  it('removes a fix end', async () => {
    const app = await openEditForm({fixEnd: '2028-06-30'});

    await pressButton('Remove date');

    expect(await saveForm(app)).toMatchObject([{fixEnd: null}]);
  });

  it("shows today's balance of a repayment loan", async () => {
    await openEditForm(AMORTISING);

    expect(screen.getByLabelText('Balance today')).toHaveDisplayValue('£108,000');
  });

  it('rebases the balance to today when the rate changes', async () => {
    const app = await openEditForm(AMORTISING);

    await fillFields({'Interest rate': '5'});

    expect(await saveForm(app)).toMatchObject([{balance: 108_000, balanceDate: TODAY}]);
  });

  it('deletes the mortgage after confirmation', async () => {
    const {account} = await openEditForm();
    await fillFields({Lender: 'Other Bank'});

    await pressButton('Delete mortgage');
    await pressButton('Delete');

    expect(account.mortgages.size).toBe(0);
    expect(screen.queryByLabelText('Lender')).toBeNull();
  });

  it('keeps the mortgage when the deletion is cancelled', async () => {
    const {account} = await openEditForm();

    await pressButton('Delete mortgage');
    await pressButton('Cancel');

    expect(account.mortgages.size).toBe(1);
  });

  it('saves the details of a mortgage that was deleted elsewhere as a new one', async () => {
    const app = await openEditForm();
    app.account.mortgages.delete(MORTGAGE_ID);
    app.account.deletedIds.add(MORTGAGE_ID);
    await app.returnToForeground();

    expect(await saveForm(app, 'Save as a new mortgage')).toMatchObject([{balance: 150_000}]);
  });

  it('blocks the save when the property was deleted elsewhere', async () => {
    const app = await openEditForm();

    app.account.mortgages.clear();
    app.account.properties.clear();
    await app.returnToForeground();

    expect(screen.getByText(/so the mortgage can't be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: /^Save/})).toBeDisabled();
  });
});
