import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import Prompt from '../../components/Prompt';
import ScrollBody from '../../components/ScrollBody';
import Stage from '../../components/Stage';
import { dispatch, useDraftEmotion } from '../../hooks/useDraft';
import usePhrase from '../../hooks/usePhrase';
import useRoom from '../../hooks/useRoom';
import { SPACE } from '../../theme/measures';
import BigPercent from './components/BigPercent';
import NextButton from './components/NextButton';
import StepScreen from './components/StepScreen';
import TapBlob from './components/TapBlob';

export default function StrengthScreen() {
  const { label, color } = useDraftEmotion();
  const phrase = usePhrase('tap');
  // A long title in large text would push the blob down against Next.
  const title = useRoom().isLargeText ? 'How strong?' : `How strong is the ${label.toLowerCase()}?`;

  return (
    <StepScreen step="strength" footer={<NextButton />}>
      <ScrollBody style={styles.body}>
        <Prompt title={title} line={phrase} />
        <BigPercent field="before" />
        <Stage>
          <TapBlob color={color} />
        </Stage>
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
