import { frequencies } from './frequencies';
import { rankCopings } from './ranking';
import { recentChange, recentWindows } from './recentChange';
import { streaks } from './streaks';
import { totalOf } from './sums';
import { daysInOrder, tally } from './tally';
import { totals } from './totals';
import { overTime } from './trend';
import { dayOfDate } from '../time/days';

/** @typedef {Record<'averageBefore' | 'averageAfter' | 'averageRelief', number | null>} Averages */
/** @typedef {Averages & { sessions: number }} Period */
/** @typedef {'thisMonth' | 'lastMonth' | 'last7Days' | 'previous7Days'} PeriodName */
/** @typedef {import('./ranking').Rank} Rank */

/**
 * @typedef {Averages & Record<PeriodName, Period> & {
 *   totalSessions: number, totalDays: number, totalTaps: number, totalRelief: number,
 *   clearedWorries: number, calmSessions: number, calmRate: number | null,
 *   windows: Record<PeriodName, import('../time/days').Range>, today: number,
 *   past: (import('../time/days').Range & { sessions: number, isRecent: boolean }) | null,
 *   course: Period[], trend: import('./trend').Trend | null, needsSupport: boolean,
 *   ranking: Rank[], rankingByEmotion: Record<string, Rank[]>,
 *   unranked: { copingId: string, uses: number }[],
 *   emotions: { emotionId: string, count: number }[],
 *   triggers: { triggerId: string, count: number }[],
 *   pairs: { emotionId: string, triggerId: string, count: number }[],
 *   taggedSessions: number, hours: number[], currentStreak: number, longestStreak: number,
 * }} Stats All unrounded. docs/stats.md defines each one.
 */

/** The device's date or, after flying west, the latest day on which a session has happened. */
function todayOf(days, now) {
  const onDevice = dayOfDate(now);
  const hasHappened = ({ startedAt }) => Date.parse(startedAt) <= now.getTime();
  const latest = days.findLast(({ day, rows }) => day <= onDevice || rows.some(hasHappened));
  return Math.max(onDevice, latest?.day ?? 0);
}

/**
 * @param {import('./tally').Tally} counts
 * @returns {Stats}
 */
export function statsAt(counts, now) {
  const days = daysInOrder(counts);
  const today = todayOf(days, now);
  const windows = recentWindows(today);
  const past = days.slice(0, days.findLastIndex(({ day }) => day <= today) + 1);
  const pastCount = counts.all.sessions - totalOf(days.slice(past.length)).sessions;

  return {
    today,
    windows,
    hours: [...counts.hours],
    ...totals(counts),
    ...rankCopings(counts.copings),
    ...frequencies(counts.emotions, counts.pairs),
    ...recentChange(counts.byDay, windows),
    ...overTime(past, pastCount, today),
    ...streaks(days, today),
  };
}

/** The stats of some sessions, in any order. The screens keep the tally, and call `statsAt`. */
export const summarize = (sessions, now) => statsAt(tally(sessions), now);
