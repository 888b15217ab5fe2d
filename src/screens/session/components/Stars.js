import { StyleSheet, View } from 'react-native';

import { NIGHT } from '../../../theme/colors';
import { RADIUS } from '../../../theme/measures';

// Irrational steps scatter the stars evenly, and the same way each time.
const STARS = Array.from({ length: 18 }, (_, index) => ({
  left: `${2 + ((index * 75.4878) % 96)}%`,
  top: `${4 + ((index * 56.984) % 92)}%`,
  width: 2 + (index % 2),
  opacity: 0.3 + (index % 4) * 0.15,
}));

/** Fills its parent. Keep it from behind text, where a star would read as a decimal point. */
export default function Stars() {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.sky]}>
      {STARS.map((star) => (
        <View key={star.left} style={[styles.star, star]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { pointerEvents: 'none' },
  star: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: NIGHT.text,
  },
});
