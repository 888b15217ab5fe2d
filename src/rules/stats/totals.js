import { addSum, averagesOf, emptySum } from './tally';

export const RELIEF_PER_WORRY = 100;

export function totals({ days, taps, calmed }) {
  const all = emptySum();
  days.forEach((sum) => addSum(all, sum));
  return {
    totalSessions: all.sessions,
    totalDays: days.size,
    totalTaps: taps,
    totalRelief: all.relief,
    clearedWorries: Math.floor(all.relief / RELIEF_PER_WORRY),
    calmSessions: calmed,
    calmRate: all.sessions > 0 ? calmed / all.sessions : null,
    ...averagesOf(all),
  };
}
