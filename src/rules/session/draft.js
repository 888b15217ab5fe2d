import { MAX_COPINGS_PER_SESSION, MAX_LEVEL } from '../../data/limits';

export const STEPS = ['emotion', 'strength', 'coping', 'guide', 'recheck', 'result'];
export const TAP_POINTS = 5;
export const STROKE_POINTS = 2;

const BLANK = {
  step: 'emotion',
  endedAt: null,
  before: 0,
  after: 0,
  tapCount: 0,
  copingIds: [],
  triggerId: null,
  note: null,
  // For each coping, the value when it was picked. Going back past the coping restores it.
  levelsAtPick: [],
};

export const canLeaveStrength = (draft) => draft.before >= TAP_POINTS;
export const canTryAnother = (draft) => draft.copingIds.length < MAX_COPINGS_PER_SESSION;

const clamp = (level) => Math.min(MAX_LEVEL, Math.max(0, Math.round(level)));

// Each step's actions return the fields that they change, or null to end the draft.
const ACTIONS = {
  emotion: {
    pickEmotion: (draft, { id, emotionId, at }) => ({
      step: 'strength',
      id,
      emotionId,
      startedAt: at,
    }),
    leaveTab: () => null,
  },
  strength: {
    tap: ({ before, tapCount }) => ({ before: clamp(before + TAP_POINTS), tapCount: tapCount + 1 }),
    reset: () => ({ before: 0 }),
    confirmStrength: (draft) =>
      canLeaveStrength(draft) ? { step: 'coping', after: draft.before } : {},
    back: () => ({ step: 'emotion' }),
  },
  coping: {
    pickCoping: ({ copingIds, levelsAtPick, after }, { copingId }) => ({
      step: 'guide',
      copingIds: [...copingIds, copingId],
      levelsAtPick: [...levelsAtPick, after],
    }),
    back: ({ copingIds }) => ({ step: copingIds.length > 0 ? 'recheck' : 'strength' }),
  },
  guide: {
    finishGuide: () => ({ step: 'recheck' }),
    back: ({ copingIds, levelsAtPick }) => ({
      step: 'coping',
      copingIds: copingIds.slice(0, -1),
      levelsAtPick: levelsAtPick.slice(0, -1),
      after: levelsAtPick.at(-1),
    }),
  },
  recheck: {
    stroke: ({ after }) => ({ after: clamp(after - STROKE_POINTS) }),
    slide: (draft, { level }) => ({ after: clamp(level) }),
    tryAnother: (draft) => (canTryAnother(draft) ? { step: 'coping' } : {}),
    seeResult: (draft, { at }) => ({ step: 'result', endedAt: at }),
    back: () => ({ step: 'guide' }),
  },
  result: {},
};

/** The session in progress, or null for none. An action from another step changes nothing. */
export function reduceDraft(draft, action) {
  if (action.type === 'close') return null;

  const current = draft ?? BLANK;
  const act = ACTIONS[current.step][action.type];
  if (!act) return draft;
  const changes = act(current, action);
  return changes && { ...current, ...changes };
}

export function toSession(draft) {
  const { id, startedAt, endedAt, emotionId, before, after, tapCount, copingIds, triggerId, note } =
    draft;
  return { id, startedAt, endedAt, emotionId, before, after, tapCount, copingIds, triggerId, note };
}
