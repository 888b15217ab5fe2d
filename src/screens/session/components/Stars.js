import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { NIGHT } from '../../../theme/colors';

// Irrational steps scatter the stars evenly, and the same way each time.
const STARS = Array.from({ length: 26 }, (_, index) => ({
  cx: `${2 + ((index * 75.4878) % 96)}%`,
  cy: `${4 + ((index * 56.984) % 92)}%`,
  r: 0.8 + (index % 3) * 0.45,
  opacity: 0.3 + (index % 4) * 0.15,
}));

/** Fills its parent. Keep it from behind text, where a star would read as a decimal point. */
export default function Stars() {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.sky]}>
      <Svg width="100%" height="100%">
        {STARS.map((star) => (
          <Circle key={star.cx} {...star} fill={NIGHT.text} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { pointerEvents: 'none' },
});
