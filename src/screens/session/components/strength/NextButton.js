import Button from '../../../../components/ui/Button';
import { canLeaveStrength } from '../../../../rules/session/draft';
import useDraft, { dispatch } from '../../../../stores/draft';

// Apart from its screen, so that the first tap renders only this.
export default function NextButton() {
  const isEnabled = useDraft((draft) => draft && canLeaveStrength(draft));
  return (
    <Button
      testID="next"
      label="Next"
      disabled={!isEnabled}
      onPress={() => dispatch({ type: 'confirmStrength' })}
    />
  );
}
