import { fitEdit, lengthOf, tidyNote } from '../../src/rules/text';

test('length is in code points, without the space around', () => {
  expect(['😀😀', '  深呼吸 ', '😮‍💨', ' '].map(lengthOf)).toEqual([2, 3, 3, 0]);
});

test('a blank note is null', () => {
  expect([' \n', '', null, ' a '].map(tidyNote)).toEqual([null, null, null, 'a']);
});

test.each([
  ['abc', 'abcde', 'abcde'],
  ['abcde', 'abcdef', 'abcde'],
  ['abcde', 'abcdee', 'abcde'],
  ['abcde', 'abXcde', 'abcde'],
  ['abc', 'aXYZWbc', 'aXYbc'],
  ['ab', 'abcdeb', 'abcde'],
  ['', '😀😀😀😀😀😀', '😀😀😀😀😀'],
  ['abc', '123456789', '12345'],
  ['', 'x'.repeat(100_000), 'xxxxx'],
])('with room for 5, an edit of "%s" keeps the old text (%#)', (previous, edited, kept) => {
  expect(fitEdit(previous, edited, 5)).toBe(kept);
});
