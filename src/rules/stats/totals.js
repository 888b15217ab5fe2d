import { averagesOf } from './sums';

export const RELIEF_PER_WORRY = 100;

/** @param {import('./tally').Tally} counts */
export function totals({ all, days, taps, calmed }) {
  return {
    totalSessions: all.sessions,
    totalDays: days.length,
    totalTaps: taps,
    totalRelief: all.relief,
    clearedWorries: Math.floor(all.relief / RELIEF_PER_WORRY),
    calmSessions: calmed,
    calmRate: all.sessions > 0 ? calmed / all.sessions : null,
    ...averagesOf(all),
  };
}
