import { useRef, useState } from 'react';

import useAppState from './useAppState';
import { SAVE_FAILED, SPACE_HINT } from '../data/messages';
import { noteProblem, tidyNote } from '../rules/text';
import { ask, confirmLoss } from '../stores/dialogs';
import { annotateSession, findSession } from '../stores/savedSessions';

const RETRY_QUESTION = {
  title: SAVE_FAILED,
  message: `The session itself is saved. Only this tag and note are not. ${SPACE_HINT}`,
  choices: [
    { id: 'confirm', label: 'Try again', kind: 'main' },
    { id: 'leave', label: 'Leave without it', kind: 'danger' },
    { id: 'cancel', label: 'Keep editing', kind: 'quiet' },
  ],
};

const tooLongQuestion = (note) => ({
  title: "Your note won't fit",
  message: noteProblem(note),
  confirm: 'Leave without it',
  cancel: 'Shorten it',
});

const editsOf = (session) => ({ triggerId: session?.triggerId ?? null, note: session?.note ?? '' });

/** The tag and note being edited for the session with this id. `initial` replaces the saved ones. */
export default function useAnnotation(id, initial) {
  const [edits, setEdits] = useState(() => initial ?? editsOf(findSession(id)));
  // A save can be slow and typing goes on meanwhile, so saving reads these and not a render's state.
  const latest = useRef(edits);
  const lastFittingNote = useRef(null);

  function edit(changes) {
    if (!noteProblem(latest.current.note)) lastFittingNote.current = latest.current.note;
    latest.current = { ...latest.current, ...changes };
    setEdits(latest.current);
  }

  /** Resolves to whether the record now has the tag and this note. */
  async function trySave(note) {
    const { triggerId } = latest.current;
    const stored = findSession(id);
    if (!stored || (stored.triggerId === triggerId && stored.note === tidyNote(note))) return true;
    return annotateSession(id, { triggerId, note }).then(
      () => true,
      () => false,
    );
  }

  const storedNote = () => editsOf(findSession(id)).note;

  // The app may be ended in the background. A failure here shows when the user leaves the screen.
  useAppState((state) => {
    const { note } = latest.current;
    if (state === 'background')
      trySave(noteProblem(note) ? (lastFittingNote.current ?? storedNote()) : note);
  });

  /** Resolves to whether the screen may close. */
  async function saveBeforeLeaving() {
    const saving = latest.current;
    const isTooLong = Boolean(noteProblem(saving.note));
    if (isTooLong && !(await confirmLoss(tooLongQuestion(saving.note)))) return false;

    while (!(await trySave(isTooLong ? storedNote() : saving.note))) {
      const answer = await ask(RETRY_QUESTION);
      if (answer !== 'confirm') return answer === 'leave';
    }
    return latest.current === saving || saveBeforeLeaving();
  }

  return { edits, edit, saveBeforeLeaving };
}
