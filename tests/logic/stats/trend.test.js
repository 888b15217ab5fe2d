import { summarize } from '../../../src/rules/stats';
import { aHistory, aSession } from '../../support/histories';
import referenceStats from '../../support/referenceStats';

const NOW = new Date('2027-01-06T12:00Z');
const run = (count, level) => Array(count).fill(level);

/** The sessions end `ago` days before today. The first is `days` days before the last, both counted. */
function statsOf(befores, { days = 14, ago = 0, afters = [] } = {}) {
  const sessions = befores.map((before, index) => {
    const back = ago + (index === 0 ? days - 1 : 0);
    const start = Date.parse('2027-01-06T01:00Z') - back * 86_400_000 + index * 60_000;
    const startedAt = new Date(start).toISOString().replace('Z', '+00:00');
    return aSession(index, { startedAt, before, after: afters[index] ?? 0 });
  });
  return summarize(sessions, NOW);
}

function trendOf(...given) {
  const { trend } = statsOf(...given);
  return (
    trend && `${trend.kind} ${trend.direction} ${trend.earlier.sessions}/${trend.later.sessions}`
  );
}

test.each([
  ['7 sessions are too few', [...run(4, 80), ...run(3, 20)], {}, null],
  ['8 are enough', [...run(4, 80), ...run(4, 20)], {}, 'overall milder 4/4'],
  ['13 days are too few', [...run(4, 80), ...run(4, 20)], { days: 13 }, null],
  ['4 points are no change', [...run(4, 50), ...run(4, 54)], {}, 'overall unclear 4/4'],
  ['5 are', [...run(4, 50), ...run(4, 55)], {}, 'overall stronger 4/4'],
  ['4.25 that show as 5 are too', [50, 50, 50, 51, 54, 54, 55, 55], {}, 'overall stronger 4/4'],
  ['4.75 that show as 4 are not', [50, 50, 51, 51, 55, 55, 55, 56], {}, 'overall unclear 4/4'],
  [
    'exactly two standard errors count',
    [...run(4, 50), 65, 65, 65, 45],
    {},
    'overall stronger 4/4',
  ],
  ['just under two do not', [...run(4, 50), 65, 65, 65, 44], {}, 'overall unclear 4/4'],
  ['a run is a third of 14', run(14, 50), {}, 'overall unclear 4/4'],
  ['and of 15', run(15, 50), {}, 'overall unclear 5/5'],
  ['and of 59', run(59, 50), {}, 'overall unclear 19/19'],
  ['but at most 20', run(63, 50), {}, 'overall unclear 20/20'],
  [
    'the last 4 have to be 5 lower too',
    [...run(20, 60), ...run(36, 45), ...run(4, 55)],
    {},
    'overall milder 20/20',
  ],
  ['and not 4', [...run(20, 60), ...run(36, 45), ...run(4, 56)], {}, 'overall unclear 20/20'],
  [
    'a rise of 24 is no turn',
    [...run(20, 90), ...run(36, 40), ...run(4, 64)],
    {},
    'overall milder 20/20',
  ],
  ['one of 25 is', [...run(20, 90), ...run(36, 40), ...run(4, 65)], {}, 'turn stronger 20/4'],
  [
    'a turn may take 12 sessions',
    [...run(20, 90), ...run(28, 40), ...run(12, 65)],
    {},
    'turn stronger 20/12',
  ],
  [
    'which needs 24 in all',
    [...run(8, 60), ...run(4, 0), ...run(4, 100), ...run(8, 60)],
    {},
    'turn stronger 12/12',
  ],
  [
    'and not 23',
    [...run(7, 60), ...run(4, 0), ...run(4, 100), ...run(8, 60)],
    {},
    'overall unclear 7/7',
  ],
  [
    'a turn the same way stays overall',
    [...run(20, 90), ...run(36, 60), ...run(4, 20)],
    {},
    'overall milder 20/20',
  ],
])('%s', (name, befores, options, trend) => {
  expect(trendOf(befores, options)).toBe(trend);
});

test.each([
  ['2 high sessions', run(2, 90), { afters: run(2, 90) }, false],
  ['3', run(3, 90), { afters: run(3, 90) }, true],
  ['the last 27 days ago', run(3, 90), { afters: run(3, 90), ago: 27 }, true],
  ['the last 28 days ago', run(3, 90), { afters: run(3, 90), ago: 28 }, false],
  ['the last 5 at 69.6', run(6, 90), { afters: [0, 68, 70, 70, 70, 70] }, true],
  ['the last 5 at 69.4', run(6, 90), { afters: [100, 67, 70, 70, 70, 70] }, false],
  ['a stronger trend', [...run(4, 50), ...run(4, 55)], {}, true],
  ['an old one', [...run(4, 50), ...run(4, 55)], { ago: 28 }, false],
])('needs support, with %s', (name, befores, options, isNeeded) => {
  expect(statsOf(befores, options).needsSupport).toBe(isNeeded);
});

test.each([
  [1, [1]],
  [12, run(12, 1)],
  [13, [...run(11, 1), 2]],
  [30, run(6, [2, 3]).flat()],
])('the course of %i sessions has equal shares', (count, sizes) => {
  expect(statsOf(run(count, 50)).course.map(({ sessions }) => sessions)).toEqual(sizes);
});

test('sessions that began in the same millisecond go by id', () => {
  const sessions = [3, 1, 2].map((number) => aSession(number, { before: number }));
  expect(summarize(sessions, NOW).course.map(({ averageBefore }) => averageBefore)).toEqual([
    1, 2, 3,
  ]);
});

test('years of records, newest first, match a literal reading of the rules', () => {
  const sessions = aHistory(1500).reverse();
  expect(summarize(sessions, NOW)).toMatchObject(referenceStats(sessions, NOW, 'UTC'));
});
