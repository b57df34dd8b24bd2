import {parseBuildSettings} from '../../src/native/buildSettings';
import {SAMPLE_BUILD_SETTINGS} from '../../scripts/native-build/sampleBuildSettings';

describe('parseBuildSettings', () => {
  it('accepts complete settings', () => {
    expect(parseBuildSettings(SAMPLE_BUILD_SETTINGS).QUOIN_API_URL).toBe('https://api.example.com');
  });

  it.each([
    ['QUOIN_API_URL', 'http://api.example.com'],
    ['QUOIN_API_URL', 'api.example.com'],
    ['QUOIN_API_URL', undefined],
    ['QUOIN_TERMS_URL', ''],
    ['QUOIN_PRIVACY_URL', 'http://example.com/privacy'],
    ['QUOIN_MAPBOX_TOKEN', 'sk.secret'],
    ['QUOIN_GOOGLE_CLIENT_ID', '1234'],
  ])('rejects %s=%s and names it', (name, value) => {
    expect(() => parseBuildSettings({...SAMPLE_BUILD_SETTINGS, [name]: value})).toThrow(name);
  });
});
