import { periodOf, sumOver } from './sums';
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

export const recentChange = (days, windows) =>
  Object.fromEntries(
    Object.entries(windows).map(([name, range]) => [name, periodOf(sumOver(days, range))]),
  );
