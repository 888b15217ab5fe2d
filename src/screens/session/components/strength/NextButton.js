import Button from '../../../../components/ui/Button';
import { canLeaveStrength } from '../../../../rules/session/draft';
import useDraft, { dispatch } from '../../../../stores/draft';

// A component of its own, so that the tap that enables it does not render the whole screen.
export default function NextButton() {
  const isEnabled = useDraft(canLeaveStrength);
  return (
    <Button
      testID="next"
      label="Next"
      disabled={!isEnabled}
      onPress={() => dispatch({ type: 'confirmStrength' })}
    />
  );
}
