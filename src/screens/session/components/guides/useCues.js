import { useEffect, useState } from 'react';
import { cancelAnimation, useSharedValue } from 'react-native-reanimated';

import useAnnouncement from '../../../../hooks/useAnnouncement';
import { cueOnReturn, nextCue } from '../../../../rules/session/cues';
import { feelBreath } from '../../../../services/haptics';
import useReduceMotion from '../../../../stores/reduceMotion';
import { glide, later, sequence } from '../../../../theme/motion';

const CUE_MS = 8000;
const REDUCED_RANGE = 0.3;

function swingFor({ ms = CUE_MS, to = 0, moveMs = ms, backMs }, range) {
  const out = glide(to * range, moveMs);
  return backMs ? sequence(out, later(ms - moveMs - backMs, glide(0, backMs))) : out;
}

/**
 * Goes through cues while `isRunning`. Returns the `cue` that is due, and a shared value, `swing`,
 * that glides to each cue's `to`. Cues run on a clock, so they keep time under reduce motion.
 * @param {import('../../../../data/guides').Cue[]} cues
 */
export default function useCues(cues, isRunning) {
  const [index, setIndex] = useState(0);
  const [wasRunning, setWasRunning] = useState(isRunning);
  if (isRunning !== wasRunning) {
    setWasRunning(isRunning);
    if (isRunning) setIndex(cueOnReturn(cues, index));
  }

  const range = useReduceMotion() ? REDUCED_RANGE : 1;
  const swing = useSharedValue(0);
  const cue = cues[index];
  useAnnouncement(isRunning && cue.text);

  useEffect(() => {
    if (!isRunning) return undefined;
    const { breath, ms = CUE_MS } = cues[index];
    const stopFeeling = breath && feelBreath(breath);
    const timer = setTimeout(() => setIndex(nextCue(cues, index)), ms);
    return () => {
      clearTimeout(timer);
      stopFeeling?.();
    };
  }, [cues, index, isRunning]);

  useEffect(() => {
    if (!isRunning) return undefined;
    swing.set(swingFor(cue, range));
    return () => cancelAnimation(swing);
  }, [swing, cue, range, isRunning]);

  return { cue, swing };
}
