import { create } from 'zustand';

import { yieldToUi } from '../rules/pacing';

/**
 * @typedef {object} Question
 * @property {string} title
 * @property {string} [message]
 * @property {boolean} [isLow] It lies at the foot of the screen, and leaves the rest in view.
 * @property {(answer: Function) => object} [renderOptions] More answers than fit as buttons.
 * @property {{ id: string, label: string, kind: string }[]} [choices] Buttons; `id` is the answer.
 */

/** The questions that wait to be answered, and the label of any work that blocks the app. */
const useDialogs = create(() => ({ waiting: [], busyWith: null }));

let lastKey = 0;

const changeWaiting = (change) =>
  useDialogs.setState(({ waiting }) => ({ waiting: change(waiting) }));

/**
 * A question is never asked twice at once.
 * @param {Question} question
 * @returns {Promise<string | null>} The id of the choice made. Backing out answers 'cancel'.
 */
export function ask(question) {
  if (useDialogs.getState().waiting.some((dialog) => dialog.question.title === question.title))
    return Promise.resolve(null);

  return new Promise((resolve) => {
    const key = (lastKey += 1);
    const answer = (id) => {
      changeWaiting((waiting) => waiting.filter((dialog) => dialog.key !== key));
      resolve(id);
    };
    changeWaiting((waiting) => [...waiting, { key, question, answer }]);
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

/** Covers the app while `work` runs, so that nothing else can start. */
export async function whileBusy(label, work) {
  useDialogs.setState({ busyWith: label });
  try {
    await yieldToUi();
    return await work();
  } finally {
    useDialogs.setState({ busyWith: null });
  }
}

const isCovered = ({ waiting, busyWith }) => waiting.length > 0 || busyWith !== null;

/** What going back does while the app is covered. Returns whether it was. */
export function backOutOfDialog() {
  const state = useDialogs.getState();
  if (!state.busyWith) state.waiting[0]?.answer('cancel');
  return isCovered(state);
}

export const dropDialogs = () => changeWaiting(() => []);

export const useIsCovered = () => useDialogs(isCovered);

export default useDialogs;
