import { useAnimatedStyle } from 'react-native-reanimated';

import FloatingLabel from './FloatingLabel';
import Sheet from '../../../../components/blob/Sheet';
import { RING_BOX } from '../../../../data/drawings/particles';
import useReduceMotion from '../../../../stores/reduceMotion';
import { easeOut } from '../../../../theme/motion';
import Disc from '../Disc';

/**
 * One tap's particles and number, which stay mounted, unseen, until their next turn. The sheet is
 * small and is scaled up, to spare Android's memory. Under reduce motion it only fades.
 */
export default function HitEffect({ progress, hit, size, particles, venting: { fall, ink } }) {
  const reduceMotion = useReduceMotion();

  const spray = useAnimatedStyle(() => {
    const { x, y, turn } = hit.get();
    const travel = reduceMotion ? 0.5 : progress.get();
    return {
      opacity: 1 - progress.get() ** 2,
      transform: [
        { translateX: x / 2 },
        { translateY: y / 2 + fall * travel ** 2 },
        { rotate: `${((turn % 3) - 1) * 16}deg` },
        { scale: 1.2 + easeOut(travel) },
      ],
    };
  });

  return (
    <>
      <Disc testID="particles" size={size * 0.66} style={spray}>
        <Sheet box={RING_BOX} drawing={particles} />
      </Disc>
      <FloatingLabel progress={progress} hit={hit} size={size} color={ink} />
    </>
  );
}
