import StepDots from './StepDots';
import Screen from '../../../components/layout/Screen';
import TopBar from '../../../components/layout/TopBar';
import { toneOfStep } from '../../../data/steps';
import { askToQuit } from '../../../stores/sessionFlow';

/** The frame of a session's screen: back, the step dots and ×. */
export default function StepScreen({
  step,
  backLabel,
  onClose = askToQuit,
  error,
  footer,
  children,
}) {
  return (
    <Screen testID={`screen-${step}`} tone={toneOfStep(step)} error={error} footer={footer}>
      <TopBar backLabel={backLabel} onClose={onClose}>
        <StepDots step={step} />
      </TopBar>
      {children}
    </Screen>
  );
}
