// The steps of a session that need more than the reducer: an id, the clock, storage or a question.
import { create } from 'zustand';

import { confirmLoss } from './dialogs';
import { currentDraft, dispatch } from './draft';
import { saveSession } from './savedSessions';
import { STEP } from '../data/steps';
import { toSession } from '../rules/session/draft';
import { currentStamp } from '../services/clock';
import { failureOf } from '../services/failures';
import { newId } from '../services/ids';

/**
 * The latest attempt to save: whether it `isSaved`, or else any `failure`, and an `outcome` that
 * resolves to whether it worked.
 */
export const useSaveAttempt = create(() => ({ isSaved: false, failure: null, outcome: null }));

export const startSession = (emotionId) =>
  dispatch({ type: 'pickEmotion', id: newId(), emotionId, at: currentStamp() });

export function saveDraft() {
  function settle(failure) {
    useSaveAttempt.setState({ isSaved: !failure, failure });
    return !failure;
  }
  const outcome = saveSession(toSession(currentDraft())).then(
    () => settle(null),
    (error) => settle(failureOf(error)),
  );
  useSaveAttempt.setState({ isSaved: false, failure: null, outcome });
}

export function seeResult() {
  if (currentDraft()?.step !== STEP.RECHECK) return;
  dispatch({ type: 'seeResult', at: currentStamp() });
  saveDraft();
}

export const closeSession = () => dispatch({ type: 'close' });

export async function askToQuit() {
  const isSure = await confirmLoss({
    title: 'Quit this session?',
    message: "Progress so far won't be saved.",
    confirm: 'Quit',
    cancel: 'Keep going',
  });
  if (isSure) closeSession();
}
