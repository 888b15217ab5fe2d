import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { cancelAnimation, useSharedValue } from 'react-native-reanimated';

import useReduceMotion from '../stores/reduceMotion';
import { cycle } from '../theme/motion';

/** A shared value that gains one turn each period. It rests while hidden or under reduce motion. */
export default function useLoop(periodMs) {
  const turns = useSharedValue(0);
  const isFocused = useIsFocused();
  const reduceMotion = useReduceMotion();

  useEffect(() => {
    if (!isFocused || reduceMotion) return undefined;
    turns.set(cycle(turns.get(), periodMs));
    return () => cancelAnimation(turns);
  }, [turns, periodMs, isFocused, reduceMotion]);

  return turns;
}
