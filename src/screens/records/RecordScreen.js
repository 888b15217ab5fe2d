import { useEffect, useState } from 'react';

import Button from '../../components/Button';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import TagAndNote from '../../components/TagAndNote';
import TopBar from '../../components/TopBar';
import useAnnotation from '../../hooks/useAnnotation';
import { confirmLoss } from '../../hooks/useDialog';
import useGoBack from '../../hooks/useGoBack';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import { useSession } from '../../hooks/useLibrary';
import useTask from '../../hooks/useTask';
import { removeSession } from '../../services/sessionService';
import RecordSummary from './components/RecordSummary';

const DELETE = {
  title: 'Delete this record?',
  message: "It will leave your stats too. This can't be undone.",
  confirm: 'Delete',
  cancel: 'Keep it',
};

export default function RecordScreen({ route }) {
  const { id } = route.params;
  const stored = useSession(id);
  // Only the tag and note can change, and the screen outlives a deleted record by a moment.
  const [session] = useState(stored);
  const annotation = useAnnotation(id, stored);
  const goBack = useGoBack();
  const { run, error } = useTask();
  const isDeleted = !stored;

  useLeaveGuard(
    annotation.isEdited && !isDeleted,
    async (leave) => (await annotation.saveBeforeLeaving()) && leave(),
  );
  useEffect(() => {
    if (isDeleted) goBack();
  }, [isDeleted, goBack]);

  async function handleDelete() {
    if (await confirmLoss(DELETE)) run(() => removeSession(id));
  }

  const footer = <Button testID="next" label="Done" onPress={goBack} />;

  return (
    <Screen testID="screen-record" error={error} footer={footer}>
      <TopBar title="Record" />
      <ScrollBody endsInField>
        <RecordSummary session={session} onDelete={handleDelete} />
        <TagAndNote annotation={annotation} />
      </ScrollBody>
    </Screen>
  );
}
