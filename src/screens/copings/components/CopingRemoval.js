import Button from '../../../components/Button';
import { confirmLoss } from '../../../hooks/useDialog';
import { currentDraft } from '../../../hooks/useDraft';
import useLibrary from '../../../hooks/useLibrary';
import { isCopingUsed } from '../../../rules/copings';
import { archiveCoping, deleteCoping, saveCoping } from '../../../services/copingService';

/** Archive and Delete for a stored coping. `finishWith(task)` runs one and closes the form. */
export default function CopingRemoval({ coping, edited, finishWith }) {
  const { id, name, archived } = coping;
  const isUsed = useLibrary(({ sessions }) => isCopingUsed(id, sessions, currentDraft()));

  async function handleDelete() {
    const isSure = await confirmLoss({
      title: `Delete “${name}”?`,
      message: isUsed
        ? 'Your sessions use it, so it will be archived instead and they will keep its name.'
        : "This can't be undone.",
      confirm: isUsed ? 'Archive' : 'Delete',
      cancel: 'Keep it',
    });
    if (isSure) finishWith(() => deleteCoping(id, currentDraft()));
  }

  const handleArchive = () => finishWith(() => saveCoping(edited).then(() => archiveCoping(id)));

  return (
    <>
      {!archived && <Button kind="second" icon="archive" label="Archive" onPress={handleArchive} />}
      {!(archived && isUsed) && (
        <Button testID="delete" kind="danger" icon="trash" label="Delete" onPress={handleDelete} />
      )}
    </>
  );
}
