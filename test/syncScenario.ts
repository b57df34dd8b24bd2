import type {Property} from '../src/domain/types';
import {buildProfile, buildProperty} from './builders';
import {createDeviceServices, Device, flushPromises} from './device';
import type {ServerAccount} from './server/serverState';
import {createTestServer, type AccountOptions, type TestServer} from './server/testServer';

const START_TIME = '2027-01-10T12:00:00.000Z';

export interface SyncScenario {
  server: TestServer;
  account: ServerAccount;
  /** Signed in and synced. */
  device: Device;
  /** Signs another device in to the same account. Its clock is `clockErrorMs` ahead of the server's. */
  addDevice(clockErrorMs?: number): Promise<Device>;
}

/** Starts a server and one device on fake timers. By default the account holds one property. */
export async function startScenario(options: AccountOptions = {}): Promise<SyncScenario> {
  jest.useFakeTimers({now: new Date(START_TIME)});
  const server = createTestServer(() => new Date());
  const account = server.createAccount({properties: [buildProperty()], ...options});

  async function addDevice(clockErrorMs = 0): Promise<Device> {
    const device = new Device(
      createDeviceServices(server, () => new Date(Date.now() + clockErrorMs)),
    );
    await device.signIn();
    return device;
  }

  const device = await addDevice();
  server.requests.length = 0;
  device.services.keyValueStorage.writes.length = 0;
  return {server, account, device, addDevice};
}

/** Saves the builder's property with `overrides`, and lets the sync that follows run. */
export async function saveProperty(device: Device, overrides: Partial<Property>): Promise<void> {
  const property = buildProperty(overrides);
  await device.actions.saveProperty(property.id, property);
  await flushPromises();
}

/** Returns the storage key of an entry of the scenario's account. */
export function getStorageKey(tableName: string, id: string): string {
  return `account/${buildProfile().id}/${tableName}/${id}`;
}

export function getRents(source: Device | ServerAccount): number[] {
  const properties =
    source instanceof Device ? source.state.properties : [...source.properties.values()];
  return properties.map(property => property.monthlyRent);
}

export function getSyncStatuses(device: Device): string[] {
  return device.state.unsyncedChanges.map(change => change.syncStatus);
}
