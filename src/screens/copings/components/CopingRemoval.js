import { useMemo } from 'react';

import Button from '../../../components/ui/Button';
import useSavedData from '../../../hooks/useSavedData';
import { isCopingUsed } from '../../../rules/copings/list';
import { shownName } from '../../../rules/copings/names';
import { confirmLoss } from '../../../stores/dialogs';
import { currentDraft } from '../../../stores/draft';

export default function CopingRemoval({ coping, onArchive, onDelete }) {
  const { id, archived } = coping;
  const sessions = useSavedData((saved) => saved.sessions);
  const isUsed = useMemo(() => isCopingUsed(id, sessions, currentDraft()), [id, sessions]);

  async function handleDelete() {
    const isSure = await confirmLoss({
      title: `Delete “${shownName(coping)}”?`,
      message: isUsed
        ? 'Your sessions use it, so it will be archived instead and they will keep its name.'
        : "This can't be undone.",
      confirm: isUsed ? 'Archive' : 'Delete',
      cancel: 'Keep it',
    });
    if (isSure) (isUsed ? onArchive : onDelete)();
  }

  return (
    <>
      {!archived && <Button kind="second" icon="archive" label="Archive" onPress={onArchive} />}
      {!(archived && isUsed) && (
        <Button testID="delete" kind="danger" icon="trash" label="Delete" onPress={handleDelete} />
      )}
    </>
  );
}
