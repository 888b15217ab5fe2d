export const RELIEF_PER_WORRY = 100;

export const totals = ({ sessions, days, taps, relief, calmed }) => ({
  totalSessions: sessions,
  totalDays: days.size,
  totalTaps: taps,
  totalRelief: relief,
  clearedWorries: Math.floor(relief / RELIEF_PER_WORRY),
  calmSessions: calmed,
  calmRate: sessions > 0 ? calmed / sessions : null,
});
