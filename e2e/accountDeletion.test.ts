import {randomUUID} from 'node:crypto';
import {expect, test} from '@playwright/test';
import {buildProperty} from '../test/builders';
import {fillField, pressButton, signIn} from './support/actions';
import {createAccount, PASSWORD} from './support/api';

test('acceptance check 11: Account deletion', async ({page, request}) => {
  const property = buildProperty({id: randomUUID()});
  const {email} = await createAccount(request, {properties: [property]});
  await signIn(page, email);

  await page.getByRole('tab', {name: 'Settings'}).click();
  await pressButton(page, 'Delete account');
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await pressButton(page, 'Delete my account');

  await expect(page.getByRole('button', {name: 'Sign in', exact: true})).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(property.addressLine);
  expect(
    (await request.post('/api/auth/login', {data: {email, password: PASSWORD}})).status(),
  ).toBe(401);
  // The id is free for another account only if the server has dropped the record.
  const nextAccount = await createAccount(request, {properties: [property]});
  expect(await nextAccount.callApi('GET', '/properties')).toHaveLength(1);
});
