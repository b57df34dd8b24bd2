import {buildId, buildMortgage, buildProperties, buildProperty} from '../../../test/builders';
import {createDeviceServices, Device} from '../../../test/device';
import {deleteProperty} from '../../../test/server/serverState';
import {getRents, startScenario} from '../../../test/syncScenario';

/** Imports 1,200 records offline. The first of the two storage calls succeeds. */
async function failImportHalfway(): Promise<Device> {
  const {device} = await startScenario({properties: []});
  const properties = buildProperties(600);
  const mortgages = properties.map(({id}, index) =>
    buildMortgage({id: buildId(1000 + index), propertyId: id}),
  );
  await device.setConnected(false);
  device.services.keyValueStorage.remainingWriteCount = 1;
  await expect(device.actions.importRecords({properties, mortgages})).rejects.toThrow(
    'Fake write failed',
  );
  return device;
}

/** Signs out of an account of 600 properties. The first of the storage calls succeeds. */
async function failSignOutHalfway(): Promise<Device> {
  const {device} = await startScenario({properties: buildProperties(600)});
  device.services.keyValueStorage.remainingWriteCount = 1;
  await device.session.actions.signOut();
  device.services.keyValueStorage.remainingWriteCount = Infinity;
  return device;
}

describe('an interrupted pull', () => {
  it.each([0, 1])('is repeated after %i successful write(s)', async writeCount => {
    const {device, account} = await startScenario();
    const {keyValueStorage} = device.services;
    deleteProperty(account, buildId(1));
    account.properties.set(buildId(2), buildProperty({id: buildId(2), monthlyRent: 900}));
    keyValueStorage.remainingWriteCount = writeCount;
    await device.actions.synchronise();
    keyValueStorage.remainingWriteCount = Infinity;

    await device.restart();

    expect(getRents(device)).toEqual([900]);
  });

  it('does not store the ETag of the subscription without the subscription', async () => {
    // The profile, 495 properties, their valuations, a mortgage and seven ETags are 999 keys.
    const {server} = await startScenario({
      properties: buildProperties(495),
      mortgages: [buildMortgage()],
    });
    const device = new Device(createDeviceServices(server));
    const {keyValueStorage} = device.services;
    // The session key, then the first batch of the pull.
    keyValueStorage.remainingWriteCount = 2;
    await device.signIn();
    keyValueStorage.remainingWriteCount = Infinity;

    await device.restart();

    expect(device.state.subscription?.tier).toBe('pro');
  });
});

describe('an interrupted import', () => {
  it('leaves no property without its mortgage', async () => {
    const device = await failImportHalfway();

    await device.restart();

    expect([device.state.properties.length, device.state.mortgages.length]).toEqual([399, 399]);
  });

  it('shows the stored part at once, so that a second attempt detects the duplicates', async () => {
    const device = await failImportHalfway();

    expect(device.state.properties).toHaveLength(399);
  });
});

describe('an interrupted sign-out', () => {
  it('is followed by a full pull', async () => {
    const device = await failSignOutHalfway();

    await device.restart();

    expect(device.state.properties).toHaveLength(600);
  });

  it('does not present the remaining records as a complete portfolio', async () => {
    const device = await failSignOutHalfway();
    await device.setConnected(false);

    await device.restart();

    expect(device.state.lastPulledAt).toBeNull();
  });
});
