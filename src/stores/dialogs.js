import { create } from 'zustand';

/** Dialogs that wait to be answered. DialogHost shows the first. */
const useDialogs = create(() => []);

let lastKey = 0;

/**
 * Shows `{ title, message, choices }` and resolves to the id of the choice made. A choice is
 * `{ id, label, kind }`. Backing out answers 'cancel'. A question is never asked twice at once.
 */
export function ask(question) {
  if (useDialogs.getState().some((dialog) => dialog.question.title === question.title))
    return Promise.resolve(null);

  return new Promise((resolve) => {
    const key = (lastKey += 1);
    const answer = (id) => {
      useDialogs.setState((dialogs) => dialogs.filter((dialog) => dialog.key !== key), true);
      resolve(id);
    };
    useDialogs.setState((dialogs) => [...dialogs, { key, question, answer }], true);
  });
}

/** Asks before something is lost. The safe answer is the prominent one. */
export async function confirmLoss({ title, message, confirm, cancel }) {
  const choices = [
    { id: 'cancel', label: cancel, kind: 'main' },
    { id: 'confirm', label: confirm, kind: 'danger' },
  ];
  return (await ask({ title, message, choices })) === 'confirm';
}

export const dropDialogs = () => useDialogs.setState([], true);

export default function useFirstDialog() {
  return useDialogs((dialogs) => dialogs[0]);
}
