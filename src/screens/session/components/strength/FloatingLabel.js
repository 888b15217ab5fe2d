import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { MAX_LEVEL } from '../../../../data/limits';
import { TAP_POINTS } from '../../../../rules/session/draft';
import useReduceMotion from '../../../../stores/reduceMotion';
import { easeOut } from '../../../../theme/motion';
import { FIXED_TYPE } from '../../../../theme/type';

// High enough that the thumb does not hide the label.
const ABOVE_FINGER = 40;

/** The number that rises from a tap. A tap past 100 adds nothing, and shows none. */
export default function FloatingLabel({ progress, hit, size, color }) {
  const reduceMotion = useReduceMotion();

  const float = useAnimatedStyle(() => {
    const { x, y, turn, level } = hit.get();
    const travel = reduceMotion ? 0.5 : easeOut(progress.get());
    const drift = ((turn % 3) - 1) * 40;
    return {
      opacity: level < MAX_LEVEL ? 1 - progress.get() ** 3 : 0,
      transform: [
        { translateX: x + drift * travel },
        { translateY: y - ABOVE_FINGER - size * 0.34 * travel },
        { rotate: `${drift / 4}deg` },
        { scale: 1.25 - 0.3 * travel },
      ],
    };
  });

  return (
    <Animated.Text aria-hidden allowFontScaling={false} style={[styles.label, { color }, float]}>
      {`+${TAP_POINTS}`}
    </Animated.Text>
  );
}

const styles = StyleSheet.create({
  label: {
    ...FIXED_TYPE.unit,
    position: 'absolute',
    zIndex: 1,
    pointerEvents: 'none',
    userSelect: 'none',
  },
});
