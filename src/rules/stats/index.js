import { frequencies } from './frequencies';
import { rankCopings } from './ranking';
import { recentChange, recentWindows } from './recentChange';
import { currentStreak, longestStreak } from './streaks';
import { tally } from './tally';
import { totals } from './totals';
import { overTime } from './trend';
import { dayOfDate, latestDay } from '../time/days';
import { dayOf } from '../time/stamps';

/** @typedef {Record<'averageBefore' | 'averageAfter' | 'averageRelief', number | null>} Averages */
/** @typedef {Averages & { sessions: number }} Period */
/** @typedef {'thisMonth' | 'lastMonth' | 'last7Days' | 'previous7Days'} PeriodName */
/** @typedef {import('./ranking').Rank} Rank */

/**
 * @typedef {Averages & Record<PeriodName, Period> & {
 *   totalSessions: number, totalDays: number, totalTaps: number, totalRelief: number,
 *   clearedWorries: number, calmSessions: number, calmRate: number | null,
 *   windows: Record<PeriodName, import('../time/days').Range>, today: number,
 *   weeks: Period[], timeline: import('./trend').Timeline | null,
 *   trend: { direction: 'milder' | 'stronger' | 'unclear', earlier: Period, later: Period } | null,
 *   ranking: Rank[], rankingByEmotion: Record<string, Rank[]>,
 *   unranked: { copingId: string, uses: number }[],
 *   emotions: { emotionId: string, count: number }[],
 *   triggers: { triggerId: string, count: number }[],
 *   pairs: { emotionId: string, triggerId: string, count: number }[],
 *   taggedSessions: number, hours: number[], currentStreak: number, longestStreak: number,
 * }} Stats All unrounded. docs/stats.md defines each one.
 */

/** The device's date or, after flying west, the latest day on which a session has happened. */
function todayOf(sessions, lastDay, now) {
  let today = dayOfDate(now);
  if (lastDay <= today) return today;
  for (const { startedAt } of sessions) {
    const day = dayOf(startedAt);
    if (day > today && Date.parse(startedAt) <= now.getTime()) today = day;
  }
  return today;
}

/**
 * Returns a quick function for the stats of some sessions at any moment.
 * @param {import('../schema').Session[]} sessions In any order.
 * @param {ReturnType<typeof tally>} counts Their tally.
 * @returns {(now: Date) => Stats}
 */
export function prepareStats(sessions, counts) {
  const { days } = counts;
  const timeless = {
    ...totals(counts),
    ...rankCopings(counts.copings),
    ...frequencies(counts.emotions, counts.pairs),
    hours: [...counts.hours],
    longestStreak: longestStreak(days),
  };
  const lastDay = latestDay(days) ?? 0;

  return (now) => {
    const today = todayOf(sessions, lastDay, now);
    const windows = recentWindows(today);
    return {
      ...timeless,
      today,
      windows,
      ...recentChange(days, windows),
      ...overTime(days, today),
      currentStreak: currentStreak(days, today),
    };
  };
}

/** All of it in one call, for tests and outside checks. The app calls `statsOf`, which remembers. */
export const summarize = (sessions, now) => prepareStats(sessions, tally(sessions))(now);
