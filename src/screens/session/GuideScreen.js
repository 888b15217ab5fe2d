import Prompt from '../../components/layout/Prompt';
import ScrollBody from '../../components/layout/ScrollBody';
import Button from '../../components/ui/Button';
import { GUIDE_BY_ID } from '../../data/guides';
import { STEP } from '../../data/steps';
import { useCopingsById } from '../../hooks/useSavedData';
import { shownName } from '../../rules/copings/names';
import { dispatch, useDraftEmotion } from '../../stores/draft';
import Guide from './components/guides/Guide';
import StepScreen from './components/StepScreen';

export default function GuideScreen({ route }) {
  const coping = useCopingsById().get(route.params.copingId);
  const guide = GUIDE_BY_ID[coping.guideType];
  const { color } = useDraftEmotion();

  // "See result" comes to lie under this button, so a run of taps must not reach it.
  const footer = (
    <Button
      testID="next"
      label="Done!"
      shieldsUntilPause
      onPress={() => dispatch({ type: 'finishGuide' })}
    />
  );

  return (
    <StepScreen step={STEP.GUIDE} footer={footer}>
      <ScrollBody endsInField={guide.hasWritingBox}>
        <Prompt title={shownName(coping)} line={guide.line} />
        <Guide guide={guide} coping={coping} color={color} />
      </ScrollBody>
    </StepScreen>
  );
}
