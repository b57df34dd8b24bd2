import {randomUUID} from 'node:crypto';
import {expect, test} from '@playwright/test';
import {buildProperty} from '../test/builders';
import {fillField, pressButton, signIn} from './support/actions';
import {createAccount} from './support/api';

test('acceptance check 9: Offline edit', async ({context, page, request}) => {
  const account = await createAccount(request, {
    properties: [buildProperty({id: randomUUID(), monthlyRent: 1_000})],
  });
  await signIn(page, account.email);

  await context.setOffline(true);
  await pressButton(page, /14 Albion Street/);
  await pressButton(page, 'Edit property');
  await fillField(page, 'Monthly rent', '1200');
  await pressButton(page, 'Save property');

  await expect(page.getByRole('group', {name: 'Rent: £1,200'})).toBeVisible();
  expect(await account.callApi('GET', '/properties')).toMatchObject([{monthlyRent: 1_000}]);

  await context.setOffline(false);

  await expect
    .poll(() => account.callApi('GET', '/properties'))
    .toMatchObject([{monthlyRent: 1_200}]);
});

test('a cold start shows the cached portfolio while the API does not answer', async ({
  page,
  request,
}) => {
  const account = await createAccount(request, {
    properties: [buildProperty({id: randomUUID(), monthlyRent: 1_000})],
  });
  await signIn(page, account.email);

  await page.route('**/api/**', () => undefined);
  await page.reload();

  await expect(page.getByRole('group', {name: 'Monthly rent: £1,000'})).toBeVisible();
});
