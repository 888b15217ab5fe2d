import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const useReduceMotion = create(() => false);

/** Follows the device's setting until the returned function is called. */
export function watchReduceMotion() {
  const update = (isOn) => useReduceMotion.setState(isOn, true);
  AccessibilityInfo.isReduceMotionEnabled().then(update);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', update);
  return () => subscription.remove();
}

export default useReduceMotion;
