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
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import usePhrase from '../../hooks/usePhrase';
import useScreenFit from '../../hooks/useScreenFit';
import { canTryAnother } from '../../rules/session/draft';
import useDraft, { dispatch, useDraftEmotion } from '../../stores/draft';
import { seeResult } from '../../stores/sessionFlow';
import { SPACE } from '../../theme/measures';

const HINT = (
  <AppText testID="hint" variant="small" centered>
    Stroke Pofu or move the slider.{'\n'}The same or stronger is fine too.
  </AppText>
);

export default function RecheckScreen() {
  const emotion = useDraftEmotion();
  const phrase = usePhrase('recheck');
  const { isShort, isLargeText } = useScreenFit();
  const canAddCoping = useDraft(canTryAnother);

  const footer = (
    <>
      <Button
        testID="another"
        kind="second"
        label="Try another coping"
        disabled={!canAddCoping}
        onPress={() => dispatch({ type: 'tryAnother' })}
      />
      <Button testID="next" label="See result" onPress={seeResult} />
    </>
  );

  return (
    <StepScreen step={STEP.RECHECK} footer={footer}>
      <ScrollBody style={styles.body}>
        <Prompt title="How about now?" line={!isShort && phrase} />
        {/* With large text the hint goes first, so that the number stays in view of the slider. */}
        {isLargeText && HINT}
        <BigPercent field="after" />
        <BlobStage largest={230} scale={1.15} smallest={100}>
          {(size) => (
            <>
              <Stars />
              <StrokeBlob size={size} emotion={emotion} />
            </>
          )}
        </BlobStage>
        {!isLargeText && HINT}
        <LevelSlider />
      </ScrollBody>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  body: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xxl,
    paddingTop: 0,
    paddingBottom: 0,
    overflow: 'hidden',
  },
});
