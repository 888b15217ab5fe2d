import { useMemo } from 'react';

import Button from '../../../components/ui/Button';
import useSavedData from '../../../hooks/useSavedData';
import { isCopingUsed } from '../../../rules/copings/list';
import { shownName } from '../../../rules/copings/names';
import { confirmLoss } from '../../../stores/dialogs';
import { currentDraft } from '../../../stores/draft';
import { archiveCoping, deleteCoping } from '../../../stores/savedCopings';

const NOT_SAVED = "Your changes here won't be saved.";
const STILL_USED =
  'Your sessions use it, so it will be archived instead and they will keep its name.';

/** Both act on the coping as it is stored. Only Save writes what is in the form. */
export default function CopingRemoval({ coping, isEdited, finishWith }) {
  const { id, archived } = coping;
  const sessions = useSavedData((saved) => saved.sessions);
  const isUsed = useMemo(() => isCopingUsed(id, sessions, currentDraft()), [id, sessions]);

  async function handleArchive() {
    const question = {
      title: `Archive “${shownName(coping)}”?`,
      message: NOT_SAVED,
      confirm: 'Archive',
      cancel: 'Keep editing',
    };
    if (!isEdited || (await confirmLoss(question))) finishWith(() => archiveCoping(id));
  }

  async function handleDelete() {
    const archiving = isEdited ? `${STILL_USED} ${NOT_SAVED}` : STILL_USED;
    const isSure = await confirmLoss({
      title: `Delete “${shownName(coping)}”?`,
      message: isUsed ? archiving : "This can't be undone.",
      confirm: isUsed ? 'Archive' : 'Delete',
      cancel: 'Keep it',
    });
    if (isSure) finishWith(() => deleteCoping(id, currentDraft()));
  }

  return (
    <>
      {!archived && <Button kind="second" icon="archive" label="Archive" onPress={handleArchive} />}
      {!(archived && isUsed) && (
        <Button testID="delete" kind="danger" icon="trash" label="Delete" onPress={handleDelete} />
      )}
    </>
  );
}
