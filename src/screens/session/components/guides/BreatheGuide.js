import { useAnimatedStyle } from 'react-native-reanimated';

import useCues from './useCues';
import Blob from '../../../../components/blob/Blob';
import Disc from '../Disc';
import GuideStage, { STAGE_SCALE } from './GuideStage';

const CUES = [
  { text: 'Breathe in…', ms: 4000, to: 1 },
  { text: 'Breathe out…', ms: 6000, to: 0 },
];

export default function BreatheGuide({ color }) {
  const { text, motion: breath } = useCues(CUES);

  const outer = useAnimatedStyle(() => ({ transform: [{ scale: 0.68 + 0.32 * breath.get() }] }));
  const inner = useAnimatedStyle(() => ({ transform: [{ scale: 0.62 + 0.22 * breath.get() }] }));
  const pose = useAnimatedStyle(() => ({
    transform: [{ scaleX: 0.9 + 0.14 * breath.get() }, { scaleY: 0.86 + 0.24 * breath.get() }],
  }));
  const halo = { backgroundColor: color, opacity: 0.22 };

  return (
    <GuideStage cue={text}>
      {(size) => (
        <>
          <Disc size={size * STAGE_SCALE} style={[halo, outer]} />
          <Disc size={size * STAGE_SCALE} style={[halo, inner]} />
          <Blob size={size} color={color} face="calm" pose={pose} />
        </>
      )}
    </GuideStage>
  );
}
