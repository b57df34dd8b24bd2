import {createFakeReceipt} from '../../../dev/fakes/billing';
import {buildId, buildMortgage, buildProperties, buildProperty} from '../../../test/builders';
import {flushPromises, type Device} from '../../../test/device';
import {deleteProperty} from '../../../test/server/serverState';
import {
  getRents,
  getSyncStatuses,
  saveProperty,
  startScenario,
  type SyncScenario,
} from '../../../test/syncScenario';

const TWO_PROPERTIES = buildProperties(2);
const THIRD_PROPERTY = {id: buildId(3), addressLine: '3 Mill Lane', monthlyRent: 900};
const thirdPropertyMortgage = buildMortgage({propertyId: THIRD_PROPERTY.id});

async function startWithRefusedProperty(): Promise<SyncScenario> {
  const scenario = await startScenario({tier: 'starter', properties: TWO_PROPERTIES});
  await saveProperty(scenario.device, THIRD_PROPERTY);
  return scenario;
}

async function discardFirstChange(device: Device): Promise<void> {
  await Promise.all(device.state.unsyncedChanges.slice(0, 1).map(device.actions.discardChange));
  await flushPromises();
}

describe('a refused change', () => {
  it('stays on the device with its reason, also after a restart', async () => {
    const {device} = await startWithRefusedProperty();

    await device.restart();

    expect(getRents(device)).toEqual([1000, 1000, 900]);
    expect(device.state.unsyncedChanges).toEqual([
      {
        recordType: 'property',
        recordId: buildId(3),
        label: '3 Mill Lane',
        operation: 'save',
        isNew: true,
        syncStatus: 'refused',
        refusalCode: 'plan_limit_reached',
      },
    ]);
  });

  it('is not sent again by a later sync', async () => {
    const {device, server} = await startWithRefusedProperty();

    await device.actions.synchronise();

    expect(server.getRequests('PUT')).toHaveLength(1);
  });

  it('does not block the queue', async () => {
    const {device, account} = await startWithRefusedProperty();

    await saveProperty(device, {monthlyRent: 1100});

    expect(getRents(account)).toEqual([1100, 1000]);
  });

  it("passes its reason to the property's unsent mortgage", async () => {
    const {device, server} = await startWithRefusedProperty();

    await device.actions.saveMortgage(thirdPropertyMortgage.id, thirdPropertyMortgage);
    await flushPromises();

    expect(device.state.unsyncedChanges[1]).toMatchObject({
      recordType: 'mortgage',
      syncStatus: 'refused',
      refusalCode: 'plan_limit_reached',
    });
    expect(server.getRequests('PUT /mortgages')).toEqual([]);
  });

  it('is sent again once the user corrects it', async () => {
    const {device, server, account} = await startScenario();
    server.injectFault({request: 'PUT', status: 400});
    await saveProperty(device, {monthlyRent: 1100});

    await saveProperty(device, {monthlyRent: 1200});

    expect(getRents(account)).toEqual([1200]);
  });

  it('is removed, with a notice, when its record is deleted elsewhere', async () => {
    const {device, server, account} = await startScenario();
    server.injectFault({request: 'PUT', status: 400});
    await saveProperty(device, {monthlyRent: 1100});
    deleteProperty(account, buildId(1));

    await device.actions.synchronise();

    expect(device.state.properties).toEqual([]);
    expect(device.notices).toEqual([{type: 'deletedElsewhere', labels: ['14 Albion Street']}]);
  });

  it('is the later of two concurrent creates at the plan limit', async () => {
    const {device, addDevice} = await startScenario({tier: 'starter'});
    const otherDevice = await addDevice();

    await Promise.all([
      saveProperty(device, {id: buildId(2)}),
      saveProperty(otherDevice, THIRD_PROPERTY),
    ]);

    expect([getSyncStatuses(device), getSyncStatuses(otherDevice)]).toEqual([[], ['refused']]);
  });

  it('ranks after a property that another device created later but synced first', async () => {
    const {device, addDevice} = await startScenario({tier: 'starter'});
    await device.setConnected(false);
    await saveProperty(device, THIRD_PROPERTY);
    await jest.advanceTimersByTimeAsync(60_000);
    await saveProperty(await addDevice(), {id: buildId(2), monthlyRent: 800});

    await device.setConnected(true);

    expect(getRents(device)).toEqual([1000, 800, 900]);
  });

  it('does not result from an offline create that follows a delete at the plan limit', async () => {
    const {device, server} = await startScenario({tier: 'starter', properties: TWO_PROPERTIES});
    await device.setConnected(false);
    await device.actions.deleteProperty(buildId(2));
    await saveProperty(device, THIRD_PROPERTY);

    await device.setConnected(true);

    expect(server.getRequests('PUT')).toMatchObject([{status: 200}]);
  });
});

