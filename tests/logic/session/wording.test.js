import { copingDetail, pickPrompt, supportText } from '../../../src/rules/session/wording';
import { summarize } from '../../../src/rules/stats';
import { COPINGS, aSession } from '../../support/histories';

test('a later pick says where the feeling stands', () => {
  expect([48, 65, 70].map((after) => pickPrompt({ before: 65, after }, 1).line)).toEqual([
    'You are at 48%, down from 65%.',
    'You are still at 65%.',
    'You are at 70%, up from 65%.',
  ]);
});

test('a row says what this session tried, and how often the feeling eased', () => {
  const [first, second, third] = COPINGS.map(({ id }) => id);
  const sessions = [80, 90, 25].map((after, index) =>
    aSession(index, { emotionId: 'sadness', before: 40, after, copingIds: [first] }),
  );
  const stats = summarize(sessions, new Date(2027, 0, 6));
  expect(
    [first, second, third].map((id) => copingDetail(stats, id, 'sadness', [first, third])),
  ).toEqual(['Tried in this session\nSadness eased 1 of 3 times', null, 'Just tried']);
});

test.each([
  [100, 79, null],
  [100, 80, /stays this strong.*professional/],
  [30, 95, /stays this strong.*professional/],
  [30, 75, /keeps growing/],
  [5, 5, null],
])('from %i to %i, the line of support is %s', (before, after, text) => {
  expect(supportText({ before, after })).toEqual(text && expect.stringMatching(text));
});
