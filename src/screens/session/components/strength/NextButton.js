import { canLeaveStrength } from '../../../../rules/session/draft';
import useDraft, { dispatch } from '../../../../stores/draft';
import StepButton from '../StepButton';

// A component of its own, so that the tap that enables it does not render the whole screen.
export default function NextButton() {
  const isEnabled = useDraft(canLeaveStrength);
  return (
    <StepButton
      label="Next"
      disabled={!isEnabled}
      onPress={() => dispatch({ type: 'confirmStrength' })}
    />
  );
}
