import { averageRelief } from './tally';
import { firstOfMonth, shiftDay } from '../time/days';

export function recentWindows(today) {
  const monthStart = firstOfMonth(today);
  const lastMonthEnd = shiftDay(monthStart, -1);
  return {
    thisMonth: { from: monthStart, to: today },
    lastMonth: { from: firstOfMonth(lastMonthEnd), to: lastMonthEnd },
    last7Days: { from: shiftDay(today, -6), to: today },
    previous7Days: { from: shiftDay(today, -13), to: shiftDay(today, -7) },
  };
}

function summarizeWindow(days, { from, to }) {
  const sum = { sessions: 0, relief: 0 };
  for (let day = from; day <= to; day = shiftDay(day, 1)) {
    sum.sessions += days.get(day)?.sessions ?? 0;
    sum.relief += days.get(day)?.relief ?? 0;
  }
  return { sessions: sum.sessions, averageRelief: averageRelief(sum) };
}

export const recentChange = (days, windows) =>
  Object.fromEntries(
    Object.entries(windows).map(([name, range]) => [name, summarizeWindow(days, range)]),
  );
