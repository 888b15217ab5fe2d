import { useIsFocused } from '@react-navigation/native';

import { STEP } from '../../data/steps';
import BreatheGuide from './components/guides/BreatheGuide';
import LoopGuide from './components/guides/LoopGuide';
import StretchGuide from './components/guides/StretchGuide';
import WriteGuide from './components/guides/WriteGuide';
import StepScreen from './components/StepScreen';
import Prompt from '../../components/layout/Prompt';
import ScrollBody from '../../components/layout/ScrollBody';
import Button from '../../components/ui/Button';
import { useCopingsById } from '../../hooks/useSavedData';
import useScreenFit from '../../hooks/useScreenFit';
import { dispatch, useDraftEmotion } from '../../stores/draft';

const OWN_GUIDES = { breathe: BreatheGuide, stretch: StretchGuide, write: WriteGuide };

export default function GuideScreen({ route }) {
  const { name, guideType } = useCopingsById().get(route.params.copingId);
  const { color } = useDraftEmotion();
  const isFocused = useIsFocused();
  // With large text, the guide and its cue need that line's room.
  const { isLargeText } = useScreenFit();
  const Guide = OWN_GUIDES[guideType] ?? LoopGuide;

  return (
    <StepScreen
      step={STEP.GUIDE}
      footer={
        <Button testID="next" label="Done!" onPress={() => dispatch({ type: 'finishGuide' })} />
      }
    >
      <ScrollBody endsInField>
        <Prompt title={name} line={!isLargeText && 'Take as long as you like.'} />
        {/* Leaving the screen throws the guide away, and with it whatever was written. */}
        <Guide key={isFocused} guideType={guideType} color={color} />
      </ScrollBody>
    </StepScreen>
  );
}
