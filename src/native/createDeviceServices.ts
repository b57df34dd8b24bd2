import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {i18n} from '../locales/i18n';
import type {Services} from '../services/interfaces';
import {DatePicker} from './DatePicker';
import {createFileExporter} from './fileExporter';
import {filePicker} from './filePicker';
import {haptics} from './haptics';
import {createNetworkMonitor} from './networkMonitor';
import {createNotificationScheduler} from './notificationScheduler';
import {createPropertyMapView} from './PropertyMapView';
import {tokenStorage} from './tokenStorage';

type DeviceServices = Omit<Services, 'config' | 'billing' | 'platformSignIn'>;

/** Returns the adapters that need no developer account, and so also work in a simulator. */
export function createDeviceServices(mapboxToken: string | undefined): DeviceServices {
  return {
    getCurrentTime: () => new Date(),
    tokenStorage,
    keyValueStorage: createAsyncStorage('records'),
    notificationScheduler: createNotificationScheduler({
      deviceStorage: createAsyncStorage('device'),
      channelName: i18n.t('device.notificationChannel'),
    }),
    networkMonitor: createNetworkMonitor(),
    haptics,
    fileExporter: createFileExporter(),
    filePicker,
    PropertyMapView: createPropertyMapView(mapboxToken),
    DatePicker,
  };
}
