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
import { useSession } from '../../hooks/useSavedData';
import useTask from '../../hooks/useTask';
import { confirmLoss } from '../../stores/dialogs';
import { removeSession } from '../../stores/savedSessions';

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
