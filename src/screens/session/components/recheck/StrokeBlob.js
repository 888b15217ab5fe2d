import { useCallback, useMemo, useState } from 'react';
import { useAnimatedStyle, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import DriftingStar, { DRIFT_MS, createStars } from './DriftingStar';
import Blob from '../../../../components/blob/Blob';
import BlobLayer from '../../../../components/blob/BlobLayer';
import { BLOB_BODY } from '../../../../data/drawings/body';
import { FACES } from '../../../../data/drawings/faces';
import { solid } from '../../../../data/drawings/parts';
import { MAX_LEVEL } from '../../../../data/limits';
import { STROKE_POINTS } from '../../../../rules/session/draft';
import { companionFace } from '../../../../rules/session/faces';
import { beginPath, followPath } from '../../../../rules/session/strokes';
import { feelStroke } from '../../../../services/haptics';
import { dispatch } from '../../../../stores/draft';
import useReduceMotion from '../../../../stores/reduceMotion';
import { WHITE } from '../../../../theme/colors';
import { SPRINGS, glide, replay, sequence, spring } from '../../../../theme/motion';
import useDraftMotion from '../../useDraftMotion';
import Disc from '../Disc';
import ReactingFace from '../ReactingFace';
import TouchArea from '../TouchArea';
import StrokeHint from './StrokeHint';

const PALE_BODY = [solid(BLOB_BODY, WHITE)];

const softness = ({ after }) => 1 - after / MAX_LEVEL;

/** The blob of Recheck. It leans into the finger, and pales and settles as the value falls. */
export default function StrokeBlob({ size, emotion: { color } }) {
  const area = { width: size * 1.2 + 48, height: size };
  const force = useReduceMotion() ? 0.25 : 1;
  const finger = useSharedValue(null);
  const lean = useSharedValue(0);
  const held = useSharedValue(0);
  const glow = useSharedValue(0);
  const strokes = useSharedValue(0);
  const strokesAtDown = useSharedValue(0);
  const [showsHint, setShowsHint] = useState(false);
  const hideHint = useCallback(() => setShowsHint(false), []);
  const [stars] = useState(createStars);
  const soft = useDraftMotion(softness, 600);

  const touches = useMemo(() => {
    const showHint = () => setShowsHint(true);

    function countStroke() {
      dispatch({ type: 'stroke' });
      feelStroke();
      setShowsHint(false);
    }

    function stroke() {
      'worklet';
      glow.set(sequence(glide(1, 260), glide(0, 1100)));
      replay(stars[strokes.get() % stars.length], DRIFT_MS);
      strokes.set(strokes.get() + 1);
      scheduleOnRN(countStroke);
    }

    // Only one finger is followed, so stroking with a whole hand counts once.
    function onMove({ id, x, y }) {
      'worklet';
      const known = finger.get();
      const path = known?.id === id ? followPath(known.path, { x, y }) : beginPath({ x, y });
      finger.set({ id, path });
      lean.set(spring(Math.max(-1, Math.min(1, (2 * x) / area.width - 1)), SPRINGS.soothe));
      if (known?.id === id && path.strokes > known.path.strokes) stroke();
    }

    function onDown(touch) {
      'worklet';
      held.set(glide(1, 200));
      if (finger.get()) return;
      strokesAtDown.set(strokes.get());
      onMove(touch);
    }

    function onRelease() {
      'worklet';
      // Someone who has just learnt to tap Pofu is shown what to do here.
      if (finger.get() && strokes.get() === strokesAtDown.get()) scheduleOnRN(showHint);
      finger.set(null);
      held.set(glide(0, 500));
      lean.set(spring(0, SPRINGS.soothe));
    }

    return { stroke, onDown, onMove, onRelease };
  }, [area.width, finger, lean, held, glow, stars, strokes, strokesAtDown]);

  const pose = useAnimatedStyle(() => {
    const settled = 0.1 * soft.get() + 0.06 * force * held.get();
    return {
      transform: [
        { translateX: force * lean.get() * size * 0.06 },
        { rotate: `${force * lean.get() * 7}deg` },
        { scaleX: 0.94 + settled },
        { scaleY: 1.02 - settled },
      ],
    };
  });
  const halo = useAnimatedStyle(() => ({
    opacity: 0.05 + 0.06 * soft.get() + 0.12 * glow.get(),
    transform: [{ scale: 0.92 + 0.08 * force * glow.get() }],
  }));
  const pale = useAnimatedStyle(() => ({ opacity: 0.45 * soft.get() }));
  const isHeld = useDerivedValue(() => held.get() > 0.2);

  return (
    <TouchArea
      field="after"
      hint={`Stroke Pofu to take off ${STROKE_POINTS}`}
      area={area}
      touches={touches}
      onActivate={() => touches.stroke()}
    >
      <Disc size={size * 1.36} style={[{ backgroundColor: color }, halo]} />
      <Blob
        size={size}
        color={color}
        pose={pose}
        around={showsHint && <StrokeHint size={size} onEnd={hideHint} />}
        hasShadow={false}
      >
        <BlobLayer drawing={PALE_BODY} style={pale} />
        <ReactingFace faceOf={companionFace} reaction={FACES.calm} isReacting={isHeld} />
      </Blob>
      {stars.map((progress, index) => (
        <DriftingStar key={index} progress={progress} index={index} size={size} />
      ))}
    </TouchArea>
  );
}
