import { SUGGESTIONS } from '../../src/data/suggestions';
import {
  activeCopings,
  deleteCoping,
  moveCoping,
  putCoping,
  restoreCoping,
} from '../../src/rules/copings/list';
import { nameProblem, shownName } from '../../src/rules/copings/names';
import { openSuggestions, takeSuggestion } from '../../src/rules/copings/suggestions';
import { aCoping, aSession } from '../support/histories';

const namesOf = (copings) => activeCopings(copings).map(({ name }) => name);
const THIRTY = Array.from({ length: 30 }, (_, number) => aCoping(number));

test('a name is trimmed and has 1 to 20 code points', () => {
  expect(namesOf(putCoping([], aCoping(0, { name: ` ${'😀'.repeat(20)} ` })))).toEqual([
    '😀'.repeat(20),
  ]);
  expect(() => putCoping([], aCoping(0, { name: '  ' }))).toThrow('Give it a name.');
  expect(() => putCoping([], aCoping(0, { name: 'x'.repeat(21) }))).toThrow(
    'This is 1 character too long.',
  );
});

test('only 30 are active, but a full list can still be edited', () => {
  const archived = aCoping(40, { archived: true });
  expect(() => putCoping(THIRTY, aCoping(31))).toThrow('up to 30 copings');
  expect(() => restoreCoping([...THIRTY, archived], archived.id)).toThrow('up to 30 copings');
  expect(namesOf(putCoping([...THIRTY.slice(1), archived], aCoping(31))).at(-1)).toBe('Coping 31');
  expect(namesOf(putCoping(THIRTY, aCoping(0, { name: 'Renamed' })))[0]).toBe('Renamed');
});

test('a move steps over archived copings, works on equal orders and stops at the ends', () => {
  const copings = [
    aCoping(0, { order: 5 }),
    aCoping(1, { order: 5, archived: true }),
    aCoping(2, { order: 5 }),
  ];
  expect(namesOf(moveCoping(copings, copings[2].id, -1))).toEqual(['Coping 2', 'Coping 0']);
  expect(moveCoping(copings, copings[0].id, -1)).toBe(copings);
});

test('deleting archives a coping that a record or the draft uses', () => {
  const coping = aCoping(0);
  const user = aSession(1, { copingIds: [coping.id] });
  expect(deleteCoping([coping], coping.id, [], null)).toEqual([]);
  expect(deleteCoping([coping], coping.id, [user], null)).toEqual([{ ...coping, archived: true }]);
  expect(deleteCoping([coping], coping.id, [], user)).toEqual([{ ...coping, archived: true }]);
});

test('taking a suggestion again makes no second coping', () => {
  const archived = [aCoping(0, { ...SUGGESTIONS[0], archived: true })];
  expect(openSuggestions(archived)).toHaveLength(7);
  const taken = takeSuggestion(archived, aCoping(1, SUGGESTIONS[0]));
  expect(taken).toEqual([{ ...archived[0], archived: false }]);
  expect(openSuggestions(taken)).toEqual(SUGGESTIONS.slice(1));
});

test.each([
  ['\u200b', 'Give it a name.'],
  ['\u3164\u2800\u200f', 'Give it a name.'],
  ['Tea\nand cake', 'Keep the name to one line.'],
  [' WALK ', 'You already have a coping with this name.'],
  ['Wa\u200blk', 'You already have a coping with this name.'],
  ['cafe\u0301', 'You have an archived coping with this name.'],
  ['🧘‍♀️', null],
  ['散歩', null],
])('the new name %j gets: %s', (name, problem) => {
  const copings = [aCoping(0, { name: 'Walk' }), aCoping(1, { name: 'Café', archived: true })];
  expect(nameProblem(aCoping(2, { name }), copings)).toBe(problem);
});

test('two stored copings of one name can each be edited, and keep it', () => {
  const twins = [0, 1].map((number) => aCoping(number, { name: 'Walk' }));
  expect(putCoping(twins, { ...twins[1], icon: 'sun' })[1]).toEqual({ ...twins[1], icon: 'sun' });
});

test("an idea is not offered, or made again, under a name that is the user's own", () => {
  const own = aCoping(0, { name: 'walk' });
  expect(openSuggestions([own]).map(({ name }) => name)).not.toContain('Walk');
  expect(takeSuggestion([{ ...own, archived: true }], aCoping(1, SUGGESTIONS[2]))).toEqual([own]);
});

test('an imported name is shown on one line, and reorders nothing around it', () => {
  expect(
    ['Tea\r\nand\tcake', '\u202eTea', 'שלום', '\u200b'].map((name) => shownName({ name })),
  ).toEqual(['Tea and cake', 'Tea', '\u2068שלום\u2069', 'Unnamed coping']);
});
