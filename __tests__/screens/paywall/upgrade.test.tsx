import {screen} from '@testing-library/react-native';
import {createFakeBilling, createFakeReceipt} from '../../../dev/fakes/billing';
import {buildId, buildProperty} from '../../../test/builders';
import {renderApp, type RenderAppOptions, type TestApp} from '../../../test/renderApp';
import {openSettings} from '../../../test/screenSetup';

function buildProperties(propertyCount: number) {
  return Array.from({length: propertyCount}, (_, index) =>
    buildProperty({
      id: buildId(index + 1),
      addressLine: `${index + 1} High Street`,
      createdAt: `2026-01-0${index + 1}T00:00:00.000Z`,
    }),
  );
}

async function openUpgrade(options: RenderAppOptions): Promise<TestApp> {
  const app = await openSettings(options);
  await app.user.press(screen.getByRole('button', {name: 'Change plan'}));
  await screen.findAllByRole('radio');
  return app;
}

describe('Upgrade', () => {
  it('preselects the plan that a locked feature requires', async () => {
    const {user} = await renderApp({tier: 'starter', properties: buildProperties(1)});
    await user.press(screen.getByRole('button', {name: /^Analysis/}));

    await user.press(screen.getByRole('button', {name: /Property vs stocks/}));

    expect(await screen.findByRole('radio', {name: 'Pro'})).toBeChecked();
  });

  it('marks the current plan and does not sell it again', async () => {
    const {user} = await openUpgrade({tier: 'standard'});

    await user.press(screen.getByRole('radio', {name: 'Current plan'}));

    expect(screen.getByRole('radio', {name: 'Standard'})).toBeChecked();
    expect(screen.getByRole('button', {name: "You're on this plan"})).toBeDisabled();
  });

  it('returns to the previous screen after an upgrade', async () => {
    const {user} = await openUpgrade({tier: 'standard'});

    await user.press(screen.getByRole('button', {name: 'Switch for £19.99 a month'}));

    expect(await screen.findByRole('heading', {name: 'Pro plan'})).toBeOnTheScreen();
  });

  it.each([
    [3, /^On Starter, 3 High Street will be read-only/],
    [7, /5 properties will be read-only: 3 High Street; 4 High Street; 5 High Street and 2 more/],
  ])('names what a downgrade makes read-only among %i properties', async (count, expectedText) => {
    const {user} = await openUpgrade({tier: 'pro', properties: buildProperties(count)});

    await user.press(screen.getByRole('radio', {name: 'Starter'}));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('explains a downgrade that the store defers to the next renewal', async () => {
    const receipt = createFakeReceipt('pro');
    const billing = {
      ...createFakeBilling({ownedReceipt: receipt}),
      purchase: async () => ({status: 'purchased', receipt}) as const,
    };
    const {user} = await openUpgrade({tier: 'pro', services: {billing}});
    await user.press(screen.getByRole('radio', {name: 'Starter'}));

    await user.press(screen.getByRole('button', {name: 'Switch for £4.99 a month'}));

    expect(await screen.findByText(/^You'll move to Starter when/)).toBeOnTheScreen();
  });

  it('warns of a second charge when another store account holds the current plan', async () => {
    await openUpgrade({tier: 'starter'});

    expect(await screen.findByText(/so you don't pay twice/)).toBeOnTheScreen();
  });
});

describe('tier none', () => {
  it('shows the Paywall instead of the saved portfolio', async () => {
    await renderApp({tier: 'none', properties: buildProperties(1)});

    expect(await screen.findByText(/Everything you saved is safe/)).toBeOnTheScreen();
    expect(screen.queryByText('1 High Street')).not.toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^Dashboard/})).not.toBeOnTheScreen();
  });

  it('preselects a plan that covers the saved properties', async () => {
    await renderApp({tier: 'none', properties: buildProperties(6)});

    expect(await screen.findByRole('radio', {name: 'Pro'})).toBeChecked();
  });

  it('reaches Settings, without the rows that need a plan', async () => {
    await openSettings({tier: 'none'});

    expect(screen.getByRole('button', {name: 'Delete account'})).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /Import|schedule|reminders/})).not.toBeOnTheScreen();
  });

  it('replaces an open screen with the Paywall when the plan expires', async () => {
    const app = await openUpgrade({tier: 'starter'});
    app.server.setTier(app.account, 'none');

    await app.returnToForeground();

    expect(await screen.findByRole('heading', {name: 'Choose your plan'})).toBeOnTheScreen();
  });
});
