import {screen} from '@testing-library/react-native';
import {createFakeBilling, createFakeReceipt} from '../../../dev/fakes/billing';
import {advanceTime, renderApp, type TestApp} from '../../../test/renderApp';

const SUBSCRIBE_LABEL = 'Subscribe for £9.99 a month';
const DASHBOARD_BUTTON = {name: 'Add your first property'};

async function pressButton({user}: TestApp, name: string): Promise<void> {
  await user.press(await screen.findByRole('button', {name}));
  await advanceTime();
}

describe('Paywall plans', () => {
  it("shows each plan's limit and store price", async () => {
    await renderApp({tier: 'none'});

    const [starter, standard, pro] = await screen.findAllByRole('radio');

    expect(starter).toHaveTextContent(/Starter.*Up to 2 properties.*£4\.99/);
    expect(standard).toHaveTextContent(/Standard.*Up to 5 properties.*£9\.99/);
    expect(pro).toHaveTextContent(/Pro.*Unlimited properties.*£19\.99/);
  });

  it('shows a skeleton until the store responds', async () => {
    const billing = {...createFakeBilling(), getPlans: () => new Promise<never>(() => undefined)};

    await renderApp({tier: 'none', services: {billing}});

    expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
  });

  it('loads the plans on retry after the store was unavailable', async () => {
    const billing = createFakeBilling({isStoreAvailable: false});
    const app = await renderApp({tier: 'none', services: {billing}});
    await screen.findByText("We can't load the plans");
    billing.setOptions({isStoreAvailable: true});

    await pressButton(app, 'Try again');

    expect(await screen.findAllByRole('radio')).toHaveLength(3);
  });

  it('treats a store without products as unavailable', async () => {
    const billing = {...createFakeBilling(), getPlans: async () => []};

    await renderApp({tier: 'none', services: {billing}});

    expect(await screen.findByText("We can't load the plans")).toBeOnTheScreen();
  });
});

describe('Paywall purchase', () => {
  it('subscribes to the selected plan and opens the Dashboard', async () => {
    const app = await renderApp({tier: 'none'});
    await app.user.press(await screen.findByRole('radio', {name: 'Starter'}));

    await pressButton(app, 'Subscribe for £4.99 a month');

    expect(await screen.findByRole('button', DASHBOARD_BUTTON)).toBeOnTheScreen();
    expect(app.account.subscription.tier).toBe('starter');
  });

  it('stays on the Paywall when the user cancels', async () => {
    const app = await renderApp({tier: 'none'});
    app.fakes.billing.setOptions({purchaseOutcome: 'cancelled'});

    await pressButton(app, SUBSCRIBE_LABEL);

    expect(screen.getByRole('button', {name: SUBSCRIBE_LABEL})).toBeEnabled();
    expect(screen.queryByText(/didn't go through/)).not.toBeOnTheScreen();
  });

  it.each([
    ['failed', /^The purchase didn't go through/],
    ['pending', /^Your purchase is waiting for approval/],
  ] as const)('explains a %s purchase', async (purchaseOutcome, expectedMessage) => {
    const app = await renderApp({tier: 'none'});
    app.fakes.billing.setOptions({purchaseOutcome});

    await pressButton(app, SUBSCRIBE_LABEL);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it.each([
    [422, 'receipt_rejected', /^The store didn't confirm that purchase/],
    [403, 'receipt_in_use', /^That subscription belongs to another Quoin account/],
  ] as const)('stays on the Paywall after %i %s', async (status, code, expectedMessage) => {
    const app = await renderApp({tier: 'none'});
    app.server.injectFault({request: 'POST /subscription/verify', status, code});

    await pressButton(app, SUBSCRIBE_LABEL);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: SUBSCRIBE_LABEL})).toBeEnabled();
  });
});

describe('Paywall restore', () => {
  it("restores the store account's subscription", async () => {
    const app = await renderApp({tier: 'none'});
    app.fakes.billing.setOptions({ownedReceipt: createFakeReceipt('pro')});

    await pressButton(app, 'Restore purchases');

    expect(await screen.findByRole('button', DASHBOARD_BUTTON)).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    const app = await renderApp({tier: 'none'});

    await pressButton(app, 'Restore purchases');

    expect(screen.getByText(/has no Quoin subscription to restore/)).toBeOnTheScreen();
  });

  it('says when the store cannot be reached', async () => {
    const app = await renderApp({tier: 'none'});
    app.fakes.billing.setOptions({isStoreAvailable: false});

    await pressButton(app, 'Restore purchases');

    expect(screen.getByText(/^We couldn't reach the store/)).toBeOnTheScreen();
  });
});

describe('purchase recovery', () => {
  /** `billing.current()` returns nothing, so only the stored receipt can confirm the purchase. */
  async function purchaseDuringOutage(): Promise<TestApp> {
    const app = await renderApp({tier: 'none'});
    app.server.injectFault({request: 'POST /subscription/verify', status: 503, count: Infinity});
    await pressButton(app, SUBSCRIBE_LABEL);
    app.fakes.billing.setOptions({ownedReceipt: null});
    return app;
  }

  it('shows "Confirming…" and prevents a second purchase', async () => {
    await purchaseDuringOutage();

    expect(screen.getByRole('button', {name: 'Confirming…'})).toBeDisabled();
    expect(screen.getByText(/You don't need to pay again/)).toBeOnTheScreen();
  });

  it('retries until the server confirms the receipt', async () => {
    const {server} = await purchaseDuringOutage();
    await advanceTime(15_000);
    server.clearFaults();

    await advanceTime(15_000);

    expect(await screen.findByRole('button', DASHBOARD_BUTTON)).toBeOnTheScreen();
  });

  it('retries after a restart', async () => {
    const app = await purchaseDuringOutage();
    app.server.clearFaults();

    await app.restart();

    expect(await screen.findByRole('button', DASHBOARD_BUTTON)).toBeOnTheScreen();
  });

  it('retries on reconnection', async () => {
    const app = await purchaseDuringOutage();
    await app.setOnline(false);
    app.server.clearFaults();

    await app.setOnline(true);

    expect(await screen.findByRole('button', DASHBOARD_BUTTON)).toBeOnTheScreen();
  });

  it('stops retrying after a refusal', async () => {
    const {server} = await purchaseDuringOutage();
    server.clearFaults();
    server.injectFault({request: 'POST /subscription', status: 422, code: 'receipt_rejected'});

    await advanceTime(15_000);
    await advanceTime(60_000);

    expect(server.getRequests('POST /subscription/verify')).toHaveLength(2);
    expect(screen.getByRole('button', {name: SUBSCRIBE_LABEL})).toBeEnabled();
  });

  it('confirms a purchase that completed while the app was closed', async () => {
    const billing = createFakeBilling({ownedReceipt: createFakeReceipt('standard')});

    await renderApp({tier: 'none', services: {billing}});

    expect(await screen.findByRole('button', DASHBOARD_BUTTON)).toBeOnTheScreen();
  });

  it('confirms a purchase that completed in the background', async () => {
    const app = await renderApp({tier: 'none'});
    app.fakes.billing.setOptions({ownedReceipt: createFakeReceipt('standard')});

    await app.returnToForeground();

    expect(await screen.findByRole('button', DASHBOARD_BUTTON)).toBeOnTheScreen();
  });
});
