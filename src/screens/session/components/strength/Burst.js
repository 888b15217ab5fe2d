import { StyleSheet } from 'react-native';
import { useAnimatedStyle } from 'react-native-reanimated';

import useReduceMotion from '../../../../stores/reduceMotion';
import { easeOut } from '../../../../theme/motion';
import Disc from '../Disc';
import Particles from './Particles';

export const BURST_MS = 1100;

/** The big moment at 100. Under reduce motion it is a glow that fades where it stands. */
export default function Burst({ progress, size, color }) {
  const reduceMotion = useReduceMotion();

  const glow = useAnimatedStyle(() => ({
    opacity: 0.55 * (1 - progress.get()),
    transform: [{ scale: reduceMotion ? 0.7 : 0.45 + 0.55 * easeOut(progress.get()) }],
  }));
  const ring = useAnimatedStyle(() => ({
    opacity: 1 - easeOut(progress.get()),
    transform: [{ scale: 0.4 + easeOut(progress.get()) }],
  }));
  const confetti = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 3,
    transform: [
      { translateY: 50 * progress.get() ** 2 },
      { rotate: `${25 * progress.get()}deg` },
      { scale: 0.45 + 0.55 * easeOut(progress.get()) },
    ],
  }));

  return (
    <>
      <Disc testID="burst" size={size * 2} style={[{ backgroundColor: color }, glow]} />
      {!reduceMotion && (
        <>
          <Disc size={size * 2} style={[styles.ring, { borderColor: color }, ring]} />
          <Disc size={size * 2.2} style={confetti}>
            <Particles count={28} dotSize={2.2} />
          </Disc>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ring: { borderWidth: 12 },
});
