import {SAMPLE_BUILD_SETTINGS} from '../../scripts/native-build/sampleBuildSettings';
import {createNativeServices} from '../../src/native/createNativeServices';

jest.mock('@dr.pogodin/react-native-fs', () => ({exists: async () => false}));
jest.mock('@invertase/react-native-apple-authentication', () => ({}));
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({types: {}}));
jest.mock('@rnmapbox/maps', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.NativeModules.StoreBilling = {getCurrentStoreToken: async () => '2000'};
  return reactNative;
});

describe('createNativeServices', () => {
  it('takes its addresses from the build settings', () => {
    expect(createNativeServices(SAMPLE_BUILD_SETTINGS).config).toMatchObject({
      apiBaseUrl: 'https://api.example.com',
      termsUrl: 'https://example.com/terms',
      privacyUrl: 'https://example.com/privacy',
    });
  });

  it('refuses a cleartext API address', () => {
    const environment = {...SAMPLE_BUILD_SETTINGS, QUOIN_API_URL: 'http://api.example.com'};

    expect(() => createNativeServices(environment)).toThrow('QUOIN_API_URL');
  });

  it('bills through the StoreBilling module', async () => {
    const {billing} = createNativeServices(SAMPLE_BUILD_SETTINGS);

    expect(await billing.current()).toEqual({platform: 'ios', storeToken: '2000'});
  });

  it('keeps records in AsyncStorage across launches', async () => {
    await createNativeServices(SAMPLE_BUILD_SETTINGS).keyValueStorage.setMany({rent: '950'});

    const {keyValueStorage} = createNativeServices(SAMPLE_BUILD_SETTINGS);

    expect(await keyValueStorage.getMany(['rent'])).toEqual({rent: '950'});
  });
});
