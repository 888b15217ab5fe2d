import * as fc from 'fast-check';

import { byId } from '../../src/rules/records';
import { summarize } from '../../src/rules/stats';
import { rankingScale } from '../../src/rules/stats/ranking';
import { busiestText, unrankedText } from '../../src/rules/stats/wording';
import { averageText, levelText } from '../../src/rules/wording';
import { SEEDED, sessionsNear } from '../support/arbitraries';
import { COPINGS, aSession } from '../support/histories';
import sentencesOf from '../support/statsSentences';

const NOW = new Date('2027-01-20T12:00Z');
const numbersIn = (text) => text.match(/\d+/g)?.map(Number) ?? [];
const shown = (average) => Number(levelText(average));

// Narrow ranges of levels make ties, and histories in which nothing helps.
const histories = fc
  .tuple(sessionsNear(NOW.getTime()), fc.constantFrom(1, 2, 101), fc.constantFrom(1, 4, 80))
  .map(([sessions, range, count]) =>
    sessions
      .slice(0, count)
      .map((one) => ({ ...one, before: one.before % range, after: one.after % range })),
  )
  .filter((sessions) => sessions.length > 0);

function checkChange(text, now, earlier) {
  const difference = shown(now.averageBefore) - shown(earlier.averageBefore);
  const [, points = 0, word] = text.match(
    /(?:(\d+) points? )?(milder|stronger|just as|too little)/,
  );
  if (Math.min(now.sessions, earlier.sessions) < 3) expect(word).toBe('too little');
  else
    expect([word, Number(points)]).toEqual([
      ['milder', 'just as', 'stronger'][Math.sign(difference) + 1],
      Math.abs(difference),
    ]);
  expect(text).not.toMatch(/session|worse|less|fewer|only/);
  return word;
}

test('no sentence contradicts the numbers beside it', () => {
  const seen = new Set();

  fc.assert(
    fc.property(histories, (sessions) => {
      const stats = summarize(sessions, NOW);
      const { overview, week, month, ranking, unranked, busiest } = sentencesOf(stats);

      expect(numbersIn(overview)).toEqual([
        ...new Set([stats.averageBefore, stats.averageAfter].map(shown)),
      ]);
      expect(overview.includes('one session')).toBe(sessions.length === 1);
      seen.add(checkChange(week, stats.last7Days, stats.previous7Days));
      checkChange(month, stats.thisMonth, stats.lastMonth);

      const figures = stats.ranking.map(({ averageRelief }) => averageText(averageRelief));
      expect(ranking.detail.includes('No real relief')).toBe(
        figures.length > 0 && figures.every((figure) => figure === '0.0'),
      );
      expect(Math.max(0, ...figures)).toBeLessThanOrEqual(rankingScale(stats.ranking));
      seen.add(ranking.title);
      for (const { copingId, uses } of stats.unranked) {
        expect(unranked).toMatch(
          new RegExp(`${byId(COPINGS).get(copingId).name}[^.]* ${3 - uses} more`),
        );
      }

      const most = Math.max(...stats.hours);
      const peaks = stats.hours.flatMap((count, hour) => (count === most ? hour : []));
      expect(busiest.includes('tied')).toBe(peaks.length > 1);
      if (peaks.length > 3) expect(numbersIn(busiest)).toEqual([peaks.length, most]);
      else
        expect(
          busiest
            .match(/\d\d(?=:00)/g)
            .slice(0, peaks.length)
            .map(Number),
        ).toEqual(peaks);
      if (sessions.length > 1) expect(numbersIn(busiest).at(-1)).toBe(most);
    }),
    { ...SEEDED, numRuns: 400 },
  );

  expect([...seen].sort()).toEqual([
    'Ranked so far',
    'What helps most',
    'What you have tried',
    'just as',
    'milder',
    'stronger',
    'too little',
  ]);
});

test('someone whose feelings have grown milder is told so, though their relief has fallen', () => {
  const on = (date, before, after) =>
    [1, 2, 3].map((number) =>
      aSession(number, { startedAt: `${date}T10:00:00.000+00:00`, before, after }),
    );
  const stats = summarize([...on('2026-12-10', 78, 40), ...on('2027-01-19', 34, 26)], NOW);
  expect(sentencesOf(stats).month).toBe(
    'So far this month, feelings started 44 points milder than in December.',
  );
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
