import { useEffect, useState } from 'react';
import { cancelAnimation, useSharedValue } from 'react-native-reanimated';

import useAnnouncement from '../../../../hooks/useAnnouncement';
import { feelBreath } from '../../../../services/haptics';
import useReduceMotion from '../../../../stores/reduceMotion';
import { glide } from '../../../../theme/motion';

const CUE_MS = 8000;
const REDUCED_RANGE = 0.3;

/**
 * Loops through cues while `isRunning`. Returns the `cue` that is due, and a shared value, `swing`,
 * that glides to each cue's `to`. Cues run on a clock, so they keep time under reduce motion.
 * @param {import('../../../../data/guides').Cue[]} cues
 */
export default function useCues(cues, isRunning) {
  const [index, setIndex] = useState(0);
  const range = useReduceMotion() ? REDUCED_RANGE : 1;
  // A breath starts from empty.
  const swing = useSharedValue(cues[0].breath ? -range : 0);
  const { text, breath, ms = CUE_MS, to = 0, moveMs = ms } = cues[index];
  useAnnouncement(isRunning && text);

  useEffect(() => {
    if (!isRunning) return undefined;
    const stopFeeling = breath && feelBreath(breath);
    const timer = setTimeout(() => setIndex((index + 1) % cues.length), ms);
    return () => {
      clearTimeout(timer);
      stopFeeling?.();
    };
  }, [cues, index, breath, ms, isRunning]);

  useEffect(() => {
    if (!isRunning) return undefined;
    swing.set(glide(to * range, moveMs));
    return () => cancelAnimation(swing);
  }, [swing, to, range, moveMs, isRunning]);

  return { cue: cues[index], swing };
}
