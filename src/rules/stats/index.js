import { todayOf } from '../today';
import { tallyDays } from './dayTallies';
import { frequencies } from './frequencies';
import { timeOfDay } from './hours';
import { copingRanking } from './ranking';
import { recentChange, recentWindows } from './recentChange';
import { currentStreak, longestStreak } from './streaks';
import { totals } from './totals';

/** Every stat, unrounded, from sessions in any order. docs/stats.md defines each one. */
export function summarize(sessions, now) {
  const today = todayOf(sessions, now);
  const days = tallyDays(sessions);
  const windows = recentWindows(today);

  return {
    ...totals(sessions),
    totalDays: days.size,
    windows,
    ...recentChange(days, windows),
    ranking: copingRanking(sessions),
    ...frequencies(sessions),
    hours: timeOfDay(sessions),
    currentStreak: currentStreak(days, today),
    longestStreak: longestStreak(days),
  };
}
