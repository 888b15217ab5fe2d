import { lengthOf, noteProblem, tidyNote } from '../../src/rules/text';

test('length is in code points, without the space around', () => {
  expect(['😀😀', '  深呼吸 ', '😮‍💨', ' '].map(lengthOf)).toEqual([2, 3, 3, 0]);
});

test('a blank note is null', () => {
  expect([' \n', '', null, ' a '].map(tidyNote)).toEqual([null, null, null, 'a']);
});

test('a note past the limit is told by how much', () => {
  const letters = 'x'.repeat(99);
  expect([`${letters}y `, `${letters}🇯🇵`, 'x'.repeat(112)].map(noteProblem)).toEqual([
    null,
    'This is 1 character too long.',
    'This is 12 characters too long.',
  ]);
});
