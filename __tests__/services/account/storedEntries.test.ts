import {buildId, buildProperties} from '../../../test/builders';
import type {Device} from '../../../test/device';
import {
  getRents,
  getStorageKey,
  saveProperty,
  startScenario,
  type SyncScenario,
} from '../../../test/syncScenario';

const PROPERTY_KEY = getStorageKey('properties', buildId(1));
const TRUNCATED_JSON = '{"schemaVersion":1,"da';

/** Property 1 has the stored `text`, property 2 has an unsent edit, and the device is offline. */
async function startWithStoredText(text: string): Promise<SyncScenario> {
  const scenario = await startScenario({properties: buildProperties(2)});
  const {device} = scenario;
  await device.setConnected(false);
  await saveProperty(device, {id: buildId(2), monthlyRent: 1100});
  device.services.keyValueStorage.entries.set(PROPERTY_KEY, text);
  return scenario;
}

function getQuarantinedTexts(device: Device): string[] {
  return [...device.services.keyValueStorage.entries]
    .filter(([key]) => key.startsWith(getStorageKey('unreadableEntries', '')))
    .map(([, json]) => JSON.parse(json).data.text);
}

describe('an unreadable entry', () => {
  it.each([
    ['invalid JSON', TRUNCATED_JSON],
    ['no text', ''],
    ['no schema version', '{"data":{}}'],
    ['no record', '{"schemaVersion":1,"data":{}}'],
  ])("with %s is replaced by the account's version", async (_name, text) => {
    const {device} = await startWithStoredText(text);
    await device.restart();

    await device.setConnected(true);

    expect(getRents(device)).toEqual([1000, 1100]);
  });

  it('does not prevent the other unsent edits from being sent', async () => {
    const {device, account} = await startWithStoredText(TRUNCATED_JSON);
    await device.restart();

    await device.setConnected(true);

    expect(getRents(account)).toEqual([1000, 1100]);
  });

  it('is kept verbatim, also when the same key becomes unreadable again', async () => {
    const {device} = await startWithStoredText(TRUNCATED_JSON);
    await device.restart();
    device.services.keyValueStorage.entries.set(PROPERTY_KEY, '{"sch');

    await device.restart();

    expect(getQuarantinedTexts(device)).toEqual([TRUNCATED_JSON, '{"sch']);
  });

  it('is reported once', async () => {
    const {device} = await startWithStoredText(TRUNCATED_JSON);
    await device.restart();

    await device.restart();

    expect(device.notices).toEqual([{type: 'entriesUnreadable'}]);
  });

  it('marks the portfolio as incomplete until the next pull', async () => {
    const {device} = await startWithStoredText(TRUNCATED_JSON);

    await device.restart();

    expect(device.state.lastPulledAt).toBeNull();
  });

  it.each([0, 1, 2, 3])('is recovered after a failure at write %i', async writeCount => {
    const {device} = await startWithStoredText(TRUNCATED_JSON);
    device.services.keyValueStorage.remainingWriteCount = writeCount;
    await device.restart();
    device.services.keyValueStorage.remainingWriteCount = Infinity;

    await device.restart();
    await device.setConnected(true);

    expect(getQuarantinedTexts(device)).toContain(TRUNCATED_JSON);
    expect(getRents(device)).toEqual([1000, 1100]);
  });

  it('is removed at sign-out', async () => {
    const {device} = await startWithStoredText(TRUNCATED_JSON);
    await device.restart();

    await device.session.actions.signOut();

    expect(device.services.keyValueStorage.entries.size).toBe(0);
  });
});

describe('an entry of a later schema version', () => {
  it('leaves the whole store untouched', async () => {
    const {device} = await startWithStoredText('{"schemaVersion":2,"data":{}}');
    device.services.keyValueStorage.writes.length = 0;

    await device.restart();

    expect(device.status).toBe('storageError');
    expect(device.services.keyValueStorage.writes).toEqual([]);
  });
});
