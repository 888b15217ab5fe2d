import { suggestedCoping } from '../../../src/rules/session/suggested';
import { tally } from '../../../src/rules/stats/tally';
import { COPINGS, aSession } from '../../support/histories';

const [BREATH, STRETCH, WALK] = COPINGS;

/** Sessions of anger that began at 60. */
const tries = (copings, afters, fields) =>
  afters.map((after) => aSession(0, { after, copingIds: copings.map(({ id }) => id), ...fields }));

const suggested = (sessions, untried = COPINGS) =>
  suggestedCoping(tally(sessions), 'anger', untried)?.coping;

test('the best of those that have helped this feeling, with its rank', () => {
  const sessions = [
    ...tries([STRETCH], [50, 50, 50]),
    ...tries([WALK], [20, 20, 20, 20, 70]),
    ...tries([BREATH], [0, 0, 0], { emotionId: 'fear' }),
  ];
  expect(suggestedCoping(tally(sessions), 'anger', COPINGS)).toMatchObject({
    coping: WALK,
    rank: { eased: 4, uses: 5 },
  });
  expect(suggested(sessions, [BREATH, STRETCH])).toBe(STRETCH);
});

test('not one that made it worse each time, until another brought it down', () => {
  expect(suggested(tries([STRETCH, WALK], [30, 30, 30]))).toBe(WALK);
  expect(suggested(tries([STRETCH, WALK], [30, 30, 30]), [STRETCH])).toBeUndefined();
});

test.each([
  ['two drops of 1 and a rise of 55', [39, 39, 95], 40, false],
  ['drops that a rise just cancels', [50, 50, 80], 60, false],
  ['drops that outweigh it by 1', [50, 50, 79], 60, true],
  ['half of its uses eased', [0, 0, 60, 60], 60, false],
  ['more than half', [0, 0, 0, 60, 60], 60, true],
  ['only two uses', [0, 0], 60, false],
])('with %s', (name, afters, before, hasHelped) => {
  expect(suggested(tries([WALK], afters, { before }), [WALK]) === WALK).toBe(hasHelped);
});

test('a coping that is tried first and again last counts once, as the last', () => {
  expect(
    suggestedCoping(tally(tries([WALK, STRETCH, WALK], [0, 0, 0])), 'anger', [STRETCH, WALK]),
  ).toMatchObject({ coping: WALK, rank: { uses: 3 } });
});

test("failing that, breathing, with no count, unless it is ranked and hasn't helped", () => {
  expect(suggestedCoping(tally(tries([BREATH], [90, 90])), 'anger', COPINGS)).toEqual({
    coping: BREATH,
  });
  expect(suggestedCoping(tally(tries([BREATH], [90, 90, 90])), 'anger', COPINGS)).toBeNull();
});
