import { StyleSheet } from 'react-native';

import BigPercent from './components/BigPercent';
import BlobStage from './components/BlobStage';
import StepScreen from './components/StepScreen';
import { STEP } from '../../data/steps';
import HintOrReset from './components/strength/HintOrReset';
import NextButton from './components/strength/NextButton';
import TapBlob from './components/strength/TapBlob';
import Prompt from '../../components/layout/Prompt';
import ScrollBody from '../../components/layout/ScrollBody';
import usePhrase from '../../hooks/usePhrase';
import useScreenFit from '../../hooks/useScreenFit';
import { useDraftEmotion } from '../../stores/draft';
import { SPACE } from '../../theme/measures';

export default function StrengthScreen() {
  const emotion = useDraftEmotion();
  const phrase = usePhrase('tap');
  const { isLargeText } = useScreenFit();
  // A long title in large text would push the blob down against Next.
  const title = isLargeText ? 'How strong?' : `How strong is the ${emotion.label.toLowerCase()}?`;

  return (
    <StepScreen step={STEP.STRENGTH} footer={<NextButton />}>
      <ScrollBody style={styles.body}>
        <Prompt title={title} line={!isLargeText && phrase} />
        <BigPercent field="before" />
        <BlobStage largest={250}>{(size) => <TapBlob size={size} emotion={emotion} />}</BlobStage>
        <HintOrReset />
      </ScrollBody>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACE.xs, paddingBottom: 0, overflow: 'hidden' },
});
