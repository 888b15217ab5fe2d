import StepButton from './components/StepButton';
import { GUIDE_BY_ID } from '../../data/guides';
import { STEP } from '../../data/steps';
import { useCopingsById } from '../../hooks/useSavedData';
import useScreenFit from '../../hooks/useScreenFit';
import { shownName } from '../../rules/copings/names';
import { dispatch, useDraftEmotion } from '../../stores/draft';
import Guide from './components/guides/Guide';
import StepScreen from './components/StepScreen';

export default function GuideScreen({ route }) {
  const coping = useCopingsById().get(route.params.copingId);
  const guide = GUIDE_BY_ID[coping.guideType];
  const { color } = useDraftEmotion();
  const { isCramped, isLargeText } = useScreenFit();
  // The box has to start in view.
  const hasLine = !(guide.hasWritingBox && (isCramped || isLargeText));

  const footer = <StepButton label="Done!" onPress={() => dispatch({ type: 'finishGuide' })} />;

  return (
    <StepScreen
      step={STEP.GUIDE}
      title={shownName(coping)}
      line={hasLine && guide.line}
      footer={footer}
      endsInField={guide.hasWritingBox}
    >
      <Guide guide={guide} coping={coping} color={color} />
    </StepScreen>
  );
}
