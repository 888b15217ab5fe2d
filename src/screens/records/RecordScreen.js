import { useEffect, useState } from 'react';

import RecordSummary from './components/RecordSummary';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import TopBar from '../../components/layout/TopBar';
import TagAndNote from '../../components/TagAndNote';
import Button from '../../components/ui/Button';
import useAnnotation from '../../hooks/useAnnotation';
import useGoBack from '../../hooks/useGoBack';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import { failureOf } from '../../services/failures';
import { confirmLoss } from '../../stores/dialogs';
import { findSession, removeSession } from '../../stores/savedSessions';

const DELETE = {
  title: 'Delete this record?',
  message: "It will leave your stats too. This can't be undone.",
  confirm: 'Delete',
  cancel: 'Keep it',
};

function retryQuestion(error) {
  const { title, detail = '' } = failureOf(error, "Couldn't delete this record");
  return { title, message: `It is still here. ${detail}`, confirm: 'Try again', cancel: 'Keep it' };
}

export default function RecordScreen({ route }) {
  const { id, edits } = route.params;
  // The screen outlives a deleted record by a moment.
  const [session] = useState(() => findSession(id));
  const [isDeleted, setIsDeleted] = useState(false);
  const annotation = useAnnotation(session, edits);
  const goBack = useGoBack();

  useLeaveGuard(!isDeleted, annotation.saveBeforeLeaving, annotation.edits);
  useEffect(() => {
    if (isDeleted) goBack();
  }, [isDeleted, goBack]);

  async function handleDelete() {
    let isSure = await confirmLoss(DELETE);
    while (isSure) {
      try {
        await removeSession(id);
        setIsDeleted(true);
        return;
      } catch (error) {
        isSure = await confirmLoss(retryQuestion(error));
      }
    }
  }

  const footer = <Button testID="next" label="Done" onPress={goBack} />;

  return (
    <Screen testID="screen-record" footer={footer}>
      <TopBar title="Record" />
      <ScrollBody endsInField>
        <RecordSummary session={session} onDelete={handleDelete} />
        <TagAndNote annotation={annotation} />
      </ScrollBody>
    </Screen>
  );
}
