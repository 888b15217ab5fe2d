import { useAnimatedStyle } from 'react-native-reanimated';

import Blob from '../../../../components/blob/Blob';
import IconDisc from '../../../../components/ui/IconDisc';
import { GUIDE_BY_ID } from '../../../../data/guides';
import useLoop from '../../../../hooks/useLoop';
import { wave } from '../../../../theme/motion';
import Disc from '../Disc';
import GuideStage from './GuideStage';

// In one period the blob tilts each way once (degrees), hops twice (points) and swells once.
const LOOPS = {
  walk: {
    cue: 'One easy step after another.',
    periodMs: 1700,
    tilt: 5,
    hop: 14,
    swell: 0,
    face: 'smile',
  },
  music: {
    cue: 'Let the sound carry you.',
    periodMs: 2800,
    tilt: 11,
    hop: 3,
    swell: 0.02,
    face: 'calm',
  },
  drink: {
    cue: 'Sip slowly. Banner the taste.',
    periodMs: 6000,
    tilt: 7,
    hop: 0,
    swell: 0.04,
    face: 'calm',
  },
  bath: {
    cue: 'Sink into the warmth.',
    periodMs: 8000,
    tilt: 2,
    hop: 10,
    swell: 0.03,
    face: 'calm',
  },
  generic: {
    cue: 'Pofu will wait right here.',
    periodMs: 4000,
    tilt: 0,
    hop: 0,
    swell: 0.08,
    face: 'smile',
  },
};
const ICON_SIZE = 56;

export default function LoopGuide({ guideType, color }) {
  const { cue, periodMs, tilt, hop, swell, face } = LOOPS[guideType];
  const guide = GUIDE_BY_ID[guideType];
  const turns = useLoop(periodMs);

  const pose = useAnimatedStyle(() => {
    const swing = wave(turns.get());
    return {
      transform: [
        { translateY: -hop * swing ** 2 },
        { rotate: `${tilt * swing}deg` },
        { scale: 1 + swell * swing },
      ],
    };
  });
  const drift = useAnimatedStyle(() => ({
    transform: [
      { translateX: 90 },
      { translateY: -100 + 6 * wave(turns.get() + 0.25) },
      { rotate: `${-tilt * wave(turns.get())}deg` },
    ],
  }));

  return (
    <GuideStage cue={cue}>
      {(size) => (
        <>
          <Blob size={size} color={color} face={face} pose={pose} />
          <Disc size={ICON_SIZE} style={drift}>
            <IconDisc icon={guide.icon} color={guide.color} size={ICON_SIZE} />
          </Disc>
        </>
      )}
    </GuideStage>
  );
}
