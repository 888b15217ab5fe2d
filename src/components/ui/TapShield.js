import { StyleSheet, View } from 'react-native';

import useShield, { renewShield } from '../../stores/tapShield';
import { ALMOST_CLEAR } from '../../theme/colors';

/** Takes the taps that follow a press, whatever has come to lie under the finger since. */
export default function TapShield() {
  const shield = useShield();

  return (
    shield && (
      <View
        testID="tap-shield"
        style={[styles.shield, shield.frame]}
        onStartShouldSetResponder={() => shield.untilPause}
        onResponderGrant={renewShield}
      />
    )
  );
}

const styles = StyleSheet.create({
  // Gesture Handler on Android looks through a view that has no background.
  shield: { position: 'absolute', backgroundColor: ALMOST_CLEAR },
});
