import { StyleSheet } from 'react-native';
import { useAnimatedStyle } from 'react-native-reanimated';

import Particles from './Particles';
import useReduceMotion from '../../../../stores/reduceMotion';
import { easeOut } from '../../../../theme/motion';
import Disc from '../Disc';

export const HIT_MS = 560;

/** One tap's shockwave and particles. It stays mounted, unseen, until its next turn. */
export default function HitEffect({ progress, spot, size, color }) {
  const reduceMotion = useReduceMotion();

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
    </>
  );
}

const styles = StyleSheet.create({
  ring: { borderWidth: 5 },
});
