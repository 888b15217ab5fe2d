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
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_MEMBERS.map((property) => ({ property, message: OFFLINE })),
      ],
      'no-restricted-imports': restrictImports(),
    },
  },
  ...layerRules,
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
