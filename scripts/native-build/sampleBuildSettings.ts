import type {BuildSettings} from '../../src/native/buildSettings';

/** Valid settings for a bundle that is checked and never shipped. */
export const SAMPLE_BUILD_SETTINGS: BuildSettings = {
  QUOIN_API_URL: 'https://api.example.com',
  QUOIN_TERMS_URL: 'https://example.com/terms',
  QUOIN_PRIVACY_URL: 'https://example.com/privacy',
  QUOIN_MAPBOX_TOKEN: 'pk.sample',
  QUOIN_GOOGLE_CLIENT_ID: 'sample.apps.googleusercontent.com',
};
