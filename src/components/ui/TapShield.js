import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import useShield, { lowerShield, raiseShield } from '../../stores/tapShield';
import { ALMOST_CLEAR } from '../../theme/colors';

const DOUBLE_TAP_MS = 350;
const PAUSE_MS = 800;
const REACH = 32;

/** Takes the taps that follow a press, whatever has come to lie under the finger since. */
export default function TapShield() {
  const shield = useShield();

  useEffect(() => {
    if (!shield) return undefined;
    const timer = setTimeout(lowerShield, shield.untilPause ? PAUSE_MS : DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [shield]);

  return (
    shield && (
      <View
        testID="tap-shield"
        style={[styles.shield, { left: shield.x - REACH, top: shield.y - REACH }]}
        onStartShouldSetResponder={() => shield.untilPause}
        onResponderGrant={(event) => raiseShield(event, true)}
      />
    )
  );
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
