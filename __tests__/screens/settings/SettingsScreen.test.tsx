import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {createFakeReceipt} from '../../../dev/fakes/billing';
import type {Subscription} from '../../../src/domain/types';
import {buildId, buildMortgage, buildProperty} from '../../../test/builders';
import {Device} from '../../../test/device';
import type {TestApp} from '../../../test/renderApp';
import {openSettings} from '../../../test/screenSetup';

const THREE_PROPERTIES = [1, 2, 3].map(number => buildProperty({id: buildId(number)}));

describe('plan card', () => {
  function openSettingsWithStatus(status: Subscription['status']): Promise<TestApp> {
    const expiresAt = new Date('2027-02-04T12:00:00').toISOString();
    return openSettings({
      properties: THREE_PROPERTIES,
      beforeLaunch({account}) {
        account.subscription = {tier: 'standard', status, expiresAt};
      },
    });
  }

  it.each([
    ['active', '3 of 5 properties · renews 4 Feb 2027'],
    ['cancelled', '3 of 5 properties · ends 4 Feb 2027'],
    ['grace', /^Your last payment failed/],
  ] as const)('describes the status %s', async (status, expectedText) => {
    await openSettingsWithStatus(status);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('counts read-only properties after a downgrade', async () => {
    await openSettings({tier: 'starter', properties: THREE_PROPERTIES});

    expect(screen.getByText(/^1 property is read-only/)).toBeOnTheScreen();
  });
});

describe('Settings rows', () => {
  it("opens the store's subscription page", async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);
    const {user} = await openSettings();

    await user.press(screen.getByRole('button', {name: 'Manage subscription'}));

    expect(Linking.openURL).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
  });

  it('restores a purchase', async () => {
    const {fakes, user} = await openSettings({tier: 'starter'});
    fakes.billing.setOptions({ownedReceipt: createFakeReceipt('pro')});

    await user.press(screen.getByRole('button', {name: 'Restore purchases'}));

    expect(await screen.findByRole('heading', {name: 'Pro plan'})).toBeOnTheScreen();
  });

  it.each([
    'Contains HM Land Registry data © Crown copyright and database right 2029. This data is licensed under the Open Government Licence v3.0.',
    'Contains OS data © Crown copyright and database right 2029. Contains Royal Mail data © Royal Mail copyright and database right 2029. Source: Office for National Statistics licensed under the Open Government Licence v.3.0.',
  ])('shows a required attribution with the current year: %#', async expectedAttribution => {
    const {user} = await openSettings({now: '2029-06-01T12:00:00Z'});

    await user.press(screen.getByRole('button', {name: 'Data sources'}));

    expect(screen.getByText(expectedAttribution)).toBeOnTheScreen();
  });

  it('shows the disclaimer', async () => {
    const {user} = await openSettings();

    await user.press(screen.getByRole('button', {name: 'Disclaimer and privacy'}));

    expect(screen.getByText(/They are not financial, tax or investment advice/)).toBeOnTheScreen();
  });
});

describe('export', () => {
  async function exportAccount({fakes, user}: TestApp) {
    await user.press(screen.getByRole('button', {name: 'Export my data'}));
    return fakes.fileExporter.sharedFiles[0];
  }

  it('shares every record as versioned JSON, offline and without a plan', async () => {
    const property = buildProperty({addressLine: '14 Albion Street'});
    const mortgage = buildMortgage({propertyId: property.id, lender: 'Pennine'});
    const app = await openSettings({
      tier: 'none',
      isOnline: false,
      profile: {otherIncome: 42_000},
      properties: [property],
      mortgages: [mortgage],
    });

    const file = await exportAccount(app);

    expect(file?.fileName).toBe('quoin-export-2027-01-10.json');
    expect(JSON.parse(file?.content ?? '')).toMatchObject({
      formatVersion: 1,
      profile: {email: 'landlord@example.com', otherIncome: 42_000},
      properties: [property],
      mortgages: [mortgage],
    });
  });

  it('omits the store token of an unconfirmed receipt', async () => {
    const unconfirmedReceipt = {platform: 'ios', storeToken: 'secret-token'} as const;
    const app = await openSettings({isOnline: false, preferences: {unconfirmedReceipt}});

    expect((await exportAccount(app))?.content).not.toContain('secret-token');
  });

  it('reports a failure', async () => {
    const fileExporter = {shareFile: () => Promise.reject(new Error('ENOSPC'))};

    await exportAccount(await openSettings({services: {fileExporter}}));

    expect(await screen.findByText(/^We couldn't create the export/)).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  async function pressSignOutWithUnsentEdit(): Promise<TestApp> {
    const app = await openSettings({
      isOnline: false,
      async beforeLaunch({device: services}) {
        const device = new Device(services);
        await device.session.actions.retryRestore();
        await device.actions.updateProfile({otherIncome: 50_000});
        await device.session.close();
      },
    });
    await app.user.press(screen.getByRole('button', {name: 'Sign out'}));
    return app;
  }

  it('returns to Sign in', async () => {
    const {user} = await openSettings();

    await user.press(screen.getByRole('button', {name: 'Sign out'}));

    expect(await screen.findByRole('heading', {name: 'Sign in'})).toBeOnTheScreen();
  });

  it('warns about an unsent edit', async () => {
    await pressSignOutWithUnsentEdit();

    expect(screen.getByText(/^1 change isn't saved to your account yet/)).toBeOnTheScreen();
  });

  it('keeps an unsent edit when the user declines', async () => {
    const {user} = await pressSignOutWithUnsentEdit();

    await user.press(screen.getByRole('button', {name: 'Stay signed in'}));

    expect(screen.getByRole('button', {name: /Sync status/})).toHaveTextContent(/1 unsent/);
  });

  it('signs out when the user accepts the loss', async () => {
    const {user} = await pressSignOutWithUnsentEdit();

    await user.press(screen.getByRole('button', {name: 'Sign out anyway'}));

    expect(await screen.findByRole('heading', {name: 'Sign in'})).toBeOnTheScreen();
  });
});
