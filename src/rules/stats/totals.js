import { addSum, averagesOf, emptySum } from './sums';

export const RELIEF_PER_WORRY = 100;

export const worriesCleared = (relief) => Math.floor(relief / RELIEF_PER_WORRY);

export function totals({ days, taps, calmed }) {
  const all = emptySum();
  days.forEach((sum) => addSum(all, sum));
  return {
    totalSessions: all.sessions,
    totalDays: days.size,
    totalTaps: taps,
    totalRelief: all.relief,
    clearedWorries: worriesCleared(all.relief),
    calmSessions: calmed,
    calmRate: all.sessions > 0 ? calmed / all.sessions : null,
    ...averagesOf(all),
  };
}
