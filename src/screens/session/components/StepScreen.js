import Screen from '../../../components/Screen';
import TopBar from '../../../components/TopBar';
import { askToQuit } from '../../../hooks/sessionFlow';
import { toneOfStep } from '../../../theme/colors';
import StepDots from './StepDots';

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
