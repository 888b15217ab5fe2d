import { useIsFocused } from '@react-navigation/native';

import Button from '../../components/Button';
import Prompt from '../../components/Prompt';
import ScrollBody from '../../components/ScrollBody';
import { dispatch, useDraftEmotion } from '../../hooks/useDraft';
import { useCopingsById } from '../../hooks/useLibrary';
import useRoom from '../../hooks/useRoom';
import BreatheGuide from './components/BreatheGuide';
import LoopGuide from './components/LoopGuide';
import StepScreen from './components/StepScreen';
import StretchGuide from './components/StretchGuide';
import WriteGuide from './components/WriteGuide';

const OWN_GUIDES = { breathe: BreatheGuide, stretch: StretchGuide, write: WriteGuide };

export default function GuideScreen({ route }) {
  const { name, guideType } = useCopingsById().get(route.params.copingId);
  const { color } = useDraftEmotion();
  const isFocused = useIsFocused();
  // With large text, the guide and its cue need that line's room.
  const { isLargeText } = useRoom();
  const Guide = OWN_GUIDES[guideType] ?? LoopGuide;

  return (
    <StepScreen
      step="guide"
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
