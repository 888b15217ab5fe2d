import { StyleSheet } from 'react-native';
import { useAnimatedStyle } from 'react-native-reanimated';

import useReduceMotion from '../../../../stores/reduceMotion';
import { easeOut } from '../../../../theme/motion';
import Disc from '../Disc';

/** A ring that spreads to `size` as it fades. Under reduce motion it fades where it stands. */
export default function Shockwave({ progress, size, color, width }) {
  const reduceMotion = useReduceMotion();
  const spread = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scale: reduceMotion ? 0.8 : 0.55 + 0.45 * easeOut(progress.get()) }],
  }));

  return (
    <Disc
      testID="shockwave"
      size={size}
      style={[styles.ring, { borderColor: color, borderWidth: width }, spread]}
    />
  );
}

const styles = StyleSheet.create({
  // Unless a view clips, iOS draws its border anew on the CPU in each frame of a fade.
  ring: { overflow: 'hidden' },
});
