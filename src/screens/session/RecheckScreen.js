import { StyleSheet } from 'react-native';

import BigPercent from './components/BigPercent';
import BlobStage from './components/BlobStage';
import { STEP } from '../../data/steps';
import LevelSlider from './components/recheck/LevelSlider';
import StrokeBlob from './components/recheck/StrokeBlob';
import Stars from './components/Stars';
import StepScreen from './components/StepScreen';
import Prompt from '../../components/layout/Prompt';
import ScrollBody from '../../components/layout/ScrollBody';
import Button from '../../components/ui/Button';
import usePhrase from '../../hooks/usePhrase';
import { canTryAnother } from '../../rules/session/draft';
import useDraft, { dispatch, useDraftEmotion } from '../../stores/draft';
import { seeResult } from '../../stores/sessionFlow';
import { SPACE } from '../../theme/measures';

export default function RecheckScreen() {
  const { color } = useDraftEmotion();
  const phrase = usePhrase('recheck');
  const canAddCoping = useDraft(canTryAnother);

  return (
    <StepScreen
      step={STEP.RECHECK}
      footer={<Button testID="next" label="See result" onPress={seeResult} />}
    >
      <ScrollBody style={styles.body}>
        <Prompt title="How about now?" line={phrase} />
        <BigPercent field="after" />
        <BlobStage largest={230}>
          {(size) => (
            <>
              <Stars />
              <StrokeBlob size={size} color={color} />
            </>
          )}
        </BlobStage>
        <LevelSlider />
        <Button
          testID="another"
          kind="second"
          label="Try another coping"
          disabled={!canAddCoping}
          onPress={() => dispatch({ type: 'tryAnother' })}
        />
      </ScrollBody>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  body: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xxl,
    paddingBottom: SPACE.xs,
    overflow: 'hidden',
  },
});
