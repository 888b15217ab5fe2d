jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-constants', () => ({ expoConfig: require('../../../app.json').expo }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-haptics/src/ExpoHaptics', () => require('./deviceHaptics'));
jest.mock(
  '../../../node_modules/expo-keep-awake/src/ExpoKeepAwake',
  () => require('./deviceDisplay').keepAwake,
);
jest.mock(
  '../../../node_modules/expo-screen-capture/build/ExpoScreenCapture',
  () => require('./deviceDisplay').screenCapture,
);
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ uses24hourClock: require('./deviceDisplay').display.is24Hour }],
}));
jest.mock('expo-file-system', () => require('./deviceFiles').fileSystem);
jest.mock('expo-sharing', () => require('./deviceFiles').sharing);
jest.mock('expo-document-picker', () => require('./deviceFiles').picker);

require('react-native-reanimated').setUpTests();
