import { supportText } from '../../../src/rules/session/wording';

test.each([
  [100, 79, null],
  [100, 80, /stays this strong.*professional/],
  [30, 95, /stays this strong.*professional/],
  [30, 79, /keeps growing/],
  [30, 50, /keeps growing/],
  [30, 49, null],
  [60, 60, null],
  [5, 6, null],
  [5, 5, null],
])('from %i to %i, the line of support is %s', (before, after, text) => {
  expect(supportText({ before, after })).toEqual(text && expect.stringMatching(text));
});
