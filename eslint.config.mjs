import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import typescript from 'typescript-eslint';

const DEV_CODE = {
  regex: '^[./]+/(dev|test|e2e|bench)/',
  message: 'Production code must not import dev or test code.',
};
const NATIVE_ONLY = {
  group: [
    '**/native/*',
    '!@react-navigation/native/*',
    '@dr.pogodin/react-native-fs',
    '@invertase/react-native-apple-authentication',
    '@notifee/react-native',
    '@react-native-async-storage/async-storage',
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    '@react-native-google-signin/google-signin',
    '@rnmapbox/maps',
    'react-native-get-random-values',
    'react-native-haptic-feedback',
    'react-native-keychain',
    'react-native-share',
  ],
  message: 'Only src/native/ imports native-only libraries. Use the injected service.',
};
const FRAMEWORKS = {
  regex: '^(react|react-.*|@react.*|axios|i18next|zustand)$',
  message: 'src/domain/ is pure TypeScript, without React or I/O.',
};

function forbidLayers(...directoryPatterns) {
  return {
    regex: `^[./]+/(${directoryPatterns.join('|')})/`,
    message: 'Imports point one way: screens, components and hooks, services, domain.',
  };
}

function restrictImports(files, ...patterns) {
  return {files, rules: {'no-restricted-imports': ['error', {patterns: [DEV_CODE, ...patterns]}]}};
}

const UI_LAYERS = ['screens', 'navigation', 'components', 'contexts', 'hooks'];
const HERMES_MESSAGE = 'Hermes does not implement this API.';

export default defineConfig(
  globalIgnores(['android', 'ios', '**/build', '**/dist', 'src/services/generated']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['*.config.js', 'dev/*.config.js'],
    languageOptions: {
      globals: {
        module: 'writable',
        require: 'readonly',
        __dirname: 'readonly',
        process: 'readonly',
      },
    },
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}', 'server/src/**/*.ts'],
    languageOptions: {parserOptions: {projectService: true}},
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', {assertionStyle: 'never'}],
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        {considerDefaultExhaustiveForUnions: true},
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'TextDecoder', 'Iterator', 'Temporal'].map(name => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          'toSorted',
          'groupBy',
          'fromAsync',
          'PluralRules',
          'RelativeTimeFormat',
          'ListFormat',
          'formatToParts',
        ].map(property => ({property, message: HERMES_MESSAGE})),
      ],
    },
  },
  restrictImports(['server/src/**']),
  restrictImports(['App.tsx', 'src/**'], NATIVE_ONLY),
  restrictImports(['src/native/**'], forbidLayers('screens', 'navigation')),
  restrictImports(['src/{components,contexts,hooks}/**'], NATIVE_ONLY, forbidLayers('screens')),
  restrictImports(['src/{services,utils}/**'], NATIVE_ONLY, forbidLayers(...UI_LAYERS)),
  restrictImports(
    ['src/domain/**'],
    NATIVE_ONLY,
    FRAMEWORKS,
    forbidLayers(...UI_LAYERS, 'locales', 'services(?!/generated)'),
  ),
);
