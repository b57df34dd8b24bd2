import {screen} from '@testing-library/react-native';
import type {AccountActions} from '../../../src/services/account/types';
import {buildId, buildMortgage, buildProperty} from '../../../test/builders';
import {Device} from '../../../test/device';
import {renderApp, type RenderAppOptions, type TestApp} from '../../../test/renderApp';
import {editRent, openTab, pressButton} from '../../../test/screenActions';
import {getRents} from '../../../test/syncScenario';

const TWO_PROPERTIES = [
  buildProperty(),
  buildProperty({id: buildId(2), addressLine: '2 Park Row'}),
];
const thirdProperty = buildProperty({id: buildId(3), addressLine: '3 Mill Lane'});

/** Starts the app on a device where `queueChanges` ran offline earlier. */
function renderWithQueue(
  options: RenderAppOptions,
  queueChanges: (actions: AccountActions, app: TestApp) => Promise<void>,
): Promise<TestApp> {
  return renderApp({
    ...options,
    async beforeLaunch(app) {
      const device = new Device(app.device);
      await device.setConnected(false);
      await device.restart();
      await queueChanges(device.actions, app);
      await device.session.close();
      await device.setConnected(options.isOnline ?? true);
    },
  });
}

async function openWithPlanRefusal(): Promise<TestApp> {
  const app = await renderWithQueue({tier: 'starter', properties: TWO_PROPERTIES}, actions =>
    actions.importRecords({
      properties: [thirdProperty],
      mortgages: [buildMortgage({propertyId: thirdProperty.id})],
    }),
  );
  await pressButton('Review');
  return app;
}

async function openWithInvalidEdit(): Promise<TestApp> {
  const app = await renderApp({properties: [buildProperty()]});
  app.server.injectFault({request: 'PUT', status: 400});
  await editRent('1150');
  await pressButton('Review');
  return app;
}

describe('SyncStatusScreen', () => {
  it('says when everything is saved', async () => {
    await renderApp();

    await openTab('Settings');
    await pressButton(/^Sync status/);

    expect(screen.getByText('Everything is saved to your account')).toBeOnTheScreen();
  });

  it('lists pending changes of each type', async () => {
    await renderWithQueue({properties: TWO_PROPERTIES, isOnline: false}, async actions => {
      await actions.updateProfile({otherIncome: 48_000});
      await actions.deleteProperty(buildId(2));
      await actions.saveMortgage(buildId(9), buildMortgage());
    });

    await pressButton('See changes');

    expect(screen.getByText('3 changes are waiting to sync')).toBeOnTheScreen();
    expect(screen.getByText('Tax details')).toBeOnTheScreen();
    expect(screen.getByText('Property deleted')).toBeOnTheScreen();
    expect(screen.getByText('Mortgage added to 14 Albion Street')).toBeOnTheScreen();
  });

  it('sends a change in backoff on "Sync now"', async () => {
    const app = await renderWithQueue(
      {properties: [buildProperty()]},
      async (actions, {server}) => {
        await actions.saveProperty(buildId(1), buildProperty({monthlyRent: 1150}));
        server.injectFault({status: 503, count: Infinity});
      },
    );
    await pressButton('See changes');
    app.server.clearFaults();

    await pressButton('Sync now');

    expect(screen.getByText('Everything is saved to your account')).toBeOnTheScreen();
  });

  it('gives the reason for a refused property and for its mortgage', async () => {
    await openWithPlanRefusal();

    expect(screen.getAllByText('Not saved to your account')).toHaveLength(2);
    expect(screen.getByText(/^Your plan has no room for this property/)).toBeOnTheScreen();
    expect(screen.getByText(/^It will be sent once its property is saved/)).toBeOnTheScreen();
  });

  it('opens the Paywall on the plan that has room', async () => {
    await openWithPlanRefusal();

    await pressButton('Upgrade');

    expect(screen.getByRole('radio', {name: /^Standard/})).toBeChecked();
  });

  it('discards a refused property, with its mortgage, after confirmation', async () => {
    await openWithPlanRefusal();

    await pressButton('Discard change to 3 Mill Lane');
    await pressButton('Discard change');

    expect(screen.getByText('Everything is saved to your account')).toBeOnTheScreen();
  });

  it('warns that discarding a new property removes it', async () => {
    await openWithPlanRefusal();

    await pressButton('Discard change to 3 Mill Lane');

    expect(
      screen.getByText(
        "3 Mill Lane isn't in your account, so it will be removed from this phone, with its mortgages.",
      ),
    ).toBeOnTheScreen();
  });

  it('keeps a refused change when the discard is cancelled', async () => {
    await openWithPlanRefusal();

    await pressButton('Discard change to 3 Mill Lane');
    await pressButton('Cancel');

    expect(screen.getByText('2 changes need your attention')).toBeOnTheScreen();
  });

  it('opens the form of an invalid change, where saving sends it again', async () => {
    const app = await openWithInvalidEdit();

    await pressButton('Edit 14 Albion Street');
    await pressButton('Save property');

    expect(getRents(app.account)).toEqual([1150]);
  });
});
