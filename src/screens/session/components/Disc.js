import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { RADIUS } from '../../../theme/measures';

/** A round decoration, centred by its parent and out of the way of touches. */
export default function Disc({ size, style, ...props }) {
  return (
    <Animated.View
      aria-hidden
      style={[styles.disc, { width: size, height: size }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  disc: { position: 'absolute', borderRadius: RADIUS.pill, pointerEvents: 'none' },
});
