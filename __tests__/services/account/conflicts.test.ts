import {buildId, buildMortgage, buildProperty} from '../../../test/builders';
import {flushPromises} from '../../../test/device';
import {deleteMortgage, deleteProperty} from '../../../test/server/serverState';
import {getRents, saveProperty, startScenario} from '../../../test/syncScenario';

const PUT_PROPERTY = `PUT /properties/${buildId(1)}`;
const mortgage = buildMortgage();

describe('last write wins', () => {
  it('adopts the stored record after a stale PUT, and tells the user', async () => {
    const {device, addDevice} = await startScenario();
    const otherDevice = await addDevice();
    await device.setConnected(false);
    await saveProperty(device, {monthlyRent: 1100});
    await jest.advanceTimersByTimeAsync(60_000);
    await saveProperty(otherDevice, {monthlyRent: 1200});

    await device.setConnected(true);

    expect(getRents(device)).toEqual([1200]);
    expect(device.notices).toEqual([{type: 'editedElsewhere', labels: ['14 Albion Street']}]);
  });

  it('lets a later edit beat one from a device whose clock is an hour fast', async () => {
    const {device, addDevice, account} = await startScenario();
    const fastDevice = await addDevice(3_600_000);
    await fastDevice.setConnected(false);
    await saveProperty(fastDevice, {monthlyRent: 1100});
    await jest.advanceTimersByTimeAsync(60_000);
    await saveProperty(device, {monthlyRent: 1200});
    await jest.advanceTimersByTimeAsync(60_000);

    await fastDevice.setConnected(true);

    expect(getRents(account)).toEqual([1200]);
  });

  it('corrects the clock with the stored offset after an offline restart', async () => {
    const {addDevice} = await startScenario();
    const slowDevice = await addDevice(-3_600_000);
    await slowDevice.setConnected(false);
    await slowDevice.restart();

    await saveProperty(slowDevice, {monthlyRent: 1100});

    expect(slowDevice.state.properties[0]?.updatedAt).toBe('2027-01-10T12:00:00.000Z');
  });

  it('stamps an edit later than the record that it replaces', async () => {
    const {device} = await startScenario({
      properties: [buildProperty({updatedAt: '2027-01-10T12:30:00.000Z'})],
    });
    await device.setConnected(false);

    await saveProperty(device, {monthlyRent: 1100});

    expect(device.state.properties[0]?.updatedAt).toBe('2027-01-10T12:30:00.001Z');
  });

  it('keeps an edit that is made after the clock is set back offline', async () => {
    const {device, account} = await startScenario();
    await saveProperty(device, {monthlyRent: 1100});
    await device.setConnected(false);
    jest.setSystemTime(new Date('2026-01-10T12:00:00Z'));
    await saveProperty(device, {monthlyRent: 1200});
    jest.setSystemTime(new Date('2027-01-10T13:00:00Z'));

    await device.setConnected(true);

    expect(getRents(account)).toEqual([1200]);
  });

  it('lets a later edit beat one made after the clock was set forward offline', async () => {
    const {device, addDevice, account} = await startScenario();
    await device.setConnected(false);
    jest.setSystemTime(new Date('2028-01-10T12:00:00Z'));
    await saveProperty(device, {monthlyRent: 1100});
    jest.setSystemTime(new Date('2027-01-10T13:00:00Z'));
    const otherDevice = await addDevice();
    await device.setConnected(true);
    await jest.advanceTimersByTimeAsync(60_000);

    await saveProperty(otherDevice, {monthlyRent: 1200});

    expect(getRents(account)).toEqual([1200]);
  });

  it('stamps an edit once, however late it is sent', async () => {
    const {device, server} = await startScenario();
    await device.setConnected(false);
    await saveProperty(device, {monthlyRent: 1100});
    await jest.advanceTimersByTimeAsync(3_600_000);

    await device.setConnected(true);

    expect(server.getRequests('PUT')).toMatchObject([
      {body: {updatedAt: '2027-01-10T12:00:00.000Z'}},
    ]);
  });
});

describe('a delete', () => {
  it('hides the mortgages of a property before it is sent', async () => {
    const {device} = await startScenario({mortgages: [mortgage]});
    await device.setConnected(false);

    await device.actions.deleteProperty(buildId(1));

    expect(device.state).toMatchObject({properties: [], mortgages: []});
  });

  it("drops the unsent edits of the property's mortgages without a notice", async () => {
    const {device, server} = await startScenario({mortgages: [mortgage]});
    await device.setConnected(false);
    await device.actions.saveMortgage(mortgage.id, {...mortgage, balance: 140_000});
    await device.actions.deleteProperty(buildId(1));

    await device.setConnected(true);

    expect(server.getRequests('PUT')).toEqual([]);
    expect(device.notices).toEqual([]);
  });

  it('reaches a record whose creation was stored but never acknowledged', async () => {
    const {device, server, account} = await startScenario({properties: []});
    server.injectFault({request: PUT_PROPERTY, dropResponse: true});
    await saveProperty(device, {});

    await device.actions.deleteProperty(buildId(1));
    await flushPromises();

    expect(account.properties.size).toBe(0);
  });

  it('wins over a later offline edit on another device, which tells its user', async () => {
    const {device, addDevice, account} = await startScenario();
    const offlineDevice = await addDevice();
    await offlineDevice.setConnected(false);
    await device.actions.deleteProperty(buildId(1));
    await jest.advanceTimersByTimeAsync(60_000);
    await saveProperty(offlineDevice, {monthlyRent: 1100});

    await offlineDevice.setConnected(true);

    expect(account.properties.size).toBe(0);
    expect(offlineDevice.state).toMatchObject({properties: [], unsyncedChanges: []});
    expect(offlineDevice.notices).toEqual([
      {type: 'deletedElsewhere', labels: ['14 Albion Street']},
    ]);
  });

  it.each([
    ['mortgage', deleteMortgage, mortgage.id],
    ['property', deleteProperty, mortgage.propertyId],
  ])(
    'of the %s elsewhere removes an edited mortgage, and tells the user',
    async (_name, deleteRecord, id) => {
      const {device, account} = await startScenario({mortgages: [mortgage]});
      deleteRecord(account, id);

      await device.actions.saveMortgage(mortgage.id, {...mortgage, balance: 140_000});
      await flushPromises();

      expect(device.state.mortgages).toEqual([]);
      expect(device.notices).toEqual([{type: 'deletedElsewhere', labels: ['Example Bank']}]);
    },
  );
});
