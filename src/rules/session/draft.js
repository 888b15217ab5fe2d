import { MAX_COPINGS_PER_SESSION, MAX_LEVEL } from '../../data/limits';
import { STEP } from '../../data/steps';

export const TAP_POINTS = 5;
export const STROKE_POINTS = 2;

/**
 * @typedef {import('../schema').Session & { step: string, levelsAtPick: number[] }} Draft
 * The session in progress. `step` is one of STEP. `endedAt` is null until Result. `levelsAtPick`
 * holds, for each coping, the level when it was picked: going back past the coping restores it.
 */

/**
 * @typedef {{ type: 'pickEmotion', id: string, emotionId: string, at: string }
 *   | { type: 'pickCoping', copingId: string }
 *   | { type: 'slide', level: number }
 *   | { type: 'seeResult', at: string }
 *   | { type: 'tap' | 'less' | 'reset' | 'confirmStrength' | 'finishGuide' | 'stroke' | 'tryAnother' }
 *   | { type: 'back' | 'leaveTab' | 'close' }} DraftAction
 */

const BLANK = {
  step: STEP.EMOTION,
  endedAt: null,
  before: 0,
  after: 0,
  tapCount: 0,
  copingIds: [],
  triggerId: null,
  note: null,
  levelsAtPick: [],
};

export const canLeaveStrength = (draft) => draft.before >= TAP_POINTS;
export const canTryAnother = (draft) => draft.copingIds.length < MAX_COPINGS_PER_SESSION;

/** Whether the change from `previous` brought the strength to 100. */
export const hasJustPeaked = (draft, previous) =>
  previous?.before < MAX_LEVEL && draft?.before === MAX_LEVEL;

const clamp = (level) => Math.min(MAX_LEVEL, Math.max(0, Math.round(level)));

// Each step's actions return the fields that they change, or null to end the draft.
const ACTIONS = {
  [STEP.EMOTION]: {
    pickEmotion: (draft, { id, emotionId, at }) => ({
      step: STEP.STRENGTH,
      id,
      emotionId,
      startedAt: at,
    }),
    leaveTab: () => null,
  },
  [STEP.STRENGTH]: {
    tap: ({ before, tapCount }) => ({ before: clamp(before + TAP_POINTS), tapCount: tapCount + 1 }),
    less: ({ before }) => ({ before: clamp(before - TAP_POINTS) }),
    reset: () => ({ before: 0 }),
    confirmStrength: (draft) =>
      canLeaveStrength(draft) ? { step: STEP.COPING, after: draft.before } : {},
    back: () => ({ step: STEP.EMOTION }),
  },
  [STEP.COPING]: {
    pickCoping: ({ copingIds, levelsAtPick, after }, { copingId }) => ({
      step: STEP.GUIDE,
      copingIds: [...copingIds, copingId],
      levelsAtPick: [...levelsAtPick, after],
    }),
    back: ({ copingIds }) => ({ step: copingIds.length > 0 ? STEP.RECHECK : STEP.STRENGTH }),
  },
  [STEP.GUIDE]: {
    finishGuide: () => ({ step: STEP.RECHECK }),
    back: ({ copingIds, levelsAtPick }) => ({
      step: STEP.COPING,
      copingIds: copingIds.slice(0, -1),
      levelsAtPick: levelsAtPick.slice(0, -1),
      after: levelsAtPick.at(-1),
    }),
  },
  [STEP.RECHECK]: {
    stroke: ({ after }) => ({ after: clamp(after - STROKE_POINTS) }),
    // In a browser, the slider reports NaN for a touch at the very edge of the window.
    slide: (draft, { level }) => (Number.isFinite(level) ? { after: clamp(level) } : {}),
    tryAnother: (draft) => (canTryAnother(draft) ? { step: STEP.COPING } : {}),
    seeResult: (draft, { at }) => ({ step: STEP.RESULT, endedAt: at }),
    back: () => ({ step: STEP.GUIDE }),
  },
  [STEP.RESULT]: {},
};

/**
 * An action from another step changes nothing.
 * @param {Draft | null} draft Null when there is no session in progress.
 * @param {DraftAction} action
 * @returns {Draft | null}
 */
export function reduceDraft(draft, action) {
  if (action.type === 'close') return null;

  const current = draft ?? BLANK;
  const act = ACTIONS[current.step][action.type];
  if (!act) return draft;
  const changes = act(current, action);
  return changes && { ...current, ...changes };
}

/** @type {(draft: Draft) => import('../schema').Session} */
export const toSession = ({ step, levelsAtPick, ...session }) => session;
