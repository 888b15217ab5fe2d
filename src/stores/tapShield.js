import { create } from 'zustand';

const DOUBLE_TAP_MS = 350;
const REACH = 32;
const PAUSE_MS = 700;
const LONGEST_MS = 2000;

/** What TapShield covers: a `frame` of the window, and whether it holds `untilPause`. Or null. */
const useShield = create(() => null);

const timers = {};

function lower() {
  Object.values(timers).forEach(clearTimeout);
  useShield.setState(null, true);
}

/** For each further tap on a shield that holds until the taps have paused. */
export function renewShield() {
  clearTimeout(timers.pause);
  timers.pause = setTimeout(lower, PAUSE_MS);
}

/**
 * Covers the spot just pressed for the length of a double tap or, if there is a `button`, all of that
 * view until the taps on it have paused. A press from a keyboard or a screen reader has no spot.
 */
export function raiseShield(event, button) {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  if (!x && !y) return;

  const spot = { left: x - REACH, top: y - REACH, width: 2 * REACH, height: 2 * REACH };
  const { left, top, width, height } = button?.getBoundingClientRect() ?? spot;
  Object.values(timers).forEach(clearTimeout);
  timers.end = setTimeout(lower, button ? LONGEST_MS : DOUBLE_TAP_MS);
  if (button) renewShield();
  useShield.setState({ frame: { left, top, width, height }, untilPause: Boolean(button) }, true);
}

export default useShield;
