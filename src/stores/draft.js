import { create } from 'zustand';

import { EMOTION_BY_ID } from '../data/emotions';
import { reduceDraft } from '../rules/session/draft';

/** The session in progress. Select the least that you need: a tap changes it many times a second. */
const useDraft = create(() => null);

export const currentDraft = useDraft.getState;

/** @param {import('../rules/session/draft').DraftAction} action */
export function dispatch(action) {
  useDraft.setState((draft) => reduceDraft(draft, action), true);
}

export const useDraftEmotion = () => useDraft((draft) => EMOTION_BY_ID[draft?.emotionId]);

export default useDraft;
