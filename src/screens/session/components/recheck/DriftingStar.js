import { makeMutable, useAnimatedStyle } from 'react-native-reanimated';

import Sheet from '../../../../components/blob/Sheet';
import { SHAPES } from '../../../../data/drawings/particles';
import { solid } from '../../../../data/drawings/parts';
import useReduceMotion from '../../../../stores/reduceMotion';
import { NIGHT } from '../../../../theme/colors';
import { easeOut, wave } from '../../../../theme/motion';
import Disc from '../Disc';

export const DRIFT_MS = 1800;

const STAR = [solid(SHAPES.spark.d, NIGHT.accent)];
const STAR_BOX = { x: -12, y: -12, width: 24, height: 24 };
// Where each one leaves Pofu, in blob widths from its middle.
const LANES = [0.14, -0.2, 0.28, -0.06];

/** A progress for each star. Strokes take them in turn. */
export const createStars = () => LANES.map(() => makeMutable(1));

/** What a stroke lets go. Under reduce motion it fades above Pofu without moving. */
export default function DriftingStar({ progress, index, size }) {
  const reduceMotion = useReduceMotion();
  const lane = LANES[index];

  const drift = useAnimatedStyle(() => {
    const travel = reduceMotion ? 0.4 : progress.get();
    return {
      opacity: 1 - progress.get() ** 2,
      transform: [
        { translateX: size * (lane * (1 + travel) + 0.02 * wave(travel)) },
        { translateY: -size * (0.3 + 0.42 * easeOut(travel)) },
        { scale: 1 - 0.4 * travel },
      ],
    };
  });

  return (
    <Disc testID="star" size={14 + size * 0.07} style={drift}>
      <Sheet box={STAR_BOX} drawing={STAR} />
    </Disc>
  );
}
