import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { ALMOST_CLEAR } from '../../theme/colors';

const DOUBLE_TAP_MS = 350;
const REACH = 32;

const useSpot = create(() => null);

/** Covers the spot just pressed. A press from a keyboard or a screen reader has no spot. */
export function shieldPress(event) {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  if (pageX || pageY) useSpot.setState({ left: pageX - REACH, top: pageY - REACH }, true);
}

/** Takes the second half of a double tap, whatever has come to lie under the finger since. */
export default function TapShield() {
  const spot = useSpot();

  useEffect(() => {
    if (!spot) return undefined;
    const timer = setTimeout(() => useSpot.setState(null, true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);

  return spot && <View testID="tap-shield" style={[styles.shield, spot]} />;
}

const styles = StyleSheet.create({
  // Gesture Handler on Android looks through a view that has no background.
  shield: {
    position: 'absolute',
    width: 2 * REACH,
    height: 2 * REACH,
    backgroundColor: ALMOST_CLEAR,
  },
});
