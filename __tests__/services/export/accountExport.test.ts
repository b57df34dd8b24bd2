import {buildId, buildMortgage, buildProperty} from '../../../test/builders';
import type {Device} from '../../../test/device';
import {getStorageKey, saveProperty, startScenario} from '../../../test/syncScenario';

function readExport(device: Device): Record<string, unknown> {
  return JSON.parse(device.actions.createExport().content);
}

async function corruptEntry(device: Device, key: string, text: string): Promise<void> {
  device.services.keyValueStorage.entries.set(key, text);
  await device.restart();
}

describe('the account export', () => {
  it("holds an unsent edit and the account's version of the record", async () => {
    const {device} = await startScenario();
    await device.setConnected(false);

    await saveProperty(device, {monthlyRent: 1100});

    expect(readExport(device)).toMatchObject({
      properties: [{monthlyRent: 1100}],
      unsyncedChanges: [
        {recordType: 'property', value: {monthlyRent: 1100}, serverValue: {monthlyRent: 1000}},
      ],
    });
  });

  it('holds a refused property and its mortgage', async () => {
    const {device} = await startScenario({tier: 'none', properties: []});
    await saveProperty(device, {});

    await device.actions.saveMortgage(buildId(9), buildMortgage());

    expect(readExport(device)).toMatchObject({
      properties: [{addressLine: '14 Albion Street'}],
      mortgages: [{lender: 'Example Bank'}],
    });
  });

  it('holds a record whose delete has not reached the account', async () => {
    const {device} = await startScenario();
    await device.setConnected(false);

    await device.actions.deleteProperty(buildId(1));

    expect(readExport(device).unsyncedChanges).toMatchObject([
      {operation: 'delete', value: {addressLine: '14 Albion Street'}},
    ]);
  });

  it('holds the text of an unreadable property and its unsent mortgage', async () => {
    const {device} = await startScenario({properties: []});
    await device.setConnected(false);
    await device.actions.importRecords({
      properties: [buildProperty()],
      mortgages: [buildMortgage()],
    });

    await corruptEntry(device, getStorageKey('properties', buildId(1)), '{"addressLine":"14 Al');

    expect(readExport(device)).toMatchObject({
      unreadableEntries: [{text: '{"addressLine":"14 Al'}],
      unsyncedChanges: [{recordType: 'mortgage', value: {lender: 'Example Bank'}}],
    });
  });

  it('omits the store token in unreadable preferences', async () => {
    const {device} = await startScenario();

    await corruptEntry(device, getStorageKey('preferences', 'current'), '{"storeToken":"secret');

    expect(device.actions.createExport().content).not.toContain('secret');
  });
});
