import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

let lastTag = 0;

/** Turns something on under a tag of its own. The function that it returns turns it off. */
function hold(turnOn, turnOff) {
  const tag = `hold-${(lastTag += 1)}`;
  // A browser may refuse, and Android rejects while it has no activity.
  const isOn = turnOn(tag).catch(() => {});
  return () => void isOn.then(() => turnOff(tag)).catch(() => {});
}

export const keepScreenOn = () => hold(activateKeepAwakeAsync, deactivateKeepAwake);

/** Android pictures the app before it says that it is leaving. iOS says so in time to hide a view. */
export const hideFromAppSwitcher = () =>
  Platform.OS === 'android' ? hold(preventScreenCaptureAsync, allowScreenCaptureAsync) : undefined;
