import AsyncStorage from '@react-native-async-storage/async-storage';
import {createRoot} from 'react-dom/client';
import {App} from '../App';
import {version} from '../package.json';
import type {Services} from '../src/services/interfaces';
import {BrowserDatePicker} from './browser/BrowserDatePicker';
import {browserFileExporter, browserFilePicker} from './browser/files';
import {browserNetworkMonitor} from './browser/networkMonitor';
import {createFakeBilling} from './fakes/billing';
import {createFakeMap} from './fakes/map';
import {createFakeNotificationScheduler} from './fakes/notificationScheduler';
import {createFakePlatformSignIn} from './fakes/platformSignIn';
import {createFakeTokenStorage} from './fakes/tokenStorage';
import './preview.css';

const billing = createFakeBilling();
const map = createFakeMap();
const notificationScheduler = createFakeNotificationScheduler();
const fakes = {billing, map, notificationScheduler};

const services: Services = {
  // Vite proxies /api to the dev server.
  config: {
    apiBaseUrl: '/api',
    appVersion: version,
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
  },
  getCurrentTime: () => new Date(),
  billing,
  platformSignIn: createFakePlatformSignIn(),
  tokenStorage: createFakeTokenStorage(AsyncStorage),
  keyValueStorage: AsyncStorage,
  notificationScheduler,
  networkMonitor: browserNetworkMonitor,
  haptics: {trigger: () => undefined},
  fileExporter: browserFileExporter,
  filePicker: browserFilePicker,
  PropertyMapView: map.PropertyMapView,
  DatePicker: BrowserDatePicker,
};

declare global {
  interface Window {
    /** Lets the browser console and the browser tests control the fakes. */
    fakes: typeof fakes;
  }
}
window.fakes = fakes;

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('Element not found: id=root');
}
createRoot(rootElement).render(<App services={services} />);
