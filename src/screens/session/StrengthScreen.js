import { StyleSheet } from 'react-native';

import BigPercent from './components/BigPercent';
import BlobStage from './components/BlobStage';
import StepScreen from './components/StepScreen';
import { STEP } from '../../data/steps';
import NextButton from './components/strength/NextButton';
import TapBlob from './components/strength/TapBlob';
import Prompt from '../../components/layout/Prompt';
import ScrollBody from '../../components/layout/ScrollBody';
import Button from '../../components/ui/Button';
import usePhrase from '../../hooks/usePhrase';
import useScreenFit from '../../hooks/useScreenFit';
import { dispatch, useDraftEmotion } from '../../stores/draft';
import { SPACE } from '../../theme/measures';

export default function StrengthScreen() {
  const { label, color } = useDraftEmotion();
  const phrase = usePhrase('tap');
  // A long title in large text would push the blob down against Next.
  const title = useScreenFit().isLargeText
    ? 'How strong?'
    : `How strong is the ${label.toLowerCase()}?`;

  return (
    <StepScreen step={STEP.STRENGTH} footer={<NextButton />}>
      <ScrollBody style={styles.body}>
        <Prompt title={title} line={phrase} />
        <BigPercent field="before" />
        <BlobStage largest={250}>{(size) => <TapBlob size={size} color={color} />}</BlobStage>
        <Button
          testID="reset"
          kind="quiet"
          icon="rotate-ccw"
          label="Reset"
          style={styles.reset}
          onPress={() => dispatch({ type: 'reset' })}
        />
      </ScrollBody>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACE.xs, paddingBottom: 0, overflow: 'hidden' },
  reset: { alignSelf: 'center', marginTop: SPACE.xxl },
});
