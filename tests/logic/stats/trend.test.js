import { summarize } from '../../../src/rules/stats';
import { aHistory, aSession } from '../../support/histories';
import referenceStats from '../../support/referenceStats';

describe('the trend', () => {
  const directionOf = (befores) =>
    summarize(
      befores.flatMap((before, index) =>
        before === null
          ? []
          : aSession(index, { startedAt: `2026-12-${10 + index}T10:00:00.000+00:00`, before }),
      ),
      new Date('2027-01-06T12:00Z'),
    ).trend?.direction ?? null;
  const days = (count, before) => Array(count).fill(before);

  test.each([
    ['13 days are too few', [...days(7, 80), ...days(6, 20)], null],
    ['14 days are enough', [...days(7, 80), ...days(7, 20)], 'milder'],
    ['3 sessions in a half are too few', [...days(7, 80), ...days(4, null), ...days(3, 20)], null],
    ['4 are enough', [...days(7, 20), ...days(3, null), ...days(4, 80)], 'stronger'],
    ['4 points are too small a change', [...days(7, 50), ...days(7, 54)], 'unclear'],
    ['5 points are not', [...days(7, 50), ...days(7, 55)], 'stronger'],
    [
      'ups and downs hide 12 points',
      Array.from({ length: 14 }, (_, at) => (at % 2 ? 10 : 95)),
      'unclear',
    ],
  ])('%s', (name, befores, direction) => {
    expect(directionOf(befores)).toBe(direction);
  });

  test('only the last 12 weeks count', () => {
    const [sessions, now] = [aHistory(400), new Date('2027-03-07T12:00Z')];
    setTimeZone('UTC');
    expect(summarize(sessions, now).weeks).toHaveLength(12);
    expect(summarize(sessions, now)).toMatchObject(referenceStats(sessions, now, 'UTC'));
  });
});
