import { SUGGESTIONS } from '../../src/data/suggestions';
import {
  activeCopings,
  deleteCoping,
  moveCoping,
  putCoping,
  restoreCoping,
} from '../../src/rules/copings/list';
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
