import {readFile} from 'node:fs/promises';
import {expect, test, type Page} from '@playwright/test';
import {buildCsv} from '../test/importFixtures';
import {chooseCsvFile, fillField, openSignIn, pickDate, pressButton} from './support/actions';
import {createEmail, PASSWORD} from './support/api';

async function signUpAndSubscribe(page: Page): Promise<void> {
  await openSignIn(page);
  await pressButton(page, 'Create an account');
  await fillField(page, 'Email', createEmail());
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Create account');
  await pressButton(page, /^Subscribe for/);
}

async function addProperty(page: Page): Promise<void> {
  await pressButton(page, 'Add your first property');
  await fillField(page, 'Postcode', 'm202aa');
  await fillField(page, 'Address line', '14 Albion Street');
  await page.getByRole('radio', {name: 'Terraced'}).click();
  await pickDate(page, 'Purchase date', '2018-06-12');
  await fillField(page, 'Purchase price', '172000');
  await fillField(page, 'Deposit', '43,000');
  await fillField(page, 'Monthly rent', '£1,250');
  await fillField(page, 'Monthly costs', '230');
  await fillField(page, 'Floor area (m²)', '85');
  await pressButton(page, 'Save property');
}

async function addMortgage(page: Page): Promise<void> {
  await pressButton(page, 'Add its mortgage');
  await fillField(page, 'Lender', 'Example Bank');
  await fillField(page, 'Balance today', '150000');
  await pickDate(page, 'Term end', '2060-06-12');
  await page.getByRole('radio', {name: 'Interest only'}).click();
  await page.getByRole('radio', {name: 'Variable'}).click();
  await fillField(page, 'Interest rate', '4');
  await pressButton(page, 'Save mortgage');
}

test('a new landlord goes from sign-up to a valued property', async ({page}) => {
  await signUpAndSubscribe(page);
  await addProperty(page);
  await addMortgage(page);

  await expect(
    page.getByRole('group', {name: /^Sold prices: £[\d,]+, Median of \d+ terraced/}),
  ).toBeVisible();
  await expect(page.getByRole('group', {name: /^Floor area: £[\d,]+, 85 m² at/})).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('group', {name: 'Monthly cashflow: +£520'})).toBeVisible();
});

test('a new landlord imports a spreadsheet and exports the schedule', async ({page}) => {
  await signUpAndSubscribe(page);
  await pressButton(page, 'Import a spreadsheet');
  await chooseCsvFile(page, 'portfolio.csv', buildCsv([{Address: '27 Orchard Road'}]));
  await pressButton(page, 'Import 1 property');
  await pressButton(page, 'See your portfolio');
  await page.getByRole('tab', {name: 'Analysis'}).click();
  await pressButton(page, /^Portfolio schedule/);

  const download = page.waitForEvent('download');
  await pressButton(page, 'Share as CSV');

  expect(await readFile(await (await download).path(), 'utf8')).toContain('27 Orchard Road');
});
