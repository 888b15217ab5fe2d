import { useEffect } from 'react';
import { cancelAnimation, useSharedValue } from 'react-native-reanimated';

import useIsInView from '../../hooks/useIsInView';
import useReduceMotion from '../../stores/reduceMotion';
import { cycle } from '../../theme/motion';

/** A shared value that gains one turn each period. It rests while out of view or under reduce motion. */
export default function useLoop(periodMs) {
  const turns = useSharedValue(0);
  const isInView = useIsInView();
  const reduceMotion = useReduceMotion();

  useEffect(() => {
    if (!isInView || reduceMotion) return undefined;
    turns.set(cycle(turns.get(), periodMs));
    return () => cancelAnimation(turns);
  }, [turns, periodMs, isInView, reduceMotion]);

  return turns;
}
