import {Platform} from 'react-native';
import {version} from '../../package.json';
import type {Services} from '../services/interfaces';
import {createBilling} from './billing';
import {getBuildEnvironment, parseBuildSettings} from './buildSettings';
import {createDeviceServices} from './createDeviceServices';
import {createPlatformSignIn} from './platformSignIn';
import {NativeStoreBilling} from './specs/NativeStoreBilling';

export function createNativeServices(environment = getBuildEnvironment()): Services {
  const settings = parseBuildSettings(environment);

  return {
    ...createDeviceServices(settings.QUOIN_MAPBOX_TOKEN),
    config: {
      apiBaseUrl: settings.QUOIN_API_URL,
      appVersion: version,
      termsUrl: settings.QUOIN_TERMS_URL,
      privacyUrl: settings.QUOIN_PRIVACY_URL,
    },
    billing: createBilling(NativeStoreBilling, Platform.OS === 'ios' ? 'ios' : 'android'),
    platformSignIn: createPlatformSignIn(settings.QUOIN_GOOGLE_CLIENT_ID),
  };
}
