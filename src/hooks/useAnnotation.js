import { useRef, useState } from 'react';

import useAppState from './useAppState';
import { SESSION, checkedRow } from '../rules/schema';
import { noteProblem } from '../rules/text';
import { failureOf } from '../services/failures';
import { ask, confirmLoss } from '../stores/dialogs';
import { annotateSession, findSession } from '../stores/savedSessions';

/**
 * @typedef {Partial<import('../rules/schema').Session> & { note: string, earlierNote: string }} Edits
 *   The fields that have been edited. `note` is as typed, so it may be too long, and `earlierNote`
 *   is the record's when the editing began.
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

/** Writes nothing unless the record is stored, and would change. */
async function store(id, edits) {
  const stored = findSession(id);
  const edited = stored && checkedRow(SESSION, { ...stored, ...edits });
  if (JSON.stringify(edited) !== JSON.stringify(stored)) await annotateSession(id, edits);
}

/**
 * The editing of a session's fields. `values` has all of them, and `edit` takes any.
 * @param {import('../rules/schema').Session} session
 * @param {Edits} [initial] Those of an editing that goes on.
 */
export default function useAnnotation(session, initial) {
  const { id } = session;
  const [opened] = useState(() => findSession(id) ?? session);
  const [edits, setEdits] = useState(
    initial ?? { note: opened.note ?? '', earlierNote: opened.note ?? '' },
  );
  // A save can be slow and typing goes on meanwhile, so saving reads these and not a render's state.
  const latest = useRef(edits);
  const lastFittingNote = useRef('');
  const lastSave = useRef(Promise.resolve(null));

  function edit(changes) {
    if (!noteProblem(latest.current.note)) lastFittingNote.current = latest.current.note;
    latest.current = { ...latest.current, ...changes };
    setEdits(latest.current);
  }

  /** Saves the edits with this note, after any earlier save. Resolves to a Failure, or null. */
  function trySave(note) {
    const saving = { ...latest.current, note };
    lastSave.current = lastSave.current.then(() => store(id, saving)).then(() => null, failureOf);
    return lastSave.current;
  }

  // The app may be ended in the background. A failure here shows when the user leaves the screen.
  useAppState((state) => {
    if (state !== 'background') return;
    const { note } = latest.current;
    // What came before a note that is too long is better than nothing, but replaces nothing.
    trySave(noteProblem(note) ? findSession(id)?.note || lastFittingNote.current : note);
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

  return { values: { ...opened, ...edits }, edits, edit, saveBeforeLeaving };
}
