import { useAnimatedStyle } from 'react-native-reanimated';

import { BLOB_BOX } from '../../../../data/drawings/body';
import { wave } from '../../../../theme/motion';

/**
 * The animated style for a Motion.
 * @param {import('../../../../data/guides').Motion | undefined} motion
 * @param {{ turns: object, swing: object, size: number }} scene Two shared values, for the loop and
 *   the cues, and the blob's width.
 */
export default function useMotion(motion, { turns, swing, size }) {
  const {
    followsCue,
    phase = 0,
    x = 0,
    y = 0,
    tilt = 0,
    widen = 0,
    heighten = 0,
    hop = 0,
    reach = 0,
    rise = 0,
  } = motion ?? {};
  const unit = size / BLOB_BOX.width;

  return useAnimatedStyle(() => {
    const progress = (turns.get() + phase) % 1;
    const amount = followsCue ? swing.get() : wave(progress);
    const atEnds = amount * amount;
    return {
      opacity: rise ? wave(progress / 2) : 1,
      transform: [
        { translateX: unit * x * amount },
        { translateY: unit * (y * amount - hop * atEnds - rise * progress) },
        { rotate: `${tilt * amount}deg` },
        { scaleX: 1 + widen * amount - 0.6 * reach * atEnds },
        { scaleY: 1 + heighten * amount + reach * atEnds },
      ],
    };
  });
}
