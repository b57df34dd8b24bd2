import type {Route} from '@playwright/test';
import type {FakeBillingOptions} from '../../dev/fakes/billing';
import type {MapFault} from '../../dev/fakes/map';
import type {MarketValuation, Subscription, Tier} from '../../src/domain/types';
import {chooseCsvFile, fillField, pressButton, submitSignIn} from '../support/actions';
import {createAccount, type AccountOptions} from '../support/api';
import type {Step} from './types';

const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

export const launchApp: Step = page => page.goto('/');
export const goBack = press('Back');

export function press(name: string | RegExp): Step {
  return page => pressButton(page, name);
}

export function pressFirst(name: RegExp): Step {
  return page => page.getByRole('button', {name}).first().click();
}

export function openTab(name: string): Step {
  return page => page.getByRole('tab', {name}).click();
}

export function selectOption(name: string | RegExp): Step {
  return page => page.getByRole('radio', {name, exact: true}).click();
}

export function toggleSwitch(name: string): Step {
  return page => page.getByRole('switch', {name}).click();
}

export function enterText(label: string, text: string): Step {
  return page => fillField(page, label, text);
}

export function waitForText(text: string | RegExp): Step {
  return page => page.getByText(text).filter({visible: true}).first().waitFor({timeout: 120_000});
}

export function signInToNewAccount(buildOptions: () => AccountOptions): Step {
  return async page => {
    const {email} = await createAccount(page.request, buildOptions());
    await submitSignIn(page, email);
  };
}

export function chooseFile(name: string, content: string): Step {
  return page => chooseCsvFile(page, name, content);
}

export function setOffline(isOffline: boolean): Step {
  return page => page.context().setOffline(isOffline);
}

export function advanceClock(dayCount: number): Step {
  return page => page.clock.setSystemTime(Date.now() + dayCount * MILLISECONDS_PER_DAY);
}

export function configureStore(options: FakeBillingOptions): Step {
  return page => page.evaluate(value => window.fakes.billing.setOptions(value), options);
}

export function injectMapFault(fault: MapFault): Step {
  return page =>
    page.evaluate(value => {
      window.fakes.map.fault = value;
    }, fault);
}

function interceptApi(path: string, handleRoute: (route: Route) => unknown): Step {
  return page => page.route(`**/api${path}`, handleRoute);
}

/** Leaves each request to `path` unanswered. */
export function stallApi(path: string): Step {
  return interceptApi(path, () => undefined);
}

export function failApi(path: string, status = 503, code = 'service_unavailable'): Step {
  return interceptApi(path, route =>
    route.fulfill({status, contentType: 'application/problem+json', json: {status, code}}),
  );
}

export function stubApi(path: string, json: unknown): Step {
  return interceptApi(path, route => route.fulfill({json}));
}

export function stubSubscription(tier: Tier, status: Subscription['status']): Step {
  return stubApi('/subscription', {tier, status, expiresAt: null});
}

/** Applies `overrides` to each of the API's valuations. */
export function stubValuations(overrides: Partial<MarketValuation>): Step {
  return interceptApi('/valuations', async route => {
    const response = await route.fetch({
      headers: {...route.request().headers(), 'if-none-match': ''},
    });
    const valuations: MarketValuation[] = await response.json();
    await route.fulfill({json: valuations.map(valuation => ({...valuation, ...overrides}))});
  });
}

export const denyNotifications: Step = page =>
  page.evaluate(() => {
    window.fakes.notificationScheduler.permission = 'denied';
  });

export const failStorageReads: Step = page =>
  page.addInitScript(() => {
    Storage.prototype.getItem = key => {
      throw new Error(`Storage read failed: key=${key}`);
    };
  });
