import { Platform } from 'react-native';

import { press } from './app';

/** Presses an export button, and on Android chooses the share sheet. */
export const share = (button) =>
  press(button, ...(Platform.OS === 'android' ? ['export-share'] : []));
