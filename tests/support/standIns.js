// What stands in for the device when logic runs with no React Native: in Node and on Hermes.
module.exports = {
  '^@react-native-async-storage/async-storage$': '<rootDir>/tests/support/memoryStorage.js',
  '^expo-modules-core$': '<rootDir>/tests/support/countedUuid.js',
  '/services/files$': '<rootDir>/tests/support/memoryFiles.js',
};
