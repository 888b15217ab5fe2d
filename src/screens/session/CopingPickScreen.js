import OnceLoaded from '../../components/layout/OnceLoaded';
import { STEP } from '../../data/steps';
import useSavedData from '../../hooks/useSavedData';
import useVisit from '../../hooks/useVisit';
import CopingPick from './components/copingPick/CopingPick';
import StepScreen from './components/StepScreen';

export default function CopingPickScreen({ route }) {
  const visit = useVisit();
  const isLoaded = useSavedData((saved) => saved.isLoaded);

  if (isLoaded) return <CopingPick key={visit} round={route.params.round} />;
  return (
    <StepScreen step={STEP.COPING}>
      <OnceLoaded />
    </StepScreen>
  );
}
