import {act, render, screen, userEvent} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {App} from '../App';
import {createFakeBilling} from '../dev/fakes/billing';
import {createFakeNotificationScheduler} from '../dev/fakes/notificationScheduler';
import {createFakePlatformSignIn} from '../dev/fakes/platformSignIn';
import {FakePropertyMapView} from '../dev/fakes/PropertyMapView';
import type {IsoTimestamp, PriceIndexSeries, RateTable, StockSeries} from '../src/domain/types';
import type {Preferences} from '../src/services/account/types';
import {writeDisclaimerAccepted} from '../src/services/disclaimerStorage';
import type {Services} from '../src/services/interfaces';
import {TODAY} from './builders';
import {createDeviceServices, Device, type DeviceServices} from './device';
import {FakeDatePicker} from './fakes/DatePicker';
import {createFakeFileExporter, createFakeFilePicker} from './fakes/files';
import {RATE_TABLES} from './rateTables';
import type {ServerAccount} from './server/serverState';
import {createTestServer, type AccountOptions, type TestServer} from './server/testServer';

export interface RenderAppOptions extends AccountOptions {
  /** The account exists on the server either way, with `TEST_EMAIL` and `TEST_PASSWORD`. */
  isSignedIn?: boolean;
  /** When `false`, the device is signed in but has never pulled. */
  hasCache?: boolean;
  isOnline?: boolean;
  isDisclaimerAccepted?: boolean;
  /** Defaults to noon on `TODAY` in the local time zone. The clock moves only by `setCurrentTime`. */
  now?: IsoTimestamp | Date;
  preferences?: Partial<Preferences>;
  /** Defaults to the tables that the server ships. */
  rateTables?: RateTable[];
  priceIndexSeries?: PriceIndexSeries[];
  stockSeries?: StockSeries[];
  services?: Partial<Omit<Services, keyof DeviceServices>>;
  /** Runs after the device has cached the account, and before the app starts. */
  beforeLaunch?(app: TestApp): void | Promise<void>;
}

export interface TestApp {
  server: TestServer;
  /** The user's rows on the server. */
  account: ServerAccount;
  device: DeviceServices;
  /** The default fakes. One that `options.services` replaces is unused. */
  fakes: ReturnType<typeof createFakes>;
  user: ReturnType<typeof userEvent.setup>;
  setOnline(isOnline: boolean): Promise<void>;
  setCurrentTime(now: IsoTimestamp | Date): void;
  /** Sends the `active` app state, which also syncs. */
  returnToForeground(): Promise<void>;
  /** Unmounts the app and starts it again on the same storage. */
  restart(): Promise<void>;
}

function createFakes() {
  return {
    billing: createFakeBilling(),
    platformSignIn: createFakePlatformSignIn(),
    notificationScheduler: createFakeNotificationScheduler(),
    haptics: {trigger: jest.fn()},
    fileExporter: createFakeFileExporter(),
    filePicker: createFakeFilePicker(),
    PropertyMapView: FakePropertyMapView,
    DatePicker: FakeDatePicker,
  };
}

/** Runs due timers and all promise callbacks, and renders their results. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** The preset's mock of AppState never emits, so this one keeps the listeners. */
function mockAppState(): Set<Parameters<typeof AppState.addEventListener>[1]> {
  const listeners: ReturnType<typeof mockAppState> = new Set();
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  });
  return listeners;
}

async function signInDevice(
  services: DeviceServices,
  {email, hasCache = true, preferences = {}}: RenderAppOptions,
): Promise<void> {
  // A monitor that never reports a connection prevents the first pull.
  const silentMonitor = {...services.networkMonitor, subscribe: () => () => undefined};
  const device = new Device(hasCache ? services : {...services, networkMonitor: silentMonitor});
  await device.signIn(email);
  await device.actions.updatePreferences(preferences);
  await device.session.close();
}

/**
 * Renders the whole app against the in-memory server, and resolves after its first sync. It turns
 * on Jest's fake timers, which `findBy` queries and `app.user` advance.
 */
export async function renderApp(options: RenderAppOptions = {}): Promise<TestApp> {
  const {isSignedIn = true, isOnline = true, isDisclaimerAccepted = true} = options;
  let currentTime = new Date(options.now ?? `${TODAY}T12:00:00`);
  jest.useFakeTimers({now: currentTime});
  const appStateListeners = mockAppState();

  const server = createTestServer(() => new Date(currentTime));
  server.state.rateTables = options.rateTables ?? RATE_TABLES;
  server.state.priceIndexSeries = options.priceIndexSeries ?? [];
  server.state.stockSeries = options.stockSeries ?? [];
  const device = createDeviceServices(server);
  const fakes = createFakes();
  const services: Services = {...device, ...fakes, ...options.services};

  async function launchApp(): Promise<void> {
    render(<App services={services} />);
    // The first pass restores the session; the second runs what the first screen then schedules.
    await advanceTime();
    await advanceTime();
  }

  const app: TestApp = {
    server,
    account: server.createAccount(options),
    device,
    fakes,
    user: userEvent.setup(),
    async setOnline(isConnected) {
      await act(async () => device.networkMonitor.setConnected(isConnected));
      await advanceTime();
    },
    setCurrentTime(now) {
      currentTime = new Date(now);
    },
    async returnToForeground() {
      await act(async () => appStateListeners.forEach(listener => listener('active')));
      await advanceTime();
    },
    async restart() {
      screen.unmount();
      await advanceTime();
      await launchApp();
    },
  };

  if (isDisclaimerAccepted) {
    await writeDisclaimerAccepted(device.keyValueStorage);
  }
  if (isSignedIn) {
    await signInDevice(device, options);
  }
  server.requests.length = 0;
  device.networkMonitor.setConnected(isOnline);
  await options.beforeLaunch?.(app);
  await launchApp();
  return app;
}
