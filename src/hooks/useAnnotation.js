import { useState } from 'react';

import useAppState from './useAppState';
import { SAVE_FAILED } from '../data/messages';
import { tidyNote } from '../rules/text';
import { ask } from '../stores/dialogs';
import { annotateSession } from '../stores/savedSessions';

const RETRY_QUESTION = {
  title: SAVE_FAILED,
  message: 'The session itself is saved. Only this tag and note are not.',
  choices: [
    { id: 'confirm', label: 'Try again', kind: 'main' },
    { id: 'leave', label: 'Leave without it', kind: 'danger' },
    { id: 'cancel', label: 'Keep editing', kind: 'quiet' },
  ],
};

/** The tag and note being edited for a session. `stored` is its record, once it has one. */
export default function useAnnotation(id, stored) {
  const [triggerId, setTriggerId] = useState(stored?.triggerId ?? null);
  const [note, setNote] = useState(stored?.note ?? '');
  const isEdited =
    triggerId !== (stored?.triggerId ?? null) || tidyNote(note) !== (stored?.note ?? null);

  const trySave = () =>
    annotateSession(id, { triggerId, note }).then(
      () => true,
      () => false,
    );

  // The app may be ended in the background. A failure here shows when the user leaves the screen.
  useAppState((state) => state === 'background' && stored && isEdited && trySave());

  /** Resolves to whether the screen may close. */
  async function saveBeforeLeaving() {
    while (isEdited && !(await trySave())) {
      const answer = await ask(RETRY_QUESTION);
      if (answer !== 'confirm') return answer === 'leave';
    }
    return true;
  }

  return { triggerId, setTriggerId, note, setNote, isEdited, saveBeforeLeaving };
}
