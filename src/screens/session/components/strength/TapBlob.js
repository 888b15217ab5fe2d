import { useEffect, useMemo, useState } from 'react';
import {
  makeMutable,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import Burst, { BURST_MS } from './Burst';
import HitEffect, { HIT_MS } from './HitEffect';
import FaceStack from '../FaceStack';
import FloatingLabel from './FloatingLabel';
import Blob from '../../../../components/blob/Blob';
import { FACES } from '../../../../data/drawings/faces';
import { MAX_LEVEL } from '../../../../data/limits';
import { TAP_POINTS } from '../../../../rules/session/draft';
import { facesByGrade, gradeOf } from '../../../../rules/session/faces';
import { feelBurst, feelTap } from '../../../../services/haptics';
import useDraft, { currentDraft, dispatch } from '../../../../stores/draft';
import useReduceMotion from '../../../../stores/reduceMotion';
import { SPRINGS, replay, spring, wave } from '../../../../theme/motion';
import useDraftMotion from '../../useDraftMotion';
import TouchArea from '../TouchArea';

const POOL_SIZE = 6;
const WINCE_MS = 320;

const fullness = ({ before }) => before / MAX_LEVEL;
const createEffect = () => ({
  progress: makeMutable(1),
  spot: makeMutable({ x: 0, y: 0, turn: 0 }),
});
const createPool = () =>
  Array.from({ length: POOL_SIZE }, () => ({ ...createEffect(), label: createEffect() }));

function countTap(burst) {
  // A tap comes from the UI thread, so it can arrive just after the session was quit.
  const before = currentDraft()?.before;
  dispatch({ type: 'tap' });
  if (before < MAX_LEVEL && currentDraft().before === MAX_LEVEL) {
    replay(burst, BURST_MS);
    feelBurst();
  }
  feelTap();
}

/** The blob of Strength. A touch starts its effects on the UI thread, and then tells the draft. */
export default function TapBlob({ size, emotion: { id, color } }) {
  const area = { width: size * 1.2, height: size };
  const reduceMotion = useReduceMotion();
  const [pool] = useState(createPool);
  // Taps past 100 share one label, so that they never pile up.
  const [maxLabel] = useState(createEffect);
  const hits = useSharedValue(0);
  const squash = useSharedValue(0);
  const knock = useSharedValue(0);
  const wince = useSharedValue(1);
  const burst = useSharedValue(1);
  const level = useDraftMotion(fullness, 160);
  // The strength as the UI thread counts it, which during a flurry is ahead of the draft's.
  // It is put right at Reset and between visits.
  const strength = useSharedValue(currentDraft().before);
  useEffect(
    () =>
      useDraft.subscribe((draft, previous) => {
        if (draft && (draft.before === 0 || draft.step !== previous?.step))
          strength.set(draft.before);
      }),
    [strength],
  );

  const faces = [...facesByGrade(id, FACES.neutral), FACES.hit];
  const hitFace = faces.length - 1;
  const face = useDerivedValue(() =>
    wince.get() < 1 || burst.get() < 0.8 ? hitFace : gradeOf(strength.get()),
  );

  const touches = useMemo(() => {
    const handleTap = () => countTap(burst);
    return {
      onDown({ x, y }) {
        'worklet';
        const spot = { x: x - size * 0.6, y: y - size / 2, turn: hits.get() };
        const effect = pool[hits.get() % POOL_SIZE];
        hits.set(hits.get() + 1);
        effect.spot.set(spot);
        replay(effect.progress, HIT_MS);
        const label = strength.get() < MAX_LEVEL ? effect.label : maxLabel;
        label.spot.set(spot);
        replay(label.progress, HIT_MS);
        strength.set(Math.min(MAX_LEVEL, strength.get() + TAP_POINTS));
        replay(wince, WINCE_MS);

        // Away from the finger; a hit in the middle rocks it left and right in turn.
        const sway = spot.turn % 2 === 0 ? 0.3 : -0.3;
        knock.set(Math.max(-1, Math.min(1, sway - spot.x / (size * 0.35))));
        knock.set(spring(0, SPRINGS.jelly));
        squash.set(1);
        squash.set(spring(0, SPRINGS.jelly));
        scheduleOnRN(handleTap);
      },
    };
  }, [size, pool, maxLabel, strength, hits, squash, knock, wince, burst]);

  const pose = useAnimatedStyle(() => {
    const force = reduceMotion ? 0 : 1;
    const fading = force * (1 - burst.get()) ** 2;
    const grown = 0.86 + 0.14 * level.get() + 0.26 * fading;
    const squashed =
      (reduceMotion ? 0.25 * (1 - wince.get()) : squash.get()) +
      0.9 * fading * wave(4 * burst.get());
    return {
      transform: [
        { translateX: force * knock.get() * size * 0.12 },
        { rotate: `${force * knock.get() * 7}deg` },
        { scaleX: grown * (1 + 0.16 * squashed) },
        { scaleY: grown * (1 - 0.22 * squashed) },
      ],
    };
  });

  return (
    <TouchArea
      field="before"
      hint={`Tap to add ${TAP_POINTS}`}
      area={area}
      touches={touches}
      onActivate={() => touches.onDown({ x: area.width / 2, y: area.height / 2 })}
    >
      <Burst progress={burst} size={size} color={color} />
      {pool.map((effect, index) => (
        <HitEffect key={index} {...effect} size={size} color={color} />
      ))}
      {pool.map(({ label }, index) => (
        <FloatingLabel key={index} {...label} text={`+${TAP_POINTS}`} size={size} />
      ))}
      <FloatingLabel {...maxLabel} text="MAX" size={size} />
      <Blob size={size} color={color} pose={pose}>
        <FaceStack faces={faces} shown={face} />
      </Blob>
    </TouchArea>
  );
}
