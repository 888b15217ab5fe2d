import { useAnimatedStyle } from 'react-native-reanimated';

import GuideStage from './GuideStage';
import useCues from './useCues';
import Blob from '../../../../components/blob/Blob';

const CUES = [
  { text: 'Stretch to the left…', ms: 5000, to: -1, moveMs: 2500 },
  { text: 'Stretch to the right…', ms: 5000, to: 1, moveMs: 2500 },
];

export default function StretchGuide({ color }) {
  const { text, motion: lean } = useCues(CUES);

  const pose = useAnimatedStyle(() => {
    const reach = lean.get() ** 2;
    return {
      transform: [
        { rotate: `${16 * lean.get()}deg` },
        { scaleX: 1 - 0.14 * reach },
        { scaleY: 1 + 0.26 * reach },
      ],
    };
  });

  return (
    <GuideStage cue={text}>
      {(size) => (
        <>
          <Blob size={size} color={color} face="calm" pose={pose} />
        </>
      )}
    </GuideStage>
  );
}
