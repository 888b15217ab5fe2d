const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const standIns = require('./tests/support/standIns');

const QUIET_CONSOLE = '<rootDir>/tests/support/quietConsole.js';

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/app/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/app/support/setup.js', QUIET_CONSOLE],
  // Yoga comes only as an ES module, so Babel has to see it too.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(yoga-layout|'),
  ),
  fakeTimers: { enableGlobally: true },
  moduleNameMapper: {
    '^@react-native-async-storage/async-storage$': '<rootDir>/tests/support/memoryStorage.js',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
});

module.exports = {
  // Only a hang takes this long, on any machine.
  testTimeout: 600_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/tests/{logic,services,project,hermes}/**/*.test.js'],
      testEnvironment: '<rootDir>/tests/support/ZoneEnvironment.js',
      globals: { __DEV__: true },
      setupFilesAfterEnv: [QUIET_CONSOLE],
      moduleNameMapper: standIns,
    },
    onPhone('ios'),
    onPhone('android'),
  ],
};
