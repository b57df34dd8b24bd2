import {buildId, buildMortgage, buildProperties, buildProperty} from '../../../test/builders';
import {flushPromises} from '../../../test/device';
import {
  getRents,
  getStorageKey,
  getSyncStatuses,
  saveProperty,
  startScenario,
  type SyncScenario,
} from '../../../test/syncScenario';

const PROPERTY_KEY = getStorageKey('properties', buildId(1));

async function restartWithOfflineChanges(): Promise<SyncScenario> {
  const scenario = await startScenario({properties: buildProperties(2)});
  const {device} = scenario;
  await device.setConnected(false);
  await saveProperty(device, {id: buildId(3), monthlyRent: 900});
  await saveProperty(device, {monthlyRent: 1100});
  await device.actions.deleteProperty(buildId(2));
  await device.restart();
  return scenario;
}

describe('an offline change', () => {
  it('is one write to one key', async () => {
    const {device} = await startScenario();
    await device.setConnected(false);

    await saveProperty(device, {monthlyRent: 1100});

    expect(device.services.keyValueStorage.writes).toEqual([[PROPERTY_KEY]]);
  });

  it('is shown after a restart: a create, an edit and a delete', async () => {
    const {device} = await restartWithOfflineChanges();

    expect(getRents(device)).toEqual([1100, 900]);
  });

  it('is sent after a restart: a create, an edit and a delete', async () => {
    const {device, account} = await restartWithOfflineChanges();

    await device.setConnected(true);

    expect(getRents(account)).toEqual([1100, 900]);
  });

  it('is rejected and not shown when storing it fails', async () => {
    const {device} = await startScenario();
    device.services.keyValueStorage.remainingWriteCount = 0;

    await expect(saveProperty(device, {monthlyRent: 1100})).rejects.toThrow('Fake write failed');

    expect(getRents(device)).toEqual([1000]);
  });

  it('merges with another that starts before it is stored', async () => {
    const {device} = await startScenario();

    await Promise.all([
      device.actions.updateProfile({otherIncome: 48_000}),
      device.actions.updateProfile({taxBand: 'higher'}),
    ]);

    expect(device.state.profile).toMatchObject({otherIncome: 48_000, taxBand: 'higher'});
  });

  it('clears the location when the postcode changes', async () => {
    const {device} = await startScenario();
    await device.setConnected(false);

    await saveProperty(device, {postcode: 'M4 6DE'});

    expect(device.state.properties).toMatchObject([
      {locationStatus: 'pending', lat: null, lng: null},
    ]);
  });

  it('is rejected for a mortgage whose property is gone', async () => {
    const {device} = await startScenario({properties: []});

    await expect(device.actions.saveMortgage(buildId(9), buildMortgage())).rejects.toThrow(
      'Property not found',
    );
  });

  it('to a preference survives a restart', async () => {
    const {device} = await startScenario();
    await device.actions.updatePreferences({marketRatePct: 3.9});

    await device.restart();

    expect(device.state.preferences).toMatchObject({marketRatePct: 3.9, targetLtvPct: 75});
  });
});

describe('a cold start', () => {
  it('shows the cache before any response', async () => {
    const {device, server} = await startScenario();
    server.injectFault({delayMs: 5000, count: Infinity});

    await device.restart();

    expect(device.state).toMatchObject({
      properties: [{addressLine: '14 Albion Street'}],
      subscription: {tier: 'pro'},
      isSyncing: true,
    });
  });

  it('writes nothing after a read error', async () => {
    const {device} = await startScenario();
    device.services.keyValueStorage.isReadFailing = true;

    await device.restart();

    expect(device.status).toBe('storageError');
    expect(device.services.keyValueStorage.writes).toEqual([]);
  });

  it('finds the queue intact once reading works again', async () => {
    const {device} = await startScenario();
    await device.setConnected(false);
    await saveProperty(device, {monthlyRent: 1100});
    device.services.keyValueStorage.isReadFailing = true;
    await device.restart();
    device.services.keyValueStorage.isReadFailing = false;

    await device.session.actions.retryRestore();

    expect(getRents(device)).toEqual([1100]);
    expect(getSyncStatuses(device)).toEqual(['pending']);
  });
});

describe('a large portfolio', () => {
  it('is imported in one write', async () => {
    const {device} = await startScenario({properties: []});
    await device.setConnected(false);

    await device.actions.importRecords({
      properties: buildProperties(200),
      mortgages: [buildMortgage()],
    });

    expect(device.services.keyValueStorage.writes.map(keys => keys.length)).toEqual([201]);
  });

  it('is stored and read past the limit of 999 keys per storage call', async () => {
    const {device} = await startScenario({properties: buildProperties(1000)});
    await device.setConnected(false);

    await device.restart();

    expect(device.state.properties).toHaveLength(1000);
  });

  it('is removed past the limit of 999 keys per storage call', async () => {
    const {device} = await startScenario({properties: buildProperties(1000)});

    await device.session.actions.signOut();

    expect(device.services.keyValueStorage.entries.size).toBe(0);
  });

  it('keeps the order of the import through the sync', async () => {
    const {device} = await startScenario({properties: []});

    await device.actions.importRecords({properties: buildProperties(3).reverse(), mortgages: []});
    await flushPromises();

    expect(device.state.properties.map(({id}) => id)).toEqual([3, 2, 1].map(buildId));
  });

  it('changes the property list 11 times while 500 records are imported and sent', async () => {
    const {device, account} = await startScenario({properties: []});
    const propertyLists = new Set();
    device.account.state.subscribe(state => propertyLists.add(state.properties));

    await device.actions.importRecords({properties: buildProperties(500), mortgages: []});
    await flushPromises();

    expect(account.properties.size).toBe(500);
    expect(propertyLists.size).toBe(11);
  });

  it('rewrites only the property that a pull changed', async () => {
    const {device, account} = await startScenario({properties: buildProperties(50)});
    account.properties.set(buildId(1), buildProperty({monthlyRent: 1050}));

    await device.actions.synchronise();

    const writtenKeys = device.services.keyValueStorage.writes.flat();
    expect(writtenKeys.filter(key => /\/properties\/./.test(key))).toEqual([PROPERTY_KEY]);
  });

  it('keeps the identity of what an edit did not change', async () => {
    const {device} = await startScenario({
      properties: buildProperties(2),
      mortgages: [buildMortgage()],
    });
    const {properties, mortgages} = device.state;

    await saveProperty(device, {monthlyRent: 1100});

    expect(device.state.mortgages).toBe(mortgages);
    expect(device.state.properties[1]).toBe(properties[1]);
  });
});
