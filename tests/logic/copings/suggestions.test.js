import * as fc from 'fast-check';

import { SUGGESTIONS } from '../../../src/data/suggestions';
import {
  choicesOnPick,
  openSuggestions,
  takeSuggestion,
} from '../../../src/rules/copings/suggestions';
import { SEEDED } from '../../support/arbitraries';
import { COPINGS, aCoping } from '../../support/histories';

const [BREATH, , WALK] = SUGGESTIONS;

test('an idea that is taken stays among the ideas', () => {
  const { rows, ideas } = choicesOnPick([COPINGS[0], COPINGS[2]], [BREATH, WALK]);
  expect([rows, ideas.length]).toEqual([[], 7]);
  expect(ideas.flatMap(({ coping }) => coping ?? [])).toEqual([COPINGS[0], COPINGS[2]]);
});

test('a list has ideas only while it is short', () => {
  const [short, long] = [4, 5].map((count) => choicesOnPick(COPINGS.slice(0, count), []));
  expect([short.ideas.length, long.ideas.length]).toEqual([3, 0]);
});

test('every active coping can be picked in exactly one place', () => {
  const own = [8, 9, 10, 11, 12].map((n) => aCoping(n, { name: `Own ${n}`, guideType: 'walk' }));
  fc.assert(
    fc.property(
      fc.subarray([...COPINGS, ...own]),
      fc.shuffledSubarray(SUGGESTIONS),
      (copings, pressed) => {
        const { rows, ideas } = choicesOnPick(copings, pressed);
        const shown = [...rows, ...ideas.flatMap(({ coping }) => coping ?? [])];
        expect(shown.map(({ id }) => id).sort()).toEqual(copings.map(({ id }) => id).sort());
      },
    ),
    SEEDED,
  );
});

test('taking a suggestion again makes no second coping', () => {
  const archived = [aCoping(0, { ...SUGGESTIONS[0], archived: true })];
  expect(openSuggestions(archived)).toHaveLength(7);
  const taken = takeSuggestion(archived, aCoping(1, SUGGESTIONS[0]));
  expect(taken).toEqual([{ ...archived[0], archived: false }]);
  expect(openSuggestions(taken)).toEqual(SUGGESTIONS.slice(1));
});

test("an idea is not offered, or made again, under a name that is the user's own", () => {
  const own = aCoping(0, { name: 'walk' });
  expect(openSuggestions([own]).map(({ name }) => name)).not.toContain('Walk');
  expect(takeSuggestion([own], aCoping(1, WALK))).toEqual([own]);
});

test("an archived coping of an idea's name comes back with that idea's guide", () => {
  const own = aCoping(0, { name: 'deep breath', guideType: 'write' });
  expect(takeSuggestion([{ ...own, archived: true }], aCoping(1, BREATH))).toEqual([
    { ...own, guideType: 'breathe' },
  ]);
});
