import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import useReduceMotion from '../../../../stores/reduceMotion';
import { DAY } from '../../../../theme/colors';
import { easeOut } from '../../../../theme/motion';
import { FIXED_TYPE } from '../../../../theme/type';

// High enough that the thumb does not hide the label.
const ABOVE_FINGER = 40;

/** The words that rise from a tap. They never change, so a later tap can't rewrite them. */
export default function FloatingLabel({ progress, spot, text, size }) {
  const reduceMotion = useReduceMotion();

  const float = useAnimatedStyle(() => {
    const travel = reduceMotion ? 0.5 : easeOut(progress.get());
    const drift = ((spot.get().turn % 3) - 1) * 40;
    return {
      opacity: 1 - progress.get() ** 3,
      transform: [
        { translateX: spot.get().x + drift * travel },
        { translateY: spot.get().y - ABOVE_FINGER - size * 0.34 * travel },
        { rotate: `${drift / 4}deg` },
        { scale: 1.25 - 0.3 * travel },
      ],
    };
  });

  return (
    <Animated.Text aria-hidden allowFontScaling={false} style={[styles.label, float]}>
      {text}
    </Animated.Text>
  );
}

const styles = StyleSheet.create({
  label: {
    ...FIXED_TYPE.unit,
    position: 'absolute',
    zIndex: 1,
    color: DAY.accent,
    pointerEvents: 'none',
    userSelect: 'none',
  },
});
