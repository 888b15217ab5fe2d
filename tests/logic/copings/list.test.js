import {
  activeCopings,
  deleteCoping,
  moveCoping,
  putCoping,
  restoreCoping,
} from '../../../src/rules/copings/list';
import { COPINGS, aCoping, aSession } from '../../support/histories';

const namesOf = (copings) => activeCopings(copings).map(({ name }) => name);
const THIRTY = Array.from({ length: 30 }, (_, number) => aCoping(number));
const WALK = COPINGS[2];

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

test('two stored copings of one name can each be edited, and keep it', () => {
  const twins = [0, 1].map((number) => aCoping(number, { name: 'Walk' }));
  expect(putCoping(twins, { ...twins[1], icon: 'sun' })[1]).toEqual({ ...twins[1], icon: 'sun' });
});

test('an archived coping is not restored beside an active one of its name', () => {
  const twin = aCoping(70, { name: 'walk', archived: true });
  expect(() => restoreCoping([WALK, twin], twin.id)).toThrow('Rename one of them');
  expect(restoreCoping([{ ...WALK, archived: true }, twin], twin.id)[1].archived).toBe(false);
});
