import {
  AndroidHaptics,
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

// The burst's two pulses, and a pause that sets them apart from the next tap.
const BURST_MS = 220;
const BETWEEN_PULSES_MS = 160;

let isBursting = false;

// A device without haptics rejects the call. The visuals play all the same.
const skip = () => {};

// On Android an impact is a weak buzz of 50 ms, where the system's own clicks are crisp.
const click = (androidClick, impact) =>
  (Platform.OS === 'android'
    ? performAndroidHapticsAsync(androidClick)
    : impactAsync(impact)
  ).catch(skip);

/** A blow is firmer than a tap that lets something out. */
export function feelTap(isBlow) {
  // iOS plays both. Elsewhere there is one motor, and the tap would cut the burst off.
  if (!isBursting || Platform.OS === 'ios')
    click(
      AndroidHaptics.Virtual_Key,
      isBlow ? ImpactFeedbackStyle.Medium : ImpactFeedbackStyle.Soft,
    );
}

export function feelBurst() {
  isBursting = true;
  setTimeout(() => (isBursting = false), BURST_MS);
  notificationAsync(NotificationFeedbackType.Success).catch(skip);
}

export const feelStroke = () => click(AndroidHaptics.Clock_Tick, ImpactFeedbackStyle.Soft);

// Android's impacts are a single faint pulse, which can be dropped with touch feedback off. Its
// notifications are longer and twice as strong: two pulses, and three.
const ANDROID_BREATHS = {
  in: NotificationFeedbackType.Success,
  out: NotificationFeedbackType.Error,
};

const softly = () => impactAsync(ImpactFeedbackStyle.Soft).catch(skip);

/** Marks the start of a breath 'in' or 'out'. Returns any way to cut it short. */
export function feelBreath(direction) {
  if (Platform.OS === 'android')
    return void notificationAsync(ANDROID_BREATHS[direction]).catch(skip);
  softly();
  const timer = direction === 'in' ? setTimeout(softly, BETWEEN_PULSES_MS) : undefined;
  return () => clearTimeout(timer);
}
