import { frequencies } from './frequencies';
import { copingRanking } from './ranking';
import { recentChange, recentWindows } from './recentChange';
import { currentStreak, longestStreak } from './streaks';
import { tally } from './tally';
import { totals } from './totals';
import { dayOfDate } from '../time/days';
import { todayOf } from '../time/today';

/** Every stat, unrounded, from sessions in any order. docs/stats.md defines each one. */
export function summarize(sessions, now) {
  const counts = tally(sessions, dayOfDate(now));
  const today = todayOf(counts.ahead, now);
  const windows = recentWindows(today);

  return {
    ...totals(counts),
    windows,
    ...recentChange(counts.days, windows),
    ranking: copingRanking(counts.copings),
    ...frequencies(counts.emotions, counts.pairs),
    hours: counts.hours,
    currentStreak: currentStreak(counts.days, today),
    longestStreak: longestStreak(counts.days),
  };
}
