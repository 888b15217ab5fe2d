import { useMemo } from 'react';
import { useAnimatedStyle } from 'react-native-reanimated';

import Shockwave from './Shockwave';
import Sheet from '../../../../components/blob/Sheet';
import { RING_BOX, ringOf } from '../../../../data/drawings/particles';
import useReduceMotion from '../../../../stores/reduceMotion';
import { easeOut } from '../../../../theme/motion';
import Disc from '../Disc';

/** The big moment at 100. Under reduce motion it fades where it stands. */
export default function Burst({ progress, size, color, venting: { isBlow, shape, ink, fall } }) {
  const reduceMotion = useReduceMotion();
  const particles = useMemo(() => ringOf(shape, ink, 16, 0.32), [shape, ink]);

  const glow = useAnimatedStyle(() => ({
    opacity: 0.55 * (1 - progress.get()),
    transform: [{ scale: reduceMotion ? 0.7 : 0.45 + 0.55 * easeOut(progress.get()) }],
  }));
  const shower = useAnimatedStyle(() => {
    const travel = reduceMotion ? 0.4 : progress.get();
    return {
      opacity: 1 - progress.get() ** 3,
      transform: [{ translateY: 1.5 * fall * travel ** 2 }, { scale: 1.3 + 0.8 * easeOut(travel) }],
    };
  });

  return (
    <>
      <Disc testID="burst" size={size * 2} style={[{ backgroundColor: color }, glow]} />
      {isBlow && <Shockwave progress={progress} size={size * 2.4} color={color} width={12} />}
      <Disc size={size} style={shower}>
        <Sheet box={RING_BOX} drawing={particles} />
      </Disc>
    </>
  );
}
