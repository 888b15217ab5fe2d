import { useMemo } from 'react';
import { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import HitEffect from './HitEffect';
import Shockwave from './Shockwave';
import useHits from './useHits';
import Blob from '../../../../components/blob/Blob';
import { ringOf } from '../../../../data/drawings/particles';
import { MAX_LEVEL } from '../../../../data/limits';
import { VENTING } from '../../../../data/venting';
import { TAP_POINTS } from '../../../../rules/session/draft';
import { faceAt } from '../../../../rules/session/faces';
import useReduceMotion from '../../../../stores/reduceMotion';
import { wave } from '../../../../theme/motion';
import useDraftMotion from '../../useDraftMotion';
import ReactingFace from '../ReactingFace';
import TouchArea from '../TouchArea';

const fullness = ({ before }) => before / MAX_LEVEL;
const faceOf = ({ emotionId, before }) => faceAt(emotionId, before);

/** The blob of Strength, which takes a tap in the way that suits the feeling. */
export default function TapBlob({ size, emotion: { id, color } }) {
  const venting = VENTING[id];
  const { isBlow, force, ink, shape } = venting;
  const area = { width: size * 1.2, height: size };
  const reduceMotion = useReduceMotion();
  const { pool, knock, jolt, flinch, burst, touches } = useHits(area, venting);
  const level = useDraftMotion(fullness, 160);
  const particles = useMemo(() => ringOf(shape, ink), [shape, ink]);
  const isReacting = useDerivedValue(() => flinch.get() < 1 || burst.get() < 0.8);

  const pose = useAnimatedStyle(() => {
    const range = reduceMotion ? 0 : 1;
    const fading = range * (1 - burst.get()) ** 2;
    // At 100, a blow sets it shaking. Any other feeling gets one long breath.
    const swell = isBlow ? 0.26 * fading : 0.1 * range * wave(burst.get() / 2);
    const shake = isBlow ? 0.9 * fading * wave(4 * burst.get()) : 0;
    const grown = 0.86 + 0.14 * level.get() + swell;
    const squashed = force * (reduceMotion ? 0.25 * (1 - flinch.get()) : jolt.get()) + shake;
    const knocked = range * force * knock.get() * jolt.get();
    return {
      transform: [
        { translateX: knocked * size * 0.12 },
        { rotate: `${knocked * 7}deg` },
        { scaleX: grown * (1 + 0.16 * squashed) },
        { scaleY: grown * (1 - 0.22 * squashed) },
      ],
    };
  });

  return (
    <TouchArea
      field="before"
      hint={isBlow ? `Tap to add ${TAP_POINTS}` : `Tap to let it out and add ${TAP_POINTS}`}
      area={area}
      touches={touches}
      onActivate={() => touches.onDown({ x: area.width / 2, y: area.height / 2 })}
    >
      {pool.map(({ progress }, index) => (
        <Shockwave key={index} progress={progress} size={size * 1.5} color={color} width={5} />
      ))}
      <Blob size={size} color={color} pose={pose}>
        <ReactingFace faceOf={faceOf} reaction={venting.face} isReacting={isReacting} />
      </Blob>
      {pool.map((effect, index) => (
        <HitEffect key={index} {...effect} size={size} particles={particles} venting={venting} />
      ))}
    </TouchArea>
  );
}
