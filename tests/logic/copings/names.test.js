import { nameProblem, shownName } from '../../../src/rules/copings/names';
import { aCoping } from '../../support/histories';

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

test('an imported name is shown on one line, and reorders nothing around it', () => {
  expect(
    ['Tea\r\nand\tcake', '\u202eTea', 'שלום', '\u200b'].map((name) => shownName({ name })),
  ).toEqual(['Tea and cake', 'Tea', '\u200e\u2068שלום\u2069', 'Unnamed coping']);
});
