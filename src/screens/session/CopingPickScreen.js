import OnceLoaded from '../../components/layout/OnceLoaded';
import { STEP } from '../../data/steps';
import useSavedData from '../../hooks/useSavedData';
import CopingPick from './components/copingPick/CopingPick';
import StepScreen from './components/StepScreen';

export default function CopingPickScreen({ route }) {
  const isLoaded = useSavedData((saved) => saved.isLoaded);

  if (isLoaded) return <CopingPick round={route.params.round} />;
  return (
    <StepScreen step={STEP.COPING}>
      <OnceLoaded />
    </StepScreen>
  );
}
