import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import Particles from './Particles';
import { MAX_LEVEL } from '../../../../data/limits';
import { TAP_POINTS } from '../../../../rules/session/draft';
import useDraft from '../../../../stores/draft';
import useReduceMotion from '../../../../stores/reduceMotion';
import { DAY } from '../../../../theme/colors';
import { easeOut } from '../../../../theme/motion';
import { FIXED_TYPE } from '../../../../theme/type';
import Disc from '../Disc';

export const HIT_MS = 560;

// High enough that the thumb does not hide the number.
const ABOVE_FINGER = 40;

/** One tap's shockwave, particles and number. It stays mounted, unseen, until its next turn. */
export default function HitEffect({ progress, spot, size, color }) {
  const reduceMotion = useReduceMotion();
  const isFull = useDraft((draft) => draft.before === MAX_LEVEL);

  const shockwave = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scale: reduceMotion ? 0.8 : 0.55 + 0.45 * easeOut(progress.get()) }],
  }));

  const spray = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 3,
    transform: [
      { translateX: spot.get().x / 2 },
      { translateY: spot.get().y / 2 + 24 * progress.get() ** 2 },
      { rotate: `${spot.get().turn * 137}deg` },
      { scale: 0.55 + 0.45 * easeOut(progress.get()) },
    ],
  }));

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
    <>
      <Disc
        testID="shockwave"
        size={size * 1.5}
        style={[styles.ring, { borderColor: color }, shockwave]}
      />
      {!reduceMotion && (
        <Disc testID="particles" size={size * 1.5} style={spray}>
          <Particles count={9} dotSize={2.8} />
        </Disc>
      )}
      <Animated.Text aria-hidden allowFontScaling={false} style={[styles.points, float]}>
        {isFull ? 'MAX' : `+${TAP_POINTS}`}
      </Animated.Text>
    </>
  );
}

const styles = StyleSheet.create({
  ring: { borderWidth: 5 },
  points: {
    ...FIXED_TYPE.unit,
    position: 'absolute',
    zIndex: 1,
    color: DAY.accent,
    pointerEvents: 'none',
    userSelect: 'none',
  },
});
