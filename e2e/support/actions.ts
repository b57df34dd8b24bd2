import {expect, type Page} from '@playwright/test';
import {PASSWORD} from './api';

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', {name, exact: true}).click();
}

export async function fillField(page: Page, label: string, text: string): Promise<void> {
  await page.getByRole('textbox', {name: label, exact: true}).fill(text);
}

export async function pickDate(page: Page, label: string, date: string): Promise<void> {
  await pressButton(page, new RegExp(`^${label}:`));
  await page.getByRole('dialog').getByLabel(label).fill(date);
  await pressButton(page, 'Done');
}

export async function chooseCsvFile(page: Page, name: string, content: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a CSV file');
  await (await fileChooser).setFiles({name, mimeType: 'text/csv', buffer: Buffer.from(content)});
}

export async function openSignIn(page: Page): Promise<void> {
  await page.goto('/');
  await pressButton(page, 'I understand');
}

export async function submitSignIn(page: Page, email: string, password = PASSWORD): Promise<void> {
  await openSignIn(page);
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

export async function signIn(page: Page, email: string, password = PASSWORD): Promise<void> {
  await submitSignIn(page, email, password);
  await expect(page.getByRole('heading', {name: /Your portfolio|Choose your plan/})).toBeVisible();
}
