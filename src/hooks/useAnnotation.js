import { useRef, useState } from 'react';

import useAppState from './useAppState';
import { noteProblem, tidyNote } from '../rules/text';
import { failureOf } from '../services/failures';
import { ask, confirmLoss } from '../stores/dialogs';
import { annotateSession, findSession } from '../stores/savedSessions';

/**
 * @typedef {object} Edits
 * @property {string | null} triggerId
 * @property {string} note As typed, so it may be too long.
 * @property {string} earlierNote The record's note when the editing began.
 */

const retryQuestion = ({ title, detail = '' }) => ({
  title,
  message: `The session itself is saved. Only this tag and note are not. ${detail}`,
  choices: [
    { id: 'confirm', label: 'Try again', kind: 'main' },
    { id: 'leave', label: 'Leave without it', kind: 'danger' },
    { id: 'cancel', label: 'Keep editing', kind: 'quiet' },
  ],
});

const tooLongQuestion = ({ note, earlierNote }) => ({
  title: "Your note won't fit",
  message: noteProblem(note) + (earlierNote && ' If you leave, the record keeps its earlier note.'),
  confirm: 'Leave without it',
  cancel: 'Shorten it',
});

/** @returns {Edits} */
function storedEdits(id) {
  const session = findSession(id);
  const note = session?.note ?? '';
  return { triggerId: session?.triggerId ?? null, note, earlierNote: note };
}

async function store(id, { triggerId, note }) {
  const stored = findSession(id);
  if (stored && (stored.triggerId !== triggerId || stored.note !== tidyNote(note)))
    await annotateSession(id, { triggerId, note });
}

/**
 * The tag and note being edited for the session with this id.
 * @param {Edits} [initial] Those of an editing that goes on.
 */
export default function useAnnotation(id, initial) {
  const [edits, setEdits] = useState(() => initial ?? storedEdits(id));
  // A save can be slow and typing goes on meanwhile, so saving reads these and not a render's state.
  const latest = useRef(edits);
  const lastFittingNote = useRef('');
  const lastSave = useRef(Promise.resolve(null));

  function edit(changes) {
    if (!noteProblem(latest.current.note)) lastFittingNote.current = latest.current.note;
    latest.current = { ...latest.current, ...changes };
    setEdits(latest.current);
  }

  /** Saves the tag and this note, after any earlier save. Resolves to a Failure, or null. */
  function trySave(note) {
    const { triggerId } = latest.current;
    lastSave.current = lastSave.current
      .then(() => store(id, { triggerId, note }))
      .then(() => null, failureOf);
    return lastSave.current;
  }

  // The app may be ended in the background. A failure here shows when the user leaves the screen.
  useAppState((state) => {
    if (state !== 'background') return;
    const { note } = latest.current;
    // What came before a note that is too long is better than nothing, but replaces nothing.
    trySave(noteProblem(note) ? storedEdits(id).note || lastFittingNote.current : note);
  });

  /** Resolves to whether the screen may close. */
  async function saveBeforeLeaving() {
    const saving = latest.current;
    const isTooLong = Boolean(noteProblem(saving.note));
    if (isTooLong && !(await confirmLoss(tooLongQuestion(saving)))) return false;

    let failure;
    while ((failure = await trySave(isTooLong ? saving.earlierNote : saving.note))) {
      const answer = await ask(retryQuestion(failure));
      if (answer !== 'confirm') return answer === 'leave';
    }
    return latest.current === saving || saveBeforeLeaving();
  }

  return { edits, edit, saveBeforeLeaving };
}
