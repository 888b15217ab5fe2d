import { StyleSheet } from 'react-native';

import BigPercent from './components/BigPercent';
import BlobStage from './components/BlobStage';
import Showcase from './components/Showcase';
import StepScreen from './components/StepScreen';
import Corrections from './components/strength/Corrections';
import NextButton from './components/strength/NextButton';
import StrengthLine from './components/strength/StrengthLine';
import TapBlob from './components/strength/TapBlob';
import { STEP } from '../../data/steps';
import useScreenFit from '../../hooks/useScreenFit';
import { useDraftEmotion } from '../../stores/draft';
import { SPACE } from '../../theme/measures';
import Burst from './components/strength/Burst';
import { feelingName } from '../../rules/wording';

export default function StrengthScreen() {
  const emotion = useDraftEmotion();
  const { isLargeText } = useScreenFit();
  // A long title in large text would push the blob down against Next.
  const title = isLargeText ? 'How strong?' : `How strong is the ${feelingName(emotion.id)}?`;

  return (
    <StepScreen
      step={STEP.STRENGTH}
      title={title}
      backdrop={<Burst emotion={emotion} />}
      footer={<NextButton />}
      style={styles.body}
    >
      <StrengthLine />
      <Showcase>
        <BigPercent field="before" />
        <BlobStage largest={250}>{(size) => <TapBlob size={size} emotion={emotion} />}</BlobStage>
        <Corrections />
      </Showcase>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACE.xs, paddingBottom: 0, overflow: 'hidden' },
});