describe('a plan refusal', () => {
  it('is retried, with its mortgage, after a purchase', async () => {
    const {device, account} = await startWithRefusedProperty();
    await device.actions.saveMortgage(thirdPropertyMortgage.id, thirdPropertyMortgage);

    await device.actions.verifyReceipt(createFakeReceipt('standard'));
    await flushPromises();

    expect([account.properties.size, account.mortgages.size]).toEqual([3, 1]);
  });

  it('is retried after a pull finds another tier', async () => {
    const {device, server, account} = await startWithRefusedProperty();
    server.setTier(account, 'pro');

    await device.actions.synchronise();

    expect(getRents(account)).toEqual([1000, 1000, 900]);
  });

  it('is retried after a renewal, although no pull saw the plan lapse', async () => {
    const {device, server, account} = await startScenario();
    server.setTier(account, 'none');
    server.injectFault({request: 'GET /subscription', status: 503});
    await saveProperty(device, {monthlyRent: 1100});
    await jest.advanceTimersByTimeAsync(500);
    server.setTier(account, 'pro');

    await device.actions.synchronise();

    expect(getRents(account)).toEqual([1100]);
  });

  it('applies to the rest of an import after a downgrade during its push', async () => {
    const {device, server, account} = await startScenario({properties: []});
    server.injectFault({request: 'PUT', delayMs: 1000});
    await device.actions.importRecords({properties: buildProperties(4), mortgages: []});
    await flushPromises();
    server.setTier(account, 'starter');

    await jest.advanceTimersByTimeAsync(1000);

    expect(account.properties.size).toBe(2);
    expect(getSyncStatuses(device)).toEqual(['refused', 'refused']);
  });

  it('is retried when it arrives after a purchase', async () => {
    const {device, server, account} = await startScenario({
      tier: 'starter',
      properties: TWO_PROPERTIES,
    });
    server.injectFault({request: 'PUT', delayMs: 3000});
    await saveProperty(device, THIRD_PROPERTY);
    await device.actions.verifyReceipt(createFakeReceipt('standard'));

    await jest.advanceTimersByTimeAsync(3000);

    expect(getRents(account)).toEqual([1000, 1000, 900]);
  });

  it('is retried after a delete frees a slot', async () => {
    const {device, account} = await startWithRefusedProperty();

    await device.actions.deleteProperty(buildId(2));
    await flushPromises();

    expect(getRents(account)).toEqual([1000, 900]);
  });

  it('is retried after a delete on another device frees a slot', async () => {
    const {device, account} = await startWithRefusedProperty();
    deleteProperty(account, buildId(2));

    await device.actions.synchronise();

    expect(getRents(account)).toEqual([1000, 900]);
  });
});

describe('discardChange', () => {
  it('removes a property that the server never stored, with its mortgages', async () => {
    const {device} = await startWithRefusedProperty();
    await device.actions.saveMortgage(thirdPropertyMortgage.id, thirdPropertyMortgage);

    await discardFirstChange(device);

    expect(getRents(device)).toEqual([1000, 1000]);
    expect([...device.services.keyValueStorage.entries.values()].join()).not.toContain(
      THIRD_PROPERTY.id,
    );
  });

  it("reverts an edit to the server's latest version, offline too", async () => {
    const {device, server, account} = await startScenario();
    server.injectFault({request: 'PUT', status: 400});
    await saveProperty(device, {monthlyRent: 1100});
    account.properties.set(buildId(1), buildProperty({monthlyRent: 1050}));
    await device.actions.synchronise();
    await device.setConnected(false);

    await discardFirstChange(device);

    expect(getRents(device)).toEqual([1050]);
    expect(getSyncStatuses(device)).toEqual([]);
  });

  it('restores a property whose delete was refused, with its mortgages', async () => {
    const {device, server} = await startScenario({mortgages: [buildMortgage()]});
    server.injectFault({request: 'DELETE', status: 400});
    await device.actions.deleteProperty(buildId(1));
    await flushPromises();

    await discardFirstChange(device);

    expect([device.state.properties.length, device.state.mortgages.length]).toEqual([1, 1]);
  });
});
