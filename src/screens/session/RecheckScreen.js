import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import Prompt from '../../components/Prompt';
import ScrollBody from '../../components/ScrollBody';
import Stage from '../../components/Stage';
import { seeResult } from '../../hooks/sessionFlow';
import useDraft, { dispatch, useDraftEmotion } from '../../hooks/useDraft';
import usePhrase from '../../hooks/usePhrase';
import { canStack } from '../../rules/draft';
import { SPACE } from '../../theme/measures';
import BigPercent from './components/BigPercent';
import LevelSlider from './components/LevelSlider';
import Stars from './components/Stars';
import StepScreen from './components/StepScreen';
import StrokeBlob from './components/StrokeBlob';

export default function RecheckScreen() {
  const { color } = useDraftEmotion();
  const phrase = usePhrase('recheck');
  const hasRoom = useDraft((draft) => draft && canStack(draft));

  return (
    <StepScreen
      step="recheck"
      footer={<Button testID="next" label="See result" onPress={seeResult} />}
    >
      <ScrollBody style={styles.body}>
        <Prompt title="How about now?" line={phrase} />
        <BigPercent field="after" />
        <Stage>
          <Stars />
          <StrokeBlob color={color} />
        </Stage>
        <LevelSlider />
        <Button
          testID="another"
          kind="second"
          label="Try another coping"
          disabled={!hasRoom}
          onPress={() => dispatch({ type: 'stack' })}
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
