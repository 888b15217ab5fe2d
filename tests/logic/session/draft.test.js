import * as fc from 'fast-check';

import { SESSION, readRow } from '../../../src/rules/schema';
import { reduceDraft, toSession } from '../../../src/rules/session/draft';
import { screensOf } from '../../../src/rules/session/screens';
import { SEEDED } from '../../support/arbitraries';
import { aSession, idOf } from '../../support/histories';
import SessionModel, { walks } from '../../support/SessionModel';

const AT = '2027-01-06T10:00:00.000+00:00';
const NEXT = { strength: 'confirmStrength', guide: 'finishGuide', recheck: 'seeResult' };
const ACTION_STEPS = {
  pickEmotion: 'emotion',
  leaveTab: 'emotion',
  tap: 'strength',
  less: 'strength',
  reset: 'strength',
  confirmStrength: 'strength',
  pickCoping: 'coping',
  finishGuide: 'guide',
  stroke: 'recheck',
  slide: 'recheck',
  tryAnother: 'recheck',
  seeResult: 'recheck',
};

const stepOf = (draft) => draft?.step ?? 'emotion';
const stackOf = (draft) => ['emotion', ...screensOf(draft).map(({ step }) => step)];
const act = (draft, type, fields) =>
  reduceDraft(draft, {
    type,
    id: idOf(1),
    at: AT,
    emotionId: 'anger',
    copingId: idOf(2),
    level: 7,
    ...fields,
  });
const play = (types, from = null) => types.reduce((draft, type) => act(draft, type), from);

function typeOf({ name }, step) {
  if (name === 'pick') return step === 'emotion' ? 'pickEmotion' : 'pickCoping';
  return { next: NEXT[step], quit: 'close' }[name] ?? name;
}

const TO_RECHECK = ['pickEmotion', 'tap', 'confirmStrength', 'pickCoping', 'finishGuide'];

test('1,000 random walks agree with a separate model', () => {
  let savedCount = 0;
  let deepest = 0;

  fc.assert(
    fc.property(walks(60), (walk) => {
      const model = new SessionModel();
      let draft = null;

      for (const numbers of walk) {
        const move = model.choose(numbers);
        const earlier = stackOf(draft);
        model.apply(move);
        if (move.name !== 'cancel') draft = act(draft, typeOf(move, stepOf(draft)), move);

        if (move.name === 'back') expect(stackOf(draft)).toEqual(earlier.slice(0, -1));
        if (draft?.step === 'result') {
          const session = toSession(draft);
          expect(session).toMatchObject(model.saved.at(-1));
          expect(readRow(SESSION, session)).toEqual({ row: aSession(0, session) });
          savedCount += 1;
          draft = act(draft, 'close');
        }
        expect(stackOf(draft).join()).toBe(model.screens.join());
        deepest = Math.max(deepest, model.tries.length);
        // No dead end: the forward actions alone finish the session from here.
        expect(play([...TO_RECHECK, 'seeResult'], draft).step).toBe('result');
      }
    }),
    { ...SEEDED, numRuns: 1000 },
  );

  expect(savedCount).toBeGreaterThan(500);
  expect(deepest).toBeGreaterThanOrEqual(4);
});

test.each([0, 1, 3, 4, 5, 6])(
  'after %i actions, an action from another step changes nothing',
  (count) => {
    const draft = play([...TO_RECHECK, 'seeResult'].slice(0, count));
    const foreign = Object.keys(ACTION_STEPS).filter(
      (type) => ACTION_STEPS[type] !== stepOf(draft),
    );
    for (const type of foreign) expect(act(draft, type)).toBe(draft);
  },
);

test('picking again keeps the strength and takes the new emotion and time', () => {
  const later = '2027-01-07T00:01:00.000+00:00';
  const draft = act(play(['pickEmotion', 'tap', 'tap', 'back']), 'pickEmotion', {
    emotionId: 'fear',
    at: later,
  });
  expect(draft).toMatchObject({ emotionId: 'fear', startedAt: later, before: 10, tapCount: 2 });
});

test('a session stops taking copings at the 100 that a backup may hold', () => {
  const rounds = Array.from({ length: 120 }, () => [
    'tryAnother',
    'pickCoping',
    'finishGuide',
  ]).flat();
  const draft = play([...TO_RECHECK, ...rounds]);
  expect(draft.copingIds).toHaveLength(100);
  expect(draft.step).toBe('recheck');
});

test.each([NaN, Infinity, undefined])('a slide to %s changes nothing', (level) => {
  expect(act(play(TO_RECHECK), 'slide', { level }).after).toBe(5);
});
