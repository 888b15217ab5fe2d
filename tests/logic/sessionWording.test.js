import { FACES } from '../../src/data/drawings/faces';
import { EMOTION_IDS } from '../../src/data/emotions';
import { faceAt, faceOnResult } from '../../src/rules/session/faces';
import {
  clearedText,
  copingDetail,
  pickPrompt,
  supportText,
} from '../../src/rules/session/wording';

test('each feeling has three faces that no other has', () => {
  const faces = EMOTION_IDS.flatMap((id) =>
    [5, 40, 75].map((level) => JSON.stringify(faceAt(id, level))),
  );
  expect(new Set(faces).size).toBe(24);
  expect(faces.join()).not.toMatch(/NaN|undefined/);
});

test.each([
  [100, 98, FACES.gentle],
  [30, 30, FACES.gentle],
  [80, 50, FACES.smile],
  [80, 20, FACES.happy],
])('from %i to %i, Pofu is only as glad as the numbers allow', (before, after, face) => {
  expect(faceOnResult({ before, after })).toBe(face);
});

test('a later pick says where the feeling stands', () => {
  expect([48, 65, 70].map((after) => pickPrompt({ before: 65, after, round: 1 }).line)).toEqual([
    'You are at 48%, down from 65%.',
    'You are still at 65%.',
    'You are at 70%, up from 65%.',
  ]);
});

test('a coping shows its average only if it is ranked and has helped', () => {
  const ranking = [
    { copingId: 'a', averageRelief: 28.46 },
    { copingId: 'b', averageRelief: 0.04 },
  ];
  expect(['a', 'b', 'c', 'd'].map((id) => copingDetail(id, ranking, ['a', 'c']))).toEqual([
    'Tried in this session\n28.5 points lighter on average',
    null,
    'Just tried',
    null,
  ]);
});

test('talking to someone is suggested from 80', () => {
  expect([79, 80].map((after) => supportText({ after }))).toEqual([
    null,
    expect.stringContaining('professional'),
  ]);
});

test.each([
  [40, 40, /^Every 100 points/],
  [100, 1, /^That cleared your first worry/],
  [199, 99, /^Every 100 points/],
  [200, 1, /^That cleared another worry/],
  [200, 0, /^Every 100 points/],
])('at %i points, %i of them new, the totals say %s', (total, relief, text) => {
  expect(clearedText(total, relief).text).toMatch(text);
});
