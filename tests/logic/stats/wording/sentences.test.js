import { byId } from '../../../../src/rules/records';
import { busiestText } from '../../../../src/rules/stats/wording/hours';
import { unrankedText } from '../../../../src/rules/stats/wording/ranking';
import { fixtureJson } from '../../../support/fixtures';
import { COPINGS, aSession } from '../../../support/histories';
import sentencesOf from '../../../support/statsSentences';

function cardOf(name, readOn) {
  const { timeZone, now, sessions } = fixtureJson(`stats-cases/trend-${name}.json`);
  setTimeZone(timeZone);
  const { verdict, runs, chart } = sentencesOf(sessions, new Date(readOn ?? now));
  return [verdict, ...runs.map((run) => run.join(': ')), chart.dates.join(' to ')].join('. ');
}

test('the first card gives its verdict, its two runs and its dates, with any other year', () => {
  expect([
    cardOf('two-years'),
    cardOf('unclear'),
    cardOf('back-worse'),
    cardOf('back-worse', '2029-01-01'),
  ]).toEqual([
    'Your feelings have got milder. first 20 sessions: from 82% to 66%. last 20 sessions: from 49% to 32%. 7 Mar 2025 to 28 Feb',
    "No clear change, and that's okay. first 17 sessions: from 67% to 51%. last 17 sessions: from 62% to 45%. 3 Nov 2026 to 26 Feb",
    'Recently your feelings have been stronger. 20 earlier sessions: from 53% to 37%. last 4 sessions: from 90% to 77%. 7 Dec 2026 to 2 Mar',
    'Your most recent feelings were stronger. 20 earlier sessions: from 53% to 37%. last 4 sessions: from 90% to 77%. 7 Dec 2026 to 2 Mar 2027',
  ]);
});

test.each([
  [3, 5, 'It needs 5 more sessions and 14 days from first session to last.'],
  [7, 14, 'It needs 1 more session.'],
  [9, 13, 'It needs 14 days from first session to last.'],
])('with %i sessions over %i days, the card says what a trend needs', (count, days, need) => {
  const sessions = Array.from({ length: count }, (_, index) =>
    aSession(index, { startedAt: `2026-12-${index > 0 ? 9 + days : 10}T10:00:00.000+00:00` }),
  );
  expect(sentencesOf(sessions, new Date('2027-01-06')).need).toBe(need);
});

test('a coping that mostly made things worse is never shown by its relief alone', () => {
  const sessions = [80, 90, 25].map((after) => aSession(after, { before: 40, after }));
  const { rankingTitle, rankings } = sentencesOf(sessions, new Date('2027-01-06'));
  expect(rankingTitle).toBe('What you have tried');
  expect(rankings[0].rows).toEqual([[COPINGS[0].id, 'eased 1 of 3', '5.0']]);
});

test.each([
  [[1, 1, 1, 1, 1], false, 'No hour stands out'],
  [[3, 0, 3], false, 'Most often 12–1 AM and 2–3 AM'],
  [[...Array(23).fill(0), 9], false, 'Most often 11 PM–12 AM'],
  [[...Array(23).fill(0), 9], true, 'Most often 23:00–00:00'],
])('the busiest hours, case %#', (hours, is24Hour, text) => {
  expect(busiestText(hours, is24Hour)).toBe(text);
});

test('only active copings are named as not ranked yet', () => {
  const copings = COPINGS.map((coping, index) => ({ ...coping, archived: index === 3 }));
  const unranked = [2, 2, 1, 1].map((uses, index) => ({ copingId: COPINGS[index].id, uses }));
  expect(unrankedText(unranked, byId(copings))).toBe(
    'Not ranked yet: Deep breath and Stretch need 1 more try. Walk needs 2 more tries.',
  );
});
