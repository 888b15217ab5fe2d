import {
  Easing,
  ReduceMotion,
  withDelay,
  withRepeat,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

// Reanimated reads the reduce-motion setting once and then skips animations. The app follows the
// live setting itself (useReduceMotion), so every animation opts out of that.
const reduceMotion = ReduceMotion.Never;

export const SPRINGS = {
  press: { stiffness: 500, damping: 22, mass: 0.6 },
  jelly: { stiffness: 320, damping: 9, mass: 0.7 },
  sigh: { stiffness: 150, damping: 15, mass: 1 },
  soothe: { stiffness: 90, damping: 14, mass: 1 },
};

export const PRESSED_SCALE = 0.92;
export const SLIDE_MS = 200;
export const FADE_MS = 180;

export function spring(to, config) {
  'worklet';
  return withSpring(to, { ...config, reduceMotion });
}

export function glide(to, duration) {
  'worklet';
  return withTiming(to, { duration, easing: Easing.inOut(Easing.sin), reduceMotion });
}

function linear(to, duration) {
  'worklet';
  return withTiming(to, { duration, easing: Easing.linear, reduceMotion });
}

export function sequence(first, second) {
  'worklet';
  return withSequence(reduceMotion, first, second);
}

export const later = (delay, animation) => withDelay(delay, animation, reduceMotion);

/** Runs a shared value from 0 to 1, wherever it stood. */
export function replay(progress, duration) {
  'worklet';
  progress.set(0);
  progress.set(linear(1, duration));
}

/** Runs on by one whole turn, again and again. */
export function cycle(from, duration) {
  return withRepeat(linear(from + 1, duration), -1, false, undefined, reduceMotion);
}

export function easeOut(progress) {
  'worklet';
  return 1 - (1 - progress) ** 3;
}

export function wave(turns) {
  'worklet';
  return Math.sin(turns * 2 * Math.PI);
}
