import { StyleSheet, View } from 'react-native';

import BigPercent from './components/BigPercent';
import BlobStage from './components/BlobStage';
import { STEP } from '../../data/steps';
import LevelSlider from './components/recheck/LevelSlider';
import StrokeBlob from './components/recheck/StrokeBlob';
import Showcase from './components/Showcase';
import Stars from './components/Stars';
import StepButton from './components/StepButton';
import StepScreen from './components/StepScreen';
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
  const { isCramped, isShort, isLargeText } = useScreenFit();
  const canAddCoping = useDraft(canTryAnother);

  const footer = (
    <View style={[styles.buttons, isCramped && styles.row]}>
      <Button
        testID="another"
        kind="second"
        label="Try another coping"
        disabled={!canAddCoping}
        style={isCramped && styles.half}
        onPress={() => dispatch({ type: 'tryAnother' })}
      />
      <StepButton label="See result" style={isCramped && styles.half} onPress={seeResult} />
    </View>
  );

  return (
    <StepScreen
      step={STEP.RECHECK}
      title="How about now?"
      line={!isShort && phrase}
      footer={footer}
      style={styles.body}
    >
      {/* With large text the hint goes first, so that the number stays in view of the slider. */}
      {isLargeText && HINT}
      <Showcase>
        <BigPercent field="after" />
        <BlobStage largest={230} scale={1.15}>
          {(size) => (
            <>
              <Stars />
              <StrokeBlob size={size} emotion={emotion} />
            </>
          )}
        </BlobStage>
      </Showcase>
      {!isLargeText && HINT}
      <LevelSlider />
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
  buttons: { gap: SPACE.sm },
  row: { flexDirection: 'row' },
  half: { flex: 1 },
});
