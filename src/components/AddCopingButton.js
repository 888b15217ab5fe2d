import { MAX_ACTIVE_COPINGS } from '../data/limits';
import { ROUTES } from '../data/routes';
import useGoTo from '../hooks/useGoTo';
import useSavedData from '../hooks/useSavedData';
import { isFull } from '../rules/copings/list';
import { ask } from '../stores/dialogs';
import Button from './ui/Button';

const NO_ROOM = {
  title: 'Your list is full',
  message: `You can have up to ${MAX_ACTIVE_COPINGS} copings. To make room, edit one and choose Archive.`,
  choices: [{ id: 'confirm', label: 'OK', kind: 'main' }],
};

/** Opens the form, unless what is typed there could not be saved. */
export default function AddCopingButton({ kind }) {
  const goTo = useGoTo();
  const hasRoom = useSavedData((saved) => !isFull(saved.copings));
  return (
    <Button
      testID="add"
      kind={kind}
      icon="plus"
      label="Add a coping"
      onPress={() => (hasRoom ? goTo(ROUTES.COPING_FORM, {}) : ask(NO_ROOM))}
    />
  );
}
