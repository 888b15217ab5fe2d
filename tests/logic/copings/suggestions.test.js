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

test('an empty list starts with breathing, and then with the last idea taken', () => {
  expect(choicesOnPick([], [])).toMatchObject({ rows: [], main: BREATH });
  const { rows, ideas, main } = choicesOnPick([COPINGS[0], COPINGS[2]], [BREATH, WALK]);
  expect([rows, ideas.length, main]).toEqual([[], 7, WALK]);
  expect(ideas.flatMap(({ coping }) => coping ?? [])).toEqual([COPINGS[0], COPINGS[2]]);
});

test('a list has no main button, and ideas only while it is short', () => {
  const [short, long] = [4, 5].map((count) => choicesOnPick(COPINGS.slice(0, count), []));
  expect([short.ideas.length, short.main, long.ideas.length]).toEqual([3, undefined, 0]);
});

test('every active coping can be picked in exactly one place', () => {
  const own = [8, 9, 10, 11, 12].map((n) => aCoping(n, { name: `Own ${n}`, guideType: 'walk' }));
  fc.assert(
    fc.property(
      fc.subarray([...COPINGS, ...own]),
      fc.shuffledSubarray(SUGGESTIONS),
      (copings, pressed) => {
        const { rows, ideas, main } = choicesOnPick(copings, pressed);
        const shown = [...rows, ...ideas.flatMap(({ coping }) => coping ?? [])];
        expect(shown.map(({ id }) => id).sort()).toEqual(copings.map(({ id }) => id).sort());
        if (rows.length === 0) expect(ideas.map(({ suggestion }) => suggestion)).toContain(main);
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
  expect(takeSuggestion([{ ...own, archived: true }], aCoping(1, SUGGESTIONS[2]))).toEqual([own]);
});
