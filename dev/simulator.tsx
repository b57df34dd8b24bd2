// The entry point of a debug build: the real adapters, with a fake store, a fake platform sign-in
// and the API that `npm run dev` starts.
import 'react-native-get-random-values';
import type {ReactElement} from 'react';
import {AppRegistry, Platform} from 'react-native';
import {App} from '../App';
import {name as appName} from '../app.json';
import {version} from '../package.json';
import {getBuildEnvironment} from '../src/native/buildSettings';
import {createDeviceServices} from '../src/native/createDeviceServices';
import type {Services} from '../src/services/interfaces';
import {createFakeBilling} from './fakes/billing';
import {createFakePlatformSignIn} from './fakes/platformSignIn';

const isAndroid = Platform.OS === 'android';
// The Android emulator reaches the host's loopback interface at 10.0.2.2.
const apiHost = isAndroid ? '10.0.2.2' : '127.0.0.1';

const services: Services = {
  ...createDeviceServices(getBuildEnvironment().QUOIN_MAPBOX_TOKEN),
  config: {
    apiBaseUrl: `http://${apiHost}:4000`,
    appVersion: version,
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
  },
  billing: createFakeBilling(),
  platformSignIn: createFakePlatformSignIn({provider: isAndroid ? 'google' : 'apple'}),
};

function Root(): ReactElement {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
