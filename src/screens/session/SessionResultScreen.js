import { StyleSheet } from 'react-native';

import StepScreen from './components/StepScreen';
import TagAndNote from '../../components/TagAndNote';
import { STEP } from '../../data/steps';
import useAnnotation from '../../hooks/useAnnotation';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import useDraft from '../../stores/draft';
import { askToQuit, closeSession, saveDraft, useSaveAttempt } from '../../stores/sessionFlow';
import { SPACE } from '../../theme/measures';
import Outcome from './components/result/Outcome';
import StepButton from './components/StepButton';

/** Result: the session is saved on the way in, and its tag and note on the way out. */
export default function SessionResultScreen() {
  const draft = useDraft();
  const failure = useSaveAttempt((attempt) => attempt.failure);
  const annotation = useAnnotation(draft);
  const hasFailed = Boolean(failure);

  async function handleFinish() {
    const { outcome } = useSaveAttempt.getState();
    if ((await outcome) && (await annotation.saveBeforeLeaving())) closeSession();
  }

  const handleClose = hasFailed ? askToQuit : handleFinish;
  // Only the draft takes this screen away. Every way back asks it to.
  useLeaveGuard(true, () => handleClose().then(() => false));

  const footer = (
    <StepButton
      label={hasFailed ? 'Try again' : 'Finish'}
      onPress={hasFailed ? saveDraft : handleFinish}
    />
  );

  return (
    <StepScreen
      step={STEP.RESULT}
      backLabel="Back to the start"
      onClose={handleClose}
      error={failure}
      footer={footer}
      endsInField
      style={styles.body}
    >
      <Outcome session={draft} />
      <TagAndNote annotation={annotation} />
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: 0, gap: SPACE.sm },
});
