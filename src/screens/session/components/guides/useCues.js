import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import useAnnouncement from '../../../../hooks/useAnnouncement';
import useReduceMotion from '../../../../stores/reduceMotion';
import { glide } from '../../../../theme/motion';

const REDUCED_RANGE = 0.3;

/**
 * Loops through cues of `{ text, ms, to, moveMs }`. Returns the text that is due, and a shared
 * value that glides to each cue's `to`. Cues run on a clock, so they keep time under reduce motion.
 */
export default function useCues(cues) {
  const [index, setIndex] = useState(0);
  const motion = useSharedValue(0);
  const isFocused = useIsFocused();
  const range = useReduceMotion() ? REDUCED_RANGE : 1;
  const { text, ms, to, moveMs = ms } = cues[index];
  useAnnouncement(isFocused && text);

  useEffect(() => {
    if (!isFocused) return undefined;
    const timer = setTimeout(() => setIndex((index + 1) % cues.length), ms);
    return () => clearTimeout(timer);
  }, [cues, index, ms, isFocused]);

  useEffect(() => {
    if (isFocused) motion.set(glide(to * range, moveMs));
  }, [motion, to, range, moveMs, isFocused]);

  return { text, motion };
}
