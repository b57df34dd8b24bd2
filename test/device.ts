import {createFakeTokenStorage} from '../dev/fakes/tokenStorage';
import type {Account} from '../src/services/account/account';
import type {AccountActions, AccountState} from '../src/services/account/types';
import {
  createSession,
  type Session,
  type SessionNotice,
  type SessionServices,
  type SessionStatus,
} from '../src/services/session/session';
import {createFakeKeyValueStorage, type FakeKeyValueStorage} from './fakes/keyValueStorage';
import {createFakeNetworkMonitor, type FakeNetworkMonitor} from './fakes/networkMonitor';
import {TEST_EMAIL, TEST_PASSWORD, type TestServer} from './server/testServer';

/** The services that the data layer uses. They outlive a session, as a phone outlives the app. */
export interface DeviceServices extends SessionServices {
  keyValueStorage: FakeKeyValueStorage;
  networkMonitor: FakeNetworkMonitor;
}

export function createDeviceServices(
  server: Pick<TestServer, 'createHttpAdapter' | 'getCurrentTime'>,
  getCurrentTime = server.getCurrentTime,
): DeviceServices {
  const networkMonitor = createFakeNetworkMonitor();
  return {
    config: {
      apiBaseUrl: 'https://api.example.com',
      appVersion: '1.0.0',
      termsUrl: 'https://example.com/terms',
      privacyUrl: 'https://example.com/privacy',
    },
    getCurrentTime,
    httpAdapter: server.createHttpAdapter(networkMonitor.isConnected),
    keyValueStorage: createFakeKeyValueStorage(),
    networkMonitor,
    tokenStorage: createFakeTokenStorage(createFakeKeyValueStorage()),
  };
}

/** Runs every promise callback that does not wait for a timer. Requires fake timers. */
export async function flushPromises(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

/** The app's data layer without its screens. The methods that flush promises require fake timers. */
export class Device {
  readonly services: DeviceServices;
  readonly notices: SessionNotice[] = [];
  session: Session;

  constructor(services: DeviceServices) {
    this.services = services;
    this.session = this.createSession();
  }

  get status(): SessionStatus {
    return this.session.state.getState().status;
  }

  get account(): Account {
    const {account, status} = this.session.state.getState();
    if (account === null) {
      throw new Error(`Device has no account: status=${status}`);
    }
    return account;
  }

  get state(): AccountState {
    return this.account.state.getState();
  }

  get actions(): AccountActions {
    return this.account.actions;
  }

  async signIn(email = TEST_EMAIL): Promise<void> {
    await this.session.actions.signIn(email, TEST_PASSWORD);
    await flushPromises();
  }

  async setConnected(isConnected: boolean): Promise<void> {
    this.services.networkMonitor.setConnected(isConnected);
    await flushPromises();
  }

  /** Loses everything in memory, requests in flight included, and restores from storage. */
  async restart(): Promise<void> {
    await this.session.close();
    this.session = this.createSession();
    await this.session.actions.retryRestore();
    await flushPromises();
  }

  private createSession(): Session {
    return createSession(this.services, notice => this.notices.push(notice));
  }
}
