import { useEffect, useMemo, useState } from 'react';
import { makeMutable } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MAX_LEVEL } from '../../../../data/limits';
import { TAP_POINTS, hasJustPeaked } from '../../../../rules/session/draft';
import { feelBurst, feelTap } from '../../../../services/haptics';
import useDraft, { currentDraft, dispatch } from '../../../../stores/draft';
import { SPRINGS, replay, spring } from '../../../../theme/motion';

const POOL_SIZE = 4;
// The share of a tap's time for which Pofu's face reacts.
const FLINCH = 0.57;

/**
 * @typedef {object} Hit One tap.
 * @property {number} x From the middle of the blob.
 * @property {number} y
 * @property {number} turn How many came before it.
 * @property {number} level The strength before it, as the UI thread counts. In a flurry that is
 *   ahead of the draft.
 */

// Each is a shared value. A progress rests at 1.
const createValues = () => ({
  pool: Array.from({ length: POOL_SIZE }, () => ({
    progress: makeMutable(1),
    hit: makeMutable({ x: 0, y: 0, turn: 0, level: 0 }),
  })),
  turns: makeMutable(0),
  level: makeMutable(currentDraft().before),
  knock: makeMutable(0),
  jolt: makeMutable(0),
  flinch: makeMutable(1),
  burst: makeMutable(1),
});

/**
 * Turns fingers into taps. A touch starts its effects on the UI thread, and then tells the draft.
 * @param {import('../../../../data/venting').Venting} venting
 */
export default function useHits(area, { isBlow, ms, burstMs }) {
  const [values] = useState(createValues);

  useEffect(
    () =>
      useDraft.subscribe((draft, previous) => {
        if (draft && (draft.before < previous?.before || draft.step !== previous?.step))
          values.level.set(draft.before);
      }),
    [values],
  );

  const touches = useMemo(() => {
    const { pool, turns, level, knock, jolt, flinch, burst } = values;
    const bounce = isBlow ? SPRINGS.jelly : SPRINGS.sigh;

    function countTap() {
      // A tap comes from the UI thread, so it can arrive just after the session was quit.
      const previous = currentDraft();
      dispatch({ type: 'tap' });
      if (hasJustPeaked(currentDraft(), previous)) {
        replay(burst, burstMs);
        feelBurst();
      }
      feelTap(isBlow);
    }

    function onDown(touch) {
      'worklet';
      const turn = turns.get();
      const [x, y] = [touch.x - area.width / 2, touch.y - area.height / 2];
      const effect = pool[turn % POOL_SIZE];
      effect.hit.set({ x, y, turn, level: level.get() });
      replay(effect.progress, ms);
      replay(flinch, FLINCH * ms);
      turns.set(turn + 1);
      level.set(Math.min(MAX_LEVEL, level.get() + TAP_POINTS));

      // Away from the finger; a hit in the middle rocks it left and right in turn.
      const sway = turn % 2 === 0 ? 0.3 : -0.3;
      knock.set(Math.max(-1, Math.min(1, sway - x / (area.height * 0.35))));
      jolt.set(1);
      jolt.set(spring(0, bounce));
      scheduleOnRN(countTap);
    }

    return { onDown };
  }, [values, area.width, area.height, isBlow, ms, burstMs]);

  return { ...values, touches };
}
