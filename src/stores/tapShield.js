import { create } from 'zustand';

/** The spot just pressed, as `{ x, y, untilPause }`, or null. TapShield covers it. */
const useShield = create(() => null);

/**
 * Covers the spot for the length of a double tap or, with `untilPause`, until the taps on it have
 * paused. A press from a keyboard or a screen reader has no spot.
 */
export function raiseShield(event, untilPause) {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  if (x || y) useShield.setState({ x, y, untilPause }, true);
}

export const lowerShield = () => useShield.setState(null, true);

export default useShield;
