import Button from '../../../components/Button';
import useDraft, { dispatch } from '../../../hooks/useDraft';
import { canLeaveStrength } from '../../../rules/draft';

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
