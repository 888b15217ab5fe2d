const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer imports only from the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'stores',
  'services',
  'rules',
  'data',
  'theme',
];

const OFFLINE = 'The app never uses the network.';
const NETWORK_GLOBALS = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'EventSource',
  'RTCPeerConnection',
];
const NETWORK_MEMBERS = [
  ...NETWORK_GLOBALS,
  'sendBeacon',
  'openURL',
  'downloadFileAsync',
  'upload',
  'createUploadTask',
  'createDownloadTask',
];

// Node would hide each of these.
const HERMES = 'Hermes lacks this, or gets it wrong.';
const HERMES_GLOBALS = ['Intl', 'crypto', 'Atomics', 'SharedArrayBuffer', 'FinalizationRegistry'];
const HERMES_MEMBERS = [
  'toSorted',
  'groupBy',
  'fromAsync',
  'toLocaleString',
  'toLocaleDateString',
  'toLocaleTimeString',
];
const HERMES_SYNTAX = [
  {
    selector: 'Identifier[name=/^(Big)?(Int|Uint|Float)\\d+(Clamped)?Array$/]',
    message: 'On Hermes, a typed array made from an iterator is empty.',
  },
  {
    selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
    message: 'Hermes keeps an old time zone. Use services/clock.js.',
  },
];

const restrictImports = (...patterns) => [
  'error',
  {
    paths: [
      { name: 'expo/fetch', message: OFFLINE },
      { name: 'expo-file-system/legacy', message: OFFLINE },
      { name: 'date-fns', message: 'Import by path: the barrel bloats the bundle.' },
      { name: 'lucide-react-native', message: 'Import by path: the barrel bloats the bundle.' },
    ],
    patterns,
  },
];

const layerRules = LAYERS.slice(1).map((layer, index) => {
  const above = LAYERS.slice(0, index + 1).map((name) => `../**/${name}/**`);
  const device = ['rules', 'data'].includes(layer) ? ['react', 'react-*', 'expo*', '@react-*'] : [];
  return {
    files: [`src/${layer}/**`],
    rules: {
      'no-restricted-imports': restrictImports({
        group: [...above, ...device],
        message: 'Imports run down the layers in docs/architecture.md.',
      }),
    },
  };
});

module.exports = defineConfig([
  { ignores: ['dist', 'build', 'android', 'ios', '.expo', 'test-results'] },
  expo,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['index.js', 'App.js', 'src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: OFFLINE })),
        ...HERMES_GLOBALS.map((name) => ({ name, message: HERMES })),
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_MEMBERS.map((property) => ({ property, message: OFFLINE })),
        ...HERMES_MEMBERS.map((property) => ({ property, message: HERMES })),
      ],
      'no-restricted-syntax': ['error', ...HERMES_SYNTAX],
      'no-restricted-imports': restrictImports(),
    },
  },
  ...layerRules,
  { files: ['src/**/*.web.js'], rules: { 'no-restricted-syntax': 'off' } },
  {
    files: ['*.config.js', 'plugins/**', 'scripts/**', 'tests/**', 'bench/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['tests/**'],
    ignores: ['tests/browser/**'],
    languageOptions: { globals: { ...globals.jest, setTimeZone: 'readonly' } },
  },
]);
