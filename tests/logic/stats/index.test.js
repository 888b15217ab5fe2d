import * as fc from 'fast-check';

import { statsAt, summarize } from '../../../src/rules/stats';
import { tallyOf } from '../../../src/stores/derived';
import { SEEDED, ZONES, sessionsNear } from '../../support/arbitraries';
import { fixtureJson, fixtureNames } from '../../support/fixtures';
import referenceStats from '../../support/referenceStats';

// A new year, a leap day, clock changes, and the day that Samoa skipped.
const INSTANTS = [
  '2027-01-01T03:00Z',
  '2028-03-01T01:00Z',
  '2026-03-09T07:30Z',
  '2024-09-08T04:00Z',
  '2012-01-02T00:00Z',
].map(Date.parse);

const situations = fc.constantFrom(...INSTANTS).chain((instant) =>
  fc.record({
    sessions: sessionsNear(instant),
    now: fc.constant(new Date(instant)),
    zone: fc.constantFrom(...ZONES),
  }),
);

const forAnyHistory = (check) =>
  fc.assert(
    fc.property(situations, (situation) => {
      setTimeZone(situation.zone);
      check(summarize(situation.sessions, situation.now), situation);
    }),
    { ...SEEDED, numRuns: 200 },
  );

test.each(fixtureNames('stats-cases'))('%s matches exactly', (name) => {
  const { timeZone, now, sessions, expected } = fixtureJson(`stats-cases/${name}`);
  setTimeZone(timeZone);
  expect(summarize(sessions, new Date(now))).toMatchObject(expected);
});

test('any history matches a slow, literal reading of the rules', () => {
  forAnyHistory((stats, { sessions, now, zone }) =>
    expect(stats).toMatchObject(referenceStats(sessions, now, zone)),
  );
});

test('the order of the sessions changes nothing', () => {
  forAnyHistory((stats, { sessions, now }) => {
    const shuffled = [...sessions].sort((a, b) => a.endedAt.localeCompare(b.endedAt));
    expect(summarize(shuffled, now)).toEqual(stats);
  });
});

test('the hours add up to the total, and the current streak is at most the longest', () => {
  forAnyHistory(({ hours, totalSessions, currentStreak, longestStreak }) => {
    expect(hours.reduce((sum, count) => sum + count)).toBe(totalSessions);
    expect(currentStreak).toBeLessThanOrEqual(longestStreak);
  });
});

test("the device's zone never changes the days, the hours or the longest streak", () => {
  forAnyHistory(({ totalDays, hours, longestStreak }, { sessions, now }) => {
    setTimeZone('Asia/Tokyo');
    expect(summarize(sessions, now)).toMatchObject({ totalDays, hours, longestStreak });
  });
});

test('the remembered stats follow saves, edits and deletes, and earlier results never change', () => {
  forAnyHistory((_, { sessions, now }) => {
    const half = sessions.length >> 1;
    const edited = sessions.map((one, index) => (index === half ? { ...one, after: 0 } : one));
    const versions = [sessions.slice(0, half), sessions, edited, edited.slice(0, -1), sessions, []];
    expect(versions.map((version) => statsAt(tallyOf(version), now))).toEqual(
      versions.map((version) => summarize(version, now)),
    );
  });
});
