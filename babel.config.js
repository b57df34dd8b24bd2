const BUILD_SETTING_NAMES = [
  'QUOIN_API_URL',
  'QUOIN_TERMS_URL',
  'QUOIN_PRIVACY_URL',
  'QUOIN_MAPBOX_TOKEN',
  'QUOIN_GOOGLE_CLIENT_ID',
];

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    ['transform-inline-environment-variables', {include: BUILD_SETTING_NAMES}],
  ],
};
