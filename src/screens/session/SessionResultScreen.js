import { StyleSheet } from 'react-native';

import StepScreen from './components/StepScreen';
import ScrollBody from '../../components/layout/ScrollBody';
import TagAndNote from '../../components/TagAndNote';
import Button from '../../components/ui/Button';
import { STEP } from '../../data/steps';
import useAnnotation from '../../hooks/useAnnotation';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import { reliefOf } from '../../rules/records';
import useDraft from '../../stores/draft';
import { askToQuit, closeSession, saveDraft, useSaveAttempt } from '../../stores/sessionFlow';
import { SPACE } from '../../theme/measures';
import Relief from './components/result/Relief';
import TotalsCard from './components/result/TotalsCard';

/** Result: the session is saved on the way in, and its tag and note on the way out. */
export default function SessionResultScreen() {
  const draft = useDraft();
  const { isSaved, failure, outcome } = useSaveAttempt();
  const annotation = useAnnotation(draft.id);
  const hasFailed = Boolean(failure);

  async function handleFinish() {
    if ((await outcome) && (await annotation.saveBeforeLeaving())) closeSession();
  }

  const handleClose = hasFailed ? askToQuit : handleFinish;
  // Only the draft takes this screen away. Every way back asks it to.
  useLeaveGuard(true, () => handleClose().then(() => false));

  const footer = (
    <Button
      testID="next"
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
    >
      <ScrollBody endsInField style={styles.body}>
        <Relief session={draft} />
        <TotalsCard isSaved={isSaved} relief={reliefOf(draft)} />
        <TagAndNote annotation={annotation} />
      </ScrollBody>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: 0, paddingHorizontal: SPACE.xxl, gap: SPACE.md },
});
