import { byId } from '../../../../src/rules/records';
import { summarize } from '../../../../src/rules/stats';
import { busiestText } from '../../../../src/rules/stats/wording/hours';
import { unrankedText } from '../../../../src/rules/stats/wording/ranking';
import { fixtureJson } from '../../../support/fixtures';
import { COPINGS, aSession } from '../../../support/histories';
import sentencesOf from '../../../support/statsSentences';

function trendOf(name, readOn) {
  const { timeZone, now, sessions } = fixtureJson(`stats-cases/trend-${name}.json`);
  setTimeZone(timeZone);
  const { verdict, reason } = sentencesOf(summarize(sessions, new Date(readOn ?? now))).trend;
  return `${verdict}: ${reason}`;
}

test('the trend has both numbers and their dates, and the year once it is past', () => {
  expect([
    trendOf('milder'),
    trendOf('stronger'),
    trendOf('unclear'),
    trendOf('stopped', '2029-01-01'),
  ]).toEqual([
    'Feelings got milder over the weeks: on average, sessions began at 80% (3–28 Jan), later at 50% (29 Jan – 23 Feb).',
    'Feelings got stronger over the weeks: on average, sessions began at 46% (30 Dec – 28 Jan), later at 69% (30 Jan – 28 Feb).',
    'No clear change over the weeks: on average, sessions began at 61% (5 Dec – 15 Jan), later at 62% (16 Jan – 26 Feb).',
    'Feelings got milder over the weeks: on average, sessions began at 71% (26 Aug – 27 Sep 2026), later at 43% (28 Sep – 30 Oct 2026).',
  ]);
});

test('a coping that mostly made things worse is never shown by its relief alone', () => {
  const sessions = [80, 90, 25].map((after) =>
    aSession(after, { before: 40, after, copingIds: [COPINGS[1].id] }),
  );
  const { rankingTitle, rankings, picks } = sentencesOf(
    summarize(sessions, new Date('2027-01-06')),
  );
  const { best, lines } = picks.find(({ emotionId }) => emotionId === 'anger');
  expect(rankingTitle).toBe('What you have tried');
  expect(rankings[0].rows).toEqual([[COPINGS[1].id, 'eased 1 of 3 times', '5.0']]);
  expect([best, lines[0][1]]).toEqual([null, 'Anger eased 1 of 3 times']);
});

test.each([
  [[1, 1, 1, 1, 1], 'No single hour stands out. The tallest bars are 1 session each.'],
  [[3, 0, 3], 'Most often between 12 and 1 AM, and between 2 and 3 AM, with 3 sessions each.'],
])('hours that tie, %j, do not read as a length of time', (hours, text) => {
  expect(busiestText(hours, false)).toBe(text);
});

test('the last hour of the day ends at midnight', () => {
  const hours = [...Array(23).fill(0), 1200];
  expect([true, false].map((is24Hour) => busiestText(hours, is24Hour))).toEqual([
    'Most often between 23:00 and 00:00, with 1,200 sessions.',
    'Most often between 11 PM and 12 AM, with 1,200 sessions.',
  ]);
});

test('only active copings are named as not ranked yet', () => {
  const copings = COPINGS.map((coping, index) => ({ ...coping, archived: index === 3 }));
  const unranked = [2, 2, 1, 1].map((uses, index) => ({ copingId: COPINGS[index].id, uses }));
  expect(unrankedText(unranked, byId(copings))).toBe(
    'Not ranked yet: Deep breath and Stretch need 1 more try. Walk needs 2 more tries.',
  );
});
