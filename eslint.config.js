const reactNative = require('@react-native/eslint-config/flat');

const TESTS = ['**/*.test.*', 'test/**'];

const PHONE_LIBRARIES = [
  '@dr.pogodin/*',
  '@notifee/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@react-native-ml-kit/*',
  '@use-voltra/*',
  'expo',
  'expo-*',
  '!expo-linear-gradient',
  'react-native-android-widget',
  'react-native-calendar-events',
  'react-native-create-thumbnail',
  'react-native-device-info',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-maps',
  'react-native-pdf',
  'react-native-share',
  'react-native-sqlite-storage',
  'react-native-view-*',
  'react-native-zip-archive',
];

const folders = (...names) => names.map(name => `**/${name}/**`);
const REACT = ['react', 'react-native', 'react-redux'];
const VIEWS = folders('navigation', 'screens', 'cards', 'ui', 'theme');

/** For each folder of src/, what it may not import. */
const LAYERS = {
  domain: [
    ...REACT,
    ...VIEWS,
    ...folders(
      'state',
      'storage',
      'importing',
      'reminders',
      'sync',
      'services',
    ),
  ],
  importing: [...REACT, ...VIEWS, ...folders('state', 'storage')],
  '{storage,reminders,sync}': [...REACT, ...VIEWS, ...folders('state')],
  state: ['react-native', ...VIEWS],
  '{ui,theme,cards,services}': folders(
    'navigation',
    'screens',
    'state',
    'storage',
  ),
};

const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', {patterns}],
});
const devCode = {
  group: folders('dev', 'test', 'bench'),
  message: 'The app ships without these folders.',
};
const phoneCode = {
  group: [...PHONE_LIBRARIES, ...folders('adapters')],
  message: 'Reach the device through src/services.',
};
const missingOnHermes = 'Hermes, the engine on phones, does not have this.';

module.exports = [
  {ignores: ['android', 'ios', '**/build', '**/dist', 'vendor']},
  ...reactNative,
  {
    rules: {
      curly: 'error',
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    ignores: TESTS,
    rules: {
      ...restrictImports(devCode, phoneCode),
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Iterator', 'Temporal', 'WebAssembly'].map(name => ({
          name,
          message: missingOnHermes,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          {property: 'toSorted'},
          {object: 'Object', property: 'groupBy'},
          {object: 'Map', property: 'groupBy'},
          ...[
            'PluralRules',
            'RelativeTimeFormat',
            'ListFormat',
            'DisplayNames',
            'Segmenter',
          ].map(property => ({object: 'Intl', property})),
        ].map(entry => ({...entry, message: missingOnHermes})),
      ],
    },
  },
  ...Object.entries(LAYERS).map(([folder, group]) => ({
    files: [`src/${folder}/**`],
    ignores: TESTS,
    rules: restrictImports(devCode, phoneCode, {
      group,
      message: 'Imports point down the layers: see docs/architecture.md.',
    }),
  })),
  {files: ['src/adapters/**'], ignores: TESTS, rules: restrictImports(devCode)},
  {files: ['dev/**'], rules: {'no-alert': 'off'}},
  {files: TESTS, languageOptions: {globals: {jest: 'readonly'}}},
];
